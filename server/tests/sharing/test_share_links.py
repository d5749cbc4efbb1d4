import re
from datetime import UTC, datetime, timedelta

import pytest

from blazebook.clock import get_current_time
from blazebook.share_links import service
from tests.builders import create_account, create_day_log, create_hike, create_uploaded_photo
from tests.sharing.builders import create_share_link


@pytest.fixture
def account(clock):
    clock.move_to(datetime(2026, 7, 1, 18, tzinfo=UTC))
    return create_account(time_zone="America/Denver")


def post_link(client, **fields):
    return client.post("/share-links", json={"label": "Mom"} | fields)


def list_links(client):
    return client.get("/share-links").json["shareLinks"]


def test_a_new_link_has_a_url_with_32_random_characters(client):
    assert re.fullmatch(r"https://blazebook\.test/s/[A-Za-z0-9]{32}", post_link(client).json["url"])


def test_a_new_link_excludes_the_journal_and_never_expires(client):
    link = post_link(client).json

    assert (link["includesJournal"], link["expiresAt"]) == (False, None)


@pytest.mark.parametrize(
    ("time", "expected_status"),
    [(datetime(2026, 7, 14, 5, 59, 59, tzinfo=UTC), 200), (datetime(2026, 7, 14, 6, tzinfo=UTC), 410)],
)
def test_page_and_photos_work_through_the_expiry_date_in_denver(
    account, client, anonymous_client, clock, time, expected_status
):
    photo = create_uploaded_photo(account, day_log_id=create_day_log(create_hike(account)).id)
    token = post_link(client, expiresOn="2026-07-13", includesJournal=True).json["token"]

    clock.move_to(time)

    paths = [f"/s/{token}", f"/s/{token}/photos/{photo.id}/full"]
    assert [anonymous_client.get(path).status_code for path in paths] == [expected_status] * 2


def test_a_link_can_expire_today(client):
    assert post_link(client, expiresOn="2026-07-01").json["isExpired"] is False


def test_an_exact_expiry_is_kept(client):
    link = post_link(client, expiresAt="2026-07-14T03:00:00Z").json

    assert (link["expiresAt"], link["expiresOn"]) == ("2026-07-14T03:00:00Z", "2026-07-13")


@pytest.mark.parametrize(
    "fields",
    [
        {"label": "  "},
        {"label": "x" * 61},
        {"expiresOn": "2026-06-30"},
        {"expiresOn": "9999-12-31"},
        {"expiresAt": "2026-07-01T17:00:00Z"},
    ],
)
def test_an_invalid_field_is_named_in_a_422(client, fields):
    assert list(post_link(client, **fields).json["fields"]) == list(fields)


def test_two_expiries_are_refused(client):
    assert post_link(client, expiresOn="2026-07-13", expiresAt="2026-07-14T03:00:00Z").status_code == 422


def test_a_link_past_the_limit_is_refused(client, monkeypatch):
    monkeypatch.setattr(service, "MAX_LINK_COUNT", 1)
    post_link(client)

    assert post_link(client).json["code"] == "share_link_limit_reached"


def test_editing_replaces_the_settings_and_keeps_the_url(client):
    link = post_link(client, expiresOn="2026-07-13").json

    client.put(f"/share-links/{link['id']}", json={"label": "Dad", "includesJournal": True})

    assert list_links(client) == [
        link | {"label": "Dad", "includesJournal": True, "expiresOn": None, "expiresAt": None}
    ]


def test_an_expired_link_can_be_renamed(client, clock):
    link = post_link(client, expiresOn="2026-07-13").json
    clock.shift(timedelta(days=30))

    edited = client.put(f"/share-links/{link['id']}", json={"label": "Dad", "expiresOn": "2026-07-13"}).json

    assert (edited["label"], edited["isExpired"]) == ("Dad", True)


def test_revoking_stops_the_page(account, client, anonymous_client):
    link = create_share_link(account)

    client.delete(f"/share-links/{link.id}")

    assert anonymous_client.get(f"/s/{link.token}").status_code == 410


def test_a_revoked_link_is_not_listed(account, client):
    create_share_link(account, revoked_at=get_current_time())

    assert list_links(client) == []


def test_a_revoked_link_cannot_be_edited(account, client):
    link = create_share_link(account, revoked_at=get_current_time())

    assert client.put(f"/share-links/{link.id}", json={"label": "Dad"}).status_code == 404


@pytest.mark.parametrize("method", ["PUT", "DELETE"])
def test_a_link_of_another_account_is_not_found(client, method):
    link = create_share_link(create_account())

    assert client.open(f"/share-links/{link.id}", method=method, json={"label": "Dad"}).status_code == 404


def test_a_link_stops_before_the_rows_of_its_deleted_account_are_erased(account, anonymous_client):
    link = create_share_link(account)
    account.deleted_at = get_current_time()

    assert anonymous_client.get(f"/s/{link.token}").status_code == 410


def test_opening_the_page_records_the_time(account, client, anonymous_client):
    anonymous_client.get(f"/s/{create_share_link(account).token}")

    assert list_links(client)[0]["lastOpenedAt"] == "2026-07-01T18:00:00Z"
