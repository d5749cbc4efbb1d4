import pytest

from blazebook.extensions import limiter
from dev.services import delete_redis_keys
from tests.builders import PASSWORD, create_account


@pytest.fixture(autouse=True)
def enabled_limits(monkeypatch, settings):
    monkeypatch.setattr(limiter, "enabled", True)
    yield
    delete_redis_keys(settings)


def sign_in(client, email, password=PASSWORD, address="192.0.2.1"):
    body = {"email": email, "password": password}
    return client.post("/auth/signin", json=body, environ_overrides={"REMOTE_ADDR": address})


def request_reset(client, email, **options):
    return client.post("/auth/password-reset", json={"email": email}, **options)


def test_failed_sign_ins_limit_the_account_from_any_address_and_spelling(anonymous_client, account):
    for index in range(10):
        sign_in(anonymous_client, account.email, "wrong password", f"192.0.2.{index}")

    response = sign_in(anonymous_client, f" {account.email.upper()}", address="192.0.2.100")

    assert (response.status_code, response.json["code"]) == (429, "rate_limited")


def test_successful_sign_ins_do_not_limit_the_account(anonymous_client, account):
    assert {sign_in(anonymous_client, account.email).status_code for _ in range(12)} == {200}


def test_forty_hikers_sign_in_from_one_address(anonymous_client):
    assert {sign_in(anonymous_client, create_account().email).status_code for _ in range(40)} == {200}


def test_repeated_sign_ups_with_one_email_are_limited(anonymous_client, account):
    body = {"email": account.email, "password": PASSWORD, "trailName": "Moss"}

    statuses = [anonymous_client.post("/auth/signup", json=body).status_code for _ in range(21)]

    assert statuses[-2:] == [409, 429]


def test_one_email_gets_five_reset_mails_an_hour(anonymous_client, account, sent_mail):
    for _ in range(6):
        request_reset(anonymous_client, account.email)

    assert len(sent_mail) == 5


def test_address_is_limited_whatever_its_forwarded_header_claims(anonymous_client):
    responses = [
        request_reset(anonymous_client, f"hiker{index}@example.com", headers={"X-Forwarded-For": f"192.0.2.{index}"})
        for index in range(61)
    ]

    assert [response.status_code for response in responses[-2:]] == [202, 429]


def test_wrong_current_passwords_are_limited(client):
    body = {"currentPassword": "wrong password", "newPassword": "new password"}

    assert [client.put("/account/password", json=body).status_code for _ in range(11)][-2:] == [403, 429]
