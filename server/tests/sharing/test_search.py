import pytest

from blazebook.clock import get_current_time
from blazebook.social.hikers import MAX_SEARCH_RESULT_COUNT
from tests.builders import create_account
from tests.sharing.builders import list_trail_names


@pytest.mark.parametrize("query", ["Señor Frío", "senor frio", "SEÑOR", "frío", "  or   fr ", "sen\u0303or", "s"])
def test_search_ignores_case_accents_and_spacing(client, query):
    create_account("Señor Frío")

    assert list_trail_names(client, "/hikers", query=query) == ["Señor Frío"]


def test_search_finds_a_plain_name_by_an_accented_query(client):
    create_account("Cafe")

    assert list_trail_names(client, "/hikers", query="café") == ["Cafe"]


def test_search_lists_prefix_matches_first(client):
    create_account("Amoss")
    create_account("Mossy")

    assert list_trail_names(client, "/hikers", query="moss") == ["Mossy", "Amoss"]


@pytest.mark.parametrize("query", ["%", "%%%", "M_ss", "\\", "\0", "", "\u0301"])
def test_search_gives_no_character_a_special_meaning(client, query):
    create_account("Moss")

    assert list_trail_names(client, "/hikers", query=query) == []


def test_search_keeps_the_exact_match_when_results_are_capped(client):
    for index in range(MAX_SEARCH_RESULT_COUNT):
        create_account(f"Big Moss {index}")
    create_account("Moss")

    trail_names = list_trail_names(client, "/hikers", query="moss")

    assert (trail_names[0], len(trail_names)) == ("Moss", MAX_SEARCH_RESULT_COUNT)


def test_search_omits_a_deleted_account(client):
    create_account("Moss").deleted_at = get_current_time()

    assert list_trail_names(client, "/hikers", query="moss") == []
