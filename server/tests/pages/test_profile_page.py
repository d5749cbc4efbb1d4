from datetime import UTC, datetime, timedelta
from urllib.parse import quote

import pytest

from tests.builders import create_account, create_day_log, create_hike, create_milestone, create_uploaded_photo
from tests.pages.helpers import NOW, TODAY, create_daily_logs, get_text, parse_page
from tests.sharing.builders import PUBLIC, create_ping


@pytest.fixture
def account():
    return create_account("Moss", **PUBLIC)


@pytest.fixture
def open_profile(account, anonymous_client):
    return lambda: anonymous_client.get("/u/Moss")


def test_hero_shows_bio_lifetime_miles_and_hike_counts(account, hike, open_profile):
    account.profile.bio = "Slow uphill."
    create_daily_logs(hike, [10, 20])
    create_day_log(create_hike(account, status="completed"), miles=45)

    assert get_text(open_profile(), "[data-section=hero]") == (
        "Moss Slow uphill. 75.0 lifetime miles 1 completed 1 active 0 planned"
    )


def test_active_hike_shows_progress_and_miles_of_today(hike, open_profile):
    create_daily_logs(hike, [30, 20])

    assert get_text(open_profile(), "[data-section=active-hike]") == (
        "On the trail · day 2 AT 2026 Appalachian Trail · northbound · 20.0 mi today "
        "50.0 of 200.0 miles 25% of the way 150.0 mi to go"
    )


def test_milestone_keeps_its_calendar_date_in_any_time_zone(account, open_profile):
    account.profile.time_zone = "Pacific/Kiritimati"
    create_milestone(account, achieved_at=datetime(2026, 3, 16, 12, tzinfo=UTC))

    assert get_text(open_profile(), "[data-section=timeline] li") == "100 lifetime miles Mar 16"


def test_milestone_uses_the_unit_of_the_hiker(account, open_profile):
    account.profile.distance_unit = "km"
    create_milestone(account, kind="miles_1000")

    assert get_text(open_profile(), "[data-section=timeline] h3") == "1,609 lifetime kilometers"


def test_private_and_unknown_names_get_the_same_404(account, open_profile, anonymous_client):
    account.privacy.profile_visibility = "private"

    private, unknown = open_profile(), anonymous_client.get("/u/Nobody")

    assert (private.status_code, private.text, private.headers) == (404, unknown.text, unknown.headers)


def test_deleted_account_is_not_found(account, open_profile):
    account.deleted_at = NOW

    assert open_profile().status_code == 404


@pytest.mark.parametrize(
    "trail_name", ["Two Spoons", "Zoë Ångström", "AC/DC", "/Slash/", "a//b", "Who?#1 100%", "Mr. O'Neil+1", "山の猫 🥾"]
)
def test_trail_name_with_special_characters_resolves(anonymous_client, trail_name):
    create_account(trail_name, profile_visibility="public")

    assert get_text(anonymous_client.get(f"/u/{quote(trail_name, safe='')}"), "h1") == trail_name


def test_trail_name_ignores_case_and_unicode_form(anonymous_client):
    create_account("Zoë", profile_visibility="public")

    assert get_text(anonymous_client.get("/u/ZOE\N{COMBINING DIAERESIS}"), "h1") == "Zoë"


def test_trail_name_with_nul_is_not_found(anonymous_client):
    assert anonymous_client.get("/u/Mo%00ss").status_code == 404


def test_map_starts_with_the_active_hike(account, open_profile):
    create_hike(account, start_date=TODAY - timedelta(days=20))
    for day_count, latitude in [(300, 20), (15, 35), (0, 36.6)]:
        create_ping(account, lat=latitude, lng=-82, age=timedelta(days=day_count))

    assert len(parse_page(open_profile()).select(".map-wide g.map-dots circle")) == 1


def test_photo_of_another_account_is_not_served_as_an_avatar(account, anonymous_client):
    other_account = create_account()
    other_account.profile.avatar_photo_id = account.profile.avatar_photo_id = create_uploaded_photo(other_account).id

    assert anonymous_client.get(f"/avatars/{account.id}").status_code == 404
