import numpy as np
import pytest
import shapely
from hypothesis import given, settings
from hypothesis import strategies as st

from blazebook.pages.maps.atlas import clip_regions
from blazebook.pages.maps.drawing import Waypoint, draw_map
from blazebook.pages.maps.towns import find_nearest_town
from blazebook.pages.maps.viewport import Viewport, find_longitude_range

SIZE = (640, 470)


def draw_route(*positions, kilometers_per_unit=1):
    return draw_map(
        tuple(Waypoint(*position, f"Day {index}") for index, position in enumerate(positions)),
        SIZE,
        None,
        kilometers_per_unit,
    )


def test_pings_on_both_sides_of_the_antimeridian_span_a_fifth_of_a_degree():
    assert find_longitude_range(np.array([-179.9, 179.9])) == pytest.approx((179.9, 180.1))


@pytest.mark.parametrize("longitude", [179.95, -179.95])
def test_land_is_drawn_on_both_sides_of_the_antimeridian(longitude):
    position = np.array([[longitude, 68.0]])
    viewport = Viewport.fit_positions(np.array([[-longitude, 68.0]]), *SIZE, padding=0, min_span_kilometers=100)

    [pixel] = shapely.points(viewport.project_positions(position))

    assert [region.name for region in clip_regions("local", viewport) if region.outline.contains(pixel)] == ["Russia"]


@pytest.mark.parametrize(
    ("position", "expected_region", "expected_town"),
    [
        ((-81.78, 36.63), "Virginia", "Abingdon"),
        ((-118.29, 36.58), "California", "Lone Pine"),
        ((174.1, -41.2), "New Zealand", "Blenheim"),
        ((-7.41, 42.78), "Spain", "Lugo"),
        ((19.5, 67.9), "Sweden", "Kiruna"),
    ],
)
def test_map_labels_its_region_and_towns(position, expected_region, expected_town):
    drawing = draw_route(position)

    assert expected_region in [label.text for label in drawing.region_labels]
    assert expected_town in [label.text for label in drawing.town_labels]


def test_earlier_days_are_labelled_with_their_dates():
    drawing = draw_route((10, 46), (10, 45.5), (10, 45))

    assert {label.text: label.dot for label in drawing.date_labels} == {
        "Day 1": drawing.dots[0],
        "Day 2": drawing.dots[1],
    }


def test_single_position_is_centered():
    assert draw_route((-5.07, 56.8)).marker == (320, 235)


@pytest.mark.parametrize("kilometers_per_unit", [1, 1.609344])
def test_scale_bar_agrees_with_the_distance_between_positions(kilometers_per_unit):
    drawing = draw_route((10, 46), (10, 45), kilometers_per_unit=kilometers_per_unit)

    pixel_count = drawing.dots[0][1] - drawing.marker[1]
    kilometers = pixel_count / drawing.scale_bar.width * drawing.scale_bar.distance * kilometers_per_unit

    assert kilometers == pytest.approx(111.2, rel=0.02)


def test_nearest_town_gives_distance_and_direction_from_the_town():
    nearest = find_nearest_town(-118.292, 36.579)

    assert (nearest.town.name, nearest.direction) == ("Lone Pine", "west")
    assert nearest.kilometers == pytest.approx(20.5, abs=0.5)


def test_open_ocean_has_no_nearest_town():
    assert find_nearest_town(-140, -40) is None


@settings(deadline=None, max_examples=40, derandomize=True)
@given(st.lists(st.tuples(st.floats(-180, 180), st.floats(-90, 90)), min_size=1, max_size=4))
def test_any_route_on_earth_lies_within_the_map(positions):
    drawing = draw_route(*positions)

    assert all(0 < x < SIZE[0] and 0 < y < SIZE[1] for x, y in [drawing.marker, *drawing.dots])
