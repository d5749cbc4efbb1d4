"""The base class and the field types of all request and response bodies."""

import re
from datetime import UTC, datetime
from typing import Annotated

from flask import Response
from pydantic import AfterValidator, AwareDatetime, BaseModel, BeforeValidator, ConfigDict, StringConstraints
from pydantic.alias_generators import to_camel

SURROGATE_PATTERN = re.compile("[\ud800-\udfff]")


class ApiModel(BaseModel):
    """snake_case in Python, camelCase in JSON."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        populate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        allow_inf_nan=False,
    )


def sanitize_text(value: object) -> object:
    """Remove NUL and replace unpaired surrogates, since PostgreSQL can store neither."""
    if not isinstance(value, str):
        return value
    return SURROGATE_PATTERN.sub("\ufffd", value.replace("\0", ""))


def constrain_text(max_length: int, min_length: int = 0, *, trim: bool = False) -> StringConstraints:
    return StringConstraints(min_length=min_length or None, max_length=max_length, strip_whitespace=trim)


# Follows the length constraint, so that it runs first: `Annotated[str, constrain_text(100), Sanitized]`.
Sanitized = BeforeValidator(sanitize_text)


def convert_to_utc(value: datetime) -> datetime:
    # The margin keeps time zone conversion and date arithmetic within the range of `datetime`.
    if not 1000 <= value.year <= 9000:
        raise ValueError(f"year ({value.year}) must be between 1000 and 9000")
    return value.astimezone(UTC)


Timestamp = Annotated[AwareDatetime, AfterValidator(convert_to_utc)]


def create_json_response(body: ApiModel, status: int = 200, *, exclude_none: bool = False) -> Response:
    response = Response(body.model_dump_json(exclude_none=exclude_none), status, mimetype="application/json")
    # A phone's HTTP cache would keep notes, pings and tokens on disk after sign-out.
    response.cache_control.no_store = True
    return response


def create_empty_response(status: int = 204) -> Response:
    return Response(status=status)
