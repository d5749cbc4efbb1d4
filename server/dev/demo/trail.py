"""The southern Appalachian Trail, as Moss's journal describes it."""

import tomllib
from bisect import bisect_right
from collections.abc import Sequence
from datetime import timedelta
from decimal import Decimal
from itertools import accumulate
from pathlib import Path
from uuid import UUID

from pydantic import BaseModel

from blazebook.accounts.models import LocationVisibility
from blazebook.clock import get_current_time
from blazebook.extensions import db
from blazebook.locations.models import LocationPing

TRAIL_NAME = "Appalachian Trail"
TRAIL_MILES = Decimal("2197.9")
TIME_ZONE = "America/New_York"
PINGS_PER_DAY = 3
PING_INTERVAL = timedelta(hours=3)


class JournalDay(BaseModel):
    camp_name: str
    end_mile: Decimal
    position: tuple[float, float]
    notes: str
    photos: list[str] = []


JOURNAL = [JournalDay(**day) for day in tomllib.loads(Path(__file__).with_name("journal.toml").read_text())["days"]]

# Mile marker -> latitude and longitude, from Springer Mountain to Mount Rogers.
WAYPOINTS = {
    0.0: (34.627, -84.194),
    **{float(day.end_mile): day.position for day in JOURNAL},
    486.5: (36.659, -81.646),
    498.7: (36.657, -81.535),
}


def interpolate_position(mile: float) -> tuple[float, float]:
    markers = list(WAYPOINTS)
    index = bisect_right(markers, mile)
    start_mile, end_mile = markers[index - 1], markers[index]
    (start_lat, start_lng), (end_lat, end_lng) = WAYPOINTS[start_mile], WAYPOINTS[end_mile]
    fraction = (mile - start_mile) / (end_mile - start_mile)
    return round(start_lat + (end_lat - start_lat) * fraction, 5), round(
        start_lng + (end_lng - start_lng) * fraction, 5
    )


def add_pings(
    account_id: UUID, daily_miles: Sequence[Decimal], latest_age: timedelta, visibility: LocationVisibility
) -> None:
    """Add pings along the trail for each day walked; the last one is `latest_age` old."""
    latest_time = get_current_time() - latest_age
    for day_index, (miles, end_mile) in enumerate(zip(daily_miles, accumulate(daily_miles), strict=True)):
        camp_time = latest_time - timedelta(days=len(daily_miles) - 1 - day_index)
        for ping_index in range(PINGS_PER_DAY if miles else 1):
            lat, lng = interpolate_position(float(end_mile - miles * ping_index / PINGS_PER_DAY))
            recorded_at = camp_time - ping_index * PING_INTERVAL
            db.session.add(
                LocationPing(
                    user_id=account_id, lat=lat, lng=lng, accuracy_m=8, recorded_at=recorded_at, visibility=visibility
                )
            )
