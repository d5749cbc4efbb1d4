from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import Index, text
from sqlalchemy.orm import Mapped, mapped_column, relationship, validates

from blazebook.accounts.trail_names import get_trail_name_key, get_trail_name_search_key
from blazebook.clock import EPOCH, get_current_time
from blazebook.database import AccountId, Base
from blazebook.sync.record import SyncedRecord


class DistanceUnit(StrEnum):
    MILES = "mi"
    KILOMETERS = "km"


class ProfileVisibility(StrEnum):
    PRIVATE = "private"
    PUBLIC = "public"


class LocationVisibility(StrEnum):
    TRAMILY = "tramily"
    BROAD = "broad"


class Profile(SyncedRecord):
    """One per account; `id` and `owner_id` both equal the account's id."""

    __tablename__ = "profiles"
    __table_args__ = (Index(None, "owner_id", unique=True),)

    trail_name: Mapped[str]
    trail_name_key: Mapped[str] = mapped_column(unique=True)
    trail_name_search_key: Mapped[str]
    bio: Mapped[str | None]
    status_message: Mapped[str | None]
    # Unverified: the photo may arrive later, or be another account's.
    avatar_photo_id: Mapped[UUID | None]
    distance_unit: Mapped[DistanceUnit] = mapped_column(default=DistanceUnit.MILES)
    time_zone: Mapped[str] = mapped_column(default="UTC")

    @validates("trail_name")
    def derive_trail_name_keys(self, _attribute_name: str, trail_name: str) -> str:
        self.trail_name_key = get_trail_name_key(trail_name)
        self.trail_name_search_key = get_trail_name_search_key(trail_name)
        return trail_name


class Privacy(SyncedRecord):
    """One per account; `id` and `owner_id` both equal the account's id."""

    __tablename__ = "privacy_settings"
    __table_args__ = (Index(None, "owner_id", unique=True),)

    profile_visibility: Mapped[ProfileVisibility] = mapped_column(default=ProfileVisibility.PRIVATE)
    location_visibility: Mapped[LocationVisibility] = mapped_column(default=LocationVisibility.TRAMILY)
    sharing_enabled: Mapped[bool] = mapped_column(default=False)


class Account(Base):
    __tablename__ = "accounts"
    __table_args__ = (Index(None, "deleted_at", postgresql_where=text("deleted_at IS NOT NULL")),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    email: Mapped[str] = mapped_column(unique=True)
    password_hash: Mapped[str]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    # The greatest `changed_at` among the account's synced records.
    last_changed_at: Mapped[datetime] = mapped_column(default=EPOCH)
    last_heard_at: Mapped[datetime | None]
    # Set between the deletion request and the task that erases the rows. Nobody may see such an account.
    deleted_at: Mapped[datetime | None]

    profile: Mapped[Profile] = relationship(passive_deletes="all")
    privacy: Mapped[Privacy] = relationship(passive_deletes="all")


class AuthSession(Base):
    __tablename__ = "auth_sessions"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    account_id: Mapped[AccountId] = mapped_column(index=True)
    renewed_at: Mapped[datetime] = mapped_column(default=get_current_time)

    account: Mapped[Account] = relationship(lazy="joined", innerjoin=True)


class AccountTombstone(Base):
    """Proof that an account was deleted, which holds nothing of the account.

    The code `account_deleted` makes a phone erase its copy, so it must never be inferred from a missing row:
    a database restored from an older backup lacks rows too.
    """

    __tablename__ = "account_tombstones"

    account_id_digest: Mapped[bytes] = mapped_column(primary_key=True)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
