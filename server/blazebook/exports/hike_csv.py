"""A hike's day logs in the format of the phone's export, so that the phone can import the file."""

import csv
import re
from collections.abc import Iterable
from decimal import Decimal
from io import StringIO

from blazebook.logbook.models import DayLog

HEADER = ("Date", "Start mile", "End mile", "Miles", "Camp", "Notes", "Direction", "Estimated")
FORMULA_PATTERN = re.compile(r"'*[=+\-@\t\r]")


def escape_formula(text: str) -> str:
    """Prefix an apostrophe to text that a spreadsheet would evaluate. The phone's import removes it."""
    return f"'{text}" if FORMULA_PATTERN.match(text) else text


def format_miles(miles: Decimal | None) -> str:
    return "" if miles is None else f"{miles.normalize():f}"


def create_row(day_log: DayLog) -> list[str]:
    markers = [format_miles(day_log.start_mile), format_miles(day_log.end_mile)]
    return [
        day_log.date.isoformat(),
        *(reversed(markers) if day_log.is_descending else markers),
        format_miles(day_log.miles),
        escape_formula(day_log.camp_name or ""),
        escape_formula(day_log.notes),
        "descending" if day_log.is_descending else "",
        "yes" if day_log.is_estimated else "",
    ]


def encode_hike_csv(day_logs: Iterable[DayLog]) -> bytes:
    output = StringIO()
    csv.writer(output).writerows([HEADER, *map(create_row, day_logs)])
    # Excel needs the byte order mark to read UTF-8.
    return output.getvalue().encode("utf-8-sig")
