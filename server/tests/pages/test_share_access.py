from datetime import timedelta
from decimal import Decimal

import pytest

from tests.builders import create_account, create_day_log, create_hike, create_uploaded_photo
from tests.pages.helpers import NOW, TODAY, get_text, parse_page
from tests.sharing.builders import create_ping, create_share_link

DAY_LIST_PATHS = ["", "/days/2026/4"]
MARKERS = {"start_mile": Decimal("456.4"), "end_mile": Decimal("470.6")}


@pytest.fixture
def photo(account, hike):
    day_log = create_day_log(hike, date=TODAY, notes="Two milkshakes", camp_name="Saunders Shelter")
    return create_uploaded_photo(account, day_log_id=day_log.id)


def test_photo_of_another_account_is_not_found(open_link):
    other_account = create_account()
    photo = create_uploaded_photo(other_account, day_log_id=create_day_log(create_hike(other_account)).id)

    assert open_link(f"/photos/{photo.id}/full", includes_journal=True).status_code == 404


def test_photo_of_a_deleted_hike_is_not_found(hike, photo, open_link):
    hike.deleted_at = NOW

    assert open_link(f"/photos/{photo.id}/full", includes_journal=True).status_code == 404


def test_avatar_is_served_without_the_journal(account, open_link, anonymous_client):
    account.profile.avatar_photo_id = create_uploaded_photo(account).id

    assert anonymous_client.get(parse_page(open_link()).select_one("img.avatar")["src"]).mimetype == "image/jpeg"


def test_mile_markers_older_than_a_week_are_hidden(hike, open_link):
    create_day_log(hike, date=TODAY - timedelta(days=8), **MARKERS)

    assert "470.6" not in open_link().text


def test_map_leaves_out_pings_older_than_a_week(account, open_link):
    create_ping(account, lat=36, lng=-82, age=timedelta(days=8))
    create_ping(account, lat=36.3, lng=-82, age=timedelta(days=6))
    create_ping(account, lat=36.6, lng=-82)

    assert len(parse_page(open_link()).select(".map-wide g.map-dots circle")) == 1


@pytest.mark.parametrize("path", DAY_LIST_PATHS)
@pytest.mark.parametrize("columns", [{"revoked_at": NOW}, {"expires_at": NOW}], ids=["revoked", "expired"])
def test_inactive_link_says_so(photo, open_link, path, columns):
    response = open_link(path, **columns)

    assert (response.status_code, get_text(response, "h1")) == (410, "This link is no longer active")


@pytest.mark.parametrize("token", ["x" * 32, "%00", "%C3%A9"])
def test_unknown_token_gets_the_same_page_as_a_revoked_one(open_link, anonymous_client, token):
    assert anonymous_client.get(f"/s/{token}").text == open_link(revoked_at=NOW).text


def test_page_omits_the_label_of_its_link(account, anonymous_client):
    link = create_share_link(account)
    link.label = "Worried aunt"

    assert "Worried aunt" not in anonymous_client.get(f"/s/{link.token}").text
