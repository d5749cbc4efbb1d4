"""The day list of a share page. Fields that the viewer may not see never reach a template."""

from collections import defaultdict
from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from uuid import UUID

from sqlalchemy import select

from blazebook.extensions import db
from blazebook.logbook.models import DayLog, Photo
from blazebook.pages.progress import Progress
from blazebook.resume.statistics import DailyMiles, get_day_number
from blazebook.visibility import Access


@dataclass(frozen=True)
class JournalEntry:
    notes: str
    camp_name: str | None
    photo_ids: list[UUID]


@dataclass(frozen=True)
class Day:
    number: int
    date: date
    miles: Decimal
    is_estimated: bool
    # (start, end) in the direction of travel, one pair per log.
    mile_markers: list[tuple[Decimal, Decimal]]
    entries: list[JournalEntry]


def list_months(progress: Progress) -> list[date]:
    """Return the first day of each month that has a log, oldest first."""
    return sorted({day.date.replace(day=1) for day in progress.days})


def list_mile_markers(logs: list[DayLog]) -> list[tuple[Decimal, Decimal]]:
    return [
        (log.end_mile, log.start_mile) if log.is_descending else (log.start_mile, log.end_mile)
        for log in logs
        if log.start_mile is not None and log.end_mile is not None and log.start_mile != log.end_mile
    ]


def get_journal_entries(logs: list[DayLog]) -> dict[UUID, JournalEntry]:
    """Return the entries that have any content, by day log id."""
    statement = (
        select(Photo.day_log_id, Photo.id)
        .where(
            Photo.day_log_id.in_([log.id for log in logs]), Photo.deleted_at.is_(None), Photo.remote_key.is_not(None)
        )
        .order_by(Photo.sort_index, Photo.id)
    )
    photo_ids: defaultdict[UUID | None, list[UUID]] = defaultdict(list)
    for day_log_id, photo_id in db.session.execute(statement):
        photo_ids[day_log_id].append(photo_id)
    return {
        log.id: JournalEntry(log.notes.strip(), log.camp_name, photo_ids[log.id])
        for log in logs
        if log.notes.strip() or log.camp_name or photo_ids[log.id]
    }


def build_days(progress: Progress, selected_days: list[DailyMiles], access: Access) -> list[Day]:
    """Return `selected_days`, a subset of `progress.days`, in the given order and with their details."""
    statement = (
        select(DayLog)
        .where(
            DayLog.hike_id == progress.hike.id,
            DayLog.date.in_([day.date for day in selected_days]),
            DayLog.deleted_at.is_(None),
        )
        .order_by(DayLog.updated_at, DayLog.id)
    )
    logs = list(db.session.scalars(statement))
    entries = get_journal_entries(logs) if access.can_view_journal else {}

    def build_day(day: DailyMiles) -> Day:
        day_logs = [log for log in logs if log.date == day.date]
        return Day(
            number=get_day_number(progress.statistics.first_date or day.date, day.date),
            date=day.date,
            miles=day.miles,
            is_estimated=any(log.is_estimated for log in day_logs),
            mile_markers=list_mile_markers(day_logs) if access.can_view_mile_markers(day.date) else [],
            entries=[entries[log.id] for log in day_logs if log.id in entries],
        )

    return [build_day(day) for day in selected_days]
