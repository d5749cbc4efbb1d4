from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import REAL, Double, Index
from sqlalchemy.orm import Mapped, mapped_column

from blazebook.accounts.models import LocationVisibility
from blazebook.database import AccountId, Base


class LocationPing(Base):
    """The phone chooses `id`, so it is unique per account: no account can occupy or probe another's."""

    __tablename__ = "location_pings"
    # `visibility` precedes the time, so that a probe for a visible ping scans no hidden ones.
    __table_args__ = (Index(None, "user_id", "visibility", "recorded_at"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[AccountId] = mapped_column(primary_key=True)
    lat: Mapped[float] = mapped_column(Double)
    lng: Mapped[float] = mapped_column(Double)
    recorded_at: Mapped[datetime]
    accuracy_m: Mapped[float] = mapped_column(REAL)
    visibility: Mapped[LocationVisibility]
