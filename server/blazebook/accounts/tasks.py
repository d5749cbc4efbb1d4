from celery import shared_task
from celery.exceptions import SoftTimeLimitExceeded
from flask import current_app
from sqlalchemy.exc import OperationalError

from blazebook.accounts import deletion
from blazebook.accounts.password_reset import create_reset_mail
from blazebook.accounts.service import find_account_by_email


# `OSError` includes every SMTP error. Flask-Mail sets no socket timeout, hence the time limit.
@shared_task(
    autoretry_for=(OSError, OperationalError, SoftTimeLimitExceeded),
    retry_backoff=2,
    max_retries=10,
    soft_time_limit=60,
)
def send_password_reset_mail(email: str) -> None:
    account = find_account_by_email(email)
    if account is not None:
        current_app.extensions["send_mail"](create_reset_mail(account))


@shared_task
def erase_deleted_accounts() -> None:
    deletion.erase_marked_accounts()
    deletion.delete_expired_token_rows()
