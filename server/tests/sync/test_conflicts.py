import pytest
from sqlalchemy import delete

from blazebook.extensions import db
from blazebook.logbook.models import ConflictCopy
from tests.sync_client import (
    build_hike_item,
    build_item,
    build_privacy_item,
    delete_item,
    edit_item,
    get_timestamp,
    pull_entity,
    pull_record,
    push_item,
    push_items,
)


def list_copied_notes(client):
    return [copy["payload"]["notes"] for copy in pull_entity(client, "conflictCopy") if "deletedAt" not in copy]


def get_notes(client, day_log):
    return pull_record(client, day_log)["payload"]["notes"]


@pytest.mark.parametrize("minutes", [1, 2], ids=["older", "tie"])
def test_edit_that_is_not_newer_is_superseded_by_the_stored_record(client, hike, minutes):
    push_items(client, edit_item(hike, 2, name="Stored"))

    result = push_item(client, edit_item(hike, minutes, name="Incoming"))

    assert (result["status"], result["record"]["payload"]["name"]) == ("superseded", "Stored")


@pytest.mark.parametrize("arrival_order", [1, -1], ids=["older first", "newer first"])
def test_concurrent_edits_keep_the_losing_notes_as_a_copy(client, day_log, arrival_order):
    for item in [edit_item(day_log, 1, notes="Older"), edit_item(day_log, 2, notes="Newer")][::arrival_order]:
        push_items(client, item)

    assert (get_notes(client, day_log), list_copied_notes(client)) == ("Newer", ["Older"])


def test_concurrent_edits_with_equal_notes_make_no_copy(client, day_log):
    push_items(client, edit_item(day_log, 1, miles=10))
    push_items(client, edit_item(day_log, 2, miles=12))

    assert list_copied_notes(client) == []


def test_blank_losing_notes_make_no_copy(client, day_log):
    push_items(client, edit_item(day_log, 1, notes=""))
    push_items(client, edit_item(day_log, 2, notes="Newer"))

    assert list_copied_notes(client) == []


def test_edit_of_a_version_from_a_fast_clock_wins_without_a_copy(client, day_log):
    fast_clock_edit = edit_item(day_log, 60, notes="From A")
    push_items(client, fast_clock_edit)

    push_items(client, edit_item(fast_clock_edit, 0, notes="From B") | {"updatedAt": get_timestamp(60, milliseconds=1)})

    assert (get_notes(client, day_log), list_copied_notes(client)) == ("From B", [])


def test_resent_losing_edit_makes_one_copy(client, day_log):
    losing_edit = edit_item(day_log, 1, notes="Older")
    push_items(client, losing_edit)
    push_items(client, edit_item(day_log, 2, notes="Newer"))

    push_items(client, losing_edit)

    assert list_copied_notes(client) == ["Older"]


def test_resent_losing_edit_does_not_revive_a_resolved_copy(client, day_log):
    losing_edit = edit_item(day_log, 1, notes="Older")
    push_items(client, edit_item(day_log, 2, notes="Newer"))
    push_items(client, losing_edit)
    (copy,) = pull_entity(client, "conflictCopy")
    push_items(client, copy | {"op": "delete", "updatedAt": "2999-01-01T00:00:00Z"})

    push_items(client, losing_edit)

    assert list_copied_notes(client) == []


@pytest.mark.parametrize("later_edit_count", [1, 3])
def test_resent_edit_that_another_phone_has_built_on_makes_no_copy(client, day_log, later_edit_count):
    edits = [edit_item(day_log, 1, notes="From A")]
    for index in range(later_edit_count):
        edits.append(edit_item(edits[-1], 2 + index, notes=f"From B {index}"))
    push_items(client, *edits)

    push_items(client, edits[0])

    assert list_copied_notes(client) == []


def test_edit_with_the_timestamp_of_a_replaced_version_but_other_notes_is_copied(client, day_log):
    replaced_edit = edit_item(day_log, 1, notes="From A")
    push_items(client, replaced_edit, edit_item(replaced_edit, 2, notes="From A again"))

    push_items(client, edit_item(day_log, 1, notes="From B"))

    assert list_copied_notes(client) == ["From B"]


def test_repair_may_send_a_copy_together_with_the_edit_that_recreates_it(client, day_log):
    push_items(client, edit_item(day_log, 2, notes="Newer"))
    losing_edit = edit_item(day_log, 1, notes="Older")
    push_items(client, losing_edit)
    (copy,) = pull_entity(client, "conflictCopy")
    # As in a backup from before the conflict.
    db.session.execute(delete(ConflictCopy))

    push_items(client, losing_edit, copy | {"op": "upsert"})

    assert list_copied_notes(client) == ["Older"]


def test_milestone_recorded_by_two_phones_exists_once(client):
    milestone = build_item("milestone", {"kind": "miles_100", "achievedAt": get_timestamp()})

    push_items(client, milestone)
    push_items(client, milestone | {"updatedAt": get_timestamp(5)})

    assert len(pull_entity(client, "milestone")) == 1


def test_older_of_two_active_hikes_returns_to_planned(client):
    push_items(client, edit_item(build_hike_item(), 2, status="active"))

    record = push_item(client, edit_item(build_hike_item(), 1, status="active"))["record"]

    assert (record["payload"]["status"], record["updatedAt"]) == ("planned", get_timestamp(1, milliseconds=1))


def test_deleted_hike_does_not_count_as_active(client):
    push_items(client, delete_item(build_hike_item(status="active"), 2))

    assert push_item(client, build_hike_item(status="active")) == {"status": "applied"}


@pytest.mark.parametrize("arrival_order", [1, -1], ids=["older first", "newer first"])
def test_concurrent_privacy_edits_keep_the_stricter_value_of_each_field(client, account, arrival_order):
    privacy = build_privacy_item(account)
    push_items(client, privacy)
    edits = [edit_item(privacy, 1, sharingEnabled=False), edit_item(privacy, 2, profileVisibility="private")]

    results = [push_item(client, item) for item in edits[::arrival_order]]

    expected = {"profileVisibility": "private", "locationVisibility": "broad", "sharingEnabled": False}
    assert results[1]["record"]["payload"] == pull_record(client, privacy)["payload"] == expected


def test_privacy_edit_based_on_the_stored_version_may_widen(client, account):
    privacy = build_privacy_item(account, sharingEnabled=False)
    push_items(client, privacy)

    push_items(client, edit_item(privacy, 1, sharingEnabled=True))

    assert account.privacy.sharing_enabled
