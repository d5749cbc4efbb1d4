"""A production API process whose Redis address refuses connections."""

from functools import partial

import pytest
import requests

from blazebook.accounts.authentication import start_auth_session
from dev.processes import TIMEOUT_SECONDS, build_environment, reserve_port, run_api
from tests.builders import PASSWORD, create_account, create_image, create_photo
from tests.sync_client import build_hike_item


@pytest.fixture(scope="module")
def log_path(tmp_path_factory):
    return tmp_path_factory.mktemp("logs") / "api.log"


@pytest.fixture(scope="module")
def api_url(app, settings, log_path):
    with reserve_port() as (_, redis_port):
        environment = build_environment(settings, REDIS_URL=f"redis://127.0.0.1:{redis_port}")
        with run_api(environment, log_path) as url:
            yield url


@pytest.fixture
def send_request(api_url, account):
    headers = {"Authorization": f"Bearer {start_auth_session(account)}"}
    send = partial(requests.request, headers=headers, timeout=TIMEOUT_SECONDS)
    return lambda method, path, **options: send(method, f"{api_url}{path}", **options)


def test_sign_up_works(send_request):
    body = {"email": "moss@example.com", "password": PASSWORD, "trailName": "Moss"}

    assert send_request("POST", "/auth/signup", json=body).status_code == 201


def test_sign_in_works(send_request, account):
    assert send_request("POST", "/auth/signin", json={"email": account.email, "password": PASSWORD}).status_code == 200


def test_sync_works(send_request):
    hike = build_hike_item()

    send_request("POST", "/sync/push", json={"items": [hike]})

    assert send_request("GET", "/sync/pull").json()["changes"][-1]["recordId"] == hike["recordId"]


def test_photo_upload_works(send_request, account):
    assert send_request("PUT", f"/media/{create_photo(account).id}", files={"file": create_image()}).status_code == 200


def test_public_page_works(send_request):
    create_account("Moss", profile_visibility="public")

    assert send_request("GET", "/u/Moss").status_code == 200


def test_share_page_works(send_request):
    token = send_request("POST", "/share-links", json={"label": "Home"}).json()["token"]

    assert send_request("GET", f"/s/{token}").status_code == 200


def test_account_deletion_works(send_request):
    assert send_request("DELETE", "/account").status_code == 204


def test_password_reset_reports_the_outage(send_request, account):
    assert send_request("POST", "/auth/password-reset", json={"email": account.email}).status_code == 503


def test_export_reports_the_outage(send_request):
    assert send_request("POST", "/account/export").status_code == 503


def test_log_omits_request_paths(send_request, log_path):
    send_request("GET", "/s/secret-token")
    send_request("GET", "/health")

    assert "secret-token" not in log_path.read_text()
