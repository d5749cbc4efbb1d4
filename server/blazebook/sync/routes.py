from flask import Response, request

from blazebook.accounts.authentication import get_current_account
from blazebook.accounts.service import record_contact
from blazebook.blueprints import create_api_blueprint
from blazebook.clock import EPOCH
from blazebook.schemas import create_json_response
from blazebook.sync import pull, push
from blazebook.sync.schemas import PullQuery, PullResponse, PushRequest, PushResponse

MAX_PUSH_BYTES = 5 * 1024 * 1024

blueprint = create_api_blueprint("sync", __name__)


@blueprint.before_request
def prepare_sync_request() -> None:
    request.max_content_length = MAX_PUSH_BYTES
    record_contact(get_current_account())


@blueprint.post("/sync/push", responses={200: PushResponse})
def push_items(body: PushRequest) -> Response:
    """Apply outbox items in one transaction, with one result per item. The body may be gzip-compressed."""
    return create_json_response(push.push_items(get_current_account().id, body), exclude_none=True)


@blueprint.get("/sync/pull", responses={200: PullResponse})
def pull_changes(query: PullQuery) -> Response:
    """List the records that changed after the cursor `since`, oldest change first."""
    page = pull.pull_changes(get_current_account(), query.since or EPOCH, query.limit)
    return create_json_response(page, exclude_none=True)
