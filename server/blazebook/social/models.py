from datetime import datetime

from sqlalchemy import CheckConstraint, Index
from sqlalchemy.orm import Mapped, mapped_column

from blazebook.accounts.models import Profile
from blazebook.clock import get_current_time
from blazebook.database import AccountId, Base


class Follow(Base):
    __tablename__ = "follows"
    __table_args__ = (CheckConstraint("follower_id <> followee_id", name="distinct_accounts"),)

    follower_id: Mapped[AccountId] = mapped_column(primary_key=True)
    followee_id: Mapped[AccountId] = mapped_column(primary_key=True, index=True)
    # Set by the follower; it shows the follower's data to the followee, and gives the follower nothing.
    is_tramily: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)


class Block(Base):
    __tablename__ = "blocks"
    __table_args__ = (CheckConstraint("blocker_id <> blocked_id", name="distinct_accounts"),)

    blocker_id: Mapped[AccountId] = mapped_column(primary_key=True)
    blocked_id: Mapped[AccountId] = mapped_column(primary_key=True, index=True)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)


# Serves the substring search by trail name.
Index(
    None,
    Profile.trail_name_search_key,
    postgresql_using="gin",
    postgresql_ops={"trail_name_search_key": "gin_trgm_ops"},
)
