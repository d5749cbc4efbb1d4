"""Reads a hiker's resume and progress. Callers check `visibility.py` first."""

from dataclasses import dataclass
from datetime import date, datetime, time
from decimal import Decimal
from uuid import UUID

from sqlalchemy import case, func, or_, select

from blazebook.extensions import db
from blazebook.logbook.models import DayLog, Hike, HikeDirection, HikeStatus, Milestone, MilestoneKind, Section
from blazebook.resume.statistics import LoggedMiles

MILESTONE_THRESHOLDS = {
    MilestoneKind.MILES_100: 100,
    MilestoneKind.MILES_500: 500,
    MilestoneKind.MILES_1000: 1000,
    MilestoneKind.MILES_2000: 2000,
}


@dataclass(frozen=True)
class HikeSummary:
    id: UUID
    name: str
    trail_name: str
    direction: HikeDirection
    status: HikeStatus
    planned_miles: Decimal | None
    start_date: date | None
    end_date: date | None
    logged_miles: Decimal
    first_log_date: date | None
    last_log_date: date | None


@dataclass(frozen=True)
class MilestoneSummary:
    """`achieved_at` is noon UTC on the milestone's calendar date; never convert it to a time zone."""

    kind: MilestoneKind
    achieved_at: datetime
    hike_id: UUID | None
    hike_name: str | None
    section_name: str | None


@dataclass(frozen=True)
class Resume:
    lifetime_miles: Decimal
    hikes: list[HikeSummary]
    milestones: list[MilestoneSummary]


def list_hikes(owner_id: UUID) -> list[HikeSummary]:
    """Return the owner's hikes, the latest start first."""
    first_log_date = func.min(DayLog.date)
    statement = (
        select(
            Hike.id,
            Hike.name,
            Hike.trail_name,
            Hike.direction,
            Hike.status,
            Hike.planned_miles,
            Hike.start_date,
            Hike.end_date,
            func.coalesce(func.sum(DayLog.miles), 0),
            first_log_date,
            func.max(DayLog.date),
        )
        .outerjoin(DayLog, (DayLog.hike_id == Hike.id) & DayLog.deleted_at.is_(None))
        .where(Hike.owner_id == owner_id, Hike.deleted_at.is_(None))
        .group_by(Hike.id)
        .order_by(func.least(Hike.start_date, first_log_date).desc().nulls_last(), Hike.name)
    )
    return [HikeSummary(*row) for row in db.session.execute(statement)]


def list_milestones(owner_id: UUID) -> list[MilestoneSummary]:
    """Return the owner's milestones, newest first.

    A mileage milestone is permanent. A completion is hidden while its hike or section is reopened or deleted.
    """
    is_hike_completion = Milestone.kind == MilestoneKind.HIKE_COMPLETED
    # A milestone is recorded once, so it predates the end of a hike that was reopened and completed again.
    hike_end_time = func.timezone("UTC", Hike.end_date + time(12))
    achieved_at = func.coalesce(case((is_hike_completion, hike_end_time)), Milestone.achieved_at)
    statement = (
        select(Milestone.kind, achieved_at, Hike.id, Hike.name, Section.name)
        .outerjoin(Section, (Section.id == Milestone.section_id) & Section.deleted_at.is_(None))
        .outerjoin(Hike, (Hike.id == func.coalesce(Milestone.hike_id, Section.hike_id)) & Hike.deleted_at.is_(None))
        .where(
            Milestone.owner_id == owner_id,
            Milestone.deleted_at.is_(None),
            or_(
                Milestone.kind.in_(MILESTONE_THRESHOLDS),
                is_hike_completion & (Hike.status == HikeStatus.COMPLETED),
                (Milestone.kind == MilestoneKind.SECTION_COMPLETED) & Section.completed & Hike.id.is_not(None),
            ),
        )
        .order_by(achieved_at.desc(), Milestone.kind, Section.sort_index.desc())
    )
    return [MilestoneSummary(*row) for row in db.session.execute(statement)]


def get_resume(owner_id: UUID) -> Resume:
    hikes = list_hikes(owner_id)
    return Resume(sum((hike.logged_miles for hike in hikes), Decimal(0)), hikes, list_milestones(owner_id))


def list_logged_miles(hike_id: UUID) -> list[LoggedMiles]:
    statement = select(DayLog.date, DayLog.miles, DayLog.is_estimated).where(
        DayLog.hike_id == hike_id, DayLog.deleted_at.is_(None)
    )
    return [LoggedMiles(*row) for row in db.session.execute(statement)]


def list_sections(hike_id: UUID) -> list[Section]:
    statement = select(Section).where(Section.hike_id == hike_id, Section.deleted_at.is_(None))
    return list(db.session.scalars(statement.order_by(Section.sort_index, Section.id)))
