from flask import Response

from blazebook.accounts.authentication import get_current_account
from blazebook.blueprints import create_api_blueprint
from blazebook.schemas import create_empty_response, create_json_response
from blazebook.share_links import service
from blazebook.share_links.schemas import ShareLinkBody, ShareLinkList, ShareLinkPath, ShareLinkRequest

blueprint = create_api_blueprint("share_links", __name__)


@blueprint.get("/share-links", responses={200: ShareLinkList})
def list_share_links() -> Response:
    """List the caller's links that are not revoked, newest first."""
    return create_json_response(ShareLinkList(share_links=service.list_share_links(get_current_account().id)))


@blueprint.post("/share-links", responses={201: ShareLinkBody})
def create_share_link(body: ShareLinkRequest) -> Response:
    """Create a link that shows the caller's progress without an account."""
    link = service.create_share_link(get_current_account(), body)
    return create_json_response(ShareLinkBody.model_validate(link), 201)


@blueprint.put("/share-links/<uuid:linkId>", responses={200: ShareLinkBody})
def update_share_link(path: ShareLinkPath, body: ShareLinkRequest) -> Response:
    """Replace a link's label, expiry and journal switch. Its URL stays."""
    link = service.update_share_link(get_current_account(), path.link_id, body)
    return create_json_response(ShareLinkBody.model_validate(link))


@blueprint.delete("/share-links/<uuid:linkId>", responses={204: None})
def revoke_share_link(path: ShareLinkPath) -> Response:
    """Revoke a link permanently."""
    service.revoke_share_link(get_current_account().id, path.link_id)
    return create_empty_response()
