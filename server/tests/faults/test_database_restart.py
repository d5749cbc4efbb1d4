"""A restart of PostgreSQL terminates every backend; these tests terminate those of their own database."""

import pytest

from blazebook.extensions import db
from blazebook.sync import conflicts
from dev import services
from tests.sync_client import build_day_log_item, build_hike_item, pull_entity, pull_page, push_items


def terminate_backends(settings):
    with services.connect_to_maintenance_database(settings) as connection:
        connection.execute(
            "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity"
            " WHERE datname = %s AND usename = current_user AND backend_type = 'client backend'",
            [services.get_database_name(settings)],
        )


@pytest.fixture
def items():
    hike = build_hike_item()
    return [hike, build_day_log_item(hike)]


@pytest.fixture
def interrupted_response(client, items, settings):
    """The response to a push whose connection was terminated between its inserts and its commit."""
    with pytest.MonkeyPatch.context() as patch:
        patch.setattr(conflicts, "keep_newest_hike_active", lambda _batch: terminate_backends(settings))
        return client.post("/sync/push", json={"items": items})


def test_interrupted_push_gets_a_retryable_error(interrupted_response):
    assert (interrupted_response.status_code, interrupted_response.json["code"]) == (503, "service_unavailable")


def test_interrupted_push_stores_nothing(client, interrupted_response):
    assert pull_entity(client, "hike") == []


def test_retry_of_an_interrupted_push_is_applied(client, items, interrupted_response):
    assert push_items(client, *items)["results"] == [{"status": "applied"}] * 2


def test_first_request_after_a_restart_succeeds(client, settings):
    expected = pull_page(client)
    db.session.commit()

    terminate_backends(settings)

    assert pull_page(client) == expected
