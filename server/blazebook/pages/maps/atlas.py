"""Region outlines, loaded once per process and clipped to a viewport."""

from dataclasses import dataclass
from functools import cache
from pathlib import Path
from typing import Literal

import numpy as np
import shapely
from shapely.geometry.base import BaseGeometry

from blazebook.pages.maps.viewport import Viewport

DATA_DIRECTORY = Path(__file__).parent / "data"
UNITS_PER_DEGREE = 1000
# Clipping leaves straight edges, whose stroke must lie outside the view.
CLIP_MARGIN_PIXELS = 12
SIMPLIFY_TOLERANCE_PIXELS = 0.5
MIN_AREA_PIXELS = 2

LayerName = Literal["local", "regional", "world", "counties"]


@dataclass(frozen=True)
class Region:
    name: str
    outline: BaseGeometry


@cache
def load_layer(layer_name: LayerName) -> tuple[list[str], shapely.STRtree]:
    with np.load(DATA_DIRECTORY / f"{layer_name}.npz") as data:
        coordinates = np.cumsum(data["coordinate_deltas"], axis=0) / UNITS_PER_DEGREE
        offsets = (data["ring_offsets"], data["polygon_offsets"])
        polygons = shapely.from_ragged_array(shapely.GeometryType.POLYGON, coordinates, offsets)
        return data["names"].tolist(), shapely.STRtree(polygons)


def select_layer(viewport: Viewport) -> LayerName:
    """Return the coarsest layer that still looks exact at the viewport's scale."""
    if viewport.kilometers_per_pixel < 2:
        return "local"
    return "regional" if viewport.kilometers_per_pixel < 12 else "world"


def clip_regions(layer_name: LayerName, viewport: Viewport) -> list[Region]:
    """Return the layer's polygons within the viewport, in pixels."""
    names, tree = load_layer(layer_name)
    west, south, east, north = viewport.get_bounds(CLIP_MARGIN_PIXELS)
    regions = []
    # The view and the outlines may each continue past the antimeridian.
    for shift in (-360, 0, 360):
        bounds = (west - shift, south, east - shift, north)
        indexes = np.sort(tree.query(shapely.box(*bounds)))
        clipped = shapely.clip_by_rect(tree.geometries[indexes], *bounds)
        positions = shapely.get_coordinates(clipped) + np.array([shift, 0])
        projected = shapely.set_coordinates(clipped, viewport.project_outline(positions))
        outlines = shapely.simplify(projected, SIMPLIFY_TOLERANCE_PIXELS, preserve_topology=False)
        is_visible = shapely.area(outlines) >= MIN_AREA_PIXELS
        regions += [
            Region(names[i], outline) for i, outline in zip(indexes[is_visible], outlines[is_visible], strict=True)
        ]
    return regions
