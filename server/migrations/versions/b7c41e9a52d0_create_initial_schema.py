"""Create the initial schema"""

import sqlalchemy as sa
from alembic import op

revision = "b7c41e9a52d0"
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
    op.create_index(op.f("ix_auth_sessions_account_id"), "auth_sessions", ["account_id"])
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
        postgresql_where=sa.text("erasure_due_at IS NOT NULL"),
    )
    op.create_index(op.f("ix_hikes_owner_id_changed_at"), "hikes", ["owner_id", "changed_at"])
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
        postgresql_where=sa.text("erasure_due_at IS NOT NULL"),
    )
    op.create_index(op.f("ix_trail_ghosts_owner_id_changed_at"), "trail_ghosts", ["owner_id", "changed_at"])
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
        sa.Column("replaced_version_ids", sa.ARRAY(sa.Uuid()), nullable=True),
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
        postgresql_where=sa.text("erasure_due_at IS NOT NULL"),
    )
    op.create_index(op.f("ix_day_logs_hike_id_date"), "day_logs", ["hike_id", "date"])
    op.create_index(op.f("ix_day_logs_owner_id_changed_at"), "day_logs", ["owner_id", "changed_at"])
    op.create_index(op.f("ix_day_logs_owner_id_date"), "day_logs", ["owner_id", "date"])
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
        postgresql_where=sa.text("erasure_due_at IS NOT NULL"),
    )
    op.create_index(op.f("ix_sections_hike_id"), "sections", ["hike_id"])
    op.create_index(op.f("ix_sections_owner_id_changed_at"), "sections", ["owner_id", "changed_at"])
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
    op.create_index(op.f("ix_conflict_copies_day_log_id"), "conflict_copies", ["day_log_id"])
    op.create_index(
        op.f("ix_conflict_copies_erasure_due_at"),
        "conflict_copies",
        ["erasure_due_at"],
        postgresql_where=sa.text("erasure_due_at IS NOT NULL"),
    )
    op.create_index(op.f("ix_conflict_copies_owner_id_changed_at"), "conflict_copies", ["owner_id", "changed_at"])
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
        postgresql_where=sa.text("erasure_due_at IS NOT NULL"),
    )
    op.create_index(op.f("ix_milestones_hike_id"), "milestones", ["hike_id"])
    op.create_index(op.f("ix_milestones_owner_id_changed_at"), "milestones", ["owner_id", "changed_at"])
    op.create_index(op.f("ix_milestones_section_id"), "milestones", ["section_id"])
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
    op.create_index(op.f("ix_photos_day_log_id"), "photos", ["day_log_id"])
    op.create_index(
        op.f("ix_photos_erasure_due_at"),
        "photos",
        ["erasure_due_at"],
        postgresql_where=sa.text("erasure_due_at IS NOT NULL"),
    )
    op.create_index(op.f("ix_photos_ghost_id"), "photos", ["ghost_id"])
    op.create_index(op.f("ix_photos_owner_id_changed_at"), "photos", ["owner_id", "changed_at"])
    op.create_table(
        "blocks",
        sa.Column("blocker_id", sa.Uuid(), nullable=False),
        sa.Column("blocked_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("blocker_id <> blocked_id", name=op.f("ck_blocks_distinct_accounts")),
        sa.ForeignKeyConstraint(["blocked_id"], ["accounts.id"], name=op.f("fk_blocks_blocked_id"), ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["blocker_id"], ["accounts.id"], name=op.f("fk_blocks_blocker_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("blocker_id", "blocked_id", name=op.f("pk_blocks")),
    )
    op.create_index(op.f("ix_blocks_blocked_id"), "blocks", ["blocked_id"])
    op.create_table(
        "follows",
        sa.Column("follower_id", sa.Uuid(), nullable=False),
        sa.Column("followee_id", sa.Uuid(), nullable=False),
        sa.Column("is_tramily", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("follower_id <> followee_id", name=op.f("ck_follows_distinct_accounts")),
        sa.ForeignKeyConstraint(
            ["followee_id"], ["accounts.id"], name=op.f("fk_follows_followee_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["follower_id"], ["accounts.id"], name=op.f("fk_follows_follower_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("follower_id", "followee_id", name=op.f("pk_follows")),
    )
    op.create_index(op.f("ix_follows_followee_id"), "follows", ["followee_id"])
    op.create_table(
        "location_pings",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("recorded_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("accuracy_m", sa.REAL(), nullable=False),
        sa.Column("visibility", sa.String(32), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["accounts.id"], name=op.f("fk_location_pings_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", "user_id", name=op.f("pk_location_pings")),
    )
    op.create_index(
        op.f("ix_location_pings_user_id_visibility_recorded_at"),
        "location_pings",
        ["user_id", "visibility", "recorded_at"],
    )
    op.create_table(
        "share_links",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("token", sa.Text(), nullable=False),
        sa.Column("label", sa.Text(), nullable=False),
        sa.Column("includes_journal", sa.Boolean(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("expires_on", sa.Date(), nullable=True),
        sa.Column("revoked_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("last_opened_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["accounts.id"], name=op.f("fk_share_links_owner_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_share_links")),
        sa.UniqueConstraint("token", name=op.f("uq_share_links_token")),
    )
    op.create_index(op.f("ix_share_links_owner_id"), "share_links", ["owner_id"])
    op.execute("CREATE EXTENSION IF NOT EXISTS pg_trgm")
    op.create_index(
        op.f("ix_profiles_trail_name_search_key"),
        "profiles",
        ["trail_name_search_key"],
        postgresql_using="gin",
        postgresql_ops={"trail_name_search_key": "gin_trgm_ops"},
    )


def downgrade() -> None:
    op.drop_table("share_links")
    op.drop_table("location_pings")
    op.drop_table("follows")
    op.drop_table("blocks")
    op.drop_table("photos")
    op.drop_table("milestones")
    op.drop_table("conflict_copies")
    op.drop_table("sections")
    op.drop_table("day_logs")
    op.drop_table("trail_ghosts")
    op.drop_table("profiles")
    op.drop_table("privacy_settings")
    op.drop_table("hikes")
    op.drop_table("data_exports")
    op.drop_table("auth_sessions")
    op.drop_table("accounts")
    op.drop_table("account_tombstones")
