from datetime import datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import ForeignKey, Index, Text, func
from sqlalchemy.orm import Mapped, mapped_column

from jalon.models import Base, BigInt
from jalon.schemas import Language

SignInEventKind = Literal["code_sent", "failure"]


class SignInCode(Base):
    """The latest code mailed to an address."""

    __tablename__ = "sign_in_codes"

    email: Mapped[str] = mapped_column(primary_key=True)
    code_hash: Mapped[str]
    language: Mapped[Language] = mapped_column(Text)
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime]


class SignInEvent(Base):
    """What the rate limits count."""

    __tablename__ = "sign_in_events"
    __table_args__ = (Index(None, "email", "created_at"), Index(None, "ip_address", "created_at"))

    id: Mapped[BigInt] = mapped_column(primary_key=True)
    kind: Mapped[SignInEventKind] = mapped_column(Text)
    email: Mapped[str]
    ip_address: Mapped[str]
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())


class AuthSession(Base):
    __tablename__ = "auth_sessions"

    id: Mapped[UUID] = mapped_column(primary_key=True, server_default=func.gen_random_uuid())
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    last_used_at: Mapped[datetime] = mapped_column(server_default=func.now())
