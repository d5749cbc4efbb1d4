"""The socket's one event, `refetch`, carries no data: only which requests to repeat, and about whom."""

from collections.abc import Collection
from enum import StrEnum
from uuid import UUID

from flask_socketio import join_room
from socketio.exceptions import ConnectionRefusedError as SocketRefusedError
from sqlalchemy import ARRAY, Uuid, any_, literal, select

from blazebook.accounts.authentication import resolve_token
from blazebook.accounts.models import AuthSession
from blazebook.errors import ApiError
from blazebook.extensions import db, socketio
from blazebook.notifications import background


class Topic(StrEnum):
    # The recipient's own records changed on the server.
    SYNC = "sync"
    # The hiker has new pings.
    PINGS = "pings"
    # The hiker's profile, progress or relationship to the recipient changed.
    HIKERS = "hikers"
    # Something of the hiker's is no longer visible, so cached copies must be discarded.
    ACCESS = "access"


@socketio.on("connect")
def authenticate_socket(auth: object = None) -> None:
    token = auth.get("token") if isinstance(auth, dict) else None
    try:
        user = resolve_token(token if isinstance(token, str) else "")
    except ApiError as error:
        raise SocketRefusedError("unauthorized") from error
    join_room(user.auth_session.id.hex)


def send_refetch_event(
    recipient_ids: Collection[UUID],
    hiker_id: UUID,
    topics: Collection[Topic],
    *,
    excluded_auth_session_id: UUID | None = None,
) -> None:
    """Emit to the recipients' current auth sessions, so that an open socket gets nothing once its token is revoked."""
    if not recipient_ids:
        return
    auth_session_ids = db.session.scalars(
        select(AuthSession.id).where(AuthSession.account_id == any_(literal(list(recipient_ids), ARRAY(Uuid))))
    )
    rooms = [auth_session_id.hex for auth_session_id in auth_session_ids if auth_session_id != excluded_auth_session_id]
    # Socket.IO treats an empty list of rooms as a broadcast.
    if rooms:
        event = {"topics": [topic.value for topic in topics], "hikerId": str(hiker_id)}
        background.run_in_background(lambda: socketio.emit("refetch", event, to=rooms))  # type: ignore[arg-type]  # The stubs omit lists of rooms.
