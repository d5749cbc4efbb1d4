import pytest
from sqlalchemy import func, select

from blazebook.accounts.models import Account
from blazebook.extensions import db
from tests.builders import PASSWORD, create_account


def sign_up(client, **fields):
    body = {"email": "moss@example.com", "password": PASSWORD, "trailName": "Moss"}
    return client.post("/auth/signup", json=body | fields)


def test_token_of_a_new_account_authenticates(anonymous_client):
    response = sign_up(anonymous_client)

    headers = {"Authorization": f"Bearer {response.json['token']}"}
    assert (response.status_code, anonymous_client.get("/sync/pull", headers=headers).status_code) == (201, 200)


def test_new_account_is_private_with_sharing_off(anonymous_client):
    privacy = sign_up(anonymous_client).json["privacy"]

    assert privacy["profileVisibility"] == "private"
    assert privacy["locationVisibility"] == "tramily"
    assert privacy["sharingEnabled"] is False


def test_email_and_trail_name_are_trimmed(anonymous_client):
    body = sign_up(anonymous_client, email=" Moss@Example.com ", trailName="  Moss ").json

    assert (body["email"], body["profile"]["trailName"]) == ("moss@example.com", "Moss")


def test_password_is_stored_as_a_scrypt_hash(anonymous_client):
    sign_up(anonymous_client)

    assert db.session.scalar(select(Account.password_hash)).startswith("scrypt:")


@pytest.mark.parametrize("trail_name", ["Zo\u00eb B", "ZO\u00cb B", "Zoe\u0308 B", " Zo\u00eb  B ", "\uff3ao\u00eb B"])
def test_taken_trail_name_creates_no_account(anonymous_client, trail_name):
    create_account("Zo\u00eb B")

    response = sign_up(anonymous_client, trailName=trail_name)

    assert (response.status_code, response.json["fields"]) == (409, {"trailName": "Trail name taken"})
    assert db.session.scalar(select(func.count()).select_from(Account)) == 1


@pytest.mark.parametrize(
    "trail_name",
    ["Ol' Blue\u200b", "Ol' Bl\u00adue", "Ol' Blue\ufe0f", "Ol\u2019 Blue"],
    ids=["zero-width space", "soft hyphen", "variation selector", "typographic apostrophe"],
)
def test_trail_name_that_looks_like_a_taken_one_is_refused(anonymous_client, trail_name):
    create_account("Ol' Blue")

    assert sign_up(anonymous_client, trailName=trail_name).status_code == 409


def test_line_break_in_a_trail_name_becomes_a_space(anonymous_client):
    assert sign_up(anonymous_client, trailName="Two\r\nSpoons").json["profile"]["trailName"] == "Two Spoons"


@pytest.mark.parametrize("trail_name", ["\u200b\u200b", ".."], ids=["invisible", "dot segment"])
def test_trail_name_that_cannot_name_a_page_is_refused(anonymous_client, trail_name):
    assert "trailName" in sign_up(anonymous_client, trailName=trail_name).json["fields"]


def test_taken_email_is_refused_in_any_case(anonymous_client):
    create_account(email="moss@example.com")

    assert sign_up(anonymous_client, email="MOSS@example.com").json["code"] == "email_taken"


@pytest.mark.parametrize(
    ("field", "value"),
    [("trailName", "ab"), ("trailName", "🥾" * 30), ("password", "p" * 8), ("password", "p" * 256)],
    ids=["shortest name", "longest name", "shortest password", "longest password"],
)
def test_value_at_a_limit_is_accepted(anonymous_client, field, value):
    assert sign_up(anonymous_client, **{field: value}).status_code == 201


@pytest.mark.parametrize(
    ("field", "value", "expected_text"),
    [
        ("trailName", " a\0 ", "2"),
        ("trailName", "a" * 31, "30"),
        ("password", "p" * 7, "8"),
        ("password", "p" * 257, "256"),
        ("email", "moss.example.com", "@"),
    ],
    ids=["short name", "long name", "short password", "long password", "invalid email"],
)
def test_value_past_a_limit_is_refused_with_the_field_and_the_limit(anonymous_client, field, value, expected_text):
    response = sign_up(anonymous_client, **{field: value})

    assert response.status_code == 422
    assert expected_text in response.json["fields"][field]
