"""Selects the hike that a page follows, and computes its progress."""

from dataclasses import dataclass
from datetime import date, timedelta

from blazebook.logbook.models import HikeStatus
from blazebook.resume.queries import HikeSummary, list_logged_miles
from blazebook.resume.statistics import (
    DailyMiles,
    HikePlan,
    HikeStatistics,
    calculate_hike_statistics,
    sum_miles_by_date,
)

# A finished hike stays on the share page this long before the next planned one replaces it.
FINISHED_HIKE_DURATION = timedelta(days=30)


@dataclass(frozen=True)
class Progress:
    hike: HikeSummary
    statistics: HikeStatistics
    # One total per logged date, oldest first, estimated logs included.
    days: list[DailyMiles]


def get_finish_date(hike: HikeSummary) -> date:
    return hike.last_log_date or hike.end_date or date.min


def find_active_hike(hikes: list[HikeSummary]) -> HikeSummary | None:
    return next((hike for hike in hikes if hike.status == HikeStatus.ACTIVE), None)


def select_shared_hike(hikes: list[HikeSummary], today: date) -> HikeSummary | None:
    """Prefer the active hike, then a recently finished one, then the next planned one, then the last finished."""
    if active_hike := find_active_hike(hikes):
        return active_hike
    last_finished = max(
        (hike for hike in hikes if hike.status == HikeStatus.COMPLETED), key=get_finish_date, default=None
    )
    if last_finished and today - get_finish_date(last_finished) <= FINISHED_HIKE_DURATION:
        return last_finished
    planned_hikes = (hike for hike in hikes if hike.status == HikeStatus.PLANNED)
    return min(planned_hikes, key=lambda hike: abs((hike.start_date or date.max) - today), default=last_finished)


def build_progress(hike: HikeSummary, today: date) -> Progress:
    logs = list_logged_miles(hike.id)
    plan = HikePlan(hike.status, hike.planned_miles, hike.start_date, hike.end_date)
    return Progress(hike, calculate_hike_statistics(plan, logs, today), sum_miles_by_date(logs))
