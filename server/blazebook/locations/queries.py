"""Reads the pings that a list of `Access` objects allows."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import text

from blazebook.clock import get_current_time
from blazebook.extensions import db
from blazebook.visibility import Access

MAX_PING_COUNT = 1000
HOURLY_PERIOD = timedelta(hours=48)


class PingPoint(NamedTuple):
    id: UUID
    user_id: UUID
    lat: float
    lng: float
    recorded_at: datetime
    is_latest: bool


# One row for each hiker. `unnest` cannot return arrays, so each is passed as a literal; MATERIALIZED parses it once.
_ALLOWED_QUERY = """
    allowed AS MATERIALIZED (
        SELECT user_id, CAST(visibilities AS text[])
        FROM unnest(CAST(:user_ids AS uuid[]), CAST(:visibilities AS text[])) AS access (user_id, visibilities)
    )
"""

_LATEST_PINGS_STATEMENT = text(f"""
    WITH {_ALLOWED_QUERY}
    SELECT ping.*, true
    FROM allowed, LATERAL (
        SELECT id, user_id, lat, lng, recorded_at
        FROM location_pings
        WHERE user_id = allowed.user_id AND visibility = ANY (allowed.visibilities)
        ORDER BY recorded_at DESC
        LIMIT 1
    ) AS ping
""")  # noqa: S608 (interpolates a constant)

# `candidate` keeps each hiker's last ping of every hour, or of every day before `hourly_since`, and numbers them
# from the latest (0). Keeping every `stride`-th then fits all hikers into `max_count` and never drops number 0.
_THINNED_PINGS_STATEMENT = text(f"""
    WITH {_ALLOWED_QUERY}, candidate AS (
        SELECT allowed.*, bucket.*
        FROM allowed, LATERAL (
            SELECT max(recorded_at) AS recorded_at, row_number() OVER (ORDER BY max(recorded_at) DESC) - 1 AS number
            FROM location_pings
            WHERE user_id = allowed.user_id
                AND visibility = ANY (allowed.visibilities)
                AND recorded_at >= coalesce(CAST(:since AS timestamptz), '-infinity')
            GROUP BY
                recorded_at >= :hourly_since,
                date_bin(
                    CASE WHEN recorded_at >= :hourly_since THEN interval '1 hour' ELSE interval '1 day' END,
                    recorded_at,
                    timestamptz 'epoch'
                )
        ) AS bucket
    ), thinning AS (
        SELECT greatest(1, ceil(
            count(*) FILTER (WHERE number > 0) / greatest(:max_count - count(*) FILTER (WHERE number = 0), 0.5)
        ))::bigint AS stride
        FROM candidate
    )
    SELECT ping.*, candidate.number = 0
    FROM candidate, LATERAL (
        SELECT id, user_id, lat, lng, recorded_at
        FROM location_pings
        WHERE user_id = candidate.user_id
            AND visibility = ANY (candidate.visibilities)
            AND recorded_at = candidate.recorded_at
        LIMIT 1
    ) AS ping
    WHERE candidate.number % (SELECT stride FROM thinning) = 0
    ORDER BY candidate.recorded_at DESC
""")  # noqa: S608 (interpolates a constant)


def list_latest_pings(accesses: Sequence[Access]) -> list[PingPoint]:
    rows = db.session.execute(_LATEST_PINGS_STATEMENT, _build_access_parameters(accesses))
    return [PingPoint._make(row) for row in rows.all()]


def list_thinned_pings(accesses: Sequence[Access], since: datetime | None) -> list[PingPoint]:
    """Return at most `MAX_PING_COUNT` pings, newest first, always with each hiker's latest since `since`."""
    parameters = {"since": since, "hourly_since": get_current_time() - HOURLY_PERIOD, "max_count": MAX_PING_COUNT}
    rows = db.session.execute(_THINNED_PINGS_STATEMENT, {**_build_access_parameters(accesses), **parameters})
    return [PingPoint._make(row) for row in rows.all()]


def list_route(access: Access) -> list[PingPoint]:
    """Return one hiker's pings for a web page, newest first."""
    return list_thinned_pings([access], access.pings_since) or list_latest_pings([access])


def _build_access_parameters(accesses: Sequence[Access]) -> dict[str, object]:
    allowed = [access for access in accesses if access.can_view_pings]
    return {
        "user_ids": [access.owner_id for access in allowed],
        "visibilities": ["{" + ",".join(access.ping_visibilities) + "}" for access in allowed],
    }
