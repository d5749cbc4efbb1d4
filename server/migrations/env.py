from typing import Literal

from alembic import context
from alembic.autogenerate.api import AutogenContext
from sqlalchemy import Enum

from blazebook.database import AwareDateTime, Base
from blazebook.extensions import db


def render_column_type(kind: str, item: object, _context: AutogenContext) -> str | Literal[False]:
    """Render the application's column types as plain SQLAlchemy types, so that migrations import no models."""
    if kind == "type" and isinstance(item, AwareDateTime):
        return "sa.DateTime(timezone=True)"
    if kind == "type" and isinstance(item, Enum):
        return f"sa.String({item.length})"
    return False


with db.engine.connect() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata, render_item=render_column_type)
    with context.begin_transaction():
        context.run_migrations()
