import gzip
import random
from datetime import timedelta
from decimal import Decimal

import pytest

from tests.builders import create_day_log, create_hike, create_section
from tests.pages.helpers import NOW, TODAY, create_daily_logs, get_text, parse_page
from tests.sharing.builders import create_ping


def test_hero_shows_day_number_trail_and_progress(hike, open_link):
    create_daily_logs(hike, [20, 15.5, 14.5])

    assert get_text(open_link(), "[data-section=hero]") == (
        "Moss is on day 3 Appalachian Trail · northbound 50.0 of 200.0 miles 25% of the way 150.0 mi to go"
    )


@pytest.mark.parametrize(
    ("columns", "expected"),
    [
        ({"status": "planned", "start_date": TODAY + timedelta(days=12)}, "Moss starts in 12 days"),
        ({"status": "active", "start_date": TODAY + timedelta(days=1)}, "Moss starts tomorrow"),
        ({"status": "planned", "start_date": TODAY}, "Moss starts today"),
        ({"status": "planned"}, "Moss is getting ready"),
        ({"status": "active", "start_date": TODAY}, "Moss is on day 1"),
        ({"status": "completed"}, "Moss has finished!"),
        ({"deleted_at": NOW}, "Moss is planning the next hike"),
    ],
)
def test_heading_follows_the_state_of_the_hike(account, open_link, columns, expected):
    create_hike(account, **columns)

    assert get_text(open_link(), "h1") == expected


def test_planned_hike_with_logs_is_a_break(account, open_link):
    create_day_log(create_hike(account, status="planned"))

    assert get_text(open_link(), "h1") == "Moss is taking a break"


@pytest.mark.parametrize(("day_count", "expected"), [(30, "Moss has finished!"), (31, "Moss is getting ready")])
def test_planned_hike_replaces_a_finished_one_after_30_days(account, open_link, day_count, expected):
    create_hike(account, status="completed", end_date=TODAY - timedelta(days=day_count))
    create_hike(account, status="planned")

    assert get_text(open_link(), "h1") == expected


def test_day_number_uses_the_time_zone_of_the_hiker(account, open_link):
    account.profile.time_zone = "Pacific/Auckland"
    create_hike(account, start_date=TODAY)

    assert get_text(open_link(), "h1") == "Moss is on day 2"


def test_news_shows_last_contact_and_status_message(account, open_link):
    account.last_heard_at = NOW - timedelta(hours=3)
    account.profile.time_zone = "America/New_York"
    account.profile.status_message = "No news until June 18"

    assert get_text(open_link(), "[data-section=news]") == (
        "MO Last heard from 3 hours ago Tue, Apr 21 at 11:00 AM, their time “ No news until June 18 ”"
    )


def test_pace_lists_averages_and_day_counts(hike, open_link):
    create_daily_logs(hike, [20, 0, 10])

    assert get_text(open_link(), ".figures") == (
        "per day 10.0 mi per walking day 15.0 mi best day 20.0 mi walking days 2 short day 1 rest day 1"
    )


def test_forecast_gives_the_projected_finish_and_the_required_pace(hike, open_link):
    hike.end_date = TODAY + timedelta(days=10)
    create_daily_logs(hike, [10, 10, 10])

    assert get_text(open_link(), ".forecast") == (
        "On pace to finish May 8 Going by the last two weeks. Finishing by May 1 takes 17.0 mi a day."
    )


def test_chart_leaves_out_estimated_logs(hike, open_link):
    create_day_log(hike, date=TODAY - timedelta(days=1), is_estimated=True)
    create_day_log(hike, date=TODAY)

    assert [bar.get_text() for bar in parse_page(open_link()).select(".chart rect")] == ["Apr\xa021: 14.2\xa0mi"]


def test_distances_use_the_unit_of_the_hiker(account, hike, open_link):
    account.profile.distance_unit = "km"
    create_daily_logs(hike, [10])

    assert get_text(open_link(), ".total") == "16.1 of 321.9 kilometers"


def test_day_without_miles_is_a_rest_day(hike, open_link):
    create_daily_logs(hike, [0])

    assert get_text(open_link(), ".day") == "Day 1 Today Rest day"


def test_logs_of_one_date_form_one_day(hike, open_link):
    create_daily_logs(hike, [4.1])
    create_daily_logs(hike, [6.2])

    assert get_text(open_link(), "[data-section=days] ol") == "Day 1 Today 10.3 mi"


def test_descending_markers_read_in_the_direction_of_travel(hike, open_link):
    create_daily_logs(hike, [10], start_mile=Decimal(90), end_mile=Decimal(100), is_descending=True)

    assert "Mile 100.0 to 90.0" in get_text(open_link(), ".day")


def test_sections_are_listed_in_order_with_their_state(hike, open_link):
    create_section(hike, name="Virginia", miles=551, sort_index=1)
    create_section(hike, name="Georgia", completed=True)

    assert get_text(open_link(), ".sections") == "Georgia Finished Virginia 551.0 mi"


def test_month_link_leads_to_older_days(hike, open_link, anonymous_client):
    create_daily_logs(hike, [10] * 23)

    response = anonymous_client.get(parse_page(open_link()).select_one(".months a")["href"])

    assert get_text(response, "[data-section=days] ol") == "Day 1 Mon, Mar 30 10.0 mi Day 2 Tue, Mar 31 10.0 mi"


@pytest.mark.parametrize("path", ["/days/2026/3", "/days/2026/13", "/days/0/1"])
def test_month_without_logs_is_not_found(hike, open_link, path):
    create_daily_logs(hike, [10])

    assert open_link(path).status_code == 404


def test_map_caption_names_the_nearest_town(account, open_link):
    create_ping(account, lat=36.634, lng=-81.784, age=timedelta(hours=36))

    assert get_text(open_link(), ".map-caption div") == "Near Damascus, Virginia Location shared 36 hours ago"


def test_maps_link_opens_the_latest_position(account, open_link):
    create_ping(account, lat=36.5, lng=-82, age=timedelta(days=1))
    create_ping(account, lat=36.634, lng=-81.784)

    assert parse_page(open_link()).select_one(".map-caption a")["href"].endswith("query=36.63400%2C-81.78400")


def test_page_of_a_180_day_hike_is_under_100_kilobytes_compressed(account, hike, open_link):
    letters = random.Random(0).choices("abcdefghijklmnopqrstuvwxyz    ", k=180 * 5000)
    for index in range(180):
        notes = "".join(letters[index * 5000 : (index + 1) * 5000])
        create_day_log(hike, date=TODAY - timedelta(days=index), notes=notes)
        create_ping(account, lat=44.3 - index / 150, lng=-71.3 - index / 150, age=timedelta(hours=index))

    assert len(gzip.compress(open_link(includes_journal=True).data)) < 100_000


def test_statement_count_does_not_grow_with_the_hike(hike, open_link, sql_statements):
    def count_statements():
        sql_statements.clear()
        open_link(includes_journal=True)
        return len(sql_statements)

    create_daily_logs(hike, [10], notes="Rain")
    initial_count = count_statements()
    create_daily_logs(hike, [10] * 30, notes="Rain")

    assert count_statements() == initial_count
