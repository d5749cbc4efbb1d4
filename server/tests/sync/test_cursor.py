from datetime import timedelta

from blazebook.clock import get_current_time
from tests.sync_client import build_day_log_item, build_hike_item, edit_item, get_cursor, pull_page, push_items


def list_record_ids(changes):
    return [change["recordId"] for change in changes]


def pull_all_pages(client, cursor, **query):
    pages = [pull_page(client, cursor, **query)]
    while pages[-1]["hasMore"]:
        pages.append(pull_page(client, pages[-1]["cursor"], **query))
    return [list_record_ids(page["changes"]) for page in pages]


def test_first_pull_holds_the_profile_and_privacy(client):
    assert [change["entity"] for change in pull_page(client)["changes"]] == ["profile", "privacy"]


def test_idle_pull_keeps_the_cursor(client):
    cursor = get_cursor(client)

    assert pull_page(client, cursor) == {"changes": [], "cursor": cursor, "hasMore": False}


def test_idle_pull_runs_one_statement(client, clock, sql_statements):
    cursor = get_cursor(client)
    sql_statements.clear()

    pull_page(client, cursor)

    assert len(sql_statements) == 1


def test_old_edit_pushed_today_follows_the_cursor(client):
    cursor = get_cursor(client)
    hike = build_hike_item() | {"updatedAt": "2020-01-01T00:00:00Z"}

    push_items(client, hike)

    assert list_record_ids(pull_page(client, cursor)["changes"]) == [hike["recordId"]]


def test_change_follows_the_cursor_after_the_server_clock_moves_back(client, clock):
    clock.shift(timedelta(hours=1))
    push_items(client, build_hike_item())
    cursor = get_cursor(client)
    clock.shift(timedelta(minutes=-30))
    hike = build_hike_item()

    push_items(client, hike)

    assert list_record_ids(pull_page(client, cursor)["changes"]) == [hike["recordId"]]


def test_pages_hold_each_change_once(client, clock):
    cursor = get_cursor(client)
    hike = build_hike_item()
    items = [hike, *(build_day_log_item(hike) for _ in range(4))]
    push_items(client, *items)

    ids = list_record_ids(items)
    assert pull_all_pages(client, cursor, limit=2) == [ids[:2], ids[2:4], ids[4:]]


def test_page_of_long_notes_ends_early(client, hike):
    cursor = get_cursor(client)
    items = [build_day_log_item(hike, notes="n" * 5000) for _ in range(100)]
    push_items(client, *items)

    first_page, second_page = pull_all_pages(client, cursor)

    assert first_page + second_page == list_record_ids(items)


def test_push_is_not_echoed(client):
    response = push_items(client, build_hike_item(), since=get_cursor(client))

    assert not response["hasMore"]
    assert pull_page(client, response["cursor"])["changes"] == []


def test_push_resent_after_a_lost_response_is_not_echoed(client):
    cursor, hike = get_cursor(client), build_hike_item()
    push_items(client, hike, since=cursor)

    response = push_items(client, hike, since=cursor)

    assert pull_page(client, response["cursor"])["changes"] == []


def test_push_keeps_the_cursor_after_a_change_from_another_phone(client):
    cursor = get_cursor(client)
    push_items(client, build_hike_item())

    response = push_items(client, build_hike_item(), since=cursor)

    assert (response["cursor"], response["hasMore"]) == (cursor, True)


def test_resent_push_keeps_the_cursor_after_a_change_from_another_phone(client):
    cursor, hike = get_cursor(client), build_hike_item()
    push_items(client, hike, since=cursor)
    push_items(client, build_hike_item())

    assert push_items(client, hike, since=cursor)["cursor"] == cursor


def test_push_keeps_the_cursor_after_a_change_by_the_server(client):
    push_items(client, build_hike_item(status="active"))
    cursor = get_cursor(client)

    response = push_items(client, edit_item(build_hike_item(), 1, status="active"), since=cursor)

    assert (response["cursor"], response["hasMore"]) == (cursor, True)


def test_push_without_a_cursor_returns_none(client):
    assert "cursor" not in push_items(client, build_hike_item())


def test_invalid_cursor_is_rejected(client):
    assert "since" in client.get("/sync/pull?since=yesterday").json["fields"]


def test_sync_records_when_the_account_was_last_heard_from(client, account, clock):
    pull_page(client)
    clock.shift(timedelta(minutes=2))

    pull_page(client)

    assert account.last_heard_at == get_current_time()
