from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import Index, text
from sqlalchemy.orm import Mapped, mapped_column

from blazebook.clock import get_current_time
from blazebook.database import AccountId, Base


class SyncedRecord(Base):
    """The columns of every row that phones push and pull."""

    __abstract__ = True

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4, sort_order=-2)
    owner_id: Mapped[AccountId] = mapped_column(sort_order=-1)
    # Set by the phone; decides conflicts.
    updated_at: Mapped[datetime] = mapped_column(default=get_current_time)
    deleted_at: Mapped[datetime | None]
    # Set by the server, strictly increasing within an account; the sync cursor compares with it.
    changed_at: Mapped[datetime]
    # Set while a deleted row can still be restored.
    erasure_due_at: Mapped[datetime | None]

    @property
    def is_erased(self) -> bool:
        return self.deleted_at is not None and self.erasure_due_at is None


def create_sync_indexes() -> tuple[Index, Index]:
    return (
        Index(None, "owner_id", "changed_at"),
        Index(None, "erasure_due_at", postgresql_where=text("erasure_due_at IS NOT NULL")),
    )
