from datetime import timedelta

import pytest

from blazebook.sync.tasks import expire_recently_deleted
from tests.builders import create_image
from tests.sync_client import (
    build_day_log_item,
    build_item,
    build_photo_item,
    delete_item,
    edit_item,
    get_cursor,
    get_timestamp,
    pull_entity,
    pull_page,
    pull_record,
    push_items,
    upload_photo,
)


def is_deleted(client, item):
    return "deletedAt" in pull_record(client, item)


def run_expiry_after(clock, days):
    clock.shift(timedelta(days=days))
    expire_recently_deleted()


@pytest.fixture
def photo(client, day_log):
    item = build_photo_item(dayLogId=day_log["recordId"])
    push_items(client, item)
    upload_photo(client, item["recordId"], create_image())
    return item


def test_deleted_at_equals_the_updated_at_of_the_delete(client, day_log):
    push_items(client, delete_item(day_log, 5))

    assert pull_record(client, day_log)["deletedAt"] == get_timestamp(5)


def test_deleting_a_hike_marks_only_the_hike(client, hike, day_log):
    push_items(client, delete_item(hike, 1))

    assert (is_deleted(client, hike), is_deleted(client, day_log)) == (True, False)


def test_newer_edit_restores_a_deleted_day_log(client, day_log):
    push_items(client, delete_item(day_log, 1))

    push_items(client, edit_item(day_log, 60, notes="From B"))

    assert not is_deleted(client, day_log)
    assert pull_record(client, day_log)["payload"]["notes"] == "From B"


def test_notes_of_a_delete_that_loses_are_not_copied(client, day_log):
    push_items(client, delete_item(day_log, 1))

    push_items(client, edit_item(day_log, 60, notes="From B"))

    assert pull_entity(client, "conflictCopy") == []


def test_older_edit_of_a_deleted_day_log_is_kept_as_a_copy(client, day_log):
    push_items(client, delete_item(day_log, 60))

    push_items(client, edit_item(day_log, 1, notes="From B"))

    assert [copy["payload"]["notes"] for copy in pull_entity(client, "conflictCopy")] == ["From B"]


def test_older_day_log_edit_restores_its_deleted_hike(client, hike, day_log):
    push_items(client, delete_item(hike, 60))

    push_items(client, edit_item(day_log, 1, notes="From B"))

    assert not is_deleted(client, hike)


def test_new_day_log_restores_its_deleted_hike(client, hike):
    push_items(client, delete_item(hike, 60))

    push_items(client, build_day_log_item(hike))

    assert not is_deleted(client, hike)


def test_replayed_day_log_leaves_its_hike_deleted(client, hike, day_log):
    push_items(client, delete_item(hike, 60))

    push_items(client, day_log)

    assert is_deleted(client, hike)


def test_resent_edit_that_was_since_replaced_leaves_its_hike_deleted(client, hike, day_log):
    resent_edit = edit_item(day_log, 1, notes="From A")
    push_items(client, resent_edit, edit_item(resent_edit, 2, notes="From B"))
    push_items(client, delete_item(hike, 60))

    push_items(client, resent_edit)

    assert is_deleted(client, hike)


def test_hike_deleted_in_the_batch_of_a_day_log_edit_stays_deleted(client, hike, day_log):
    push_items(client, edit_item(day_log, 1, notes="Edited"), delete_item(hike, 2))

    assert is_deleted(client, hike)


def test_restore_period_starts_when_the_server_receives_the_delete(client, day_log, clock):
    push_items(client, delete_item(day_log, 1))

    run_expiry_after(clock, days=29)

    assert pull_record(client, day_log)["payload"]["notes"] == "Original"


def test_expiry_erases_the_notes_and_sends_the_tombstone(client, day_log, clock):
    push_items(client, delete_item(day_log, 1))
    cursor = get_cursor(client)

    run_expiry_after(clock, days=30)

    (tombstone,) = pull_page(client, cursor)["changes"]
    assert (tombstone["payload"]["notes"], tombstone["deletedAt"]) == ("", get_timestamp(1))


def test_expiry_of_a_hike_erases_its_notes_and_photos(client, hike, day_log, photo, clock, settings):
    push_items(client, delete_item(hike, 1))

    run_expiry_after(clock, days=30)

    assert pull_record(client, day_log)["payload"]["notes"] == ""
    assert list(settings.media_directory.rglob("*.jpg")) == []


def test_expiry_erases_the_note_of_a_trail_ghost(client, clock):
    ghost = build_item("trailGhost", {"name": "Nimblewill", "note": "Met at the gap"})
    push_items(client, delete_item(ghost, 1))

    run_expiry_after(clock, days=30)

    assert "note" not in pull_record(client, ghost)["payload"]


def test_expiry_skips_a_restored_hike(client, hike, day_log, photo, clock):
    push_items(client, delete_item(hike, 1))
    push_items(client, edit_item(delete_item(hike, 1), 2))

    run_expiry_after(clock, days=31)

    assert pull_record(client, day_log)["payload"]["notes"] == "Original"
    assert client.get(f"/media/{photo['recordId']}").status_code == 200


def test_expiry_erases_a_record_once(client, day_log, clock):
    push_items(client, delete_item(day_log, 1))
    run_expiry_after(clock, days=30)
    cursor = get_cursor(client)

    run_expiry_after(clock, days=1)

    assert pull_page(client, cursor)["changes"] == []


def test_erased_photo_cannot_be_uploaded_again(client, photo, clock):
    push_items(client, delete_item(photo, 1))
    run_expiry_after(clock, days=30)

    assert upload_photo(client, photo["recordId"], create_image()).status_code == 404


def test_newer_edit_restores_an_erased_day_log_with_its_notes(client, day_log, clock):
    push_items(client, delete_item(day_log, 1))
    run_expiry_after(clock, days=30)
    push_items(client, edit_item(day_log, 2, notes="From B"))

    run_expiry_after(clock, days=30)

    assert (is_deleted(client, day_log), pull_record(client, day_log)["payload"]["notes"]) == (False, "From B")


def test_erased_photo_can_be_uploaded_after_a_newer_edit_restores_it(client, day_log, photo, clock):
    push_items(client, delete_item(day_log, 1))
    run_expiry_after(clock, days=30)
    push_items(client, edit_item(day_log, 2), edit_item(photo, 2))

    assert upload_photo(client, photo["recordId"], create_image()).status_code == 200


def test_photo_that_arrives_after_its_day_log_was_erased_is_erased_too(client, day_log, clock):
    push_items(client, delete_item(day_log, 1))
    run_expiry_after(clock, days=30)
    photo = build_photo_item(dayLogId=day_log["recordId"])
    push_items(client, photo)

    run_expiry_after(clock, days=30)

    assert is_deleted(client, photo)


def test_notes_that_arrive_after_their_day_log_was_erased_are_erased_too(client, day_log, clock):
    push_items(client, delete_item(day_log, 60))
    run_expiry_after(clock, days=30)
    push_items(client, edit_item(day_log, 1, notes="From B"))

    run_expiry_after(clock, days=30)

    assert [copy["payload"]["notes"] for copy in pull_entity(client, "conflictCopy")] == [""]
