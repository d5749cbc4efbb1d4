from flask import Response
from sqlalchemy import select

from blazebook.accounts.authentication import get_current_account
from blazebook.blueprints import create_api_blueprint
from blazebook.schemas import create_empty_response, create_json_response
from blazebook.social import service
from blazebook.social.dashboard import build_dashboard
from blazebook.social.hikers import VisibleHiker, list_visible_hikers, search_visible_hikers
from blazebook.social.models import Block
from blazebook.social.profiles import build_hiker_profile
from blazebook.social.relationships import select_followee_ids, select_follower_ids
from blazebook.social.schemas import (
    Dashboard,
    FollowRequest,
    HikerList,
    HikerPath,
    HikerProfile,
    HikerSearchQuery,
    HikerSummary,
)

blueprint = create_api_blueprint("social", __name__)


def create_hiker_list_response(hikers: list[VisibleHiker]) -> Response:
    return create_json_response(HikerList(hikers=[hiker.relationship for hiker in hikers]))


@blueprint.get("/hikers", responses={200: HikerList})
def search_hikers(query: HikerSearchQuery) -> Response:
    """Search by trail name, ignoring case and accents."""
    return create_hiker_list_response(search_visible_hikers(get_current_account().id, query.query))


@blueprint.get("/hikers/<uuid:userId>", responses={200: HikerProfile})
def get_hiker(path: HikerPath) -> Response:
    """Return a hiker's profile as the caller may see it."""
    return create_json_response(build_hiker_profile(get_current_account().id, path.user_id))


@blueprint.get("/dashboard", responses={200: Dashboard})
def get_dashboard() -> Response:
    """List the hikers whom the caller follows or who marked the caller as tramily."""
    return create_json_response(build_dashboard(get_current_account().id))


@blueprint.get("/follows", responses={200: HikerList})
def list_follows() -> Response:
    """List the hikers whom the caller follows."""
    viewer_id = get_current_account().id
    return create_hiker_list_response(list_visible_hikers(viewer_id, select_followee_ids(viewer_id)))


@blueprint.get("/followers", responses={200: HikerList})
def list_followers() -> Response:
    """List the hikers who follow the caller."""
    viewer_id = get_current_account().id
    return create_hiker_list_response(list_visible_hikers(viewer_id, select_follower_ids(viewer_id)))


@blueprint.put("/follows/<uuid:userId>", responses={200: HikerSummary})
def follow_hiker(path: HikerPath, body: FollowRequest) -> Response:
    """Follow a hiker, and set or clear the tramily mark."""
    relationship = service.follow_hiker(get_current_account().id, path.user_id, is_tramily=body.is_tramily)
    return create_json_response(HikerSummary.model_validate(relationship))


@blueprint.delete("/follows/<uuid:userId>", responses={204: None})
def unfollow_hiker(path: HikerPath) -> Response:
    """Unfollow a hiker, which also clears the tramily mark."""
    service.unfollow_hiker(get_current_account().id, path.user_id)
    return create_empty_response()


@blueprint.get("/blocks", responses={200: HikerList})
def list_blocks() -> Response:
    """List the hikers whom the caller blocked."""
    viewer_id = get_current_account().id
    blocked_ids = select(Block.blocked_id).where(Block.blocker_id == viewer_id)
    return create_hiker_list_response(list_visible_hikers(viewer_id, blocked_ids))


@blueprint.put("/blocks/<uuid:userId>", responses={204: None})
def block_hiker(path: HikerPath) -> Response:
    """Block a hiker, which removes the follows in both directions."""
    service.block_hiker(get_current_account().id, path.user_id)
    return create_empty_response()


@blueprint.delete("/blocks/<uuid:userId>", responses={204: None})
def unblock_hiker(path: HikerPath) -> Response:
    """Unblock a hiker. Removed follows stay removed."""
    service.unblock_hiker(get_current_account().id, path.user_id)
    return create_empty_response()
