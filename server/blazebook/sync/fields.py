"""Field types of synced records. They accept everything that the phone's schemas accept."""

import re
from datetime import date, datetime
from decimal import Decimal
from typing import Annotated, Any

from pydantic import AfterValidator, BeforeValidator, Field, PlainSerializer, StrictInt, ValidationInfo, WithJsonSchema
from pydantic.alias_generators import to_camel

from blazebook.schemas import Sanitized, Timestamp, constrain_text

MAX_INT32 = 2**31 - 1
ISO_DATE_PATTERN = re.compile(r"\d{4}-\d{2}-\d{2}")


def reject_string(value: object) -> object:
    if isinstance(value, str):
        raise ValueError("Input should be a number")
    return value


def require_iso_date(value: object) -> object:
    if isinstance(value, date) or (isinstance(value, str) and ISO_DATE_PATTERN.fullmatch(value)):
        return value
    raise ValueError("Input should be a date in the format YYYY-MM-DD")


def truncate_to_milliseconds(value: datetime) -> datetime:
    return value.replace(microsecond=value.microsecond // 1000 * 1000)


def require_at_least(start_field_name: str) -> AfterValidator:
    """Check the end of a range against its start, an earlier field of the same model. Either may be None."""

    def check_order(end: Any, info: ValidationInfo) -> Any:
        start = info.data.get(start_field_name)
        if start is not None and end is not None and end < start:
            raise ValueError(f"Input ({end}) should be greater than or equal to {to_camel(start_field_name)} ({start})")
        return end

    return AfterValidator(check_order)


def describe_miles(max_miles: int) -> WithJsonSchema:
    return WithJsonSchema({"type": "number", "minimum": 0, "maximum": max_miles, "description": "Exact to 0.01."})


Miles = Annotated[Decimal, Field(ge=0, decimal_places=2), BeforeValidator(reject_string), PlainSerializer(float)]
DailyMiles = Annotated[Miles, Field(le=60), describe_miles(60)]
TrailMiles = Annotated[Miles, Field(le=100_000), describe_miles(100_000)]

CalendarDate = Annotated[date, Field(ge=date(1900, 1, 1), le=date(2200, 12, 31)), BeforeValidator(require_iso_date)]
RecordTimestamp = Annotated[Timestamp, AfterValidator(truncate_to_milliseconds)]

Name = Annotated[str, constrain_text(100, 1, trim=True), Sanitized]
OptionalName = Annotated[str, constrain_text(100, trim=True), Sanitized]
Notes = Annotated[str, constrain_text(5000), Sanitized]

PixelCount = Annotated[StrictInt, Field(ge=1, le=MAX_INT32)]
SortIndex = Annotated[StrictInt, Field(ge=-MAX_INT32 - 1, le=MAX_INT32)]
