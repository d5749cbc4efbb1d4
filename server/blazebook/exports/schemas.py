from datetime import datetime
from typing import Literal

from pydantic import Field

from blazebook.exports.models import ExportStatus
from blazebook.schemas import ApiModel


class DataExportState(ApiModel):
    status: ExportStatus | Literal["none"]
    url: str | None = Field(default=None, description="Once ready: downloads the ZIP file without a bearer token.")
    expires_at: datetime | None = None
    size_bytes: int | None = None
