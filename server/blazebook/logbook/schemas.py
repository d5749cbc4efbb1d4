from typing import Annotated
from uuid import UUID

from pydantic import Field, StrictBool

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
    require_at_least,
)


class HikePayload(ApiModel):
    name: Name
    trail_name: OptionalName = ""
    direction: HikeDirection
    status: HikeStatus
    planned_miles: TrailMiles | None = None
    start_date: CalendarDate | None = None
    end_date: Annotated[CalendarDate | None, require_at_least("start_date")] = None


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
    end_mile: Annotated[TrailMiles | None, require_at_least("start_mile")] = None
    miles: DailyMiles
    notes: Notes = ""
    camp_name: OptionalName | None = None
    is_descending: StrictBool = False
    is_estimated: StrictBool = False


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
