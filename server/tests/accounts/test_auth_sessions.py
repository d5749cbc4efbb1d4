import re
from datetime import timedelta
from uuid import uuid4

import pytest

from blazebook.accounts.authentication import RENEWED_TOKEN_HEADER, start_auth_session
from blazebook.accounts.tasks import erase_deleted_accounts
from tests.builders import PASSWORD, create_client


def sign_in(client, email, password=PASSWORD):
    return client.post("/auth/signin", json={"email": email, "password": password})


def change_password(client, current_password=PASSWORD):
    return client.put("/account/password", json={"currentPassword": current_password, "newPassword": "new password"})


def is_signed_in(client):
    return client.get("/sync/pull").status_code == 200


def test_sign_in_ignores_the_case_and_padding_of_the_email(anonymous_client, account):
    assert sign_in(anonymous_client, f" {account.email.upper()} ").json["profile"]["id"] == str(account.id)


def test_wrong_password_and_unknown_email_get_the_same_response(anonymous_client, account):
    wrong_password = sign_in(anonymous_client, account.email, "wrong password")
    unknown_email = sign_in(anonymous_client, "nobody@example.com")

    assert (wrong_password.status_code, wrong_password.json) == (401, unknown_email.json)


def test_sign_in_sets_no_cookie(anonymous_client, account):
    assert "Set-Cookie" not in sign_in(anonymous_client, account.email).headers


@pytest.mark.parametrize("header", ["", "Bearer", "Bearer a.b.c.d", "Bearer é", "Bearer a=b", "Basic YTpi"])
def test_invalid_authorization_header_is_unauthorized(anonymous_client, header):
    response = anonymous_client.get("/sync/pull", headers={"Authorization": header})

    assert (response.status_code, response.json["code"]) == (401, "unauthorized")


def test_token_with_an_altered_signature_is_refused(account):
    value, _signature = start_auth_session(account).rsplit(".", 1)

    assert not is_signed_in(create_client(account, f"{value}.{'A' * 43}"))


def test_token_is_checked_before_the_body(anonymous_client):
    assert anonymous_client.post("/sync/push", json={"items": "invalid"}).status_code == 401


def test_sign_out_revokes_only_its_own_token(client, account):
    other_phone = create_client(account)

    client.post("/auth/signout")

    assert (is_signed_in(client), is_signed_in(other_phone)) == (False, True)


def test_unused_token_expires_after_a_year(clock, client):
    clock.shift(timedelta(days=366))

    assert client.get("/sync/pull").json["code"] == "unauthorized"


def test_renewed_token_lasts_a_year_from_its_use(clock, client, account):
    clock.shift(timedelta(days=300))
    token = client.get("/sync/pull").headers[RENEWED_TOKEN_HEADER]
    clock.shift(timedelta(days=300))

    erase_deleted_accounts()

    assert is_signed_in(create_client(account, token))


def test_recent_token_is_not_renewed(client):
    assert RENEWED_TOKEN_HEADER not in client.get("/sync/pull").headers


def test_password_change_replaces_the_password(client, anonymous_client, account):
    change_password(client)

    assert sign_in(anonymous_client, account.email, "new password").status_code == 200
    assert sign_in(anonymous_client, account.email).status_code == 401


def test_password_change_signs_out_only_other_phones(client, account):
    other_phone = create_client(account)

    change_password(client)

    assert (is_signed_in(client), is_signed_in(other_phone)) == (True, False)


def test_wrong_current_password_is_not_a_401(client):
    response = change_password(client, "wrong password")

    assert (response.status_code, list(response.json["fields"])) == (403, ["currentPassword"])


def test_only_the_public_routes_answer_without_a_token(app, anonymous_client):
    public_paths = {
        path
        for path, operations in app.api_doc["paths"].items()
        for method in operations
        if anonymous_client.open(re.sub(r"{\w+}", str(uuid4()), path), method=method).status_code != 401
    }

    assert public_paths == {"/health", "/auth/signup", "/auth/signin", "/auth/password-reset"}
