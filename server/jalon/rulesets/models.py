from typing import Any

from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from jalon.models import Base, BigInt


class RuleSetRow(Base):
    """One published version. Rows are only ever inserted, and the highest version is active."""

    __tablename__ = "rule_sets"

    version: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    content: Mapped[dict[str, Any]] = mapped_column(JSONB)
    change_note: Mapped[dict[str, str]] = mapped_column(JSONB)
    published_at: Mapped[BigInt]
