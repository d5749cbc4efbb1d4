"""Histories that have gaps or that exceed the limit, which is lowered to keep them small."""

from datetime import UTC, datetime, timedelta

import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st
from sqlalchemy import delete

from blazebook.clock import get_current_time
from blazebook.extensions import db
from blazebook.locations import queries
from blazebook.locations.models import LocationPing
from blazebook.visibility import ALL_PINGS, BROAD_PINGS, Access
from tests.builders import create_account
from tests.sharing.builders import build_ping, commit_rows

MAX_PING_COUNT = 20


@pytest.fixture(autouse=True)
def lower_limit(clock, monkeypatch):
    clock.move_to(datetime(2026, 6, 15, 12, 30, tzinfo=UTC))
    monkeypatch.setattr(queries, "MAX_PING_COUNT", MAX_PING_COUNT)


def create_daily_pings(hiker, ages_in_days, **columns):
    commit_rows(*(build_ping(hiker, timedelta(days=days), **columns) for days in ages_in_days))


def list_thinned_pings(hikers, visibilities=ALL_PINGS):
    return queries.list_thinned_pings([Access(hiker.id, ping_visibilities=visibilities) for hiker in hikers], None)


def list_ages_in_days(hikers, visibilities=ALL_PINGS):
    return [(get_current_time() - ping.recorded_at).days for ping in list_thinned_pings(hikers, visibilities)]


def test_a_sparse_history_within_the_limit_is_complete(account):
    ages_in_days = [0, 1, 2, 400, 401, 402, 3000, 3001]
    create_daily_pings(account, ages_in_days)

    assert list_ages_in_days([account]) == ages_in_days


def test_two_hikes_years_apart_share_the_limit(account):
    create_daily_pings(account, [*range(30), *range(2000, 2030)])

    ages_in_days = list_ages_in_days([account])

    assert sum(days < 30 for days in ages_in_days) == sum(days >= 2000 for days in ages_in_days) > MAX_PING_COUNT / 4


@pytest.mark.parametrize(("visibilities", "expected_ages"), [(ALL_PINGS, [3, 4, 5, 6]), (BROAD_PINGS, [4, 6])])
def test_interleaved_visibilities_are_merged_in_time_order(account, visibilities, expected_ages):
    create_daily_pings(account, [3, 5], visibility="tramily")
    create_daily_pings(account, [4, 6], visibility="broad")

    assert list_ages_in_days([account], visibilities) == expected_ages


@pytest.mark.parametrize("hiker_count", [MAX_PING_COUNT, MAX_PING_COUNT + 1])
def test_hikers_that_fill_the_limit_keep_only_their_latest_pings(hiker_count):
    hikers = [create_account() for _ in range(hiker_count)]
    for hiker in hikers:
        create_daily_pings(hiker, [1, 300_000])

    assert list_ages_in_days(hikers) == [1] * hiker_count


def get_bucket(age):
    recorded_at = get_current_time() - age
    return recorded_at.date(), recorded_at.hour if age <= queries.HOURLY_PERIOD else None


age_strategy = st.one_of(st.timedeltas(timedelta(0), timedelta(days=days)) for days in (3, 30, 5000))


@settings(max_examples=50, deadline=None, derandomize=True, suppress_health_check=[HealthCheck.function_scoped_fixture])
@given(histories=st.lists(st.lists(age_strategy, min_size=3, max_size=40), min_size=1, max_size=4))
def test_a_result_has_distinct_buckets_and_is_complete_or_over_half_the_limit(histories):
    db.session.execute(delete(LocationPing))
    ages_by_hiker = {create_account(): ages for ages in histories}
    commit_rows(*(build_ping(hiker, age) for hiker, ages in ages_by_hiker.items() for age in ages))
    stored_buckets = {(hiker.id, get_bucket(age)) for hiker, ages in ages_by_hiker.items() for age in ages}

    pings = list_thinned_pings(ages_by_hiker)

    buckets = {(ping.user_id, get_bucket(get_current_time() - ping.recorded_at)) for ping in pings}
    assert len(buckets) == len(pings) <= MAX_PING_COUNT
    assert buckets == stored_buckets or len(pings) > MAX_PING_COUNT // 2
