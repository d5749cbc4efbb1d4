"""Adds logbook records as a phone would have pushed them."""

from collections.abc import Sequence
from datetime import UTC, date, datetime, time, timedelta
from decimal import Decimal
from random import Random
from uuid import UUID, uuid4, uuid5
from zoneinfo import ZoneInfo

from blazebook.clock import get_current_time
from blazebook.extensions import db
from blazebook.logbook.models import DayLog, Hike, HikeDirection, HikeStatus, Milestone, MilestoneKind, Section
from blazebook.resume.queries import MILESTONE_THRESHOLDS
from blazebook.sync.changes import ChangeSet, EntityName
from blazebook.sync.record import SyncedRecord


def spread_miles(total_miles: Decimal, day_count: int) -> list[Decimal]:
    """Split `total_miles` into uneven days, of which every ninth is a zero."""
    random = Random(day_count)
    weights = [0 if index % 9 == 7 else random.randint(70, 130) for index in range(day_count - 1)]
    daily_miles = [round(total_miles * weight / (sum(weights) + 100), 1) for weight in weights]
    return [*daily_miles, total_miles - sum(daily_miles)]


class LogbookWriter:
    """Add hikes oldest first, so that the mileage milestones get the right dates."""

    def __init__(self, changes: ChangeSet) -> None:
        self.changes = changes
        self.owner_id = changes.account.id
        self.today = get_current_time().astimezone(ZoneInfo(changes.account.profile.time_zone)).date()
        self.lifetime_miles = Decimal(0)

    def add_record(self, entity_name: EntityName, record: SyncedRecord) -> None:
        record.id = record.id or uuid4()
        record.owner_id = self.owner_id
        record.updated_at = get_current_time().replace(microsecond=0)
        self.changes.add(entity_name, record)
        db.session.flush()

    def add_completed_hike(
        self, name: str, direction: HikeDirection, start_date: date, miles: Decimal, day_count: int
    ) -> list[DayLog]:
        end_date = start_date + timedelta(days=day_count - 1)
        hike = Hike(name=name, trail_name=name, direction=direction, status=HikeStatus.COMPLETED)
        hike.planned_miles, hike.start_date, hike.end_date = miles, start_date, end_date
        self.add_record(EntityName.HIKE, hike)
        day_logs = self._add_day_logs(hike, start_date, spread_miles(miles, day_count))
        self._add_milestone(MilestoneKind.HIKE_COMPLETED, hike.id, end_date, subject_id=hike.id)
        return day_logs

    def add_active_hike(
        self, name: str, trail_name: str, planned_miles: Decimal, daily_miles: Sequence[Decimal]
    ) -> list[DayLog]:
        """The last of `daily_miles` is today's."""
        start_date = self.today - timedelta(days=len(daily_miles) - 1)
        hike = Hike(name=name, trail_name=trail_name, direction=HikeDirection.NOBO, status=HikeStatus.ACTIVE)
        hike.planned_miles, hike.start_date = planned_miles, start_date
        self.add_record(EntityName.HIKE, hike)
        return self._add_day_logs(hike, start_date, daily_miles)

    def add_sections(self, day_logs: Sequence[DayLog], miles_by_name: dict[str, str]) -> None:
        """Add the sections of the hike of `day_logs`, completed as far as those reach."""
        hike_id, end_mile = day_logs[0].hike_id, Decimal(0)
        for sort_index, (name, miles) in enumerate(miles_by_name.items()):
            end_mile += Decimal(miles)
            section = Section(hike_id=hike_id, name=name, miles=Decimal(miles), sort_index=sort_index)
            self.add_record(EntityName.SECTION, section)
            if end_date := next((log.date for log in day_logs if (log.end_mile or 0) >= end_mile), None):
                section.completed, section.completed_at = True, _get_noon_utc(end_date)
                self._add_milestone(MilestoneKind.SECTION_COMPLETED, hike_id, end_date, subject_id=section.id)

    def _add_day_logs(self, hike: Hike, start_date: date, daily_miles: Sequence[Decimal]) -> list[DayLog]:
        day_logs, mile = [], Decimal(0)
        for day_index, miles in enumerate(daily_miles):
            log_date = start_date + timedelta(days=day_index)
            day_log = DayLog(hike_id=hike.id, date=log_date, start_mile=mile, end_mile=mile + miles, miles=miles)
            self.add_record(EntityName.DAY_LOG, day_log)
            day_logs.append(day_log)
            for kind, threshold in MILESTONE_THRESHOLDS.items():
                if self.lifetime_miles < threshold <= self.lifetime_miles + miles:
                    self._add_milestone(kind, hike.id, log_date)
            mile += miles
            self.lifetime_miles += miles
        return day_logs

    def _add_milestone(self, kind: MilestoneKind, hike_id: UUID, day: date, subject_id: UUID | None = None) -> None:
        milestone = Milestone(
            id=uuid5(self.owner_id, f"{kind}:{subject_id or ''}"),
            kind=kind,
            hike_id=hike_id,
            section_id=subject_id if kind is MilestoneKind.SECTION_COMPLETED else None,
            achieved_at=_get_noon_utc(day),
        )
        self.add_record(EntityName.MILESTONE, milestone)


def _get_noon_utc(day: date) -> datetime:
    return datetime.combine(day, time(12), UTC)
