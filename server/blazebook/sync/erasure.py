"""Ends the restore period of deleted records: erases their notes and photos, and keeps their tombstones."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import false, or_, select, union

from blazebook.accounts.models import Account
from blazebook.clock import get_current_time
from blazebook.extensions import db
from blazebook.media.storage import delete_photo_files
from blazebook.sync.batch import VERSION_STEP
from blazebook.sync.changes import ChangeSet, EntityName, write_changes
from blazebook.sync.entities import ENTITIES, Entity


def erase_entity_records(
    changes: ChangeSet, entity: Entity, erased_ids: dict[EntityName, list[UUID]], now: datetime
) -> list[UUID]:
    """Erase the records that are due or whose parent is in `erased_ids`, and return their ids."""
    model = entity.model
    # A child with nothing to erase stays as it is, hidden by its deleted parent.
    parents = entity.parents if entity.erased_values else {}
    has_erased_parent = or_(
        false(), *(getattr(model, name).in_(erased_ids[parent]) for name, parent in parents.items())
    )
    records = db.session.scalars(
        select(model).where(model.owner_id == changes.account.id, (model.erasure_due_at <= now) | has_erased_parent)
    ).all()
    for record in records:
        if record.deleted_at is None:
            record.updated_at += VERSION_STEP
            record.deleted_at = record.updated_at
        for name, value in entity.erased_values.items():
            setattr(record, name, value)
        record.erasure_due_at = None
        changes.add(entity.name, record)
    return [record.id for record in records]


def erase_account_records(account_id: UUID, now: datetime) -> None:
    with write_changes(account_id) as changes:
        erased_ids: dict[EntityName, list[UUID]] = {}
        for entity in ENTITIES.values():
            erased_ids[entity.name] = erase_entity_records(changes, entity, erased_ids, now)
        # Before the commit: after a failure the records are still due, and the next run tries again.
        for photo_id in erased_ids[EntityName.PHOTO]:
            delete_photo_files(account_id, photo_id)


def erase_due_records() -> None:
    now = get_current_time()
    models = (entity.model for entity in ENTITIES.values() if not entity.is_singleton)
    owner_ids = union(*(select(model.owner_id).where(model.erasure_due_at <= now) for model in models))
    statement = select(Account.id).where(Account.id.in_(owner_ids), Account.deleted_at.is_(None))
    for account_id in db.session.scalars(statement).all():
        erase_account_records(account_id, now)
