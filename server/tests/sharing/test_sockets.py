import pytest

from blazebook.accounts.authentication import start_auth_session
from blazebook.extensions import socketio
from tests.builders import create_account, create_client
from tests.sharing.builders import (
    PUBLIC,
    build_ping_body,
    create_follow,
    create_ping,
    list_pings,
    push_hike,
    push_privacy,
)


@pytest.fixture
def account():
    return create_account(**PUBLIC)


@pytest.fixture
def member(account):
    """A hiker whom `account` marked as tramily."""
    member = create_account()
    create_follow(account, member, is_tramily=True)
    return member


@pytest.fixture
def follower(account):
    follower = create_account()
    create_follow(follower, account)
    return follower


def build_event(hiker, *topics):
    return {"topics": list(topics), "hikerId": str(hiker.id)}


@pytest.mark.parametrize("auth", [None, {}, {"token": "forged"}, {"token": 7}, "text"])
def test_a_socket_without_a_valid_token_is_refused(app, auth):
    assert not socketio.test_client(app, auth=auth).is_connected()


def test_a_revoked_token_cannot_connect(app, account):
    token = start_auth_session(account)
    create_client(account, token).post("/auth/signout")

    assert not socketio.test_client(app, auth={"token": token}).is_connected()


def test_an_open_socket_gets_nothing_after_its_token_is_revoked(client, member, connect_socket):
    token = start_auth_session(member)
    list_events = connect_socket(member, token)
    create_client(member, token).post("/auth/signout")

    client.post("/pings", json=build_ping_body())

    assert list_events() == []


def test_a_ping_event_holds_no_location(account, client, member, connect_socket):
    list_events = connect_socket(member)

    client.post("/pings", json=build_ping_body())

    assert list_events() == [build_event(account, "pings")]


def test_a_push_tells_the_second_phone_to_sync(account, client, connect_socket):
    list_events = connect_socket(account)

    push_hike(client)

    assert list_events() == [build_event(account, "sync")]


def test_a_push_sends_nothing_to_its_own_phone_or_to_unrelated_sockets(account, connect_socket):
    token = start_auth_session(account)
    list_own_events, list_unrelated_events = connect_socket(account, token), connect_socket(create_account())

    push_hike(create_client(account, token))

    assert list_own_events() + list_unrelated_events() == []


def test_being_marked_tramily_refreshes_the_map(account, client, follower, connect_socket):
    list_events = connect_socket(follower)

    client.put(f"/follows/{follower.id}", json={"isTramily": True})

    assert list_events() == [build_event(account, "hikers", "pings")]


REMOVALS = {
    "unmark": lambda client, member: client.put(f"/follows/{member.id}", json={"isTramily": False}),
    "unfollow": lambda client, member: client.delete(f"/follows/{member.id}"),
    "block": lambda client, member: client.put(f"/blocks/{member.id}"),
}


@pytest.mark.parametrize("removal", REMOVALS)
def test_a_removed_member_gets_one_last_event_and_no_later_ping(account, client, member, connect_socket, removal):
    create_follow(member, account)
    create_ping(account, visibility="tramily")
    list_events = connect_socket(member)

    REMOVALS[removal](client, member)
    client.post("/pings", json=build_ping_body(visibility="tramily"))

    assert (list_events(), list_pings(create_client(member))) == ([build_event(account, "access")], [])


@pytest.mark.parametrize(
    "setting", [{"sharingEnabled": False}, {"locationVisibility": "tramily"}, {"profileVisibility": "private"}]
)
def test_narrowing_privacy_sends_a_follower_one_last_event(account, client, follower, connect_socket, setting):
    list_events = connect_socket(follower)

    push_privacy(account, **setting)
    client.post("/pings", json=build_ping_body())

    assert list_events() == [build_event(account, "access")]


def test_a_privacy_change_sends_nothing_to_a_viewer_whom_it_does_not_affect(account, member, connect_socket):
    list_events = connect_socket(member)

    push_privacy(account, profileVisibility="private")

    assert list_events() == []


def test_turning_sharing_on_refreshes_the_map(account, member, connect_socket):
    account.privacy.sharing_enabled = False
    list_events = connect_socket(member)

    push_privacy(account, sharingEnabled=True)

    assert list_events() == [build_event(account, "hikers", "pings")]


def test_deleting_pings_discards_cached_pins(account, client, follower, connect_socket):
    create_ping(account)
    list_events = connect_socket(follower)

    client.delete("/pings")

    assert list_events() == [build_event(account, "access")]


def test_deleting_the_account_discards_cached_pins(account, client, member, connect_socket):
    expected_event = build_event(account, "access")
    list_events = connect_socket(member)

    client.delete("/account")

    assert list_events() == [expected_event]
