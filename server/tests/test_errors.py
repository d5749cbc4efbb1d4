import pytest
from sqlalchemy import text
from sqlalchemy.exc import DataError

from blazebook.exports import service
from blazebook.extensions import db


@pytest.fixture
def failing_download(monkeypatch):
    def raise_error(_token):
        raise RuntimeError("internal detail")

    monkeypatch.setattr(service, "find_downloadable_export", raise_error)


def test_unknown_path_gets_the_error_body(anonymous_client):
    assert anonymous_client.get("/unknown").json["code"] == "not_found"


def test_browser_gets_an_error_page(anonymous_client):
    assert anonymous_client.get("/unknown", headers={"Accept": "text/html"}).mimetype == "text/html"


def test_wrong_method_lists_the_allowed_methods(anonymous_client):
    assert "GET" in anonymous_client.post("/health").allow


def test_oversized_body_is_refused_with_the_limit(anonymous_client):
    response = anonymous_client.post("/auth/signin", json={"email": "a" * 100_000})

    assert (response.status_code, response.json["message"]) == (413, "body: must be at most 65536 bytes")


def test_unexpected_error_hides_its_detail(anonymous_client, failing_download):
    response = anonymous_client.get("/downloads/secret-token")

    assert response.json["code"] == "internal_error"
    assert "internal detail" not in response.text


def test_log_of_an_unexpected_error_omits_the_token(anonymous_client, failing_download, caplog):
    anonymous_client.get("/downloads/secret-token")

    assert "internal detail" in caplog.text
    assert "secret-token" not in caplog.text


def test_database_error_omits_the_parameters():
    with pytest.raises(DataError) as raised:
        db.session.execute(text("SELECT :latitude / 0"), {"latitude": 35.5628})

    assert "35.5628" not in str(raised.value)
