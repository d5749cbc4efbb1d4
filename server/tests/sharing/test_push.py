from unittest.mock import call, create_autospec

import pytest

from blazebook.notifications.gateway import PushGateway
from blazebook.notifications.push import send_follow_message
from tests.builders import create_account, create_hike
from tests.sharing.builders import create_follow, push_hike


@pytest.fixture
def gateway(app, monkeypatch):
    gateway = create_autospec(PushGateway, instance=True)
    monkeypatch.setitem(app.extensions, "push_gateway", gateway)
    return gateway


@pytest.fixture
def account():
    return create_account("Moss")


@pytest.fixture
def hiker():
    return create_account()


def test_registering_a_device_reaches_the_gateway(account, client, gateway):
    client.post("/push-devices", json={"token": "device-token"})

    assert gateway.mock_calls == [call.register(account.id, "device-token")]


def test_registering_a_device_succeeds_without_a_gateway(client):
    assert client.post("/push-devices", json={"token": "device-token"}).status_code == 204


def test_a_new_follower_is_announced_once(client, hiker, gateway):
    for _ in range(2):
        client.put(f"/follows/{hiker.id}", json={"isTramily": False})

    assert gateway.mock_calls == [call.send(hiker.id, "New follower", "Moss started following you.")]


def test_a_tramily_mark_is_announced(account, client, hiker, gateway):
    create_follow(account, hiker)

    client.put(f"/follows/{hiker.id}", json={"isTramily": True})

    assert gateway.mock_calls == [call.send(hiker.id, "You're tramily", "Moss added you to their tramily.")]


def test_removing_a_tramily_mark_is_not_announced(account, client, hiker, gateway):
    create_follow(account, hiker, is_tramily=True)

    client.put(f"/follows/{hiker.id}", json={"isTramily": False})

    assert gateway.mock_calls == []


def test_a_queued_message_is_dropped_once_the_follow_is_gone(account, hiker, gateway):
    send_follow_message(account.id, hiker.id)

    assert gateway.mock_calls == []


def test_a_completed_hike_is_announced_only_to_hikers_whom_its_owner_marked(account, client, hiker, gateway):
    create_follow(account, hiker, is_tramily=True)
    create_follow(account, create_account())
    create_follow(create_account(), account, is_tramily=True)

    push_hike(client, create_hike(account, status="active").id, status="completed")

    assert gateway.mock_calls == [call.send(hiker.id, "Hike completed", "Moss finished Georgia to Maine!")]


def test_a_past_hike_entered_as_completed_is_not_announced(account, client, hiker, gateway):
    create_follow(account, hiker, is_tramily=True)

    push_hike(client, status="completed")

    assert gateway.mock_calls == []
