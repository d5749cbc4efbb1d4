"""All of an account's files are under `MEDIA_DIRECTORY/<account id>/`."""

import os
import shutil
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from enum import StrEnum
from pathlib import Path
from typing import BinaryIO
from uuid import UUID, uuid4

from flask import Response, send_file
from werkzeug.utils import secure_filename

from blazebook.config import get_settings
from blazebook.errors import NotFoundError
from blazebook.logbook.models import Photo


class PhotoSize(StrEnum):
    THUMBNAIL = "thumbnail"
    FULL = "full"


def get_account_directory(account_id: UUID) -> Path:
    return get_settings().media_directory / str(account_id)


def get_remote_key(photo_id: UUID) -> str:
    """Return the file's name. It derives from the photo's id, never from the name that a client sent."""
    return secure_filename(f"{photo_id}.jpg")


def get_photo_path(account_id: UUID, photo_id: UUID, size: PhotoSize) -> Path:
    return get_account_directory(account_id) / size / get_remote_key(photo_id)


@contextmanager
def open_atomically(path: Path) -> Iterator[BinaryIO]:
    """Open a file for writing that appears at `path` only once it is complete and on disk."""
    path.parent.mkdir(parents=True, exist_ok=True)
    temporary_path = path.with_name(f"{uuid4()}.tmp")
    try:
        with temporary_path.open("wb") as file:
            yield file
            file.flush()
            os.fsync(file.fileno())
        temporary_path.replace(path)
    finally:
        temporary_path.unlink(missing_ok=True)


def send_photo(photo: Photo, size: PhotoSize) -> Response:
    """Send the photo's file. The caller decides whether the viewer may see it."""
    path = get_photo_path(photo.owner_id, photo.id, size)
    if photo.remote_key is None or not path.is_file():
        raise NotFoundError(f"photoId ({photo.id}) has no uploaded file")
    response = send_file(path, mimetype="image/jpeg")
    response.cache_control.no_store = True
    return response


def delete_photo_files(account_id: UUID, photo_id: UUID) -> None:
    for size in PhotoSize:
        get_photo_path(account_id, photo_id, size).unlink(missing_ok=True)


def delete_directory(directory: Path) -> None:
    with suppress(FileNotFoundError):
        shutil.rmtree(directory)
