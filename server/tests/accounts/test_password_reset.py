import re
from datetime import timedelta

import pytest
from werkzeug.security import check_password_hash

from tests.builders import PASSWORD, create_account

NEW_PASSWORD = "a new password"


def request_reset(client, email, **options):
    return client.post("/auth/password-reset", json={"email": email}, **options)


def submit_password(client, path, password=NEW_PASSWORD):
    return client.post(path, data={"password": password})


@pytest.fixture
def reset_path(clock, anonymous_client, account, sent_mail):
    request_reset(anonymous_client, account.email)
    return re.search(r"/reset-password/\S+", sent_mail[0].body).group()


def test_response_does_not_reveal_whether_the_email_has_an_account(anonymous_client, account):
    responses = [request_reset(anonymous_client, email) for email in (account.email, "nobody@example.com")]

    assert [(response.status_code, response.data) for response in responses] == [(202, b"")] * 2


def test_unknown_email_gets_no_mail(anonymous_client, sent_mail):
    request_reset(anonymous_client, "nobody@example.com")

    assert sent_mail == []


def test_link_uses_the_public_url_whatever_the_host_header_says(anonymous_client, account, sent_mail, settings):
    request_reset(anonymous_client, account.email, headers={"Host": "other.example.com"})

    assert f"{settings.public_url}/reset-password/" in sent_mail[0].body


def test_markup_in_a_trail_name_stays_text_in_the_mail(anonymous_client, sent_mail):
    request_reset(anonymous_client, create_account("<b>Moss</b>").email)

    assert "&lt;b&gt;Moss&lt;/b&gt;" in sent_mail[0].html


def test_form_sets_the_password_after_the_link_was_opened(anonymous_client, account, reset_path):
    anonymous_client.get(reset_path)

    submit_password(anonymous_client, reset_path)

    assert check_password_hash(account.password_hash, NEW_PASSWORD)


def test_reset_signs_out_every_phone(client, anonymous_client, reset_path):
    submit_password(anonymous_client, reset_path)

    assert client.get("/sync/pull").json["code"] == "unauthorized"


def test_link_works_once(anonymous_client, reset_path):
    submit_password(anonymous_client, reset_path)

    assert submit_password(anonymous_client, reset_path, "another password").status_code == 410


def test_link_expires_after_an_hour(anonymous_client, reset_path, clock):
    clock.shift(timedelta(minutes=61))

    assert "no longer active" in anonymous_client.get(reset_path).text


def test_altered_link_is_refused(anonymous_client, reset_path):
    assert submit_password(anonymous_client, f"{reset_path}AAAA").status_code == 410


def test_link_of_a_deleted_account_is_refused(client, anonymous_client, reset_path):
    client.delete("/account")

    assert anonymous_client.get(reset_path).status_code == 410


@pytest.mark.parametrize("length", [7, 257])
def test_password_past_a_limit_shows_an_error_and_changes_nothing(anonymous_client, account, reset_path, length):
    response = submit_password(anonymous_client, reset_path, "p" * length)

    assert "Use between 8 and 256 characters" in response.text
    assert check_password_hash(account.password_hash, PASSWORD)


def test_form_keeps_its_token_out_of_caches_and_referrers(anonymous_client, reset_path):
    headers = anonymous_client.get(reset_path).headers

    assert (headers["Cache-Control"], headers["Referrer-Policy"]) == ("no-store", "no-referrer")
