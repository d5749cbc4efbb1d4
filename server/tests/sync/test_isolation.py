import pytest

from tests.builders import create_account, create_client
from tests.sync_client import (
    build_day_log_item,
    build_item,
    build_photo_item,
    build_privacy_item,
    delete_item,
    edit_item,
    get_timestamp,
    pull_page,
    pull_record,
    push_item,
    push_items,
)


@pytest.fixture
def other_client():
    return create_client(create_account())


def test_pull_holds_no_record_of_another_account(day_log, other_client):
    assert [change["entity"] for change in pull_page(other_client)["changes"]] == ["profile", "privacy"]


@pytest.mark.parametrize("minutes", [-1, 0, 1], ids=["older", "tie", "newer"])
def test_item_with_the_id_of_another_account_is_rejected_without_the_record(hike, other_client, minutes):
    result = push_item(other_client, edit_item(hike, minutes, name="Overwritten"))

    assert (result["status"], result.get("record")) == ("rejected", None)


def test_record_of_another_account_is_unchanged(client, hike, day_log, other_client):
    expected = pull_page(client)

    push_items(other_client, edit_item(day_log, 1, notes="Overwritten"), delete_item(hike, 1))

    assert pull_page(client) == expected


def test_child_of_the_record_of_another_account_is_rejected(hike, day_log, other_client):
    response = push_items(
        other_client,
        build_day_log_item(hike),
        build_item("section", {"hikeId": hike["recordId"], "name": "Georgia", "miles": 78}),
        build_item("milestone", {"hikeId": hike["recordId"], "kind": "hike_completed", "achievedAt": get_timestamp()}),
        build_item("conflictCopy", {"dayLogId": day_log["recordId"], "notes": "Injected"}),
        build_photo_item(dayLogId=day_log["recordId"]),
    )

    assert [result["error"]["code"] for result in response["results"]] == ["missing_parent"] * 5


def test_privacy_of_another_account_is_unchanged(account, other_client):
    push_items(other_client, build_privacy_item(account))

    assert account.privacy.profile_visibility == "private"


def test_another_account_cannot_occupy_the_id_of_a_milestone(client, other_client):
    milestone = build_item("milestone", {"kind": "miles_100", "achievedAt": get_timestamp()})
    push_items(other_client, edit_item(milestone, 1, kind="miles_500"))

    push_items(client, milestone)

    assert pull_record(client, milestone)["payload"]["kind"] == "miles_100"
