from datetime import date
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
    section = create_section(create_hike(account, name="AT"), name="Georgia")
    create_milestone(account, kind="section_completed", hike_id=section.hike_id, section_id=section.id)

    [milestone] = get_resume(account.id).milestones

    assert (milestone.hike_name, milestone.section_name) == ("AT", "Georgia")


def test_only_mileage_milestones_outlive_a_deleted_hike(account):
    hike = create_hike(account, deleted_at=get_current_time())
    create_milestone(account, kind="miles_100", hike_id=hike.id)
    create_milestone(account, kind="hike_completed", hike_id=hike.id)
    create_milestone(account, kind="section_completed", hike_id=hike.id, section_id=create_section(hike).id)

    [milestone] = get_resume(account.id).milestones

    assert (milestone.kind, milestone.hike_name) == ("miles_100", None)
