from collections.abc import Iterator
from contextlib import contextmanager
from datetime import timedelta
from functools import cache
from secrets import token_hex
from uuid import UUID, uuid4

from psycopg.errors import UniqueViolation
from sqlalchemy import ColumnElement, delete, select, update
from sqlalchemy.exc import IntegrityError

from blazebook.accounts.models import Account, AuthSession, DistanceUnit, Privacy, Profile
from blazebook.accounts.passwords import hash_password, verify_password
from blazebook.clock import EPOCH, get_current_time
from blazebook.errors import ApiError
from blazebook.extensions import db
from blazebook.sync.changes import EntityName, allocate_change_time, write_changes

LAST_HEARD_RESOLUTION = timedelta(minutes=1)

# Constraint name -> error code, field and message.
UNIQUE_VIOLATIONS = {
    "uq_accounts_email": ("email_taken", "email", "An account with this email already exists"),
    "uq_profiles_trail_name_key": ("trail_name_taken", "trailName", "Trail name taken"),
}


@contextmanager
def convert_unique_violations() -> Iterator[None]:
    try:
        yield
    except IntegrityError as error:
        db.session.rollback()
        constraint_name = error.orig.diag.constraint_name if isinstance(error.orig, UniqueViolation) else None
        if constraint_name not in UNIQUE_VIOLATIONS:
            raise
        code, field_name, message = UNIQUE_VIOLATIONS[constraint_name]
        raise ApiError(409, code, message, {field_name: message}) from error


def create_account(
    email: str,
    password_hash: str,
    trail_name: str,
    time_zone: str = "UTC",
    distance_unit: DistanceUnit = DistanceUnit.MILES,
) -> Account:
    account = Account(id=uuid4(), email=email, password_hash=password_hash, last_changed_at=EPOCH)
    # With `updated_at` at the epoch, a phone's first edit wins whatever its clock says.
    account.profile = Profile(
        id=account.id,
        trail_name=trail_name,
        time_zone=time_zone,
        distance_unit=distance_unit,
        updated_at=EPOCH,
        changed_at=allocate_change_time(account),
    )
    account.privacy = Privacy(id=account.id, updated_at=EPOCH, changed_at=allocate_change_time(account))
    with convert_unique_violations():
        db.session.add(account)
        db.session.commit()
    return account


def find_account_by_email(email: str) -> Account | None:
    return db.session.scalar(select(Account).where(Account.email == email, Account.deleted_at.is_(None)))


@cache
def get_dummy_password_hash() -> str:
    return hash_password(token_hex())


def verify_credentials(email: str, password: str) -> Account:
    account = find_account_by_email(email)
    # Hashing for an unknown email too keeps the response time from revealing which emails have accounts.
    is_match = verify_password(account.password_hash if account else get_dummy_password_hash(), password)
    if account is None or not is_match:
        raise ApiError(401, "invalid_credentials", "The email or password is incorrect.")
    return account


def revoke_auth_sessions(account_id: UUID, *conditions: ColumnElement[bool]) -> None:
    """Delete the account's auth sessions that match `conditions`, and commit the transaction."""
    db.session.execute(delete(AuthSession).where(AuthSession.account_id == account_id, *conditions))
    db.session.commit()


def change_password(auth_session: AuthSession, current_password: str, new_password: str) -> None:
    """Set the password and revoke every auth session except `auth_session`."""
    account = auth_session.account
    if not verify_password(account.password_hash, current_password):
        message = "The current password is incorrect."
        raise ApiError(403, "wrong_password", message, {"currentPassword": message})
    account.password_hash = hash_password(new_password)
    revoke_auth_sessions(account.id, AuthSession.id != auth_session.id)


def change_trail_name(account_id: UUID, trail_name: str) -> Profile:
    # `updated_at` stays, so that an edit of the profile's other fields still applies when it arrives.
    with convert_unique_violations(), write_changes(account_id) as changes:
        profile = changes.account.profile
        profile.trail_name = trail_name
        changes.add(EntityName.PROFILE, profile)
    return profile


def record_contact(account: Account) -> None:
    """Note that the account's phone reached the server, with at most one write per `LAST_HEARD_RESOLUTION`."""
    now = get_current_time()
    if account.last_heard_at is None or now - account.last_heard_at >= LAST_HEARD_RESOLUTION:
        db.session.execute(update(Account).where(Account.id == account.id).values(last_heard_at=now))
        db.session.commit()
