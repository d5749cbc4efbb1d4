from flask import Response

from blazebook.accounts.authentication import get_current_account
from blazebook.blueprints import create_api_blueprint
from blazebook.locations import service
from blazebook.locations.models import LocationPing
from blazebook.locations.schemas import (
    PingBatchReceipt,
    PingBatchRequest,
    PingList,
    PingListQuery,
    PingPath,
    PingReceipt,
    PingRequest,
)
from blazebook.schemas import create_empty_response, create_json_response

blueprint = create_api_blueprint("locations", __name__)


@blueprint.get("/pings", responses={200: PingList})
def list_pings(query: PingListQuery) -> Response:
    """List the group's pings that the caller may see, thinned by age, and the caller's own."""
    return create_json_response(service.build_ping_list(get_current_account().id, query.group, query.since))


@blueprint.post("/pings", responses={201: PingReceipt})
def create_ping(body: PingRequest) -> Response:
    """Store a ping. The answer is 409 `sharing_disabled` while sharing is off."""
    service.store_pings(get_current_account().id, [body])
    return create_json_response(PingReceipt(id=body.id), 201)


@blueprint.post("/pings/batch", responses={201: PingBatchReceipt})
def create_ping_batch(body: PingBatchRequest) -> Response:
    """Store the pings that a phone queued while offline, all or none."""
    service.store_pings(get_current_account().id, body.pings)
    return create_json_response(PingBatchReceipt(ids=[ping.id for ping in body.pings]), 201)


@blueprint.delete("/pings", responses={204: None})
def delete_all_pings() -> Response:
    """Delete the caller's location history."""
    service.delete_pings(get_current_account().id)
    return create_empty_response()


@blueprint.delete("/pings/<uuid:pingId>", responses={204: None})
def delete_ping(path: PingPath) -> Response:
    """Delete one of the caller's pings."""
    service.delete_pings(get_current_account().id, LocationPing.id == path.ping_id)
    return create_empty_response()
