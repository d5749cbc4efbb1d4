from datetime import UTC, date, datetime, timedelta
from decimal import Decimal

import pytest

from blazebook.clock import get_current_time
from tests.builders import create_day_log, create_hike, create_milestone
from tests.sharing.builders import create_followed_hiker, create_ping, list_trail_names

TODAY = date(2026, 6, 15)


@pytest.fixture(autouse=True)
def fixed_time(clock):
    clock.move_to(datetime(2026, 6, 15, 20, tzinfo=UTC))


def get_row(client):
    (row,) = client.get("/dashboard").json["hikers"]
    return row


def test_dashboard_lists_tramily_first_then_the_most_recently_located(account, client):
    create_followed_hiker(account, "Never located")
    create_ping(create_followed_hiker(account, "Older"), timedelta(hours=5))
    create_ping(create_followed_hiker(account, "Recent"), timedelta(hours=1))
    create_ping(create_followed_hiker(account, "Tramily", is_tramily=True), timedelta(days=9))

    assert list_trail_names(client, "/dashboard") == ["Tramily", "Recent", "Older", "Never located"]


@pytest.mark.parametrize(("time_zone", "expected_miles"), [("America/Los_Angeles", 15), ("Pacific/Auckland", 16)])
def test_today_miles_use_the_time_zone_of_the_hiker(account, client, time_zone, expected_miles):
    hike = create_hike(create_followed_hiker(account, time_zone=time_zone))
    create_day_log(hike, date=date(2026, 6, 15), miles=15)
    create_day_log(hike, date=date(2026, 6, 16), miles=16)

    assert get_row(client)["todayMiles"] == expected_miles


def test_today_miles_sum_two_logs_without_float_error(account, client):
    hike = create_hike(create_followed_hiker(account))
    create_day_log(hike, date=TODAY, miles=Decimal("0.1"))
    create_day_log(hike, date=TODAY, miles=Decimal("0.2"))

    assert get_row(client)["todayMiles"] == 0.3


def test_a_zero_is_reported_as_zero_miles(account, client):
    create_day_log(create_hike(create_followed_hiker(account)), date=TODAY, miles=0)

    assert get_row(client)["todayMiles"] == 0


def test_a_deleted_hike_shows_no_progress(account, client):
    create_day_log(create_hike(create_followed_hiker(account), deleted_at=get_current_time()), date=TODAY)

    row = get_row(client)

    assert (row["todayMiles"], row["activeHike"]) == (None, None)


def test_a_deleted_day_log_is_not_counted(account, client):
    create_day_log(create_hike(create_followed_hiker(account)), date=TODAY, deleted_at=get_current_time())

    assert get_row(client)["todayMiles"] is None


def test_the_latest_ping_is_the_latest_that_the_viewer_may_see(account, client):
    hiker = create_followed_hiker(account)
    create_ping(hiker, timedelta(hours=2), lat=35)
    create_ping(hiker, timedelta(hours=1), lat=36, visibility="tramily")

    assert get_row(client)["latestPing"]["lat"] == 35


def test_a_deleted_account_leaves_the_dashboard_before_its_rows_are_erased(account, client):
    create_followed_hiker(account).deleted_at = get_current_time()

    assert list_trail_names(client, "/dashboard") == []


def test_profile_holds_the_resume(account, client):
    hiker = create_followed_hiker(account)
    create_day_log(create_hike(hiker), miles=Decimal("14.2"))
    create_milestone(hiker)

    resume = client.get(f"/hikers/{hiker.id}").json["progress"]["resume"]

    assert (resume["lifetimeMiles"], len(resume["hikes"]), len(resume["milestones"])) == (14.2, 1, 1)


@pytest.mark.parametrize("path", ["/dashboard", "/pings"])
def test_sql_statement_count_is_the_same_for_1_and_200_followed_hikers(account, client, sql_statements, path):
    def count_statements_after_adding(hiker_count):
        for _ in range(hiker_count):
            hiker = create_followed_hiker(account)
            create_ping(hiker)
            create_day_log(create_hike(hiker), date=TODAY)
        sql_statements.clear()
        listed_count = len(client.get(path).json["hikers"])
        return listed_count, len(sql_statements)

    _, statement_count = count_statements_after_adding(1)

    assert count_statements_after_adding(199) == (200, statement_count)
