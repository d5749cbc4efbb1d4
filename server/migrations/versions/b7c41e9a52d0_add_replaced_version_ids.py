"""Add the replaced versions of day logs"""

import sqlalchemy as sa
from alembic import op

revision = "b7c41e9a52d0"
down_revision = "0002"


def upgrade() -> None:
    op.add_column("day_logs", sa.Column("replaced_version_ids", sa.ARRAY(sa.Uuid()), nullable=True))


def downgrade() -> None:
    op.drop_column("day_logs", "replaced_version_ids")
