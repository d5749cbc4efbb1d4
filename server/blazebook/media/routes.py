import os

from flask import Response, request
from werkzeug.exceptions import RequestEntityTooLarge

from blazebook.accounts.authentication import get_current_account
from blazebook.blueprints import create_api_blueprint
from blazebook.errors import ApiError, NotFoundError, handle_api_error
from blazebook.extensions import db
from blazebook.logbook.models import Photo
from blazebook.media.schemas import PhotoPath, PhotoQuery, PhotoUploadForm, PhotoUploadResponse
from blazebook.media.service import store_photo
from blazebook.media.storage import send_photo
from blazebook.schemas import create_json_response
from blazebook.visibility import can_view_photo, get_hiker_access

MAX_PHOTO_MEGABYTES = 15
MAX_PHOTO_BYTES = MAX_PHOTO_MEGABYTES * 1024 * 1024
MAX_MULTIPART_OVERHEAD_BYTES = 16 * 1024
JPEG_RESPONSE = {"content": {"image/jpeg": {"schema": {"type": "string", "format": "binary"}}}}

blueprint = create_api_blueprint("media", __name__)


@blueprint.before_request
def raise_body_limit() -> None:
    request.max_content_length = MAX_PHOTO_BYTES + MAX_MULTIPART_OVERHEAD_BYTES


@blueprint.errorhandler(RequestEntityTooLarge)
def handle_oversized_photo(_error: RequestEntityTooLarge) -> Response:
    reason = f"must be at most {MAX_PHOTO_MEGABYTES} MB"
    return handle_api_error(ApiError(413, "payload_too_large", f"file: {reason}", {"file": reason}))


@blueprint.put("/media/<uuid:photoId>", responses={200: PhotoUploadResponse})
def upload_photo(path: PhotoPath, form: PhotoUploadForm) -> Response:
    """Store the image of a pushed photo record: JPEG, PNG or WebP, at most 15 MB and 50 megapixels."""
    stream = form.file.stream
    if stream.seek(0, os.SEEK_END) > MAX_PHOTO_BYTES:
        raise RequestEntityTooLarge
    stream.seek(0)
    remote_key = store_photo(get_current_account().id, path.photo_id, stream)
    return create_json_response(PhotoUploadResponse(remote_key=remote_key))


@blueprint.get("/media/<uuid:photoId>", responses={200: JPEG_RESPONSE})
def download_photo(path: PhotoPath, query: PhotoQuery) -> Response:
    """Send a photo. Answers the same 404 for a hidden photo as for an unknown one."""
    photo = db.session.get(Photo, path.photo_id)
    if photo is None or not can_view_photo(get_hiker_access(get_current_account().id, photo.owner_id), photo):
        raise NotFoundError(f"photoId ({path.photo_id}) must name a photo that this account may see")
    return send_photo(photo, query.size)
