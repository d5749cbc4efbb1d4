from threading import BoundedSemaphore
from typing import IO
from uuid import UUID

from blazebook.errors import NotFoundError
from blazebook.extensions import db
from blazebook.logbook.models import Photo
from blazebook.media.images import reencode_photo
from blazebook.media.storage import get_photo_path, get_remote_key, open_atomically
from blazebook.sync.changes import EntityName, write_changes
from blazebook.thread_pool import run_in_thread_pool

# Decoding an image at the pixel limit takes several hundred megabytes.
ENCODING_SEMAPHORE = BoundedSemaphore(2)


def store_photo(account_id: UUID, photo_id: UUID, stream: IO[bytes]) -> str:
    """Store the image of a pushed photo record and return its remote key."""
    # Encoding is slow, so it precedes the account lock.
    with ENCODING_SEMAPHORE:
        images = run_in_thread_pool(reencode_photo, stream)
    remote_key = get_remote_key(photo_id)

    with write_changes(account_id) as changes:
        photo = db.session.get(Photo, photo_id)
        if photo is None or photo.owner_id != account_id or photo.is_erased:
            raise NotFoundError(f"photoId ({photo_id}) must name a pushed photo record of this account")
        for size, image in images.items():
            with open_atomically(get_photo_path(account_id, photo_id, size)) as file:
                file.write(image)
        if photo.remote_key is None:
            photo.remote_key = remote_key
            changes.add(EntityName.PHOTO, photo)
    return remote_key
