"""Reads the pings that a list of `Access` objects allows, with a bounded number of index probes."""

# ruff: noqa: S608 (the SQL interpolates only constants of this module)

import json
from collections.abc import Sequence
from datetime import UTC, datetime, timedelta
from typing import Literal

from sqlalchemy import text

from blazebook.clock import get_current_time
from blazebook.extensions import db
from blazebook.locations.schemas import MapPing
from blazebook.visibility import Access

MAX_PING_COUNT = 1000
HOURLY_PERIOD = timedelta(hours=48)
NO_SPACING = timedelta(0)
HOUR = timedelta(hours=1)
DAY = timedelta(days=1)


def _build_probe(direction: Literal["ASC", "DESC"], condition: str = "true") -> str:
    """Return a subquery for the first or last visible ping of the row `hiker`: one index probe per visibility."""
    return f"""LATERAL (
        SELECT candidate.*
        FROM unnest(hiker.visibilities) AS allowed_visibility, LATERAL (
            SELECT id, user_id, lat, lng, recorded_at
            FROM location_pings
            WHERE user_id = hiker.user_id AND visibility = allowed_visibility AND recorded_at >= :since AND {condition}
            ORDER BY recorded_at {direction}
            LIMIT 1
        ) AS candidate
        ORDER BY recorded_at {direction}
        LIMIT 1
    )"""


# One row for each hiker.
_HIKERS = "json_to_recordset(CAST(:hikers AS json)) AS hiker (user_id uuid, visibilities text[])"

_LATEST_PINGS_STATEMENT = text(f"SELECT ping.*, true FROM {_HIKERS}, {_build_probe('DESC')} AS ping")

_TIME_RANGES_STATEMENT = text(f"""
    SELECT earliest.recorded_at, latest.recorded_at
    FROM {_HIKERS}, {_build_probe("ASC")} AS earliest, {_build_probe("DESC")} AS latest
""")

# A bucket is an hour, or a day before `hourly_since`.
_EARLIER_BUCKET_CONDITION = """
    recorded_at <= hiker.recorded_at - :spacing AND recorded_at < CASE
        WHEN hiker.recorded_at >= :hourly_since THEN greatest(date_trunc('hour', hiker.recorded_at), :hourly_since)
        ELSE date_trunc('day', hiker.recorded_at)
    END
"""

# Starts from each hiker's latest ping, and steps to the last ping that is in an earlier bucket and at least
# `spacing` older. PostgreSQL evaluates only the rows that LIMIT takes, and yields the starting rows first.
_SAMPLED_PINGS_STATEMENT = text(f"""
    WITH RECURSIVE sample AS (
        SELECT ping.*, true AS is_latest, hiker.visibilities
        FROM {_HIKERS}, {_build_probe("DESC")} AS ping
        UNION ALL
        SELECT ping.*, false, hiker.visibilities
        FROM sample AS hiker, {_build_probe("DESC", _EARLIER_BUCKET_CONDITION)} AS ping
    )
    SELECT id, user_id, lat, lng, recorded_at, is_latest
    FROM (SELECT * FROM sample LIMIT :limit) AS limited_sample
    ORDER BY recorded_at DESC
""")


def list_latest_pings(accesses: Sequence[Access]) -> list[MapPing]:
    rows = db.session.execute(_LATEST_PINGS_STATEMENT, _build_parameters(accesses, since=None))
    return [MapPing(*row) for row in rows.all()]


def list_thinned_pings(accesses: Sequence[Access], since: datetime | None) -> list[MapPing]:
    """Return each hiker's last ping of every bucket since `since`, newest first.

    If those may exceed `MAX_PING_COUNT`, return between half and all of that count, evenly spaced in time.
    Each hiker's latest ping is always included.
    """
    hourly_since = get_current_time() - HOURLY_PERIOD
    parameters = _build_parameters(accesses, since)
    time_ranges = db.session.execute(_TIME_RANGES_STATEMENT, parameters).all()

    def sample_pings(spacing: timedelta, limit: int = max(MAX_PING_COUNT, len(time_ranges))) -> list[MapPing]:
        arguments = {**parameters, "hourly_since": hourly_since, "spacing": spacing, "limit": limit}
        return [MapPing(*row) for row in db.session.execute(_SAMPLED_PINGS_STATEMENT, arguments).all()]

    if sum(_get_max_bucket_count(start, end, hourly_since) for start, end in time_ranges) <= MAX_PING_COUNT:
        return sample_pings(NO_SPACING)
    spacing = _get_fitting_spacing([end - start for start, end in time_ranges])
    pings = sample_pings(spacing)
    # A result under half the limit means that the histories have gaps, so all their buckets may fit after all.
    if _is_underfilled(pings) and len(complete := sample_pings(NO_SPACING, MAX_PING_COUNT + 1)) <= MAX_PING_COUNT:
        return complete
    while _is_underfilled(pings) and spacing > HOUR:
        # Dividing the spacing by n multiplies the count by at most n.
        spacing /= MAX_PING_COUNT // len(pings)
        pings = sample_pings(spacing)
    return pings


def list_route(access: Access) -> list[MapPing]:
    """Return one hiker's pings for a web page, newest first."""
    return list_thinned_pings([access], access.pings_since) or list_latest_pings([access])


def _get_max_bucket_count(start: datetime, end: datetime, hourly_since: datetime) -> int:
    boundary = min(max(start, hourly_since), end)
    # The daily and the hourly part may each begin and end with a partial bucket.
    return (boundary - start) // DAY + (end - boundary) // HOUR + 4


def _get_fitting_spacing(durations: Sequence[timedelta]) -> timedelta:
    """Return the spacing at which gapless histories of these `durations` yield at most `MAX_PING_COUNT` pings."""
    earlier_ping_count = MAX_PING_COUNT - len(durations)
    latest_only_spacing = max(durations) + HOUR
    if earlier_ping_count <= 0:
        return latest_only_spacing
    return min(sum(durations, timedelta(0)) / earlier_ping_count, latest_only_spacing)


def _is_underfilled(pings: Sequence[MapPing]) -> bool:
    return 0 < len(pings) <= MAX_PING_COUNT // 2


def _build_parameters(accesses: Sequence[Access], since: datetime | None) -> dict[str, object]:
    hikers = [
        {"user_id": access.owner_id.hex, "visibilities": list(access.ping_visibilities)}
        for access in accesses
        if access.can_view_pings
    ]
    return {"hikers": json.dumps(hikers), "since": since or datetime.min.replace(tzinfo=UTC)}
