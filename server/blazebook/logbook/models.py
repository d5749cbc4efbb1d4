"""A push verifies that each parent belongs to the child's owner, so joins on parent ids stay within an account."""

import datetime as dt
from decimal import Decimal
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import ARRAY, ForeignKey, Index, Uuid
from sqlalchemy.orm import Mapped, mapped_column

from blazebook.database import AccountId
from blazebook.sync.record import SyncedRecord, create_sync_indexes


class HikeDirection(StrEnum):
    NOBO = "NOBO"
    SOBO = "SOBO"
    FLIP = "flip"
    SECTION = "section"
    OTHER = "other"


class HikeStatus(StrEnum):
    PLANNED = "planned"
    ACTIVE = "active"
    COMPLETED = "completed"


class MilestoneKind(StrEnum):
    MILES_100 = "miles_100"
    MILES_500 = "miles_500"
    MILES_1000 = "miles_1000"
    MILES_2000 = "miles_2000"
    HIKE_COMPLETED = "hike_completed"
    SECTION_COMPLETED = "section_completed"


class Hike(SyncedRecord):
    """Deleting a hike marks only this row; readers must hide its children."""

    __tablename__ = "hikes"
    __table_args__ = create_sync_indexes()

    name: Mapped[str]
    trail_name: Mapped[str]
    direction: Mapped[HikeDirection]
    status: Mapped[HikeStatus]
    planned_miles: Mapped[Decimal | None]
    start_date: Mapped[dt.date | None]
    end_date: Mapped[dt.date | None]


class Section(SyncedRecord):
    __tablename__ = "sections"
    __table_args__ = create_sync_indexes()

    hike_id: Mapped[UUID] = mapped_column(ForeignKey(Hike.id, ondelete="CASCADE"), index=True)
    name: Mapped[str]
    miles: Mapped[Decimal]
    completed: Mapped[bool] = mapped_column(default=False)
    completed_at: Mapped[dt.datetime | None]
    sort_index: Mapped[int] = mapped_column(default=0)


class DayLog(SyncedRecord):
    __tablename__ = "day_logs"
    __table_args__ = (*create_sync_indexes(), Index(None, "hike_id", "date"), Index(None, "owner_id", "date"))

    hike_id: Mapped[UUID] = mapped_column(ForeignKey(Hike.id, ondelete="CASCADE"))
    date: Mapped[dt.date]
    start_mile: Mapped[Decimal | None]
    end_mile: Mapped[Decimal | None]
    miles: Mapped[Decimal]
    notes: Mapped[str] = mapped_column(default="")
    camp_name: Mapped[str | None]
    is_descending: Mapped[bool] = mapped_column(default=False)
    is_estimated: Mapped[bool] = mapped_column(default=False)
    # The latest versions that an edit has replaced, oldest first; see `sync.conflicts.get_version_id`.
    replaced_version_ids: Mapped[list[UUID] | None] = mapped_column(ARRAY(Uuid))


class ConflictCopy(SyncedRecord):
    """The notes that lost when two phones edited one day log concurrently."""

    __tablename__ = "conflict_copies"
    __table_args__ = create_sync_indexes()

    day_log_id: Mapped[UUID] = mapped_column(ForeignKey(DayLog.id, ondelete="CASCADE"), index=True)
    notes: Mapped[str]


class TrailGhost(SyncedRecord):
    __tablename__ = "trail_ghosts"
    __table_args__ = create_sync_indexes()

    name: Mapped[str]
    note: Mapped[str | None]
    # Unverified: the photo may arrive later, or be another account's.
    photo_id: Mapped[UUID | None]


class Photo(SyncedRecord):
    """An avatar has neither parent. `remote_key` is None until the file is uploaded."""

    __tablename__ = "photos"
    __table_args__ = create_sync_indexes()

    day_log_id: Mapped[UUID | None] = mapped_column(ForeignKey(DayLog.id, ondelete="CASCADE"), index=True)
    ghost_id: Mapped[UUID | None] = mapped_column(ForeignKey(TrailGhost.id, ondelete="CASCADE"), index=True)
    width: Mapped[int]
    height: Mapped[int]
    sort_index: Mapped[int] = mapped_column(default=0)
    remote_key: Mapped[str | None]


class Milestone(SyncedRecord):
    """A milestone's id is predictable, so it is unique per owner: no account can occupy another's."""

    __tablename__ = "milestones"
    __table_args__ = create_sync_indexes()

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4, sort_order=-2)
    owner_id: Mapped[AccountId] = mapped_column(primary_key=True, sort_order=-1)
    kind: Mapped[MilestoneKind]
    hike_id: Mapped[UUID | None] = mapped_column(ForeignKey(Hike.id, ondelete="CASCADE"), index=True)
    section_id: Mapped[UUID | None] = mapped_column(ForeignKey(Section.id, ondelete="CASCADE"), index=True)
    achieved_at: Mapped[dt.datetime]
