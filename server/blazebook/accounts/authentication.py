"""Bearer tokens. Each is signed, expires, and names an `AuthSession` row whose deletion revokes it."""

import hashlib
from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from flask import Request, Response, after_this_request, current_app, request
from flask_login import current_user
from itsdangerous import BadSignature, TimestampSigner

from blazebook.accounts.models import Account, AccountTombstone, AuthSession
from blazebook.clock import get_current_time
from blazebook.errors import ApiError
from blazebook.extensions import db

TOKEN_LIFETIME = timedelta(days=365)
TOKEN_RENEWAL_AGE = timedelta(days=1)
RENEWED_TOKEN_HEADER = "Renewed-Token"  # noqa: S105 (a header name)


@dataclass(frozen=True)
class AuthenticatedUser:
    """Flask-Login's user object."""

    auth_session: AuthSession
    token_issued_at: datetime
    is_authenticated = True
    is_active = True
    is_anonymous = False

    def get_id(self) -> str:
        return str(self.auth_session.account_id)


def create_token_signer() -> TimestampSigner:
    return TimestampSigner(current_app.config["SECRET_KEY"], salt="auth-token", digest_method=hashlib.sha256)


def create_token(auth_session: AuthSession) -> str:
    return create_token_signer().sign(f"{auth_session.account_id.hex}.{auth_session.id.hex}").decode()


def start_auth_session(account: Account) -> str:
    """Commit a new auth session and return its token."""
    auth_session = AuthSession(account=account)
    db.session.add(auth_session)
    db.session.commit()
    return create_token(auth_session)


def hash_account_id(account_id: UUID) -> bytes:
    return hashlib.sha256(account_id.bytes).digest()


def is_account_deleted(account_id: UUID) -> bool:
    return db.session.get(AccountTombstone, hash_account_id(account_id)) is not None


def resolve_token(token: str) -> AuthenticatedUser:
    """Return the user that `token` names, or raise a 401 `ApiError`."""
    try:
        value, issued_at = create_token_signer().unsign(token.encode(errors="replace"), return_timestamp=True)
    except BadSignature as error:
        raise ApiError(401, "unauthorized", "The bearer token is invalid.") from error
    account_id, auth_session_id = (UUID(part) for part in value.decode().split("."))

    auth_session = db.session.get(AuthSession, auth_session_id)
    if auth_session is None and is_account_deleted(account_id):
        raise ApiError(401, "account_deleted", "The account was deleted.")
    if auth_session is None or auth_session.account.deleted_at or get_current_time() - issued_at > TOKEN_LIFETIME:
        raise ApiError(401, "unauthorized", "The bearer token is expired or revoked.")
    return AuthenticatedUser(auth_session, issued_at)


def load_user_from_request(incoming_request: Request) -> AuthenticatedUser | None:
    authorization = incoming_request.authorization
    if authorization is None or authorization.type != "bearer" or not authorization.token:
        return None
    return resolve_token(authorization.token)


def renew_token(auth_session: AuthSession) -> None:
    auth_session.renewed_at = get_current_time()
    db.session.commit()
    token = create_token(auth_session)

    @after_this_request
    def add_token_header(response: Response) -> Response:
        response.headers[RENEWED_TOKEN_HEADER] = token
        response.cache_control.no_store = True
        return response


def require_authentication() -> None:
    if not current_user.is_authenticated:
        raise ApiError(401, "unauthorized", "The Authorization header must hold a bearer token.")
    if get_current_time() - current_user.token_issued_at > TOKEN_RENEWAL_AGE:
        renew_token(get_current_auth_session())
    if request.method != "GET":
        # A body can take minutes to arrive; return the database connection to the pool before reading it.
        db.session.commit()


def get_current_auth_session() -> AuthSession:
    auth_session: AuthSession = current_user.auth_session
    return auth_session


def get_current_account() -> Account:
    return get_current_auth_session().account
