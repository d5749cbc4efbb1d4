"""A reset token holds a digest of the password hash, so setting a password invalidates every earlier token."""

import hashlib
from datetime import timedelta
from uuid import UUID

from flask import current_app, render_template
from flask_mail import Message
from itsdangerous import BadSignature, URLSafeTimedSerializer

from blazebook.accounts.models import Account
from blazebook.accounts.passwords import hash_password
from blazebook.accounts.service import revoke_auth_sessions
from blazebook.config import get_settings
from blazebook.extensions import db

RESET_LINK_LIFETIME = timedelta(hours=1)


def create_reset_serializer() -> URLSafeTimedSerializer:
    return URLSafeTimedSerializer(current_app.config["SECRET_KEY"], salt="password-reset")


def get_password_digest(account: Account) -> str:
    return hashlib.sha256(account.password_hash.encode()).hexdigest()[:32]


def create_reset_mail(account: Account) -> Message:
    token = create_reset_serializer().dumps([account.id.hex, get_password_digest(account)])
    context = {"trail_name": account.profile.trail_name, "url": f"{get_settings().public_url}/reset-password/{token}"}
    return Message(
        subject="Reset your Blazebook password",
        recipients=[account.email],
        body=render_template("accounts/reset_mail.txt", **context),
        html=render_template("accounts/reset_mail.html", **context),
    )


def lock_account_for_reset(token: str) -> Account | None:
    """Return the account of a valid, unused token. The row lock keeps two requests from both using it."""
    try:
        account_id, digest = create_reset_serializer().loads(token, max_age=int(RESET_LINK_LIFETIME.total_seconds()))
    except BadSignature:
        return None
    account = db.session.get(Account, UUID(account_id), with_for_update={"key_share": True})
    if account is None or account.deleted_at is not None or get_password_digest(account) != digest:
        return None
    return account


def reset_password(account: Account, new_password: str) -> None:
    account.password_hash = hash_password(new_password)
    revoke_auth_sessions(account.id)
