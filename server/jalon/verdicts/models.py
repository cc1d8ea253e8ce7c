from datetime import date
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from jalon.models import Base, BigInt


class VerdictCheckRow(Base):
    """The rule set and date of a user's last computation, whether or not it stored a verdict."""

    __tablename__ = "verdict_checks"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    rule_set_version: Mapped[int]
    checked_on: Mapped[date]


class StatusEmailRow(Base):
    """An outbox entry: inserted with the verdict, deleted once the e-mail is sent."""

    __tablename__ = "status_emails"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    rule_set_version: Mapped[int] = mapped_column(primary_key=True)
    previous_rule_set_version: Mapped[int]
    previous_status: Mapped[str]
    status: Mapped[str]
    attempt_count: Mapped[int]
    next_attempt_at: Mapped[BigInt] = mapped_column(index=True)


class ImpactPreviewRow(Base):
    """The progress of a maintainer's latest preview. `last_user_id` is its keyset cursor."""

    __tablename__ = "impact_previews"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    id: Mapped[UUID] = mapped_column(unique=True)
    base_version: Mapped[int]
    content: Mapped[dict[str, Any]] = mapped_column(JSONB)
    last_user_id: Mapped[UUID]
    is_finished: Mapped[bool]
    total_count: Mapped[int]
    outcome_counts: Mapped[dict[str, int]] = mapped_column(JSONB)
