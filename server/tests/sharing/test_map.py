from collections import Counter
from datetime import UTC, datetime, timedelta

import pytest

from blazebook.clock import get_current_time
from blazebook.locations.queries import MAX_PING_COUNT, list_route
from blazebook.visibility import get_share_link_access
from tests.builders import create_account
from tests.sharing.builders import (
    PRIVATE,
    PUBLIC,
    build_ping,
    commit_rows,
    create_follow,
    create_followed_hiker,
    create_ping,
    create_share_link,
    list_pings,
    list_trail_names,
)


@pytest.fixture(autouse=True)
def fixed_time(clock):
    clock.move_to(datetime(2026, 6, 15, 12, tzinfo=UTC))


def list_ping_ages(client):
    return [get_current_time() - datetime.fromisoformat(ping["recordedAt"]) for ping in list_pings(client)]


@pytest.mark.parametrize(
    ("group", "expected_names"),
    [("following", ["Followed", "Marked", "Marked me", "Me"]), ("tramily", ["Marked", "Marked me", "Me"])],
)
def test_group_selects_the_hikers(account, client, group, expected_names):
    account.profile.trail_name = "Me"
    marker, follower = create_account("Marked me", **PRIVATE), create_account("Follower", **PUBLIC)
    create_follow(marker, account, is_tramily=True)
    create_follow(follower, account)
    followed, marked = create_followed_hiker(account, "Followed"), create_followed_hiker(account, "Marked", True)
    for hiker in (account, marker, follower, followed, marked):
        create_ping(hiker)

    assert list_trail_names(client, "/pings", group=group) == expected_names


@pytest.mark.parametrize("hiker_count", [1, 3])
@pytest.mark.parametrize(("window", "expected_count"), [(timedelta(hours=48), 1), (timedelta(days=7), 2), (None, 3)])
def test_since_limits_the_pings(account, client, hiker_count, window, expected_count):
    hikers = [create_followed_hiker(account) for _ in range(hiker_count)]
    for index, age in enumerate([timedelta(hours=1), timedelta(days=3), timedelta(days=30)]):
        create_ping(hikers[index % hiker_count], age)
    query = {"since": (get_current_time() - window).isoformat()} if window else {}

    assert len(list_pings(client, **query)) == expected_count


@pytest.mark.parametrize("query", [{"group": "everyone"}, {"since": "yesterday"}])
def test_an_invalid_filter_is_named_in_a_422(client, query):
    assert list(client.get("/pings", query_string=query).json["fields"]) == list(query)


def test_only_the_newest_ping_of_a_hiker_is_the_latest(account, client):
    create_ping(account, timedelta(days=3))
    create_ping(account, timedelta(hours=1))

    assert [ping["isLatest"] for ping in list_pings(client)] == [True, False]


def test_the_last_ping_of_each_hour_is_kept_within_48_hours(account, client):
    commit_rows(*(build_ping(account, timedelta(minutes=minutes)) for minutes in (10, 25, 40, 70, 85)))

    assert list_ping_ages(client) == [timedelta(minutes=10), timedelta(minutes=70)]


def test_the_last_ping_of_each_day_is_kept_before_48_hours(account, client):
    commit_rows(*(build_ping(account, timedelta(days=days, hours=hours)) for days in (3, 4) for hours in (1, 5, 9)))

    assert list_ping_ages(client) == [timedelta(days=3, hours=1), timedelta(days=4, hours=1)]


def test_a_hidden_ping_does_not_displace_a_visible_one_of_the_same_hour(account, client):
    hiker = create_followed_hiker(account)
    create_ping(hiker, timedelta(minutes=20), visibility="broad")
    create_ping(hiker, timedelta(minutes=10), visibility="tramily")

    assert list_ping_ages(client) == [timedelta(minutes=20)]


def test_a_history_of_exactly_the_limit_is_complete(account, client):
    commit_rows(*(build_ping(account, timedelta(days=days)) for days in range(MAX_PING_COUNT)))

    assert len(list_pings(client)) == MAX_PING_COUNT


def test_a_history_past_the_limit_is_thinned_evenly(account, client):
    commit_rows(*(build_ping(account, timedelta(days=days)) for days in range(MAX_PING_COUNT + 1)))

    assert list_ping_ages(client) == [timedelta(days=days) for days in range(0, MAX_PING_COUNT + 1, 2)]


def test_thinning_keeps_the_latest_ping_of_every_hiker(account, client):
    hikers = [create_followed_hiker(account) for _ in range(4)]
    commit_rows(*(build_ping(hiker, timedelta(days=days)) for hiker in hikers[1:] for days in range(700)))
    create_ping(hikers[0], timedelta(days=2000))

    pings = list_pings(client)

    assert len(pings) <= MAX_PING_COUNT
    assert Counter(ping["userId"] for ping in pings if ping["isLatest"]) == {str(hiker.id): 1 for hiker in hikers}


@pytest.mark.parametrize(("ages_in_days", "expected_ages"), [([1, 6, 8], [1, 6]), ([20, 30], [20])])
def test_a_share_link_shows_the_last_7_days_plus_the_latest_ping(ages_in_days, expected_ages):
    owner = create_account(**PRIVATE)
    commit_rows(*(build_ping(owner, timedelta(days=days)) for days in ages_in_days))

    route = list_route(get_share_link_access(create_share_link(owner)))

    assert [(get_current_time() - ping.recorded_at).days for ping in route] == expected_ages


@pytest.mark.parametrize(("age_in_days", "expected"), [(6, True), (8, False)])
def test_a_share_link_shows_only_recent_mile_markers(age_in_days, expected):
    access = get_share_link_access(create_share_link(create_account(**PRIVATE)))

    assert access.can_view_mile_markers(get_current_time().date() - timedelta(days=age_in_days)) == expected
