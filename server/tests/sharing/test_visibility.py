"""Checks each cell of the table in docs/privacy.md on every route and socket event that carries its data."""

from dataclasses import dataclass
from datetime import UTC, datetime

import pytest
from bs4 import BeautifulSoup

from tests.builders import create_client
from tests.sharing import visibility_scenario as data
from tests.sharing.builders import PRIVATE, PUBLIC, build_ping_body, push_hike

SETTINGS = {"public": PUBLIC, "private": PRIVATE, "sharing off": PUBLIC | {"sharing_enabled": False}}

# A cell is the set of `SETTINGS` under which the viewer sees the data.
YES = set(SETTINGS)
NO = set()
IF_PUBLIC = {"public", "sharing off"}
IF_SHARING = {"public", "private"}
IF_BOTH = {"public"}

# fmt: off
COLUMNS =           ("identity", "progress", "tramily pings", "broad pings", "journal", "owner only")
TABLE = {
    "owner":        (YES,        YES,        YES,             YES,           YES,       YES),
    "tramily":      (YES,        YES,        IF_SHARING,      IF_SHARING,    NO,        NO),
    "follower":     (YES,        IF_PUBLIC,  NO,              IF_BOTH,       NO,        NO),
    "stranger":     (YES,        IF_PUBLIC,  NO,              IF_BOTH,       NO,        NO),
    "blocked":      (NO,         NO,         NO,              NO,            NO,        NO),
    "anonymous":    (IF_PUBLIC,  IF_PUBLIC,  NO,              IF_BOTH,       NO,        NO),
    "link":         (YES,        YES,        IF_SHARING,      IF_SHARING,    NO,        NO),
    "journal link": (YES,        YES,        IF_SHARING,      IF_SHARING,    YES,       NO),
    "revoked link": (NO,         NO,         NO,              NO,            NO,        NO),
    "expired link": (NO,         NO,         NO,              NO,            NO,        NO),
}
# fmt: on

COLUMNS_BY_DATA = {
    data.add_trail_name: "identity",
    data.add_avatar: "identity",
    data.add_bio: "progress",
    data.add_status_message: "progress",
    data.add_hike: "progress",
    data.add_today_miles: "progress",
    data.add_tramily_ping: "tramily pings",
    data.add_broad_ping: "broad pings",
    data.add_mile_markers: "broad pings",
    data.add_notes: "journal",
    data.add_camp_name: "journal",
    data.add_day_log_photo: "journal",
    data.add_trail_ghost: "owner only",
    data.add_ghost_photo: "owner only",
    data.add_email: "owner only",
}

HIKERS = ("owner", "tramily", "follower", "stranger", "blocked")
LINKS = ("link", "journal link", "revoked link", "expired link")
CONNECTED = ("tramily", "follower")
IDENTITY = (data.add_trail_name, data.add_avatar)
PINGS = (data.add_tramily_ping, data.add_broad_ping)
PHOTOS = (data.add_avatar, data.add_day_log_photo, data.add_ghost_photo)
DAYS = (data.add_today_miles, data.add_mile_markers, data.add_notes, data.add_camp_name, data.add_day_log_photo)


@dataclass
class Route:
    path: str
    viewers: tuple
    carried_data: tuple
    # The viewers for whom the route lists the owner at all; by default, all of `viewers`.
    listing_viewers: tuple | None = None
    # The map lists only hikers who have a visible ping.
    requires_ping: bool = False


ROUTES = [
    Route("/hikers?query=zephyr", HIKERS, IDENTITY, HIKERS[1:]),
    Route("/hikers/{owner}", HIKERS, (*IDENTITY, data.add_bio, data.add_status_message, data.add_hike, DAYS[0])),
    Route("/follows", HIKERS, IDENTITY, CONNECTED),
    Route("/followers", HIKERS, IDENTITY, CONNECTED),
    Route("/dashboard", HIKERS, (*IDENTITY, *PINGS, data.add_hike, data.add_today_miles), CONNECTED),
    Route("/pings", HIKERS, (data.add_trail_name, data.add_today_miles, *PINGS), ("owner", *CONNECTED), True),
    Route("/pings?group=tramily", HIKERS, PINGS, ("owner", *CONNECTED)),
    Route("/media/{photo}", HIKERS, PHOTOS),
    Route(
        "/u/Zephyrine",
        ("anonymous",),
        (data.add_trail_name, data.add_bio, data.add_status_message, data.add_hike, *PINGS),
    ),
    Route("/avatars/{owner}", ("anonymous",), (data.add_avatar,)),
    Route("/s/{token}", LINKS, (*IDENTITY, data.add_status_message, data.add_hike, *PINGS, *DAYS)),
    Route("/s/{token}/days/2026/6", LINKS, DAYS),
    Route("/s/{token}/photos/{photo}/full", LINKS, PHOTOS),
    Route("/s/{token}/photos/{photo}/thumbnail", LINKS, PHOTOS),
]


@pytest.fixture(autouse=True)
def fixed_date(clock):
    clock.move_to(datetime(2026, 6, 15, 18, tzinfo=UTC))


def is_allowed(viewer_kind, column, settings_name):
    return settings_name in TABLE[viewer_kind][COLUMNS.index(column)]


def is_revealed(scenario, route, marker):
    token = scenario.link and scenario.link.token
    response = scenario.client.get(route.path.format(owner=scenario.owner.id, token=token, photo=marker))
    assert response.status_code in (200, 404, 410)
    if response.mimetype == "image/jpeg":
        return True
    if response.mimetype == "text/html":
        page = BeautifulSoup(response.text, "html.parser")
        # A drawing's coordinates may contain a numeric marker by chance.
        for drawing in page.find_all("svg"):
            drawing.replace_with(drawing.get_text(" "))
        return marker in str(page)
    return response.status_code == 200 and marker in response.text


@pytest.mark.parametrize("settings_name", SETTINGS)
@pytest.mark.parametrize(
    ("route", "viewer_kind", "add_data"),
    [
        pytest.param(route, viewer_kind, add_data, id=f"{route.path}-{viewer_kind}-{add_data.__name__}")
        for route in ROUTES
        for viewer_kind in route.viewers
        for add_data in route.carried_data
    ],
)
def test_route_reveals_exactly_what_the_table_allows(route, viewer_kind, add_data, settings_name):
    scenario = data.create_scenario(viewer_kind, SETTINGS[settings_name])
    marker = add_data(scenario.owner)
    is_listed = viewer_kind in (route.listing_viewers or route.viewers)
    is_located = not route.requires_ping or is_allowed(viewer_kind, "broad pings", settings_name)

    expected = is_listed and is_located and is_allowed(viewer_kind, COLUMNS_BY_DATA[add_data], settings_name)
    assert is_revealed(scenario, route, marker) == expected


@pytest.mark.parametrize("settings_name", SETTINGS)
@pytest.mark.parametrize("viewer_kind", list(TABLE)[1:])
def test_no_route_reveals_forbidden_data_that_it_is_not_meant_to_carry(viewer_kind, settings_name):
    scenario = data.create_scenario(viewer_kind, SETTINGS[settings_name])
    forbidden_markers = [
        add_data(scenario.owner)
        for add_data, column in COLUMNS_BY_DATA.items()
        if not is_allowed(viewer_kind, column, settings_name)
    ]

    leaks = [
        (route.path, marker)
        for route in ROUTES
        if viewer_kind in route.viewers and "{photo}" not in route.path
        for marker in forbidden_markers
        if is_revealed(scenario, route, marker)
    ]
    assert leaks == []


SOCKET_ACTIONS = {
    "progress": push_hike,
    "tramily pings": lambda client: client.post("/pings", json=build_ping_body(visibility="tramily")),
    "broad pings": lambda client: client.post("/pings", json=build_ping_body(visibility="broad")),
}


@pytest.mark.parametrize("settings_name", SETTINGS)
@pytest.mark.parametrize("column", SOCKET_ACTIONS)
@pytest.mark.parametrize("viewer_kind", HIKERS[1:])
def test_socket_event_reaches_exactly_the_allowed_viewers(connect_socket, viewer_kind, column, settings_name):
    scenario = data.create_scenario(viewer_kind, SETTINGS[settings_name])
    list_events = connect_socket(scenario.viewer)

    SOCKET_ACTIONS[column](create_client(scenario.owner))

    assert bool(list_events()) == (viewer_kind in CONNECTED and is_allowed(viewer_kind, column, settings_name))
