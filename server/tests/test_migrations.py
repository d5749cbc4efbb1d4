import flask_migrate
from sqlalchemy import inspect

from blazebook.database import Base
from blazebook.extensions import db


def test_migrations_can_be_reverted_and_applied_again():
    flask_migrate.downgrade(revision="base")
    reverted_table_names = inspect(db.engine).get_table_names()
    flask_migrate.upgrade()
    # Prepared statements of pooled connections refer to the dropped tables.
    db.engine.dispose()

    assert reverted_table_names == ["alembic_version"]
    assert set(inspect(db.engine).get_table_names()) >= set(Base.metadata.tables)
