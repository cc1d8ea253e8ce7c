from datetime import datetime
from uuid import UUID

from sqlalchemy import Index, Text, false, func, text
from sqlalchemy.orm import Mapped, mapped_column

from jalon.enums import Role
from jalon.models import Base, BigInt
from jalon.schemas import Language


class User(Base):
    __tablename__ = "users"
    __table_args__ = (Index("ix_users_stale", "id", postgresql_where=text("verdict_stale")),)

    id: Mapped[UUID] = mapped_column(primary_key=True, server_default=func.gen_random_uuid())
    email: Mapped[str] = mapped_column(unique=True)
    role: Mapped[Role] = mapped_column(Text, server_default="student")
    # The language of the latest sign-in. The profile's language, once chosen, takes precedence.
    language: Mapped[Language] = mapped_column(Text, server_default="fr")
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())
    # The highest server_version of this user's records. It changes only under this row's lock.
    sync_cursor: Mapped[BigInt] = mapped_column(server_default="0")
    sync_epoch: Mapped[UUID] = mapped_column(server_default=func.gen_random_uuid())
    # Records and tombstones that devices have pushed.
    record_count: Mapped[int] = mapped_column(server_default="0")
    verdict_stale: Mapped[bool] = mapped_column(server_default=false())


class DeletedAccount(Base):
    """The tombstone of an account. A device that holds this id erases its local data."""

    __tablename__ = "deleted_accounts"

    id: Mapped[UUID] = mapped_column(primary_key=True)
