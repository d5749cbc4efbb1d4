from collections.abc import Iterable
from dataclasses import dataclass
from datetime import datetime
from typing import Any
from uuid import UUID

from pydantic import ValidationError

from blazebook.errors import ApiError, InvalidFieldsError, convert_validation_error
from blazebook.sync.entities import ENTITIES, Entity
from blazebook.sync.record import SyncedRecord
from blazebook.sync.schemas import PushItem, PushOperation, PushStatus


@dataclass
class Edit:
    """A valid push item and its outcome."""

    entity: Entity
    record_id: UUID
    values: dict[str, Any]
    updated_at: datetime
    deleted_at: datetime | None
    base_updated_at: datetime | None

    status: PushStatus = PushStatus.SUPERSEDED
    error: ApiError | None = None
    # Whether the edit changed its record or became a conflict copy.
    has_effect: bool = False

    def matches_record(self, record: SyncedRecord, field_names: Iterable[str]) -> bool:
        return (
            self.updated_at == record.updated_at
            and self.deleted_at == record.deleted_at
            and all(self.values[name] == getattr(record, name) for name in field_names)
        )

    def is_replay_of(self, record: SyncedRecord) -> bool:
        return self.matches_record(record, self.entity.writable_field_names)

    def is_concurrent_with(self, record: SyncedRecord) -> bool:
        """Return whether the edit was made without knowledge of the stored version."""
        return self.base_updated_at is not None and self.base_updated_at != record.updated_at


def parse_item(raw_item: object, account_id: UUID) -> Edit | ApiError:
    try:
        item = PushItem.model_validate(raw_item, from_attributes=False)
        entity = ENTITIES[item.entity]
        payload = entity.payload_schema.model_validate(item.payload, from_attributes=False)
    except ValidationError as error:
        return convert_validation_error(error)

    is_delete = item.op is PushOperation.DELETE
    if entity.is_singleton and item.record_id != account_id:
        return InvalidFieldsError({"recordId": f"must be the account's id for the entity {entity.name}"})
    if entity.is_singleton and is_delete:
        return InvalidFieldsError({"op": f"must be upsert for the entity {entity.name}"})
    deleted_at = item.updated_at if is_delete else None
    return Edit(entity, item.record_id, dict(payload), item.updated_at, deleted_at, item.base_updated_at)
