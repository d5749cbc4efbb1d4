"""The phone's suite runs the same cases, so that the server accepts whatever the phone accepts."""

import json
from pathlib import Path
from uuid import UUID

import pytest

from blazebook.sync.entities import ENTITIES
from tests import builders
from tests.sync_client import build_item, push_item

CASES = json.loads((Path(__file__).parents[3] / "fixtures" / "records.json").read_text(encoding="utf-8"))


@pytest.fixture(autouse=True)
def parent_records(account):
    hike = builders.create_hike(account, id=UUID("11111111-1111-4111-8111-111111111111"))
    builders.create_day_log(hike, id=UUID("22222222-2222-4222-8222-222222222222"))
    builders.create_section(hike, id=UUID("33333333-3333-4333-8333-333333333333"))
    builders.create_trail_ghost(account, id=UUID("55555555-5555-4555-8555-555555555555"))


def push_case(client, account, case):
    record_id = account.id if ENTITIES[case["entity"]].is_singleton else None
    return push_item(client, build_item(case["entity"], case["payload"], record_id))


@pytest.mark.parametrize("case", CASES["valid"], ids=lambda case: case["description"])
def test_valid_record_is_applied(client, account, case):
    result = push_case(client, account, case)

    assert result["status"] == "applied", result


@pytest.mark.parametrize("case", CASES["invalid"], ids=lambda case: case["description"])
def test_invalid_record_is_rejected_with_its_field(client, account, case):
    assert list(push_case(client, account, case)["error"]["fields"]) == [case["field"]]
