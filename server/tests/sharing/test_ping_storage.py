from datetime import datetime, timedelta
from uuid import uuid4

import pytest
from sqlalchemy import select

from blazebook.clock import get_current_time
from blazebook.extensions import db
from blazebook.locations.models import LocationPing
from tests.builders import create_account, create_client
from tests.sharing.builders import PUBLIC, build_ping_body, create_ping, list_pings, push_privacy


@pytest.fixture
def account(clock):
    return create_account(**PUBLIC)


def list_stored_visibilities():
    return db.session.scalars(select(LocationPing.visibility)).all()


def build_batch(ping_count):
    times = [get_current_time() - timedelta(hours=index) for index in range(ping_count)]
    return {"pings": [build_ping_body(id=str(uuid4()), recordedAt=time.isoformat()) for time in times]}


@pytest.mark.parametrize(("lat", "lng"), [(0, 0), (90, 180), (-90, -180), (-16.8, 179.9), (-16.8, -179.9)])
def test_a_posted_ping_keeps_its_coordinates(client, lat, lng):
    client.post("/pings", json=build_ping_body(lat=lat, lng=lng))

    assert [(ping["lat"], ping["lng"]) for ping in list_pings(client)] == [(lat, lng)]


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("lat", 90.0001),
        ("lat", -91),
        ("lat", float("nan")),
        ("lat", "north"),
        ("lat", True),
        ("lat", None),
        ("lng", 180.0001),
        ("lng", float("-inf")),
        ("accuracyM", -1),
        ("accuracyM", 1e300),
        ("recordedAt", "2026-06-15T12:00:00"),
        ("recordedAt", "0001-01-01T00:00:00+14:00"),
        ("visibility", "everyone"),
    ],
)
def test_an_invalid_field_is_named_in_a_422(client, field, value):
    response = client.post("/pings", json=build_ping_body(**{field: value}))

    assert (response.status_code, list(response.json["fields"])) == (422, [field])


def test_pings_are_refused_while_sharing_is_off(account, client):
    push_privacy(account, sharingEnabled=False)

    response = client.post("/pings", json=build_ping_body())

    assert (response.status_code, response.json["code"], list_stored_visibilities()) == (409, "sharing_disabled", [])


def test_a_future_time_is_clamped_to_now(client):
    client.post("/pings", json=build_ping_body(recordedAt=(get_current_time() + timedelta(days=1)).isoformat()))

    assert datetime.fromisoformat(list_pings(client)[0]["recordedAt"]) == get_current_time()


def test_the_newest_of_several_future_pings_is_the_latest(client):
    times = {lat: get_current_time() + timedelta(hours=lat) for lat in (1, 3, 2)}
    pings = [build_ping_body(lat=lat, recordedAt=time.isoformat()) for lat, time in times.items()]

    client.post("/pings/batch", json={"pings": pings})

    assert list_pings(client)[0]["lat"] == 3


def test_a_ping_counts_as_contact(account, client):
    client.post("/pings", json=build_ping_body())

    assert account.last_heard_at == get_current_time()


def test_a_repeated_batch_is_stored_once(client):
    batch = build_batch(20)

    statuses = [client.post("/pings/batch", json=batch).status_code for _ in range(2)]

    assert (statuses, len(list_stored_visibilities())) == ([201, 201], 20)


def test_a_batch_past_the_limit_is_refused(client):
    assert "at most 20" in client.post("/pings/batch", json=build_batch(21)).json["fields"]["pings"]


def test_a_ping_id_of_another_account_does_not_collide(client):
    other_ping = create_ping(create_account())

    client.post("/pings", json=build_ping_body(id=str(other_ping.id)))

    assert len(list_stored_visibilities()) == 2


@pytest.mark.parametrize(
    ("requested", "privacy", "expected"),
    [
        ("broad", {}, "broad"),
        ("tramily", {}, "tramily"),
        ("broad", {"profile_visibility": "private"}, "tramily"),
        ("broad", {"location_visibility": "tramily"}, "tramily"),
    ],
)
def test_a_ping_is_broad_only_if_the_request_and_both_settings_are(requested, privacy, expected):
    create_client(create_account(**PUBLIC | privacy)).post("/pings", json=build_ping_body(visibility=requested))

    assert list_stored_visibilities() == [expected]


@pytest.mark.parametrize("narrowed_setting", [{"profileVisibility": "private"}, {"locationVisibility": "tramily"}])
def test_widening_after_narrowing_does_not_reveal_earlier_pings(account, clock, narrowed_setting):
    create_ping(account, visibility="broad")

    push_privacy(account, **narrowed_setting)
    clock.shift(timedelta(minutes=1))
    push_privacy(account, profileVisibility="public", locationVisibility="broad")

    assert list_stored_visibilities() == ["tramily"]


def test_narrowing_leaves_the_pings_of_other_accounts(account):
    create_ping(create_account(**PUBLIC), visibility="broad")

    push_privacy(account, profileVisibility="private")

    assert list_stored_visibilities() == ["broad"]


def test_deleting_the_latest_ping_leaves_the_earlier_one(account, client):
    earlier_ping = create_ping(account, timedelta(minutes=2))
    latest_ping = create_ping(account, timedelta(minutes=1))

    client.delete(f"/pings/{latest_ping.id}")

    assert [ping["id"] for ping in list_pings(client)] == [str(earlier_ping.id)]


def test_deleting_all_pings_removes_only_those_of_the_caller(account, client):
    create_ping(account, visibility="broad")
    create_ping(create_account(), visibility="tramily")

    client.delete("/pings")

    assert list_stored_visibilities() == ["tramily"]


def test_a_ping_of_another_account_cannot_be_deleted(client):
    client.delete(f"/pings/{create_ping(create_account()).id}")

    assert len(list_stored_visibilities()) == 1
