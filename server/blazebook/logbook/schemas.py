from uuid import UUID

from pydantic import Field, StrictBool, ValidationInfo, field_validator

from blazebook.logbook.models import HikeDirection, HikeStatus, MilestoneKind
from blazebook.schemas import ApiModel
from blazebook.sync.fields import (
    CalendarDate,
    DailyMiles,
    Name,
    Notes,
    OptionalName,
    PixelCount,
    RecordTimestamp,
    SortIndex,
    TrailMiles,
)


class HikePayload(ApiModel):
    name: Name
    trail_name: OptionalName = ""
    direction: HikeDirection
    status: HikeStatus
    planned_miles: TrailMiles | None = None
    start_date: CalendarDate | None = None
    end_date: CalendarDate | None = None

    @field_validator("end_date")
    @classmethod
    def check_date_order(cls, end_date: CalendarDate | None, info: ValidationInfo) -> CalendarDate | None:
        start_date = info.data.get("start_date")
        if start_date is not None and end_date is not None and end_date < start_date:
            raise ValueError(f"endDate ({end_date}) must be >= startDate ({start_date})")
        return end_date


class SectionPayload(ApiModel):
    hike_id: UUID
    name: Name
    miles: TrailMiles
    completed: StrictBool = False
    completed_at: RecordTimestamp | None = None
    sort_index: SortIndex = 0


class DayLogPayload(ApiModel):
    hike_id: UUID
    date: CalendarDate
    start_mile: TrailMiles | None = None
    end_mile: TrailMiles | None = None
    miles: DailyMiles
    notes: Notes = ""
    camp_name: OptionalName | None = None
    is_descending: StrictBool = False
    is_estimated: StrictBool = False

    @field_validator("end_mile")
    @classmethod
    def check_mile_order(cls, end_mile: TrailMiles | None, info: ValidationInfo) -> TrailMiles | None:
        start_mile = info.data.get("start_mile")
        if start_mile is not None and end_mile is not None and end_mile < start_mile:
            raise ValueError(f"endMile ({end_mile}) must be >= startMile ({start_mile})")
        return end_mile


class ConflictCopyPayload(ApiModel):
    day_log_id: UUID
    notes: Notes = ""


class TrailGhostPayload(ApiModel):
    name: Name
    note: Notes | None = None
    photo_id: UUID | None = None


class PhotoPayload(ApiModel):
    day_log_id: UUID | None = None
    ghost_id: UUID | None = None
    width: PixelCount
    height: PixelCount
    sort_index: SortIndex = 0
    remote_key: str | None = Field(default=None, description="Set by an upload; ignored in a push.")


class MilestonePayload(ApiModel):
    kind: MilestoneKind
    hike_id: UUID | None = None
    section_id: UUID | None = None
    achieved_at: RecordTimestamp
