from collections import defaultdict
from datetime import datetime, timedelta
from uuid import UUID

from pydantic.alias_generators import to_camel
from sqlalchemy import select

from blazebook.clock import get_current_time
from blazebook.errors import ApiError
from blazebook.extensions import db
from blazebook.sync.changes import ChangeSet, EntityName
from blazebook.sync.edits import Edit
from blazebook.sync.entities import ENTITIES
from blazebook.sync.record import SyncedRecord
from blazebook.sync.schemas import PushStatus

RESTORE_PERIOD = timedelta(days=30)
VERSION_STEP = timedelta(milliseconds=1)


def set_deleted_at(record: SyncedRecord, deleted_at: datetime | None) -> None:
    """The restore period starts when the server receives the delete, however old `deleted_at` is."""
    record.deleted_at = deleted_at
    record.erasure_due_at = None if deleted_at is None else get_current_time() + RESTORE_PERIOD


def reschedule_erasure(parent: SyncedRecord) -> None:
    """A child that arrives after its parent was erased must be erased too, after a restore period of its own."""
    if parent.is_erased:
        set_deleted_at(parent, parent.deleted_at)


class Batch:
    """The edits of one push and the stored records that they name, loaded with one query per entity."""

    def __init__(self, changes: ChangeSet, edits: list[Edit]) -> None:
        self.changes = changes
        self.edits = edits
        self.owner_id = changes.account.id
        self.records: dict[tuple[EntityName, UUID], SyncedRecord] = {}
        self.has_server_changes = False
        self._load_records()

    def _load_records(self) -> None:
        ids_by_entity: dict[EntityName, set[UUID]] = defaultdict(set)
        for edit in self.edits:
            ids_by_entity[edit.entity.name].add(edit.record_id)
            for field_name, parent_name in edit.entity.parents.items():
                if edit.values[field_name] is not None:
                    ids_by_entity[parent_name].add(edit.values[field_name])

        for name, record_ids in ids_by_entity.items():
            model = ENTITIES[name].model
            statement = select(model).where(model.id.in_(record_ids))
            if ENTITIES[name].has_id_per_owner:
                statement = statement.where(model.owner_id == self.owner_id)
            self.records.update({(name, record.id): record for record in db.session.scalars(statement)})

    def list_edits(self, entity_name: EntityName) -> list[Edit]:
        return [edit for edit in self.edits if edit.entity.name is entity_name]

    def find_record(self, edit: Edit) -> SyncedRecord | None:
        return self.records.get((edit.entity.name, edit.record_id))

    def find_ownership_error(self, edit: Edit) -> ApiError | None:
        record = self.find_record(edit)
        if record is not None and record.owner_id != self.owner_id:
            return ApiError(409, "record_id_unavailable", f"recordId ({edit.record_id}) is unavailable")

        for field_name, parent_name in edit.entity.parents.items():
            parent_id = edit.values[field_name]
            parent = self.records.get((parent_name, parent_id))
            if parent_id is not None and (parent is None or parent.owner_id != self.owner_id):
                message = f"{to_camel(field_name)} ({parent_id}) must name a {parent_name} of this account"
                return ApiError(409, "missing_parent", message, {to_camel(field_name): message})
        return None

    def write_edit(self, edit: Edit) -> None:
        record = self.find_record(edit) or edit.entity.model(id=edit.record_id, owner_id=self.owner_id)
        for name in edit.entity.writable_field_names:
            setattr(record, name, edit.values[name])
        record.updated_at = edit.updated_at
        set_deleted_at(record, edit.deleted_at)
        self.changes.add(edit.entity.name, record)
        for field_name, parent_name in edit.entity.parents.items():
            if parent := self.records.get((parent_name, edit.values[field_name])):
                reschedule_erasure(parent)
        self.records[edit.entity.name, edit.record_id] = record
        edit.status = PushStatus.APPLIED
        edit.has_effect = True

    def write_server_change(self, entity_name: EntityName, record: SyncedRecord) -> None:
        """Write a version of `record` that no phone sent. Phones learn of it by pulling."""
        record.updated_at += VERSION_STEP
        self.changes.add(entity_name, record)
        self.records[entity_name, record.id] = record
        self.has_server_changes = True
