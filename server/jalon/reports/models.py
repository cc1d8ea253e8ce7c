from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity, Index, LargeBinary, Text
from sqlalchemy.orm import Mapped, mapped_column

from jalon.models import Base, BigInt
from jalon.reports.schemas import ReportKind, ReportStatus


class ReportRow(Base):
    __tablename__ = "error_reports"
    __table_args__ = (Index(None, "status", "sequence_number"),)

    id: Mapped[UUID] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    sequence_number: Mapped[int] = mapped_column(BigInteger, Identity())
    kind: Mapped[ReportKind] = mapped_column(Text)
    text: Mapped[str]
    screen: Mapped[str]
    rule_set_version: Mapped[int]
    status: Mapped[ReportStatus] = mapped_column(Text)
    answer: Mapped[str | None]
    created_at: Mapped[BigInt]
    answered_at: Mapped[BigInt | None]
    # In the database, so that API processes share no disk and a deleted account leaves no file.
    screenshot: Mapped[bytes | None] = mapped_column(LargeBinary, deferred_raiseload=True)
    screenshot_media_type: Mapped[str | None]

    @property
    def has_screenshot(self) -> bool:
        return self.screenshot_media_type is not None
