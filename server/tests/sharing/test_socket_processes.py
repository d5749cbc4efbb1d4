"""Runs real WebSockets against gunicorn processes, since the test client has no message queue."""

from contextlib import contextmanager
from queue import Queue

import pytest
import requests
import socketio

from blazebook.accounts.authentication import start_auth_session
from dev.processes import TIMEOUT_SECONDS, build_environment, reserve_port, run_api
from tests.builders import create_account
from tests.sharing.builders import PRIVATE, build_ping_body, create_follow


@pytest.fixture
def account():
    return create_account(**PRIVATE)


@pytest.fixture
def member(account):
    member = create_account()
    create_follow(account, member, is_tramily=True)
    return member


@contextmanager
def open_socket(url, account):
    """Yield a queue of the events that the socket receives."""
    events = Queue()
    socket = socketio.Client(request_timeout=TIMEOUT_SECONDS)
    socket.on("refetch", events.put)
    auth = {"token": start_auth_session(account)}
    socket.connect(url, auth=auth, transports=["websocket"], wait_timeout=TIMEOUT_SECONDS)
    try:
        yield events
    finally:
        socket.disconnect()


def post_ping(url, account):
    headers = {"Authorization": f"Bearer {start_auth_session(account)}"}
    return requests.post(f"{url}/pings", json=build_ping_body(), headers=headers, timeout=TIMEOUT_SECONDS)


def test_a_ping_reaches_a_socket_on_another_process(settings, tmp_path, account, member):
    environment = build_environment(settings)
    with (
        run_api(environment, tmp_path / "sender.log") as sender_url,
        run_api(environment, tmp_path / "receiver.log") as receiver_url,
        open_socket(receiver_url, member) as events,
    ):
        post_ping(sender_url, account)

        assert events.get(timeout=TIMEOUT_SECONDS) == {"topics": ["pings"], "hikerId": str(account.id)}


def test_a_ping_is_stored_and_announced_locally_while_redis_never_answers(settings, tmp_path, account, member):
    with reserve_port() as (listener, port):
        listener.listen()
        # Without a timeout, a request that waited for Redis would never return.
        environment = build_environment(settings, REDIS_URL=f"redis://127.0.0.1:{port}/0?socket_timeout=3600")
        with run_api(environment, tmp_path / "api.log") as url, open_socket(url, member) as events:
            status_code = post_ping(url, account).status_code

            assert (status_code, events.get(timeout=TIMEOUT_SECONDS)["topics"]) == (201, ["pings"])
