from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import BigInteger
from sqlalchemy.orm import Mapped, mapped_column

from blazebook.clock import get_current_time
from blazebook.database import AccountId, Base


class ExportStatus(StrEnum):
    PENDING = "pending"
    READY = "ready"
    FAILED = "failed"


class DataExport(Base):
    __tablename__ = "data_exports"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    owner_id: Mapped[AccountId] = mapped_column(unique=True)
    status: Mapped[ExportStatus] = mapped_column(default=ExportStatus.PENDING)
    requested_at: Mapped[datetime] = mapped_column(default=get_current_time)
    expires_at: Mapped[datetime]
    size_bytes: Mapped[int | None] = mapped_column(BigInteger)

    @property
    def is_expired(self) -> bool:
        return self.expires_at <= get_current_time()
