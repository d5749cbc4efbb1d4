"""What happens when an edit differs from the stored record, and the rules that span several records."""

from collections.abc import Callable
from datetime import datetime
from typing import Any
from uuid import UUID, uuid5

from sqlalchemy import select

from blazebook.accounts.models import LocationVisibility, Privacy, ProfileVisibility
from blazebook.accounts.schemas import PrivacyPayload
from blazebook.clock import get_current_time
from blazebook.extensions import db
from blazebook.logbook.models import ConflictCopy, DayLog, Hike, HikeStatus
from blazebook.sync.batch import Batch, reschedule_erasure, set_deleted_at
from blazebook.sync.changes import EntityName
from blazebook.sync.edits import Edit
from blazebook.sync.fields import truncate_to_milliseconds
from blazebook.sync.record import SyncedRecord
from blazebook.sync.signals import privacy_changed

MAX_REPLACED_VERSION_COUNT = 50
STRICTEST_PRIVACY = PrivacyPayload(
    profile_visibility=ProfileVisibility.PRIVATE, location_visibility=LocationVisibility.TRAMILY, sharing_enabled=False
)


def keep_newer_version(batch: Batch, edit: Edit, record: SyncedRecord) -> None:
    """The newer `updated_at` wins, and a tie keeps the stored record."""
    if edit.updated_at > record.updated_at:
        batch.write_edit(edit)


def merge_hike(batch: Batch, edit: Edit, hike: Hike) -> None:
    was_active = hike.status == HikeStatus.ACTIVE
    keep_newer_version(batch, edit, hike)
    if was_active and hike.status == HikeStatus.COMPLETED and hike.deleted_at is None:
        batch.changes.completed_hike_ids.append(hike.id)


def get_version_id(day_log_id: UUID, updated_at: datetime, notes: str) -> UUID:
    """Two phones can give different versions the same `updated_at`, so the id includes `notes`."""
    return uuid5(day_log_id, f"{updated_at.timestamp()}:{notes}")


def record_replaced_version(day_log: DayLog) -> None:
    version_id = get_version_id(day_log.id, day_log.updated_at, day_log.notes)
    day_log.replaced_version_ids = [*(day_log.replaced_version_ids or []), version_id][-MAX_REPLACED_VERSION_COUNT:]


def keep_conflict_copy(batch: Batch, day_log: DayLog, losing_version: Edit | DayLog, notes: str) -> bool:
    """Store `notes` unless they are blank, were deleted, or were already stored. Return whether they were stored."""
    if losing_version.deleted_at is not None or not notes.strip():
        return False
    # A resent item loses to any edit that was made on top of it, and must neither add a copy nor revive a resolved one.
    version_id = get_version_id(day_log.id, losing_version.updated_at, notes)
    if version_id in (day_log.replaced_version_ids or []) or db.session.get(ConflictCopy, version_id) is not None:
        return False
    now = truncate_to_milliseconds(get_current_time())
    copy = ConflictCopy(id=version_id, owner_id=batch.owner_id, day_log_id=day_log.id, notes=notes, updated_at=now)
    batch.write_server_change(EntityName.CONFLICT_COPY, copy)
    reschedule_erasure(day_log)
    return True


def merge_day_log(batch: Batch, edit: Edit, day_log: DayLog) -> None:
    has_conflict = edit.is_concurrent_with(day_log) and edit.values["notes"] != day_log.notes
    if edit.updated_at > day_log.updated_at:
        if has_conflict:
            keep_conflict_copy(batch, day_log, day_log, day_log.notes)
        record_replaced_version(day_log)
        batch.write_edit(edit)
    elif has_conflict:
        edit.has_effect = keep_conflict_copy(batch, day_log, edit, edit.values["notes"])


def keep_stricter_privacy(batch: Batch, edit: Edit, privacy: Privacy) -> None:
    merged_values = {
        name: strict_value if strict_value == edit.values[name] else getattr(privacy, name)
        for name, strict_value in STRICTEST_PRIVACY
    }
    is_edit_newer = edit.updated_at > privacy.updated_at
    if is_edit_newer and merged_values == edit.values:
        batch.write_edit(edit)
    elif is_edit_newer or merged_values != dict(PrivacyPayload.model_validate(privacy)):
        for name, value in merged_values.items():
            setattr(privacy, name, value)
        privacy.updated_at = max(edit.updated_at, privacy.updated_at)
        batch.write_server_change(EntityName.PRIVACY, privacy)


def merge_privacy(batch: Batch, edit: Edit, privacy: Privacy) -> None:
    previous = PrivacyPayload.model_validate(privacy)
    if edit.is_concurrent_with(privacy):
        keep_stricter_privacy(batch, edit, privacy)
    else:
        keep_newer_version(batch, edit, privacy)
    current = PrivacyPayload.model_validate(privacy)
    if current != previous:
        privacy_changed.send(batch.owner_id, previous=previous, current=current)


# Other entities use `keep_newer_version`.
MERGE_FUNCTIONS: dict[EntityName, Callable[[Batch, Edit, Any], None]] = {
    EntityName.HIKE: merge_hike,
    EntityName.DAY_LOG: merge_day_log,
    EntityName.PRIVACY: merge_privacy,
}


def restore_hikes_of_edited_day_logs(batch: Batch) -> None:
    """A day log edit restores its deleted hike, unless the same batch deletes the hike."""
    edited_hike_ids = {
        edit.values["hike_id"]
        for edit in batch.list_edits(EntityName.DAY_LOG)
        if edit.has_effect and not edit.deleted_at
    }
    deleted_hike_ids = {edit.record_id for edit in batch.list_edits(EntityName.HIKE) if edit.deleted_at}
    for hike_id in edited_hike_ids - deleted_hike_ids:
        hike = batch.records[EntityName.HIKE, hike_id]
        if hike.deleted_at is not None:
            set_deleted_at(hike, None)
            batch.write_server_change(EntityName.HIKE, hike)


def keep_newest_hike_active(batch: Batch) -> None:
    if EntityName.HIKE not in batch.changes.entities:
        return
    active_hikes = db.session.scalars(
        select(Hike)
        .where(Hike.owner_id == batch.owner_id, Hike.status == HikeStatus.ACTIVE, Hike.deleted_at.is_(None))
        .order_by(Hike.updated_at.desc(), Hike.id)
    ).all()
    for hike in active_hikes[1:]:
        hike.status = HikeStatus.PLANNED
        batch.write_server_change(EntityName.HIKE, hike)
