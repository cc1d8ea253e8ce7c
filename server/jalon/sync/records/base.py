"""What every record type has in common."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import ForeignKey, ForeignKeyConstraint, Index, PrimaryKeyConstraint
from sqlalchemy.orm import Mapped, declared_attr, mapped_column
from sqlalchemy.schema import SchemaItem

from jalon.models import Base, BigInt
from jalon.schemas import Instant, Schema


class BaseChange(Schema):
    """A subclass narrows `type` to a literal and `data` to its schema; null is the tombstone."""

    type: str
    id: UUID
    updated_at: Instant
    data: Schema | None


class RecordRow(Base):
    """A subclass adds one column per field of its schema, under the same name."""

    __abstract__ = True

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    id: Mapped[UUID]
    updated_at: Mapped[BigInt]
    server_version: Mapped[BigInt]

    @classmethod
    def list_parent_constraints(cls) -> tuple[SchemaItem, ...]:
        return ()

    @declared_attr.directive
    @classmethod
    def __table_args__(cls) -> tuple[SchemaItem, ...]:
        return (
            PrimaryKeyConstraint("user_id", "id"),
            Index(None, "user_id", "server_version"),
            *cls.list_parent_constraints(),
        )


def reference_parent(column_name: str, parent_table_name: str) -> tuple[SchemaItem, ...]:
    """The key includes user_id, so that a record cannot attach to another user's."""
    return (
        ForeignKeyConstraint(
            ["user_id", column_name],
            [f"{parent_table_name}.user_id", f"{parent_table_name}.id"],
            ondelete="CASCADE",
        ),
        Index(None, "user_id", column_name),
    )


@dataclass(frozen=True)
class Parent:
    type_name: str
    field_name: str


@dataclass(frozen=True)
class RecordType:
    name: str
    row_class: type[RecordRow]
    parent: Parent | None = None
    is_pull_only: bool = False
    affects_verdict: bool = False
