from datetime import UTC, datetime, timedelta
from decimal import Decimal

import pytest

from tests.builders import create_account, create_day_log, create_hike, create_trail_ghost, create_uploaded_photo
from tests.pages.builders import create_ping, create_share_link
from tests.pages.helpers import NOW, TODAY, get_text, parse_page

DAY_LIST_PATHS = ["", "/days/2026/4"]
MARKERS = {"start_mile": Decimal("456.4"), "end_mile": Decimal("470.6")}


@pytest.fixture
def photo(account, hike):
    day_log = create_day_log(hike, date=TODAY, notes="Two milkshakes", camp_name="Saunders Shelter")
    return create_uploaded_photo(account, day_log_id=day_log.id)


@pytest.mark.parametrize("path", DAY_LIST_PATHS)
@pytest.mark.parametrize("includes_journal", [True, False])
def test_journal_appears_only_if_the_link_includes_it(photo, open_link, path, includes_journal):
    html = open_link(path, includes_journal=includes_journal).text

    assert {text in html for text in ("Two milkshakes", "Saunders Shelter", str(photo.id))} == {includes_journal}


@pytest.mark.parametrize("size", ["thumbnail", "full"])
@pytest.mark.parametrize(("includes_journal", "expected"), [(True, 200), (False, 404)])
def test_photo_is_served_only_if_the_link_includes_the_journal(photo, open_link, size, includes_journal, expected):
    assert open_link(f"/photos/{photo.id}/{size}", includes_journal=includes_journal).status_code == expected


def test_photo_of_another_account_is_not_found(open_link):
    other_account = create_account()
    photo = create_uploaded_photo(other_account, day_log_id=create_day_log(create_hike(other_account)).id)

    assert open_link(f"/photos/{photo.id}/full", includes_journal=True).status_code == 404


def test_trail_ghost_photo_is_not_found(account, open_link):
    photo = create_uploaded_photo(account, ghost_id=create_trail_ghost(account).id)

    assert open_link(f"/photos/{photo.id}/full", includes_journal=True).status_code == 404


def test_photo_of_a_deleted_hike_is_not_found(hike, photo, open_link):
    hike.deleted_at = NOW

    assert open_link(f"/photos/{photo.id}/full", includes_journal=True).status_code == 404


def test_avatar_is_served_without_the_journal(account, open_link, anonymous_client):
    account.profile.avatar_photo_id = create_uploaded_photo(account).id

    assert anonymous_client.get(parse_page(open_link()).select_one("img.avatar")["src"]).mimetype == "image/jpeg"


@pytest.mark.parametrize("path", DAY_LIST_PATHS)
@pytest.mark.parametrize("sharing_enabled", [True, False])
def test_mile_markers_follow_the_sharing_switch(account, hike, open_link, path, sharing_enabled):
    account.privacy.sharing_enabled = sharing_enabled
    create_day_log(hike, date=TODAY, **MARKERS)

    assert ("470.6" in open_link(path).text) == sharing_enabled


def test_mile_markers_older_than_a_week_are_hidden(hike, open_link):
    create_day_log(hike, date=TODAY - timedelta(days=8), **MARKERS)

    assert "470.6" not in open_link().text


def test_map_is_hidden_while_sharing_is_off(account, open_link):
    create_ping(account)
    account.privacy.sharing_enabled = False

    assert parse_page(open_link()).select(".map-card") == []


def test_map_leaves_out_pings_older_than_a_week(account, open_link):
    create_ping(account, lat=36, lng=-82, recorded_at=NOW - timedelta(days=8))
    create_ping(account, lat=36.3, lng=-82, recorded_at=NOW - timedelta(days=6))
    create_ping(account, lat=36.6, lng=-82, recorded_at=NOW)

    assert len(parse_page(open_link()).select(".map-wide g.map-dots circle")) == 1


@pytest.mark.parametrize("path", DAY_LIST_PATHS)
@pytest.mark.parametrize("columns", [{"revoked_at": NOW}, {"expires_at": NOW}], ids=["revoked", "expired"])
def test_inactive_link_says_so(photo, open_link, path, columns):
    response = open_link(path, **columns)

    assert (response.status_code, get_text(response, "h1")) == (410, "This link is no longer active")


def test_link_of_a_deleted_account_is_inactive(account, open_link):
    account.deleted_at = NOW

    assert open_link().status_code == 410


@pytest.mark.parametrize("token", ["x" * 32, "%00", "%C3%A9"])
def test_unknown_token_gets_the_same_page_as_a_revoked_one(open_link, anonymous_client, token):
    assert anonymous_client.get(f"/s/{token}").text == open_link(revoked_at=NOW).text


@pytest.mark.parametrize(
    ("time", "expected"),
    [(datetime(2026, 7, 14, 5, 59, 59, tzinfo=UTC), 200), (datetime(2026, 7, 14, 6, tzinfo=UTC), 410)],
)
def test_link_and_photos_work_through_the_expiry_date_in_denver(account, photo, client, clock, time, expected):
    account.profile.time_zone = "America/Denver"
    link = client.post("/share-links", json={"label": "Mom", "includesJournal": True, "expiresOn": "2026-07-13"}).json
    clock.move_to(time)

    paths = [f"/s/{link['token']}", f"/s/{link['token']}/photos/{photo.id}/full"]

    assert [client.get(path).status_code for path in paths] == [expected, expected]


def test_opening_a_link_records_the_time(account, anonymous_client):
    link = create_share_link(account)

    anonymous_client.get(f"/s/{link.token}")

    assert link.last_opened_at == NOW


def test_page_omits_the_email_address_and_the_link_label(account, photo, open_link):
    html = open_link(label="Worried aunt", includes_journal=True).text

    assert [text for text in (account.email, "Worried aunt") if text in html] == []
