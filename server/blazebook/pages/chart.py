"""The daily distance chart. Positions are percentages, so the SVG fits any size without distortion."""

import math
from dataclasses import dataclass
from decimal import Decimal

from blazebook.pages.formatting import Formatter
from blazebook.resume.statistics import DailyMiles

MIN_COLUMN_COUNT = 10
BAR_WIDTH_RATIO = 0.76
# A minimum height distinguishes a day of 0 miles from a day without a log.
MIN_BAR_HEIGHT = 2.5
AXIS_WIDTH = 9
GRIDLINE_STEP = 5
MAX_GRIDLINE_COUNT = 5


@dataclass(frozen=True)
class Bar:
    day: DailyMiles
    x: float
    height: float


@dataclass(frozen=True)
class Gridline:
    distance: int
    y: float


@dataclass(frozen=True)
class Chart:
    bar_width: float
    bars: list[Bar]
    gridlines: list[Gridline]


def build_chart(daily_miles: list[DailyMiles], max_day_count: int, formatter: Formatter) -> Chart | None:
    """Chart the last `max_day_count` calendar days of `daily_miles`, which is oldest first."""
    if not daily_miles:
        return None
    days = [day for day in daily_miles if (daily_miles[-1].date - day.date).days < max_day_count]
    column_width = (100 - AXIS_WIDTH) / max((days[-1].date - days[0].date).days + 1, MIN_COLUMN_COUNT)
    longest_distance = formatter.convert_miles(max(day.miles for day in days)) or 1
    step = GRIDLINE_STEP * math.ceil(longest_distance / GRIDLINE_STEP / MAX_GRIDLINE_COUNT)
    max_distance = step * math.ceil(longest_distance / step)

    def get_height(distance: Decimal | int) -> float:
        return round(float(100 * distance / max_distance), 1)

    return Chart(
        bar_width=round(column_width * BAR_WIDTH_RATIO, 2),
        bars=[
            Bar(
                day,
                x=round((day.date - days[0].date).days * column_width, 2),
                height=max(get_height(formatter.convert_miles(day.miles)), MIN_BAR_HEIGHT),
            )
            for day in days
        ],
        gridlines=[Gridline(value, round(100 - get_height(value), 1)) for value in range(0, max_distance + 1, step)],
    )
