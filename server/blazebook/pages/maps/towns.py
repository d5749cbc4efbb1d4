"""Town look-ups in the GeoNames extract, which is ordered by population, largest first."""

import math
from dataclasses import dataclass
from functools import cache

import numpy as np
from numpy.typing import NDArray

from blazebook.pages.maps.atlas import DATA_DIRECTORY, UNITS_PER_DEGREE
from blazebook.pages.maps.viewport import KILOMETERS_PER_DEGREE, Viewport, get_longitude_factor, wrap_longitudes

MAX_NEAREST_TOWN_KILOMETERS = 150
MAX_CANDIDATE_COUNT = 3000
LABEL_CELL_PIXELS = 84
COMPASS_DIRECTIONS = ("north", "northeast", "east", "southeast", "south", "southwest", "west", "northwest")


@dataclass(frozen=True)
class Town:
    name: str
    region_name: str
    longitude: float
    latitude: float


@dataclass(frozen=True)
class NearestTown:
    """A position is `kilometers` from `town`, toward `direction`."""

    town: Town
    kilometers: float
    direction: str


class TownIndex:
    def __init__(self) -> None:
        with np.load(DATA_DIRECTORY / "towns.npz") as data:
            self.names: list[str] = data["names"].tobytes().decode().split("\n")
            self.longitudes, self.latitudes = data["coordinates"] / UNITS_PER_DEGREE
            self.region_names: list[str] = data["region_names"].tolist()
            self.region_indexes = data["region_indexes"]

    def get_town(self, index: int) -> Town:
        region_name = self.region_names[self.region_indexes[index]]
        return Town(self.names[index], region_name, float(self.longitudes[index]), float(self.latitudes[index]))

    def find_in_band(self, south: float, north: float) -> NDArray[np.intp]:
        return np.flatnonzero((self.latitudes > south) & (self.latitudes < north))


@cache
def load_town_index() -> TownIndex:
    return TownIndex()


def find_nearest_town(longitude: float, latitude: float) -> NearestTown | None:
    """Return the closest town within `MAX_NEAREST_TOWN_KILOMETERS`."""
    towns = load_town_index()
    radius = MAX_NEAREST_TOWN_KILOMETERS / KILOMETERS_PER_DEGREE
    indexes = towns.find_in_band(latitude - radius, latitude + radius)
    eastward = (longitude - wrap_longitudes(towns.longitudes[indexes], longitude)) * get_longitude_factor(latitude)
    northward = latitude - towns.latitudes[indexes]
    distances = np.hypot(eastward, northward)
    if not np.any(distances <= radius):
        return None
    nearest = int(np.argmin(distances))
    bearing = math.degrees(math.atan2(eastward[nearest], northward[nearest]))
    return NearestTown(
        town=towns.get_town(indexes[nearest]),
        kilometers=float(distances[nearest]) * KILOMETERS_PER_DEGREE,
        direction=COMPASS_DIRECTIONS[round(bearing / 45) % len(COMPASS_DIRECTIONS)],
    )


def list_prominent_towns(viewport: Viewport) -> list[Town]:
    """Return the largest town of each cell of a grid over the viewport, largest first."""
    towns = load_town_index()
    west, south, east, north = viewport.get_bounds()
    indexes = towns.find_in_band(south, north)
    longitudes = wrap_longitudes(towns.longitudes[indexes], viewport.center_longitude)
    indexes = indexes[(longitudes > west) & (longitudes < east)][:MAX_CANDIDATE_COUNT]
    pixels = viewport.project_positions(np.column_stack([towns.longitudes[indexes], towns.latitudes[indexes]]))
    columns, rows = (pixels // LABEL_CELL_PIXELS).T
    _, first_in_cell = np.unique(rows * viewport.width + columns, return_index=True)
    return [towns.get_town(index) for index in indexes[np.sort(first_in_cell)]]
