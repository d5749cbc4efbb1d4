from datetime import date, datetime
from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, model_validator

from blazebook.schemas import ApiModel, Sanitized, Timestamp, constrain_text


class ShareLinkPath(ApiModel):
    link_id: UUID


class ShareLinkRequest(ApiModel):
    label: Annotated[str, constrain_text(60, 1, trim=True), Sanitized]
    includes_journal: bool = False
    expires_on: Annotated[date, Field(ge=date(1900, 1, 1), le=date(2200, 12, 31))] | None = Field(
        default=None, description="The link works through this date in the owner's time zone."
    )
    expires_at: Timestamp | None = Field(default=None, description="An exact expiry, instead of `expiresOn`.")

    @model_validator(mode="after")
    def check_single_expiry(self) -> Self:
        if self.expires_on and self.expires_at:
            raise ValueError("expiresOn and expiresAt must not both be set")
        return self


class ShareLinkBody(ApiModel):
    id: UUID
    token: str
    url: str
    label: str
    includes_journal: bool
    expires_on: date | None
    expires_at: datetime | None
    is_expired: bool
    last_opened_at: datetime | None
    created_at: datetime


class ShareLinkList(ApiModel):
    share_links: list[ShareLinkBody]
