from concurrent.futures import ThreadPoolExecutor

import pytest
from flask.testing import FlaskClient

from blazebook.accounts.authentication import start_auth_session
from blazebook.sync import pull as pull_module
from tests.builders import PASSWORD
from tests.sync_client import build_day_log_item, build_hike_item, edit_item, pull_entity, pull_page, push_items


@pytest.fixture
def create_phone(app, account):
    """Create a client that another thread can use."""

    def create_client():
        client = FlaskClient(app, app.response_class)
        client.environ_base["HTTP_AUTHORIZATION"] = f"Bearer {start_auth_session(account)}"
        return client

    return create_client


def index_changes(changes):
    return {change["recordId"]: change for change in changes}


def test_paged_pull_during_concurrent_pushes_misses_nothing(client, create_phone):
    hike = build_hike_item()
    shared_day_log = build_day_log_item(hike)
    push_items(client, hike, shared_day_log)

    def push_batches(phone):
        for minutes in range(1, 16):
            push_items(
                phone, build_day_log_item(hike), edit_item(shared_day_log, minutes, miles=minutes), build_hike_item()
            )

    pulled_changes, cursor = [], None
    with ThreadPoolExecutor() as executor:
        pushes = [executor.submit(push_batches, create_phone()) for _ in range(3)]
        is_complete = False
        while not is_complete:
            has_finished_pushing = all(future.done() for future in pushes)
            page = pull_page(client, cursor, limit=4)
            pulled_changes += page["changes"]
            cursor, is_complete = page["cursor"], has_finished_pushing and not page["hasMore"]

    assert [future.exception() for future in pushes] == [None] * 3
    assert index_changes(pulled_changes) == index_changes(pull_page(client)["changes"])


def test_push_between_the_queries_of_one_page_is_not_skipped(client, create_phone, monkeypatch):
    hike = build_hike_item()
    day_log = build_day_log_item(hike)
    push_items(client, hike, day_log)
    phone, load_records = create_phone(), pull_module.load_records

    def push_then_load_records(*arguments):
        monkeypatch.undo()
        with ThreadPoolExecutor() as executor:
            executor.submit(push_items, phone, edit_item(hike, 1, name="Renamed"), build_day_log_item(hike)).result()
        return load_records(*arguments)

    monkeypatch.setattr(pull_module, "load_records", push_then_load_records)
    first_page = pull_page(client)
    second_page = pull_page(client, first_page["cursor"])

    assert index_changes(first_page["changes"] + second_page["changes"]) == index_changes(pull_page(client)["changes"])


def test_concurrent_pushes_leave_one_hike_active(client, create_phone):
    hikes = [build_hike_item(status="active") for _ in range(6)]

    with ThreadPoolExecutor() as executor:
        list(executor.map(push_items, [create_phone() for _ in hikes], hikes))

    assert [hike["payload"]["status"] for hike in pull_entity(client, "hike")].count("active") == 1


def test_concurrent_duplicates_of_a_push_are_all_applied(create_phone):
    with ThreadPoolExecutor() as executor:
        responses = list(executor.map(push_items, [create_phone() for _ in range(6)], [build_hike_item()] * 6))

    assert [response["results"] for response in responses] == [[{"status": "applied"}]] * 6


def test_concurrent_sign_ups_get_a_trail_name_once(create_phone):
    def sign_up(phone, index):
        body = {"email": f"hiker{index}@example.com", "password": PASSWORD, "trailName": "Moss"}
        return phone.post("/auth/signup", json=body).status_code

    with ThreadPoolExecutor() as executor:
        statuses = executor.map(sign_up, [create_phone() for _ in range(3)], range(3))

    assert sorted(statuses) == [201, 409, 409]
