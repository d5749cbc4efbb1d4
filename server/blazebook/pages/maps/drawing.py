"""Computes the shapes of a route map. `parts/map.html` turns them into SVG."""

import math
from dataclasses import dataclass
from functools import lru_cache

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
PIXELS_PER_TOWN_LABEL = 22_000

Pixel = tuple[int, int]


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
    scale_bar: ScaleBar
    locator: Locator


def format_path(points: Points) -> str:
    """Format `points` as SVG path data, in relative steps of 0.1 pixels."""
    steps = np.diff(np.rint(points * 10), axis=0, prepend=0) / 10
    numbers = [f"{value:g}" for value in steps.ravel().tolist()]
    return f"M{numbers[0]} {numbers[1]}" + (f"l{' '.join(numbers[2:])}" if len(points) > 1 else "")


def format_outlines(regions: list[Region]) -> str:
    rings = shapely.get_rings(shapely.get_parts(np.array([region.outline for region in regions], dtype=object)))
    return "".join(f"{format_path(shapely.get_coordinates(ring)[:-1])}z" for ring in rings)


def select_dots(route: Points) -> list[Pixel]:
    """Return the earlier positions of `route` (newest first) that are far enough apart to be told apart."""
    pixels: list[Pixel] = [(x, y) for x, y in np.rint(route).astype(int).tolist()]
    selected = pixels[:1]
    for pixel in pixels[1:]:
        if math.dist(pixel, selected[-1]) >= MIN_DOT_DISTANCE:
            selected.append(pixel)
    return selected[1:]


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
    inset = Viewport.fit(latest_position, size, size, 0, LOCATOR_SPAN_KILOMETERS)
    return Locator(x, y, size, format_outlines(clip_regions(select_layer(inset), inset)))


def place_labels(
    layout: LabelLayout, regions: list[Region], nearest_town: Town | None
) -> tuple[list[Label], list[Label]]:
    """Return (region labels, town labels). `nearest_town` goes first, because the map's caption names it."""
    town_labels = []
    if nearest_town and (
        label := layout.place_town(nearest_town) or layout.place_town(nearest_town, MARKER_RADIUS + 4)
    ):
        town_labels.append(label)
    region_labels = layout.place_regions(regions)
    max_town_count = layout.viewport.width * layout.viewport.height // PIXELS_PER_TOWN_LABEL
    for town in list_prominent_towns(layout.viewport):
        if len(town_labels) <= max_town_count and town != nearest_town and (label := layout.place_town(town)):
            town_labels.append(label)
    return region_labels, town_labels


# An open page asks for the same map every minute.
@lru_cache(maxsize=256)
def draw_map(
    positions: tuple[tuple[float, float], ...], size: Pixel, nearest_town: Town | None, kilometers_per_unit: float
) -> MapDrawing:
    """Draw `positions`, (longitude, latitude) pairs with the newest first, on a map of `size` pixels."""
    points = np.array(positions, dtype=np.float64)
    viewport = Viewport.fit(points, *size, ROUTE_PADDING, MIN_SPAN_KILOMETERS)
    route = viewport.project(points)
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
    region_labels, town_labels = place_labels(LabelLayout(viewport, line, reserved), regions, nearest_town)

    return MapDrawing(
        width=viewport.width,
        height=viewport.height,
        land_path=format_outlines(regions),
        county_path=format_outlines(clip_regions("counties", viewport)) if shows_counties else "",
        route_path=format_path(shapely.get_coordinates(line)),
        dots=select_dots(route),
        marker=(x, y),
        region_labels=region_labels,
        town_labels=town_labels,
        scale_bar=scale_bar,
        locator=locator,
    )
