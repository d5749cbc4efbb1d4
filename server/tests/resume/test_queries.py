from datetime import UTC, date, datetime
from decimal import Decimal

from blazebook.clock import get_current_time
from blazebook.resume.queries import get_resume
from tests.builders import create_account, create_day_log, create_hike, create_milestone, create_section


def test_lifetime_miles_sum_all_hikes_exactly(account):
    create_day_log(create_hike(account), miles=Decimal("0.1"))
    create_day_log(create_hike(account, status="completed"), miles=Decimal("0.2"))

    assert get_resume(account.id).lifetime_miles == Decimal("0.3")


def test_lifetime_miles_leave_out_deleted_logs_and_hikes(account):
    create_day_log(create_hike(account), deleted_at=get_current_time())
    create_day_log(create_hike(account, deleted_at=get_current_time()))

    assert get_resume(account.id).lifetime_miles == 0


def test_resume_leaves_out_other_accounts(account):
    other_account = create_account()
    create_hike(other_account)
    create_milestone(other_account)

    resume = get_resume(account.id)

    assert (resume.hikes, resume.milestones) == ([], [])


def test_hikes_are_ordered_by_start_with_undated_ones_last(account):
    create_hike(account, name="Undated", status="planned")
    create_hike(account, name="Older", start_date=date(2024, 5, 1))
    create_day_log(create_hike(account, name="Newer"), date=date(2026, 5, 1))

    assert [hike.name for hike in get_resume(account.id).hikes] == ["Newer", "Older", "Undated"]


def test_section_milestone_names_its_section_and_hike(account):
    section = create_section(create_hike(account, name="AT"), name="Georgia", completed=True)
    create_milestone(account, kind="section_completed", hike_id=section.hike_id, section_id=section.id)

    [milestone] = get_resume(account.id).milestones

    assert (milestone.hike_name, milestone.section_name) == ("AT", "Georgia")


def test_only_mileage_milestones_outlive_a_deleted_hike(account):
    hike = create_hike(account, status="completed", deleted_at=get_current_time())
    section = create_section(hike, completed=True)
    create_milestone(account, kind="miles_100", hike_id=hike.id)
    create_milestone(account, kind="hike_completed", hike_id=hike.id)
    create_milestone(account, kind="section_completed", hike_id=hike.id, section_id=section.id)

    [milestone] = get_resume(account.id).milestones

    assert (milestone.kind, milestone.hike_name) == ("miles_100", None)


def test_completion_of_a_reopened_hike_is_hidden(account):
    create_milestone(account, kind="hike_completed", hike_id=create_hike(account, status="active").id)

    assert get_resume(account.id).milestones == []


def test_completion_of_a_reopened_section_is_hidden(account):
    section = create_section(create_hike(account), completed=False)
    create_milestone(account, kind="section_completed", hike_id=section.hike_id, section_id=section.id)

    assert get_resume(account.id).milestones == []


def test_completion_of_a_hike_has_the_end_date_of_the_hike(account):
    hike = create_hike(account, status="completed", end_date=date(2025, 9, 20))
    create_milestone(account, kind="hike_completed", hike_id=hike.id)

    [milestone] = get_resume(account.id).milestones

    assert milestone.achieved_at == datetime(2025, 9, 20, 12, tzinfo=UTC)
