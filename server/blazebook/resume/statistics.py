"""Pace figures of a hike. The app computes the same ones; `fixtures/statistics.json` keeps the two equal."""

import math
from collections import defaultdict
from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from datetime import date, timedelta
from decimal import ROUND_HALF_UP, Decimal
from typing import NamedTuple

MAX_NERO_MILES = 10
PACE_WINDOW_DAY_COUNT = 14
MIN_PROJECTION_DAY_COUNT = 3
MAX_PROJECTED_DAY_COUNT = 3650


@dataclass(frozen=True)
class HikePlan:
    status: str
    planned_miles: Decimal | None
    start_date: date | None
    end_date: date | None


class LoggedMiles(NamedTuple):
    date: date
    miles: Decimal
    is_estimated: bool


class DailyMiles(NamedTuple):
    date: date
    miles: Decimal


@dataclass(frozen=True)
class HikeStatistics:
    """A figure is None while the data does not support it. Estimated logs count toward totals and averages only."""

    total_miles: Decimal
    remaining_miles: Decimal | None
    progress: float | None
    first_date: date | None
    day_number: int | None
    logged_day_count: int
    average_miles: Decimal | None
    average_miles_without_zeros: Decimal | None
    best_day: DailyMiles | None
    zero_count: int
    nero_count: int
    projected_finish_date: date | None
    required_daily_miles: Decimal | None
    daily_miles: list[DailyMiles]


def get_day_number(first_date: date, day: date) -> int:
    return (day - first_date).days + 1


def sum_miles_by_date(logs: Iterable[LoggedMiles]) -> list[DailyMiles]:
    """Return one total per date, oldest first."""
    miles_by_date: defaultdict[date, Decimal] = defaultdict(Decimal)
    for log in logs:
        miles_by_date[log.date] += log.miles
    return [DailyMiles(*item) for item in sorted(miles_by_date.items())]


def divide_miles(miles: Decimal, day_count: int) -> Decimal | None:
    return (miles / day_count).quantize(Decimal("0.01"), ROUND_HALF_UP) if day_count > 0 else None


def get_last_date(plan: HikePlan, days: Sequence[DailyMiles], today: date) -> date | None:
    if plan.status == "planned":
        return None
    if plan.status == "active":
        return max(days[-1].date, today) if days else today
    return days[-1].date if days else plan.end_date


def project_finish_date(days: Sequence[DailyMiles], remaining_miles: Decimal, last_elapsed_date: date) -> date | None:
    """Project at the pace of the last 14 calendar days, in which a date without a log counts as 0 miles."""
    window_start_date = last_elapsed_date - timedelta(days=PACE_WINDOW_DAY_COUNT - 1)
    window = [day.miles for day in days if window_start_date <= day.date <= last_elapsed_date]
    if len(window) < MIN_PROJECTION_DAY_COUNT or not any(window):
        return None
    window_day_count = get_day_number(max(window_start_date, days[0].date), last_elapsed_date)
    remaining_day_count = math.ceil(remaining_miles * window_day_count / sum(window))
    if remaining_day_count > MAX_PROJECTED_DAY_COUNT:
        return None
    return last_elapsed_date + timedelta(days=remaining_day_count)


def calculate_required_daily_miles(plan: HikePlan, remaining_miles: Decimal, last_elapsed_date: date) -> Decimal | None:
    if plan.status == "completed" or plan.end_date is None:
        return None
    next_date = last_elapsed_date + timedelta(days=1)
    return divide_miles(remaining_miles, get_day_number(max(plan.start_date or next_date, next_date), plan.end_date))


def calculate_hike_statistics(plan: HikePlan, logs: Sequence[LoggedMiles], today: date) -> HikeStatistics:
    """Calculate a hike's figures from its non-deleted `logs`, in any order."""
    days = sum_miles_by_date(logs)
    measured_days = sum_miles_by_date(log for log in logs if not log.is_estimated)
    total_miles = sum((day.miles for day in days), Decimal(0))
    remaining_miles = max(plan.planned_miles - total_miles, Decimal(0)) if plan.planned_miles else None
    first_date = min(filter(None, [plan.start_date, days[0].date if days else None]), default=None)
    last_date = get_last_date(plan, days, today)
    # `today` counts as elapsed only once it has a log.
    last_elapsed_date = today if any(day.date == today for day in days) else today - timedelta(days=1)

    projected_finish_date = required_daily_miles = None
    if remaining_miles:
        required_daily_miles = calculate_required_daily_miles(plan, remaining_miles, last_elapsed_date)
        if plan.status == "active":
            projected_finish_date = project_finish_date(days, remaining_miles, last_elapsed_date)

    return HikeStatistics(
        total_miles=total_miles,
        remaining_miles=remaining_miles,
        progress=min(float(total_miles / plan.planned_miles), 1) if plan.planned_miles else None,
        first_date=first_date,
        day_number=get_day_number(first_date, last_date)
        if first_date and last_date and first_date <= last_date
        else None,
        logged_day_count=len(days),
        average_miles=divide_miles(total_miles, len(days)),
        average_miles_without_zeros=divide_miles(total_miles, sum(day.miles > 0 for day in days)),
        best_day=max((day for day in measured_days if day.miles > 0), key=lambda day: day.miles, default=None),
        zero_count=sum(day.miles == 0 for day in measured_days),
        nero_count=sum(0 < day.miles <= MAX_NERO_MILES for day in measured_days),
        projected_finish_date=projected_finish_date,
        required_daily_miles=required_daily_miles,
        daily_miles=measured_days,
    )
