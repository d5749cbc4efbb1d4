from flask import Response

from blazebook.accounts import rate_limits, service, tasks
from blazebook.accounts.authentication import get_current_account, get_current_auth_session, start_auth_session
from blazebook.accounts.deletion import mark_account_deleted
from blazebook.accounts.models import Account, AuthSession
from blazebook.accounts.passwords import hash_password
from blazebook.accounts.schemas import (
    AuthResponse,
    EmailBody,
    OwnPrivacy,
    OwnProfile,
    PasswordChangeRequest,
    SignInRequest,
    SignUpRequest,
    TrailNameChangeRequest,
)
from blazebook.blueprints import create_api_blueprint
from blazebook.errors import QueueUnavailableError
from blazebook.extensions import limiter
from blazebook.jobs import enqueue_task
from blazebook.schemas import create_empty_response, create_json_response

public_blueprint = create_api_blueprint("auth", __name__, is_public=True)
blueprint = create_api_blueprint("account", __name__)


def create_auth_response(account: Account, status: int) -> Response:
    body = AuthResponse(
        token=start_auth_session(account),
        email=account.email,
        profile=OwnProfile.model_validate(account.profile),
        privacy=OwnPrivacy.model_validate(account.privacy),
    )
    return create_json_response(body, status)


@public_blueprint.post("/auth/signup", responses={201: AuthResponse})
@limiter.limit(rate_limits.ADDRESS_LIMIT)
@limiter.limit(rate_limits.SIGN_UP_LIMIT, key_func=rate_limits.get_email_key)
def sign_up(body: SignUpRequest) -> Response:
    """Create an account. Answers 409 with the code `trail_name_taken` or `email_taken`."""
    password_hash = hash_password(body.password)
    account = service.create_account(body.email, password_hash, body.trail_name, body.time_zone, body.distance_unit)
    return create_auth_response(account, 201)


@public_blueprint.post("/auth/signin", responses={200: AuthResponse})
@limiter.limit(rate_limits.ADDRESS_LIMIT)
@limiter.limit(
    rate_limits.FAILED_PASSWORD_LIMIT, key_func=rate_limits.get_email_key, deduct_when=rate_limits.is_password_rejected
)
def sign_in(body: SignInRequest) -> Response:
    """Start an auth session. Answers 401 with the code `invalid_credentials`."""
    return create_auth_response(service.verify_credentials(body.email, body.password), 200)


@public_blueprint.post("/auth/password-reset", responses={202: None})
@limiter.limit(rate_limits.ADDRESS_LIMIT)
@limiter.limit(rate_limits.MAIL_LIMIT, key_func=rate_limits.get_email_key)
def request_password_reset(body: EmailBody) -> Response:
    """Mail a reset link. The response is the same whether or not the email has an account."""
    if not enqueue_task(tasks.send_password_reset_mail, body.email):
        raise QueueUnavailableError
    return create_empty_response(202)


@blueprint.post("/auth/signout", responses={204: None})
def sign_out() -> Response:
    """Revoke the request's token."""
    auth_session = get_current_auth_session()
    service.revoke_auth_sessions(auth_session.account_id, AuthSession.id == auth_session.id)
    return create_empty_response()


@blueprint.put("/account/password", responses={204: None})
@limiter.limit(
    rate_limits.FAILED_PASSWORD_LIMIT,
    key_func=rate_limits.get_account_key,
    deduct_when=rate_limits.is_password_rejected,
)
def change_password(body: PasswordChangeRequest) -> Response:
    """Set the password and sign out all other devices. Answers 403 with the code `wrong_password`."""
    service.change_password(get_current_auth_session(), body.current_password, body.new_password)
    return create_empty_response()


@blueprint.put("/account/trail-name", responses={200: OwnProfile})
def change_trail_name(body: TrailNameChangeRequest) -> Response:
    """Set the trail name. Answers 409 with the code `trail_name_taken`."""
    profile = service.change_trail_name(get_current_account().id, body.trail_name)
    return create_json_response(OwnProfile.model_validate(profile))


@blueprint.delete("/account", responses={204: None})
def delete_account() -> Response:
    """Stop all tokens and links at once, and queue the erasure of every row and file."""
    account_id = get_current_account().id
    mark_account_deleted(account_id)
    # If the queue is unavailable, the hourly sweep erases the account.
    enqueue_task(tasks.erase_deleted_accounts)
    return create_empty_response()
