"""Limits per address are loose, since a hostel's guests share one. Limits per account are strict."""

import hashlib

from flask import Response, request

from blazebook.accounts.authentication import get_current_account
from blazebook.accounts.schemas import EmailBody

ADDRESS_LIMIT = "60 per minute; 300 per hour"
FAILED_PASSWORD_LIMIT = "10 per 15 minutes"  # noqa: S105 (a rate, not a password)
SIGN_UP_LIMIT = "20 per hour"
MAIL_LIMIT = "5 per hour"


def hash_email(email: str) -> str:
    return hashlib.sha256(email.encode()).hexdigest()


def get_email_key() -> str:
    """Return the key of the validated email, so that spellings of one address share a limit."""
    return hash_email(EmailBody.model_validate(request.get_json()).email)


def get_account_key() -> str:
    return hash_email(get_current_account().email)


def is_password_rejected(response: Response) -> bool:
    return response.status_code in (401, 403)
