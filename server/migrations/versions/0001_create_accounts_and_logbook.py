"""Create accounts and logbook"""

import sqlalchemy as sa
from alembic import op

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "account_tombstones",
        sa.Column("account_id_digest", sa.LargeBinary(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("account_id_digest", name=op.f("pk_account_tombstones")),
    )
    op.create_table(
        "accounts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("password_hash", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("last_changed_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("last_heard_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_accounts")),
        sa.UniqueConstraint("email", name=op.f("uq_accounts_email")),
    )
    op.create_index(
        op.f("ix_accounts_deleted_at"),
        "accounts",
        ["deleted_at"],
        unique=False,
        postgresql_where=sa.text("deleted_at IS NOT NULL"),
    )
    op.create_table(
        "auth_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("renewed_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["account_id"], ["accounts.id"], name=op.f("fk_auth_sessions_account_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_auth_sessions")),
    )
    op.create_index(op.f("ix_auth_sessions_account_id"), "auth_sessions", ["account_id"], unique=False)
    op.create_table(
        "data_exports",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("status", sa.String(32), nullable=False),
        sa.Column("requested_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("size_bytes", sa.BigInteger(), nullable=True),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["accounts.id"], name=op.f("fk_data_exports_owner_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_data_exports")),
        sa.UniqueConstraint("owner_id", name=op.f("uq_data_exports_owner_id")),
    )
    op.create_table(
        "hikes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("trail_name", sa.Text(), nullable=False),
        sa.Column("direction", sa.String(32), nullable=False),
        sa.Column("status", sa.String(32), nullable=False),
        sa.Column("planned_miles", sa.Numeric(precision=8, scale=2), nullable=True),
        sa.Column("start_date", sa.Date(), nullable=True),
        sa.Column("end_date", sa.Date(), nullable=True),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("changed_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("erasure_due_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["owner_id"], ["accounts.id"], name=op.f("fk_hikes_owner_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_hikes")),
    )
    op.create_index(
        op.f("ix_hikes_erasure_due_at"),
        "hikes",
        ["erasure_due_at"],
        unique=False,
        postgresql_where=sa.text("erasure_due_at IS NOT NULL"),
    )
    op.create_index(op.f("ix_hikes_owner_id_changed_at"), "hikes", ["owner_id", "changed_at"], unique=False)
    op.create_table(
        "privacy_settings",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("profile_visibility", sa.String(32), nullable=False),
        sa.Column("location_visibility", sa.String(32), nullable=False),
        sa.Column("sharing_enabled", sa.Boolean(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("changed_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("erasure_due_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["accounts.id"], name=op.f("fk_privacy_settings_owner_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_privacy_settings")),
    )
    op.create_index(op.f("ix_privacy_settings_owner_id"), "privacy_settings", ["owner_id"], unique=True)
    op.create_table(
        "profiles",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("trail_name", sa.Text(), nullable=False),
        sa.Column("trail_name_key", sa.Text(), nullable=False),
        sa.Column("trail_name_search_key", sa.Text(), nullable=False),
        sa.Column("bio", sa.Text(), nullable=True),
        sa.Column("status_message", sa.Text(), nullable=True),
        sa.Column("avatar_photo_id", sa.Uuid(), nullable=True),
        sa.Column("distance_unit", sa.String(32), nullable=False),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("changed_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("erasure_due_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["owner_id"], ["accounts.id"], name=op.f("fk_profiles_owner_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_profiles")),
        sa.UniqueConstraint("trail_name_key", name=op.f("uq_profiles_trail_name_key")),
    )
    op.create_index(op.f("ix_profiles_owner_id"), "profiles", ["owner_id"], unique=True)
    op.create_table(
        "trail_ghosts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("note", sa.Text(), nullable=True),
        sa.Column("photo_id", sa.Uuid(), nullable=True),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("changed_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("erasure_due_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["accounts.id"], name=op.f("fk_trail_ghosts_owner_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_trail_ghosts")),
    )
    op.create_index(
        op.f("ix_trail_ghosts_erasure_due_at"),
        "trail_ghosts",
        ["erasure_due_at"],
        unique=False,
        postgresql_where=sa.text("erasure_due_at IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_trail_ghosts_owner_id_changed_at"), "trail_ghosts", ["owner_id", "changed_at"], unique=False
    )
    op.create_table(
        "day_logs",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("hike_id", sa.Uuid(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("start_mile", sa.Numeric(precision=8, scale=2), nullable=True),
        sa.Column("end_mile", sa.Numeric(precision=8, scale=2), nullable=True),
        sa.Column("miles", sa.Numeric(precision=8, scale=2), nullable=False),
        sa.Column("notes", sa.Text(), nullable=False),
        sa.Column("camp_name", sa.Text(), nullable=True),
        sa.Column("is_descending", sa.Boolean(), nullable=False),
        sa.Column("is_estimated", sa.Boolean(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("changed_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("erasure_due_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["hike_id"], ["hikes.id"], name=op.f("fk_day_logs_hike_id"), ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["owner_id"], ["accounts.id"], name=op.f("fk_day_logs_owner_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_day_logs")),
    )
    op.create_index(
        op.f("ix_day_logs_erasure_due_at"),
        "day_logs",
        ["erasure_due_at"],
        unique=False,
        postgresql_where=sa.text("erasure_due_at IS NOT NULL"),
    )
    op.create_index(op.f("ix_day_logs_hike_id_date"), "day_logs", ["hike_id", "date"], unique=False)
    op.create_index(op.f("ix_day_logs_owner_id_changed_at"), "day_logs", ["owner_id", "changed_at"], unique=False)
    op.create_index(op.f("ix_day_logs_owner_id_date"), "day_logs", ["owner_id", "date"], unique=False)
    op.create_table(
        "sections",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("hike_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("miles", sa.Numeric(precision=8, scale=2), nullable=False),
        sa.Column("completed", sa.Boolean(), nullable=False),
        sa.Column("completed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("sort_index", sa.Integer(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("changed_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("erasure_due_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["hike_id"], ["hikes.id"], name=op.f("fk_sections_hike_id"), ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["owner_id"], ["accounts.id"], name=op.f("fk_sections_owner_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sections")),
    )
    op.create_index(
        op.f("ix_sections_erasure_due_at"),
        "sections",
        ["erasure_due_at"],
        unique=False,
        postgresql_where=sa.text("erasure_due_at IS NOT NULL"),
    )
    op.create_index(op.f("ix_sections_hike_id"), "sections", ["hike_id"], unique=False)
    op.create_index(op.f("ix_sections_owner_id_changed_at"), "sections", ["owner_id", "changed_at"], unique=False)
    op.create_table(
        "conflict_copies",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("day_log_id", sa.Uuid(), nullable=False),
        sa.Column("notes", sa.Text(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("changed_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("erasure_due_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["day_log_id"], ["day_logs.id"], name=op.f("fk_conflict_copies_day_log_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["accounts.id"], name=op.f("fk_conflict_copies_owner_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_conflict_copies")),
    )
    op.create_index(op.f("ix_conflict_copies_day_log_id"), "conflict_copies", ["day_log_id"], unique=False)
    op.create_index(
        op.f("ix_conflict_copies_erasure_due_at"),
        "conflict_copies",
        ["erasure_due_at"],
        unique=False,
        postgresql_where=sa.text("erasure_due_at IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_conflict_copies_owner_id_changed_at"), "conflict_copies", ["owner_id", "changed_at"], unique=False
    )
    op.create_table(
        "milestones",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("kind", sa.String(32), nullable=False),
        sa.Column("hike_id", sa.Uuid(), nullable=True),
        sa.Column("section_id", sa.Uuid(), nullable=True),
        sa.Column("achieved_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("changed_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("erasure_due_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["hike_id"], ["hikes.id"], name=op.f("fk_milestones_hike_id"), ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["owner_id"], ["accounts.id"], name=op.f("fk_milestones_owner_id"), ondelete="CASCADE"),
        sa.ForeignKeyConstraint(
            ["section_id"], ["sections.id"], name=op.f("fk_milestones_section_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", "owner_id", name=op.f("pk_milestones")),
    )
    op.create_index(
        op.f("ix_milestones_erasure_due_at"),
        "milestones",
        ["erasure_due_at"],
        unique=False,
        postgresql_where=sa.text("erasure_due_at IS NOT NULL"),
    )
    op.create_index(op.f("ix_milestones_hike_id"), "milestones", ["hike_id"], unique=False)
    op.create_index(op.f("ix_milestones_owner_id_changed_at"), "milestones", ["owner_id", "changed_at"], unique=False)
    op.create_index(op.f("ix_milestones_section_id"), "milestones", ["section_id"], unique=False)
    op.create_table(
        "photos",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("day_log_id", sa.Uuid(), nullable=True),
        sa.Column("ghost_id", sa.Uuid(), nullable=True),
        sa.Column("width", sa.Integer(), nullable=False),
        sa.Column("height", sa.Integer(), nullable=False),
        sa.Column("sort_index", sa.Integer(), nullable=False),
        sa.Column("remote_key", sa.Text(), nullable=True),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("changed_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("erasure_due_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["day_log_id"], ["day_logs.id"], name=op.f("fk_photos_day_log_id"), ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["ghost_id"], ["trail_ghosts.id"], name=op.f("fk_photos_ghost_id"), ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["owner_id"], ["accounts.id"], name=op.f("fk_photos_owner_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_photos")),
    )
    op.create_index(op.f("ix_photos_day_log_id"), "photos", ["day_log_id"], unique=False)
    op.create_index(
        op.f("ix_photos_erasure_due_at"),
        "photos",
        ["erasure_due_at"],
        unique=False,
        postgresql_where=sa.text("erasure_due_at IS NOT NULL"),
    )
    op.create_index(op.f("ix_photos_ghost_id"), "photos", ["ghost_id"], unique=False)
    op.create_index(op.f("ix_photos_owner_id_changed_at"), "photos", ["owner_id", "changed_at"], unique=False)


def downgrade() -> None:
    op.drop_index(op.f("ix_photos_owner_id_changed_at"), table_name="photos")
    op.drop_index(op.f("ix_photos_ghost_id"), table_name="photos")
    op.drop_index(
        op.f("ix_photos_erasure_due_at"), table_name="photos", postgresql_where=sa.text("erasure_due_at IS NOT NULL")
    )
    op.drop_index(op.f("ix_photos_day_log_id"), table_name="photos")
    op.drop_table("photos")
    op.drop_index(op.f("ix_milestones_section_id"), table_name="milestones")
    op.drop_index(op.f("ix_milestones_owner_id_changed_at"), table_name="milestones")
    op.drop_index(op.f("ix_milestones_hike_id"), table_name="milestones")
    op.drop_index(
        op.f("ix_milestones_erasure_due_at"),
        table_name="milestones",
        postgresql_where=sa.text("erasure_due_at IS NOT NULL"),
    )
    op.drop_table("milestones")
    op.drop_index(op.f("ix_conflict_copies_owner_id_changed_at"), table_name="conflict_copies")
    op.drop_index(
        op.f("ix_conflict_copies_erasure_due_at"),
        table_name="conflict_copies",
        postgresql_where=sa.text("erasure_due_at IS NOT NULL"),
    )
    op.drop_index(op.f("ix_conflict_copies_day_log_id"), table_name="conflict_copies")
    op.drop_table("conflict_copies")
    op.drop_index(op.f("ix_sections_owner_id_changed_at"), table_name="sections")
    op.drop_index(op.f("ix_sections_hike_id"), table_name="sections")
    op.drop_index(
        op.f("ix_sections_erasure_due_at"),
        table_name="sections",
        postgresql_where=sa.text("erasure_due_at IS NOT NULL"),
    )
    op.drop_table("sections")
    op.drop_index(op.f("ix_day_logs_owner_id_date"), table_name="day_logs")
    op.drop_index(op.f("ix_day_logs_owner_id_changed_at"), table_name="day_logs")
    op.drop_index(op.f("ix_day_logs_hike_id_date"), table_name="day_logs")
    op.drop_index(
        op.f("ix_day_logs_erasure_due_at"),
        table_name="day_logs",
        postgresql_where=sa.text("erasure_due_at IS NOT NULL"),
    )
    op.drop_table("day_logs")
    op.drop_index(op.f("ix_trail_ghosts_owner_id_changed_at"), table_name="trail_ghosts")
    op.drop_index(
        op.f("ix_trail_ghosts_erasure_due_at"),
        table_name="trail_ghosts",
        postgresql_where=sa.text("erasure_due_at IS NOT NULL"),
    )
    op.drop_table("trail_ghosts")
    op.drop_index(op.f("ix_profiles_owner_id"), table_name="profiles")
    op.drop_table("profiles")
    op.drop_index(op.f("ix_privacy_settings_owner_id"), table_name="privacy_settings")
    op.drop_table("privacy_settings")
    op.drop_index(op.f("ix_hikes_owner_id_changed_at"), table_name="hikes")
    op.drop_index(
        op.f("ix_hikes_erasure_due_at"), table_name="hikes", postgresql_where=sa.text("erasure_due_at IS NOT NULL")
    )
    op.drop_table("hikes")
    op.drop_table("data_exports")
    op.drop_index(op.f("ix_auth_sessions_account_id"), table_name="auth_sessions")
    op.drop_table("auth_sessions")
    op.drop_index(
        op.f("ix_accounts_deleted_at"), table_name="accounts", postgresql_where=sa.text("deleted_at IS NOT NULL")
    )
    op.drop_table("accounts")
    op.drop_table("account_tombstones")
