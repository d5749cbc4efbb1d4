"""The map card of a page."""

from dataclasses import dataclass
from datetime import datetime

from blazebook.locations.queries import list_route
from blazebook.pages.formatting import Formatter
from blazebook.pages.maps.drawing import MapDrawing, Waypoint, draw_map
from blazebook.pages.maps.towns import NearestTown, find_nearest_town
from blazebook.visibility import Access

# One drawing per layout keeps labels readable on a phone; map.css shows the one that fits.
MAP_SIZES = {"narrow": (350, 380), "wide": (640, 470)}


@dataclass(frozen=True)
class Location:
    recorded_at: datetime
    nearest_town: NearestTown | None
    maps_url: str
    drawings: dict[str, MapDrawing]


def build_location(access: Access, formatter: Formatter) -> Location | None:
    """Return None when `access` allows none of the owner's pings."""
    pings = list_route(access)
    if not pings:
        return None
    latest = pings[0]
    waypoints = tuple(Waypoint(ping.lng, ping.lat, formatter.format_local_date(ping.recorded_at)) for ping in pings)
    nearest_town = find_nearest_town(latest.lng, latest.lat)
    town = nearest_town.town if nearest_town else None
    return Location(
        recorded_at=latest.recorded_at,
        nearest_town=nearest_town,
        maps_url=f"https://www.google.com/maps/search/?api=1&query={latest.lat:.5f}%2C{latest.lng:.5f}",
        drawings={
            name: draw_map(waypoints, size, town, formatter.kilometers_per_unit) for name, size in MAP_SIZES.items()
        },
    )
