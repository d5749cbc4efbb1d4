from collections.abc import Iterator
from contextlib import contextmanager
from datetime import datetime, timedelta
from enum import StrEnum
from uuid import UUID

from sqlalchemy import select

from blazebook.accounts.models import Account
from blazebook.clock import get_current_time
from blazebook.errors import ApiError
from blazebook.extensions import db
from blazebook.sync.record import SyncedRecord
from blazebook.sync.signals import records_committed

CHANGE_TIME_STEP = timedelta(microseconds=1)


class EntityName(StrEnum):
    HIKE = "hike"
    SECTION = "section"
    DAY_LOG = "dayLog"
    CONFLICT_COPY = "conflictCopy"
    TRAIL_GHOST = "trailGhost"
    PHOTO = "photo"
    MILESTONE = "milestone"
    PROFILE = "profile"
    PRIVACY = "privacy"


def allocate_change_time(account: Account) -> datetime:
    """Return a time later than all of the account's changes, even if the clock moved back."""
    account.last_changed_at = max(get_current_time(), account.last_changed_at + CHANGE_TIME_STEP)
    return account.last_changed_at


class ChangeSet:
    """The synced records that one transaction writes."""

    def __init__(self, account: Account) -> None:
        self.account = account
        self.entities: set[EntityName] = set()
        self.completed_hike_ids: list[UUID] = []

    def add(self, entity_name: EntityName, record: SyncedRecord) -> None:
        record.changed_at = allocate_change_time(self.account)
        db.session.add(record)
        self.entities.add(entity_name)


def lock_account(account_id: UUID) -> Account:
    """Lock the account row until the transaction ends, and return its current state."""
    account = db.session.scalar(
        select(Account)
        .where(Account.id == account_id, Account.deleted_at.is_(None))
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    )
    if account is None:
        raise ApiError(401, "account_deleted", "The account was deleted.")
    return account


@contextmanager
def write_changes(account_id: UUID) -> Iterator[ChangeSet]:
    """Run a transaction that writes synced records. The account lock makes commit order equal cursor order."""
    changes = ChangeSet(lock_account(account_id))
    yield changes
    db.session.commit()
    if changes.entities:
        records_committed.send(
            account_id, entities=frozenset(changes.entities), completed_hike_ids=tuple(changes.completed_hike_ids)
        )
