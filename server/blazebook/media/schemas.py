from uuid import UUID

from flask_openapi3 import FileStorage

from blazebook.media.storage import PhotoSize
from blazebook.schemas import ApiModel


class PhotoPath(ApiModel):
    photo_id: UUID


class PhotoQuery(ApiModel):
    size: PhotoSize = PhotoSize.FULL


class PhotoUploadForm(ApiModel):
    file: FileStorage


class PhotoUploadResponse(ApiModel):
    remote_key: str
