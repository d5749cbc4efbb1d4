"""An equirectangular projection that is true to scale at the center of the view."""

import math
from dataclasses import dataclass
from typing import Self

import numpy as np
from numpy.typing import NDArray

KILOMETERS_PER_DEGREE = 111.195
# Keeps the longitude span finite at the poles.
MIN_LONGITUDE_FACTOR = 0.05

# An array of shape (n, 2): rows of (longitude, latitude), or of (x, y) in pixels.
Points = NDArray[np.float64]


def get_longitude_factor(latitude: float) -> float:
    """Return the length of one degree of longitude at `latitude`, in degrees of latitude."""
    return max(math.cos(math.radians(latitude)), MIN_LONGITUDE_FACTOR)


def wrap_longitudes(longitudes: NDArray[np.float64], center: float) -> NDArray[np.float64]:
    """Shift each longitude by whole turns to within 180 degrees of `center`."""
    turn_counts: NDArray[np.float64] = np.rint((longitudes - center) / 360)
    return longitudes - 360 * turn_counts


def find_longitude_range(longitudes: NDArray[np.float64]) -> tuple[float, float]:
    """Return the shortest (west, east) arc that holds all `longitudes`. East exceeds 180 across the antimeridian."""
    ordered = np.sort(longitudes)
    gaps = np.diff(ordered, prepend=ordered[-1] - 360)
    index = int(np.argmax(gaps))
    return float(ordered[index]), float(ordered[index] + 360 - gaps[index])


@dataclass(frozen=True)
class Viewport:
    width: int
    height: int
    center_longitude: float
    center_latitude: float
    pixels_per_degree: float

    @classmethod
    def fit_positions(
        cls, positions: Points, width: int, height: int, padding: int, min_span_kilometers: float
    ) -> Self:
        """Return the viewport that shows all `positions` at least `padding` pixels from its edges."""
        west, east = find_longitude_range(positions[:, 0])
        south, north = float(positions[:, 1].min()), float(positions[:, 1].max())
        center_latitude = (south + north) / 2
        min_span = min_span_kilometers / KILOMETERS_PER_DEGREE
        pixels_per_degree = min(
            (width - 2 * padding) / max((east - west) * get_longitude_factor(center_latitude), min_span),
            (height - 2 * padding) / max(north - south, min_span),
        )
        return cls(width, height, (west + east) / 2, center_latitude, pixels_per_degree)

    @property
    def pixels_per_longitude(self) -> float:
        return self.pixels_per_degree * get_longitude_factor(self.center_latitude)

    @property
    def kilometers_per_pixel(self) -> float:
        return KILOMETERS_PER_DEGREE / self.pixels_per_degree

    def get_bounds(self, margin: int = 0) -> tuple[float, float, float, float]:
        """Return (west, south, east, north) of the view, enlarged by `margin` pixels."""
        half_width = (self.width / 2 + margin) / self.pixels_per_longitude
        half_height = (self.height / 2 + margin) / self.pixels_per_degree
        return (
            self.center_longitude - half_width,
            self.center_latitude - half_height,
            self.center_longitude + half_width,
            self.center_latitude + half_height,
        )

    def project_outline(self, positions: Points) -> Points:
        """Project `positions` whose longitudes are already continuous with the view."""
        offsets: Points = positions - (self.center_longitude, self.center_latitude)
        return offsets * (self.pixels_per_longitude, -self.pixels_per_degree) + (self.width / 2, self.height / 2)

    def project_positions(self, positions: Points) -> Points:
        longitudes = wrap_longitudes(positions[:, 0], self.center_longitude)
        return self.project_outline(np.column_stack([longitudes, positions[:, 1]]))
