"""Schemathesis sends valid and invalid requests, generated from the OpenAPI document, to every route."""

import pytest
import schemathesis
from hypothesis import HealthCheck, Phase, settings

from blazebook.accounts.authentication import start_auth_session
from dev.settings import SERVER_DIRECTORY
from tests import builders

schema = schemathesis.openapi.from_path(SERVER_DIRECTORY / "openapi.json")

CHECKS = [schemathesis.checks.not_a_server_error, schemathesis.checks.response_schema_conformance]


def create_referenced_records(account):
    """Return the id of an existing record for each field that names one."""
    hike = builders.create_hike(account)
    return {
        "hikeId": hike.id,
        "dayLogId": builders.create_day_log(hike).id,
        "photoId": builders.create_photo(account).id,
        "userId": builders.create_account().id,
    }


def replace_ids(value, ids):
    """Point references at existing records, so that requests get past the existence checks."""
    if isinstance(value, list):
        return [replace_ids(item, ids) for item in value]
    if isinstance(value, dict):
        return {
            key: str(ids[key]) if key in ids and isinstance(item, str) and len(item) == 36 else replace_ids(item, ids)
            for key, item in value.items()
        }
    return value


@pytest.fixture
def referenced_ids(account):
    account.privacy.sharing_enabled = True
    return create_referenced_records(account)


@schema.parametrize()
@settings(
    max_examples=25,
    derandomize=True,
    database=None,
    deadline=None,
    phases=[Phase.explicit, Phase.generate],
    suppress_health_check=list(HealthCheck),
)
def test_request_gets_a_documented_response_and_no_server_error(case, app, account, referenced_ids):
    case.body = replace_ids(case.body, referenced_ids)
    case.path_parameters = replace_ids(case.path_parameters, referenced_ids)
    caller = builders.create_account() if case.path == "/account" else account
    headers = {"Authorization": f"Bearer {start_auth_session(caller)}", "Accept-Encoding": "identity"}

    with app.app_context():
        response = case.call(app=app, headers=headers)

    case.validate_response(response, checks=CHECKS)
