import pytest

from blazebook.sync.signals import records_committed
from tests.sync_client import (
    build_day_log_item,
    build_hike_item,
    build_item,
    build_photo_item,
    build_privacy_item,
    delete_item,
    edit_item,
    get_cursor,
    pull_page,
    pull_record,
    push_item,
    push_items,
)


def list_statuses(response):
    return [result["status"] for result in response["results"]]


def test_pull_returns_a_pushed_record(client, day_log):
    assert pull_record(client, day_log) == {
        "entity": "dayLog",
        "recordId": day_log["recordId"],
        "payload": day_log["payload"] | {"isDescending": False, "isEstimated": False},
        "updatedAt": day_log["updatedAt"],
    }


def test_result_omits_a_record_that_equals_the_item(client):
    assert push_item(client, build_hike_item()) == {"status": "applied"}


def test_replay_is_applied_and_changes_nothing(client, day_log):
    cursor = get_cursor(client)

    assert push_item(client, day_log) == {"status": "applied"}
    assert pull_page(client, cursor)["changes"] == []


def test_child_may_precede_its_parent_in_a_batch(client):
    hike = build_hike_item()

    assert list_statuses(push_items(client, build_day_log_item(hike), hike)) == ["applied", "applied"]


def test_rejected_item_blocks_only_its_dependents(client):
    invalid_hike, valid_hike = build_hike_item(name=""), build_hike_item()

    response = push_items(
        client, invalid_hike, build_day_log_item(invalid_hike), valid_hike, build_day_log_item(valid_hike)
    )

    assert list_statuses(response) == ["rejected", "rejected", "applied", "applied"]
    assert response["results"][1]["error"]["code"] == "missing_parent"


@pytest.mark.parametrize(
    "invalid_item",
    [
        None,
        build_item("unknown", {}),
        build_item("hike", "text"),
        build_hike_item() | {"recordId": "1"},
        build_hike_item() | {"updatedAt": "2026-04-01T10:00:00"},
        build_hike_item() | {"updatedAt": "9999-12-31T23:59:59.999Z"},
    ],
    ids=["null", "unknown entity", "text payload", "invalid id", "no time zone", "last representable time"],
)
def test_malformed_item_fails_alone(client, invalid_item):
    assert list_statuses(push_items(client, invalid_item, build_hike_item())) == ["rejected", "applied"]


def test_two_items_for_one_record_apply_in_order(client):
    hike = build_hike_item()

    push_items(client, hike, edit_item(hike, 1, name="Renamed"))

    assert pull_record(client, hike)["payload"]["name"] == "Renamed"


def test_daily_cap_is_not_applied_to_sums(client, hike):
    response = push_items(client, build_day_log_item(hike, miles=60), build_day_log_item(hike, miles=60))

    assert list_statuses(response) == ["applied", "applied"]


def test_date_does_not_pass_through_utc(client, hike):
    day_log = build_day_log_item(hike, date="2026-06-15") | {"updatedAt": "2026-06-15T23:30:00-07:00"}

    push_items(client, day_log)

    assert pull_record(client, day_log)["payload"]["date"] == "2026-06-15"


@pytest.mark.parametrize(("notes", "expected"), [("a\0b", "ab"), ("a\ud83d", "a\ufffd")], ids=["NUL", "surrogate"])
def test_text_that_postgresql_cannot_store_is_sanitized(client, hike, notes, expected):
    day_log = build_day_log_item(hike, notes=notes)

    push_items(client, day_log)

    assert pull_record(client, day_log)["payload"]["notes"] == expected


def test_push_cannot_set_the_remote_key(client):
    result = push_item(client, build_photo_item(remoteKey="other.jpg"))

    assert "remoteKey" not in result["record"]["payload"]


def test_push_cannot_set_the_trail_name(client, account):
    result = push_item(client, build_item("profile", {"trailName": "Other"}, account.id))

    assert result["record"]["payload"]["trailName"] == account.profile.trail_name != "Other"


def test_unknown_time_zone_is_stored_as_utc(client, account):
    push_items(client, build_item("profile", {"bio": "Hello", "timeZone": "GMT+05:30"}, account.id))

    assert (account.profile.bio, account.profile.time_zone) == ("Hello", "UTC")


def test_privacy_cannot_be_deleted(client, account):
    assert push_item(client, delete_item(build_privacy_item(account), 1))["status"] == "rejected"


def test_statement_count_does_not_grow_with_the_batch(clock, client, hike, sql_statements):
    def count_statements(item_count):
        items = [build_day_log_item(hike, campName="Camp" if index % 2 else None) for index in range(item_count)]
        sql_statements.clear()
        push_items(client, *items)
        return len(sql_statements)

    assert count_statements(500) == count_statements(2)


def test_commit_signal_names_a_completed_hike(client):
    hike = build_hike_item(status="active")
    push_items(client, hike)
    notifications = []

    with records_committed.connected_to(lambda _account_id, **details: notifications.append(details)):
        push_items(client, edit_item(hike, 1, status="completed"))

    assert [str(hike_id) for hike_id in notifications[0]["completed_hike_ids"]] == [hike["recordId"]]
