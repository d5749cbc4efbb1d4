import os

import pytest
from pydantic import ValidationError

from blazebook.config import Settings
from dev.settings import DevSettings


def test_production_settings_name_every_missing_variable(monkeypatch):
    monkeypatch.setattr(os, "environ", {})

    with pytest.raises(ValidationError) as raised:
        Settings()

    assert {error["loc"][0] for error in raised.value.errors()} == {
        "database_url",
        "redis_url",
        "secret_key",
        "media_directory",
        "public_url",
        "mail_server",
        "mail_default_sender",
    }


def test_short_secret_key_is_refused():
    with pytest.raises(ValidationError, match="at least 32"):
        Settings(secret_key="short")


@pytest.mark.parametrize("scheme", ["postgres", "postgresql", "postgresql+psycopg"])
def test_database_url_uses_psycopg(scheme):
    assert DevSettings(database_url=f"{scheme}://host/name").database_url == "postgresql+psycopg://host/name"


def test_every_sweep_is_scheduled(app):
    assert set(app.extensions["celery"].conf.beat_schedule) >= {
        "blazebook.accounts.tasks.erase_deleted_accounts",
        "blazebook.exports.tasks.expire_data_exports",
        "blazebook.sync.tasks.expire_recently_deleted",
    }
