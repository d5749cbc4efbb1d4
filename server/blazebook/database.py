"""The declarative base and the column types that all models share."""

from datetime import datetime
from decimal import Decimal
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from sqlalchemy import DateTime, Dialect, Enum, ForeignKey, MetaData, Numeric, Text, TypeDecorator
from sqlalchemy.orm import DeclarativeBase, mapped_column


class AwareDateTime(TypeDecorator[datetime]):
    impl = DateTime(timezone=True)
    cache_ok = True

    def process_bind_param(self, value: datetime | None, dialect: Dialect) -> datetime | None:
        if value is not None and value.tzinfo is None:
            raise ValueError(f"value ({value.isoformat()}) must have a time zone")
        return value


def list_enum_values(enum_class: type[StrEnum]) -> list[str]:
    return [member.value for member in enum_class]


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map = {  # noqa: RUF012 (SQLAlchemy declares this class variable)
        str: Text,
        datetime: AwareDateTime,
        Decimal: Numeric(8, 2),
        StrEnum: Enum(StrEnum, native_enum=False, length=32, values_callable=list_enum_values),
    }


# Account deletion relies on every reference to an account cascading.
AccountId = Annotated[UUID, mapped_column(ForeignKey("accounts.id", ondelete="CASCADE"))]
