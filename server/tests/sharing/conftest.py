import pytest

from blazebook.accounts.authentication import start_auth_session
from blazebook.extensions import socketio
from blazebook.notifications import background


@pytest.fixture(autouse=True)
def inline_background_actions(monkeypatch):
    """Socket events and push tasks finish before the request that causes them returns."""
    monkeypatch.setattr(background, "run_in_background", lambda action: action())


@pytest.fixture
def connect_socket(app):
    """Open a socket as `account`, and return a function that lists the events received since its last call."""
    sockets = []

    def open_socket(account, token=None):
        socket = socketio.test_client(app, auth={"token": token or start_auth_session(account)})
        assert socket.is_connected()
        sockets.append(socket)
        return lambda: [event["args"][0] for event in socket.get_received()]

    yield open_socket
    for socket in sockets:
        socket.disconnect()
