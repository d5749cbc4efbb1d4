from datetime import date, datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from blazebook.logbook.models import HikeDirection, HikeStatus, MilestoneKind
from blazebook.schemas import ApiModel, Sanitized, constrain_text


class HikerPath(ApiModel):
    user_id: UUID


class HikerSearchQuery(ApiModel):
    query: Annotated[str, constrain_text(100, trim=True), Sanitized]


class FollowRequest(ApiModel):
    is_tramily: bool = False


class HikerSummary(ApiModel):
    user_id: UUID
    trail_name: str
    avatar_photo_id: UUID | None
    is_following: bool
    is_tramily: bool = Field(description="The caller marked this hiker as tramily.")
    follows_me: bool
    marked_me_tramily: bool


class HikerList(ApiModel):
    hikers: list[HikerSummary]


class ResumeHike(ApiModel):
    id: UUID
    name: str
    trail_name: str
    direction: HikeDirection
    status: HikeStatus
    planned_miles: float | None
    start_date: date | None
    end_date: date | None
    logged_miles: float


class ResumeMilestone(ApiModel):
    kind: MilestoneKind
    achieved_at: datetime
    hike_id: UUID | None
    hike_name: str | None
    section_name: str | None


class HikerResume(ApiModel):
    lifetime_miles: float
    hikes: list[ResumeHike]
    milestones: list[ResumeMilestone]


class HikerProgress(ApiModel):
    bio: str | None
    status_message: str | None
    today_miles: float | None
    resume: HikerResume


class HikerProfile(HikerSummary):
    is_blocked: bool = Field(description="The caller blocked this hiker.")
    progress: HikerProgress | None = Field(description="Null when it is hidden from the caller.")


class ActiveHike(ApiModel):
    name: str
    trail_name: str


class LatestPing(ApiModel):
    lat: float
    lng: float
    recorded_at: datetime


class DashboardHiker(HikerSummary):
    is_progress_visible: bool
    today_miles: float | None = Field(description="Null when progress is hidden or nothing is logged today.")
    active_hike: ActiveHike | None
    latest_ping: LatestPing | None


class Dashboard(ApiModel):
    hikers: list[DashboardHiker]
