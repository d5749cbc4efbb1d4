from dataclasses import dataclass
from datetime import datetime
from uuid import UUID, uuid4

from pydantic import Field, with_config

from blazebook.accounts.models import LocationVisibility
from blazebook.schemas import ApiModel, Timestamp
from blazebook.social.relationships import HikerGroup
from blazebook.social.schemas import HikerSummary

MAX_BATCH_SIZE = 20
# The Earth's circumference.
MAX_ACCURACY_M = 40_075_000


class PingRequest(ApiModel):
    id: UUID = Field(default_factory=uuid4, description="A ping whose id is already stored is ignored.")
    lat: float = Field(ge=-90, le=90, strict=True)
    lng: float = Field(ge=-180, le=180, strict=True)
    accuracy_m: float = Field(ge=0, le=MAX_ACCURACY_M, strict=True)
    recorded_at: Timestamp = Field(description="A future time is stored as the time of receipt.")
    visibility: LocationVisibility


class PingBatchRequest(ApiModel):
    pings: list[PingRequest] = Field(min_length=1, max_length=MAX_BATCH_SIZE)


class PingReceipt(ApiModel):
    id: UUID


class PingBatchReceipt(ApiModel):
    ids: list[UUID]


class PingPath(ApiModel):
    ping_id: UUID


class PingListQuery(ApiModel):
    group: HikerGroup = HikerGroup.FOLLOWING
    since: Timestamp | None = None


# A dataclass, because `PingList` then serializes up to 1,000 instances without validating them.
@with_config(ApiModel.model_config)
@dataclass
class MapPing:
    id: UUID
    user_id: UUID
    lat: float
    lng: float
    recorded_at: datetime
    is_latest: bool


class MapHiker(HikerSummary):
    today_miles: float | None


class PingList(ApiModel):
    pings: list[MapPing] = Field(description="Newest first.")
    hikers: list[MapHiker] = Field(description="The hikers to whom `pings` belong.")
