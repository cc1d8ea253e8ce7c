from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from jalon.models import Base, BigInt


class Tombstone(Base):
    """A deleted record. A record stands either here or in its typed table, never in both."""

    __tablename__ = "tombstones"
    __table_args__ = (Index(None, "user_id", "server_version"),)

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    id: Mapped[UUID] = mapped_column(primary_key=True)
    type: Mapped[str] = mapped_column(primary_key=True)
    updated_at: Mapped[BigInt]
    server_version: Mapped[BigInt]
