from datetime import date, datetime
from uuid import UUID, uuid4

from sqlalchemy.orm import Mapped, mapped_column, relationship

from blazebook.accounts.models import Account
from blazebook.clock import get_current_time
from blazebook.config import get_settings
from blazebook.database import AccountId, Base


class ShareLink(Base):
    __tablename__ = "share_links"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    owner_id: Mapped[AccountId] = mapped_column(index=True)
    token: Mapped[str] = mapped_column(unique=True)
    label: Mapped[str]
    includes_journal: Mapped[bool] = mapped_column(default=False)
    expires_at: Mapped[datetime | None]
    # The last date on which the link works, in the time zone that the owner had when setting it.
    expires_on: Mapped[date | None]
    revoked_at: Mapped[datetime | None]
    last_opened_at: Mapped[datetime | None]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)

    owner: Mapped[Account] = relationship()

    @property
    def is_expired(self) -> bool:
        return self.expires_at is not None and self.expires_at <= get_current_time()

    @property
    def url(self) -> str:
        return f"{get_settings().public_url}/s/{self.token}"
