from datetime import datetime
from enum import StrEnum
from typing import Annotated, Any, Union
from uuid import UUID

from pydantic import Field, GetPydanticSchema, PlainValidator

from blazebook.errors import ErrorBody
from blazebook.schemas import ApiModel, Timestamp
from blazebook.sync.changes import EntityName
from blazebook.sync.entities import ENTITIES, Entity
from blazebook.sync.fields import RecordTimestamp
from blazebook.sync.record import SyncedRecord

MAX_PUSH_ITEM_COUNT = 500
MAX_PULL_CHANGE_COUNT = 1000

PAYLOAD_UNION: Any = Union[*(entity.payload_schema for entity in ENTITIES.values())]


def defer_validation(documented_type: Any) -> PlainValidator:
    """Document a field as `documented_type` but accept any value, so that one invalid item fails alone."""
    return PlainValidator(lambda value: value, json_schema_input_type=documented_type)


class PushOperation(StrEnum):
    UPSERT = "upsert"
    DELETE = "delete"


class PushStatus(StrEnum):
    APPLIED = "applied"
    SUPERSEDED = "superseded"
    REJECTED = "rejected"


class PushItem(ApiModel):
    entity: EntityName
    record_id: UUID
    op: PushOperation
    payload: Annotated[object, defer_validation(PAYLOAD_UNION)]
    updated_at: RecordTimestamp
    base_updated_at: RecordTimestamp | None = Field(default=None, description="The version that was edited.")


class PushRequest(ApiModel):
    since: Timestamp | None = Field(default=None, description="The phone's cursor.")
    items: list[Annotated[object, defer_validation(PushItem)]] = Field(max_length=MAX_PUSH_ITEM_COUNT)


class RecordChange(ApiModel):
    entity: EntityName
    record_id: UUID
    payload: Annotated[ApiModel, GetPydanticSchema(lambda _type, handler: handler(PAYLOAD_UNION))]
    updated_at: datetime
    deleted_at: datetime | None = None


class PushResult(ApiModel):
    status: PushStatus
    record: RecordChange | None = Field(default=None, description="The stored record, if it differs from the item.")
    error: ErrorBody | None = None


class PushResponse(ApiModel):
    results: list[PushResult]
    cursor: datetime | None = Field(default=None, description="Past the pushed records, or `since` if `hasMore`.")
    has_more: bool = Field(description="Whether the account has changes that the phone must pull.")


class PullQuery(ApiModel):
    since: Timestamp | None = Field(default=None, description="The cursor of the previous response.")
    limit: int = Field(default=MAX_PULL_CHANGE_COUNT, ge=1, le=MAX_PULL_CHANGE_COUNT)


class PullResponse(ApiModel):
    changes: list[RecordChange]
    cursor: datetime
    has_more: bool


def create_record_change(entity: Entity, record: SyncedRecord) -> RecordChange:
    # Stored values were validated when they were pushed.
    payload = entity.payload_schema.model_construct(**{name: getattr(record, name) for name in entity.field_names})
    return RecordChange.model_construct(
        entity=entity.name,
        record_id=record.id,
        payload=payload,
        updated_at=record.updated_at,
        deleted_at=record.deleted_at,
    )
