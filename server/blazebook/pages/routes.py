from datetime import date
from uuid import UUID

from flask import Blueprint, Response, abort, make_response, render_template
from flask.blueprints import BlueprintSetupState
from werkzeug.routing import PathConverter

from blazebook.accounts.models import Account
from blazebook.extensions import db
from blazebook.media.storage import PhotoSize, send_photo
from blazebook.pages.headers import add_page_headers
from blazebook.pages.hiker import find_account_by_trail_name, find_visible_photo
from blazebook.pages.rendering import render_profile, render_share_month, render_share_overview
from blazebook.share_links.models import ShareLink
from blazebook.share_links.service import find_share_link, record_share_link_open
from blazebook.visibility import Access, get_public_access, get_share_link_access

blueprint = Blueprint("pages", __name__, template_folder="templates", static_folder="static")
blueprint.after_app_request(add_page_headers)


class TrailNameConverter(PathConverter):
    """Unlike `path`, also matches a value that starts with a slash."""

    regex = ".+"
    part_isolating = False


@blueprint.record_once
def register_converter(state: BlueprintSetupState) -> None:
    state.app.url_map.converters["trail_name"] = TrailNameConverter


def require_public_access(account: Account | None) -> tuple[Account, Access]:
    """Abort with one and the same 404 for an unknown and a private account."""
    if account is None or not (access := get_public_access(account)).can_view_progress:
        abort(404)
    return account, access


def require_active_link(token: str) -> tuple[ShareLink, Access]:
    """Abort with one and the same 410 for an unknown, a revoked and an expired token."""
    link = find_share_link(token)
    if link is None or not (access := get_share_link_access(link)).can_view_progress:
        abort(make_response(render_template("pages/share_inactive.html"), 410))
    return link, access


@blueprint.get("/u/<trail_name:trail_name>")
def show_profile(trail_name: str) -> str:
    return render_profile(*require_public_access(find_account_by_trail_name(trail_name)))


@blueprint.get("/avatars/<uuid:account_id>")
def send_public_avatar(account_id: UUID) -> Response:
    account, access = require_public_access(db.session.get(Account, account_id))
    photo = find_visible_photo(account.profile.avatar_photo_id, access) or abort(404)
    return send_photo(photo, PhotoSize.THUMBNAIL)


@blueprint.get("/s/<token>", strict_slashes=False)
def show_share_page(token: str) -> str:
    link, access = require_active_link(token)
    record_share_link_open(link)
    return render_share_overview(link, access)


@blueprint.get("/s/<token>/days/<int(min=1, max=9999):year>/<int(min=1, max=12):month>")
def show_shared_month(token: str, year: int, month: int) -> str:
    link, access = require_active_link(token)
    return render_share_month(link, access, date(year, month, 1)) or abort(404)


@blueprint.get("/s/<token>/photos/<uuid:photo_id>/<any(thumbnail, full):size>")
def send_shared_photo(token: str, photo_id: UUID, size: str) -> Response:
    _, access = require_active_link(token)
    return send_photo(find_visible_photo(photo_id, access) or abort(404), PhotoSize(size))
