from datetime import datetime
from functools import cache

from sqlalchemy import ColumnElement, CompoundSelect, bindparam, literal, select, union_all

from blazebook.accounts.models import Account
from blazebook.extensions import db
from blazebook.sync.changes import EntityName
from blazebook.sync.entities import ENTITIES, Entity
from blazebook.sync.record import SyncedRecord
from blazebook.sync.schemas import PullResponse, RecordChange, create_record_change

# About 25 seconds on a 50 kbit/s link after compression, so that a minute of signal commits two pages.
MAX_PAGE_JSON_LENGTH = 400_000


def match_changes(model: type[SyncedRecord]) -> ColumnElement[bool]:
    return (
        (model.owner_id == bindparam("owner_id"))
        & (model.changed_at > bindparam("since"))
        & (model.changed_at <= bindparam("until"))
    )


@cache
def build_change_times_query() -> CompoundSelect[str, datetime]:
    selects = (
        select(literal(entity.name.value), entity.model.changed_at).where(match_changes(entity.model))
        for entity in ENTITIES.values()
    )
    return union_all(*selects).order_by("changed_at").limit(bindparam("limit"))


def list_change_times(account: Account, since: datetime, limit: int) -> list[tuple[EntityName, datetime]]:
    """Return the entity and the change time of the first `limit` records that changed after `since`."""
    parameters = {"owner_id": account.id, "since": since, "until": account.last_changed_at, "limit": limit}
    rows = db.session.execute(build_change_times_query(), parameters)
    return [(EntityName(entity_name), changed_at) for entity_name, changed_at in rows]


def load_records(
    account: Account, entity_names: set[EntityName], since: datetime, until: datetime
) -> list[tuple[Entity, SyncedRecord]]:
    """Return the records that changed after `since` and up to `until`, oldest change first."""
    parameters = {"owner_id": account.id, "since": since, "until": until}
    records = [
        (entity, record)
        for entity in (ENTITIES[name] for name in entity_names)
        for record in db.session.scalars(select(entity.model).where(match_changes(entity.model)), parameters)
    ]
    return sorted(records, key=lambda pair: pair[1].changed_at)


def pull_changes(account: Account, since: datetime, limit: int) -> PullResponse:
    """Return the next page of changes.

    Every change up to `account.last_changed_at` was committed before that value was read. A record that a concurrent
    push rewrites moves beyond it, and so appears in a later pull.
    """
    change_times = list_change_times(account, since, limit + 1) if account.last_changed_at > since else []
    has_more = len(change_times) > limit
    until = change_times[limit - 1][1] if has_more else account.last_changed_at

    page: list[RecordChange] = []
    json_length = 0
    for entity, record in load_records(account, {name for name, _ in change_times[:limit]}, since, until):
        change = create_record_change(entity, record)
        page.append(change)
        json_length += len(change.model_dump_json(exclude_none=True))
        if json_length >= MAX_PAGE_JSON_LENGTH and record.changed_at < until:
            return PullResponse(changes=page, cursor=record.changed_at, has_more=True)
    return PullResponse(changes=page, cursor=until, has_more=has_more)
