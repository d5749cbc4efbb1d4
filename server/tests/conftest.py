"""Each pytest process has its own database, media directory and Redis key prefix."""

import shutil
from datetime import UTC, datetime
from uuid import uuid4

import flask_migrate
import pytest
import time_machine
from flask.testing import FlaskClient
from sqlalchemy import delete, event

from blazebook.accounts.models import Account, AccountTombstone
from blazebook.app import create_app
from blazebook.extensions import db, limiter
from dev import services
from dev.settings import DevSettings
from tests import builders


class IsolatedClient(FlaskClient):
    """Gives each request its own application context and database session, as a real server does."""

    def open(self, *args, **kwargs):
        db.session.commit()
        with self.application.app_context():
            response = super().open(*args, **{"buffered": True, **kwargs})
        db.session.expire_all()
        return response


@pytest.fixture(scope="session")
def settings(tmp_path_factory):
    name = f"blazebook_test_{uuid4().hex}"
    settings = DevSettings(
        database_url=services.replace_database_name(DevSettings().database_url, name),
        redis_key_prefix=name,
        media_directory=tmp_path_factory.mktemp("media"),
        public_url="https://blazebook.test",
        rate_limits_enabled=True,
    )
    services.check_redis(settings)
    services.create_database(settings)
    with services.connect_to_maintenance_database(settings) as connection:
        connection.execute(f"ALTER DATABASE {name} SET synchronous_commit = off")
    yield settings
    services.drop_database(settings)
    services.delete_redis_keys(settings)


@pytest.fixture(scope="session")
def app(settings):
    # Flask-SocketIO's test client requires a server without a message queue.
    app = create_app(settings, socket_options={"async_mode": "threading", "message_queue": None})
    app.test_client_class = IsolatedClient
    app.extensions["celery"].conf.update(task_always_eager=True, task_eager_propagates=True)
    limiter.enabled = False
    with app.app_context():
        flask_migrate.upgrade()
    return app


@pytest.fixture(autouse=True)
def app_context(app, settings):
    with app.app_context():
        yield
        db.session.rollback()
        # Every other table cascades from the accounts.
        db.session.execute(delete(Account))
        db.session.execute(delete(AccountTombstone))
        db.session.commit()
    shutil.rmtree(settings.media_directory, ignore_errors=True)


@pytest.fixture(autouse=True)
def sent_mail(app, monkeypatch):
    messages = []
    monkeypatch.setitem(app.extensions, "send_mail", messages.append)
    return messages


@pytest.fixture
def anonymous_client(app):
    return app.test_client()


@pytest.fixture
def account():
    return builders.create_account()


@pytest.fixture
def client(account):
    """A client that is signed in as `account`."""
    return builders.create_client(account)


@pytest.fixture
def clock():
    """Stops the clock; move it with `clock.shift(timedelta)` or `clock.move_to(datetime)`."""
    with time_machine.travel(datetime.now(UTC).replace(microsecond=0), tick=False) as traveller:
        yield traveller


@pytest.fixture
def sql_statements():
    """The SQL statements executed so far; clear the list before the call under test."""
    statements = []

    def record_statement(_connection, _cursor, statement, *_arguments):
        statements.append(statement)

    event.listen(db.engine, "before_cursor_execute", record_statement)
    yield statements
    event.remove(db.engine, "before_cursor_execute", record_statement)
