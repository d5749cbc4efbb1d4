from datetime import datetime
from uuid import UUID

from blazebook.clock import EPOCH
from blazebook.errors import ApiError
from blazebook.extensions import db
from blazebook.sync import conflicts
from blazebook.sync.batch import Batch
from blazebook.sync.changes import write_changes
from blazebook.sync.edits import Edit, parse_item
from blazebook.sync.entities import ENTITIES
from blazebook.sync.pull import list_change_times
from blazebook.sync.schemas import PushRequest, PushResponse, PushResult, PushStatus, create_record_change


def has_unseen_changes(batch: Batch, since: datetime) -> bool:
    """Return whether a record changed after `since`, other than by an earlier attempt to push this batch."""
    account = batch.changes.account
    if account.last_changed_at <= since:
        return False
    replay_change_times = {
        record.changed_at
        for edit in batch.edits
        if (record := batch.find_record(edit)) and record.owner_id == account.id and edit.is_replay_of(record)
    }
    changes = list_change_times(account, since, limit=len(replay_change_times) + 1)
    return any(changed_at not in replay_change_times for _entity_name, changed_at in changes)


def apply_edit(batch: Batch, edit: Edit) -> None:
    edit.error = batch.find_ownership_error(edit)
    if edit.error is not None:
        return
    record = batch.find_record(edit)
    if record is None:
        batch.write_edit(edit)
    elif edit.is_replay_of(record):
        edit.status = PushStatus.APPLIED
    else:
        conflicts.MERGE_FUNCTIONS.get(edit.entity.name, conflicts.keep_newer_version)(batch, edit, record)


def create_result(batch: Batch, outcome: Edit | ApiError) -> PushResult:
    if isinstance(outcome, ApiError):
        return PushResult(status=PushStatus.REJECTED, error=outcome.body)
    if outcome.error is not None:
        return create_result(batch, outcome.error)
    record = batch.records[outcome.entity.name, outcome.record_id]
    if outcome.matches_record(record, outcome.entity.field_names):
        return PushResult(status=outcome.status)
    return PushResult(status=outcome.status, record=create_record_change(outcome.entity, record))


def push_items(account_id: UUID, request: PushRequest) -> PushResponse:
    outcomes = [parse_item(raw_item, account_id) for raw_item in request.items]

    with write_changes(account_id) as changes:
        batch = Batch(changes, [outcome for outcome in outcomes if isinstance(outcome, Edit)])
        is_behind = has_unseen_changes(batch, request.since or EPOCH)
        for entity_name in ENTITIES:
            for edit in batch.list_edits(entity_name):
                apply_edit(batch, edit)
            # Inserts the parents before their children.
            db.session.flush()
        conflicts.restore_hikes_of_edited_day_logs(batch)
        conflicts.keep_newest_hike_active(batch)

        has_more = is_behind or batch.has_server_changes
        response = PushResponse(
            results=[create_result(batch, outcome) for outcome in outcomes],
            cursor=request.since if has_more else changes.account.last_changed_at,
            has_more=has_more,
        )
    return response
