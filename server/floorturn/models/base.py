"""The declarative base and column helpers."""

from datetime import datetime
from enum import StrEnum
from typing import Annotated, Any, ClassVar
from uuid import UUID

from sqlalchemy import DateTime, Enum, ForeignKey, MetaData, Text, Uuid
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import DeclarativeBase, MappedAsDataclass, mapped_column


def list_enum_values(enum_class: type[StrEnum]) -> list[str]:
    return [member.value for member in enum_class]


class Base(MappedAsDataclass, DeclarativeBase, kw_only=True, eq=False):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    # Any: SQLAlchemy's own annotation of this attribute.
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        str: Text,
        datetime: DateTime(timezone=True),
        list[str]: ARRAY(Text, dimensions=1),
        list[UUID]: ARRAY(Uuid, dimensions=1),
        StrEnum: Enum(StrEnum, native_enum=False, length=32, values_callable=list_enum_values),
    }


def build_foreign_key(column_name: str) -> ForeignKey:
    """Deferred, so that rows added in one flush can reference each other in any order."""
    return ForeignKey(column_name, deferrable=True, initially="DEFERRED")


OrganizationId = Annotated[UUID, mapped_column(build_foreign_key("organizations.id"))]
StoreId = Annotated[UUID, mapped_column(build_foreign_key("stores.id"))]
UserId = Annotated[UUID, mapped_column(build_foreign_key("users.id"))]
UpId = Annotated[UUID, mapped_column(build_foreign_key("ups.id"))]
