import pytest

from blazebook.accounts.trail_names import get_trail_name_search_key
from tests.builders import create_account
from tests.sync_client import get_cursor, pull_page


def change_trail_name(client, trail_name):
    return client.put("/account/trail-name", json={"trailName": trail_name})


def test_other_phones_pull_a_new_trail_name(client):
    cursor = get_cursor(client)

    change_trail_name(client, "Two Spoons")

    assert [change["payload"]["trailName"] for change in pull_page(client, cursor)["changes"]] == ["Two Spoons"]


def test_taken_trail_name_is_refused(client):
    create_account("Two Spoons")

    assert change_trail_name(client, "two spoons").json["code"] == "trail_name_taken"


def test_own_trail_name_may_change_case(client):
    change_trail_name(client, "moss")

    assert change_trail_name(client, "Moss").json["trailName"] == "Moss"


@pytest.mark.parametrize(
    ("trail_name", "typed_name"),
    [("Ol\u2019 Blue", "ol' blue"), ("Bjørn", "bjorn"), ("Łoś", "los"), ("Blåbær", "blabaer")],
)
def test_search_key_matches_the_name_as_typed_on_an_english_keyboard(trail_name, typed_name):
    assert get_trail_name_search_key(trail_name) == typed_name
