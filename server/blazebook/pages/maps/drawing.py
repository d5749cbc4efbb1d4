"""Computes the shapes of a route map. `parts/map.html` turns them into SVG."""

import math
from dataclasses import dataclass
from functools import lru_cache
from itertools import islice
from typing import NamedTuple

import numpy as np
import shapely

from blazebook.pages.maps.atlas import Region, clip_regions, select_layer
from blazebook.pages.maps.labels import Label, LabelLayout, Rectangle
from blazebook.pages.maps.towns import Town, list_prominent_towns
from blazebook.pages.maps.viewport import Points, Viewport

# The outlines are too coarse for a closer view.
MIN_SPAN_KILOMETERS = 70
MAX_COUNTY_KILOMETERS_PER_PIXEL = 1.2
ROUTE_PADDING = 64
MARKER_RADIUS = 24
MIN_DOT_DISTANCE = 16
CONTROL_MARGIN = 12
MAX_SCALE_BAR_WIDTH = 96
LOCATOR_SPAN_KILOMETERS = 2800
PIXELS_PER_TOWN_LABEL = 20_000
MAX_DATE_LABEL_COUNT = 4
DATE_TEXT_GAP = 12

Pixel = tuple[int, int]


class Waypoint(NamedTuple):
    longitude: float
    latitude: float
    date_text: str


@dataclass(frozen=True)
class ScaleBar:
    x: int
    y: int
    width: int
    distance: int


@dataclass(frozen=True)
class Locator:
    """A square inset, centered on the latest position."""

    x: int
    y: int
    size: int
    land_path: str


@dataclass(frozen=True)
class MapDrawing:
    width: int
    height: int
    land_path: str
    county_path: str
    route_path: str
    dots: list[Pixel]
    marker: Pixel
    region_labels: list[Label]
    town_labels: list[Label]
    date_labels: list[Label]
    scale_bar: ScaleBar
    locator: Locator


def format_path(points: Points) -> str:
    """Format `points` as SVG path data, in relative steps of 0.1 pixels."""
    # A map has hundreds of short rings, for which the call overhead of `np.diff` exceeds the formatting.
    tenths = np.rint(points * 10)
    tenths[1:] -= tenths[:-1]
    numbers = [f"{value:g}" for value in (tenths / 10).ravel().tolist()]
    return f"M{numbers[0]} {numbers[1]}" + (f"l{' '.join(numbers[2:])}" if len(points) > 1 else "")


def format_outlines(regions: list[Region]) -> str:
    rings = shapely.get_rings(shapely.get_parts(np.array([region.outline for region in regions], dtype=object)))
    return "".join(f"{format_path(shapely.get_coordinates(ring)[:-1])}z" for ring in rings)


def select_dots(route: Points) -> dict[int, Pixel]:
    """Return, by index, the earlier positions of `route` (newest first) that are `MIN_DOT_DISTANCE` apart."""
    pixels: list[Pixel] = [(x, y) for x, y in np.rint(route).astype(int).tolist()]
    dots, previous = {}, pixels[0]
    for index, pixel in enumerate(pixels):
        if math.dist(pixel, previous) >= MIN_DOT_DISTANCE:
            dots[index] = previous = pixel
    return dots


def draw_scale_bar(viewport: Viewport, kilometers_per_unit: float, x: int) -> ScaleBar:
    """Return the longest bar of 1, 2 or 5 times a power of ten distance units."""
    units_per_pixel = viewport.kilometers_per_pixel / kilometers_per_unit
    max_distance = MAX_SCALE_BAR_WIDTH * units_per_pixel
    magnitude = 10 ** math.floor(math.log10(max_distance))
    distance = max(step * magnitude for step in (1, 2, 5) if step * magnitude <= max_distance)
    return ScaleBar(x, viewport.height - CONTROL_MARGIN - 4, round(distance / units_per_pixel), distance)


def draw_locator(viewport: Viewport, latest_position: Points, route: Points) -> Locator:
    """Draw the inset in the corner farthest from `route`, leaving the bottom left to the scale bar."""
    size = viewport.width // 12 + 50
    right, bottom = viewport.width - size - CONTROL_MARGIN, viewport.height - size - CONTROL_MARGIN
    corners = [(right, bottom), (CONTROL_MARGIN, CONTROL_MARGIN), (right, CONTROL_MARGIN)]
    x, y = max(corners, key=lambda corner: np.abs(route - np.array(corner) - size / 2).max(axis=1).min())
    inset = Viewport.fit_positions(latest_position, size, size, 0, LOCATOR_SPAN_KILOMETERS)
    return Locator(x, y, size, format_outlines(clip_regions(select_layer(inset), inset)))


def place_dates(layout: LabelLayout, dots: dict[int, Pixel], waypoints: tuple[Waypoint, ...]) -> list[Label]:
    """Label the last dot of each earlier day, spreading at most `MAX_DATE_LABEL_COUNT` along the route."""
    dots_by_date: dict[str, Pixel] = {}
    for index, dot in dots.items():
        if waypoints[index].date_text != waypoints[0].date_text:
            dots_by_date.setdefault(waypoints[index].date_text, dot)
    stride = math.ceil(len(dots_by_date) / MAX_DATE_LABEL_COUNT) or 1
    candidates = list(dots_by_date.items())[::-stride]
    return [label for text, dot in candidates if (label := layout.place_point(text, *dot, DATE_TEXT_GAP))]


def place_towns(layout: LabelLayout, excluded_town: Town | None) -> list[Label]:
    max_count = layout.viewport.width * layout.viewport.height // PIXELS_PER_TOWN_LABEL
    labels = (layout.place_town(town) for town in list_prominent_towns(layout.viewport) if town != excluded_town)
    return list(islice(filter(None, labels), max_count))


# An open page asks for the same map every minute.
@lru_cache(maxsize=256)
def draw_map(
    waypoints: tuple[Waypoint, ...], size: Pixel, nearest_town: Town | None, kilometers_per_unit: float
) -> MapDrawing:
    """Draw `waypoints`, newest first, on a map of `size` pixels."""
    points = np.array([(waypoint.longitude, waypoint.latitude) for waypoint in waypoints], dtype=np.float64)
    viewport = Viewport.fit_positions(points, *size, ROUTE_PADDING, MIN_SPAN_KILOMETERS)
    route = viewport.project_positions(points)
    x, y = round(route[0, 0]), round(route[0, 1])
    regions = clip_regions(select_layer(viewport), viewport)
    shows_counties = viewport.kilometers_per_pixel < MAX_COUNTY_KILOMETERS_PER_PIXEL
    scale_bar = draw_scale_bar(viewport, kilometers_per_unit, CONTROL_MARGIN + 4)
    locator = draw_locator(viewport, points[:1], route)

    reserved: list[Rectangle] = [
        (x - MARKER_RADIUS, y - MARKER_RADIUS, x + MARKER_RADIUS, y + MARKER_RADIUS),
        (0, scale_bar.y - 28, scale_bar.x + MAX_SCALE_BAR_WIDTH, viewport.height),
        (locator.x - 12, locator.y - 12, locator.x + locator.size + 12, locator.y + locator.size + 12),
    ]
    # The first point is repeated because a line needs two.
    line = shapely.LineString(np.vstack([route[:1], route])).simplify(0.5, preserve_topology=False)
    dots = select_dots(route)
    # Labels are placed in order of importance. The caption names the nearest town, which may lie under the marker.
    layout = LabelLayout(viewport, line, reserved)
    nearest_label = nearest_town and (
        layout.place_town(nearest_town) or layout.place_town(nearest_town, MARKER_RADIUS + 4)
    )
    date_labels = place_dates(layout, dots, waypoints)
    region_labels = layout.place_regions(regions)
    town_labels = ([nearest_label] if nearest_label else []) + place_towns(layout, nearest_town)

    return MapDrawing(
        width=viewport.width,
        height=viewport.height,
        land_path=format_outlines(regions),
        county_path=format_outlines(clip_regions("counties", viewport)) if shows_counties else "",
        route_path=format_path(shapely.get_coordinates(line)),
        dots=list(dots.values()),
        marker=(x, y),
        region_labels=region_labels,
        town_labels=town_labels,
        date_labels=date_labels,
        scale_bar=scale_bar,
        locator=locator,
    )
