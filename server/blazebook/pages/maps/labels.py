"""Places map labels so that none covers another label, the route or the map's controls."""

from dataclasses import dataclass

import numpy as np
import shapely
from shapely.geometry.base import BaseGeometry

from blazebook.pages.maps.atlas import Region
from blazebook.pages.maps.towns import Town
from blazebook.pages.maps.viewport import Viewport

# Upper estimates for the type sizes in map.css, in pixels.
POINT_CHARACTER_WIDTH = 6.6
REGION_CHARACTER_WIDTH = 10.0
LINE_HEIGHT = 14
TOWN_TEXT_GAP = 7
EDGE_MARGIN = 8
LABEL_SPACING = 9
REGION_GRID_STEP = 20
MAX_REGION_LABEL_COUNT = 10
# (text anchor, x direction, y direction), in order of preference.
POINT_TEXT_PLACEMENTS = (("start", 1, 0), ("end", -1, 0), ("middle", 0, 1), ("middle", 0, -1))

Rectangle = tuple[float, float, float, float]


@dataclass(frozen=True)
class Label:
    """`anchor` is the SVG `text-anchor` of `text` at (`x`, `y`). `dot` is the point that it names, if any."""

    text: str
    x: int
    y: int
    anchor: str = "middle"
    dot: tuple[int, int] | None = None


class LabelLayout:
    def __init__(self, viewport: Viewport, route: BaseGeometry, reserved: list[Rectangle]) -> None:
        self.viewport = viewport
        self.route = route
        self.occupied = list(reserved)
        shapely.prepare(route)

    def reserve_text_box(self, x: float, y: float, width: float) -> bool:
        """Reserve one line of text centered on (`x`, `y`), and return whether that space was free."""
        left, top, right, bottom = x - width / 2, y - LINE_HEIGHT / 2, x + width / 2, y + LINE_HEIGHT / 2
        if min(left, top, self.viewport.width - right, self.viewport.height - bottom) < EDGE_MARGIN:
            return False
        if any(left < x2 and right > x1 and top < y2 and bottom > y1 for x1, y1, x2, y2 in self.occupied):
            return False
        if shapely.dwithin(self.route, shapely.box(left, top, right, bottom), 4):
            return False
        spacing = LABEL_SPACING
        self.occupied.append((left - spacing, top - spacing, right + spacing, bottom + spacing))
        return True

    def place_point(self, text: str, x: float, y: float, gap: int) -> Label | None:
        """Label the point (`x`, `y`) to its right, left, below or above, `gap` pixels away."""
        if min(x, y, self.viewport.width - x, self.viewport.height - y) < EDGE_MARGIN:
            return None
        width = len(text) * POINT_CHARACTER_WIDTH
        for anchor, x_sign, y_sign in POINT_TEXT_PLACEMENTS:
            text_x, text_y = x + x_sign * gap, y + y_sign * (gap + LINE_HEIGHT / 2 - 2)
            if self.reserve_text_box(text_x + x_sign * width / 2, text_y, width):
                return Label(text, round(text_x), round(text_y), anchor, (round(x), round(y)))
        return None

    def place_town(self, town: Town, gap: int = TOWN_TEXT_GAP) -> Label | None:
        x, y = self.viewport.project_positions(np.array([[town.longitude, town.latitude]]))[0].tolist()
        return self.place_point(town.name, x, y, gap)

    def place_region(self, region: Region) -> Label | None:
        """Label `region` at the free point nearest to its centroid where the text lies within it."""
        width = len(region.name) * REGION_CHARACTER_WIDTH
        left, top, right, bottom = region.outline.bounds
        grid = np.meshgrid(np.arange(left, right, REGION_GRID_STEP), np.arange(top, bottom, REGION_GRID_STEP))
        xs, ys = grid[0].ravel(), grid[1].ravel()
        for x_offset, y_offset in ((-width / 2, 0), (width / 2, 0), (0, -LINE_HEIGHT), (0, LINE_HEIGHT)):
            is_inside = shapely.contains_xy(region.outline, xs + x_offset, ys + y_offset)
            xs, ys = xs[is_inside], ys[is_inside]
        centroid = region.outline.centroid
        for index in np.argsort(np.hypot(xs - centroid.x, ys - centroid.y)):
            if self.reserve_text_box(float(xs[index]), float(ys[index]), width):
                return Label(region.name, round(xs[index]), round(ys[index]))
        return None

    def place_regions(self, regions: list[Region]) -> list[Label]:
        """Label the largest regions, each name once."""
        labels: dict[str, Label] = {}
        for region in sorted(regions, key=lambda region: -region.outline.area)[:MAX_REGION_LABEL_COUNT]:
            if region.name not in labels and (label := self.place_region(region)):
                labels[region.name] = label
        return list(labels.values())
