"""Distances, dates and times in a hiker's unit and time zone."""

from dataclasses import dataclass
from datetime import date, datetime, timedelta
from decimal import ROUND_HALF_UP, Decimal

from babel import Locale
from babel.dates import format_date, format_datetime, format_timedelta

from blazebook.accounts.models import DistanceUnit

LOCALE = Locale("en", "US")
KILOMETERS_PER_MILE = Decimal("1.609344")


@dataclass(frozen=True)
class Formatter:
    unit: DistanceUnit
    # The current time in the hiker's time zone.
    now: datetime

    @property
    def today(self) -> date:
        return self.now.date()

    @property
    def unit_name(self) -> str:
        return "kilometers" if self.unit == DistanceUnit.KILOMETERS else "miles"

    @property
    def kilometers_per_unit(self) -> float:
        return 1 if self.unit == DistanceUnit.KILOMETERS else float(KILOMETERS_PER_MILE)

    def convert_miles(self, miles: Decimal) -> Decimal:
        return miles * KILOMETERS_PER_MILE if self.unit == DistanceUnit.KILOMETERS else miles

    def format_number(self, miles: Decimal) -> str:
        """Format `miles` in the hiker's unit, without the unit: `1,234.5`, `211.0`, `0`."""
        return f"{self.convert_miles(miles).quantize(Decimal('0.1'), ROUND_HALF_UP):,}" if miles else "0"

    def format_whole_number(self, miles: int) -> str:
        return f"{round(self.convert_miles(Decimal(miles))):,}"

    def format_distance(self, miles: Decimal) -> str:
        return f"{self.format_number(miles)}\N{NO-BREAK SPACE}{self.unit}"

    def format_kilometers(self, kilometers: float) -> str:
        """Format a straight-line distance as a whole number of the hiker's unit."""
        return f"{round(kilometers / self.kilometers_per_unit)} {self.unit_name}"

    def format_date(self, day: date, pattern: str = "MMM\N{NO-BREAK SPACE}d") -> str:
        """Format `day` with the CLDR `pattern`, adding the year unless it is the current one."""
        return format_date(day, pattern if day.year == self.today.year else f"{pattern}, y", LOCALE)

    def format_month(self, day: date, pattern: str = "MMM y") -> str:
        return format_date(day, pattern, LOCALE)

    def format_local_date(self, time: datetime) -> str:
        return self.format_date(time.astimezone(self.now.tzinfo).date())

    def format_local_time(self, time: datetime) -> str:
        local_time = time.astimezone(self.now.tzinfo)
        clock_time = format_datetime(local_time, "h:mm a", locale=LOCALE)
        return f"{self.format_date(local_time.date(), 'EEE, MMM d')} at {clock_time}"

    def format_age(self, time: datetime) -> str:
        age = self.now - time
        if age < timedelta(minutes=2):
            return "moments ago"
        # A threshold of 2 keeps "36 hours ago" and "10 days ago" from being rounded to the next larger unit.
        return format_timedelta(-age, threshold=2, add_direction=True, locale=LOCALE)
