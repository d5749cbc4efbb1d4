from uuid import UUID

from flask_openapi3 import FileStorage
from pydantic import field_validator
from werkzeug import datastructures

from blazebook.media.storage import PhotoSize
from blazebook.schemas import ApiModel


class PhotoPath(ApiModel):
    photo_id: UUID


class PhotoQuery(ApiModel):
    size: PhotoSize = PhotoSize.FULL


class PhotoUploadForm(ApiModel):
    file: FileStorage

    @field_validator("file")
    @classmethod
    def require_file_part(cls, file: object) -> object:
        # flask-openapi3's type accepts any value, including a text field of this name.
        if not isinstance(file, datastructures.FileStorage):
            raise ValueError("Input should be a multipart file with a file name")
        return file


class PhotoUploadResponse(ApiModel):
    remote_key: str
