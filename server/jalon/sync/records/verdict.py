from typing import Annotated, Literal

from pydantic import Field
from sqlalchemy.orm import Mapped

from jalon.enums import AcademicYearLabel, VerdictReason, VerdictStatus
from jalon.models import BigInt
from jalon.schemas import Code, Instant, Schema, Text
from jalon.sync.records.base import BaseChange, RecordRow, RecordType

Count = Annotated[int, Field(ge=0, le=1_000_000)]


class VerdictResult(Schema):
    """The part of a verdict whose change adds an entry to the history."""

    status: VerdictStatus
    reason: VerdictReason
    target_year: AcademicYearLabel
    milestone_code: Code | None
    credits_counted: Count
    credits_required: Count
    article_ref: Text | None
    missing: Count


class StoredVerdict(VerdictResult):
    rule_set_version: Count
    previous_rule_set_version: Count | None = Field(
        description="Set if the same path had another result under that earlier version"
    )
    computed_at: Instant


class StoredVerdictChange(BaseChange):
    type: Literal["verdict"]
    data: StoredVerdict | None


class VerdictRow(RecordRow):
    __tablename__ = "verdicts"

    rule_set_version: Mapped[int]
    previous_rule_set_version: Mapped[int | None]
    status: Mapped[str]
    reason: Mapped[str]
    target_year: Mapped[str]
    milestone_code: Mapped[str | None]
    credits_counted: Mapped[int]
    credits_required: Mapped[int]
    article_ref: Mapped[str | None]
    missing: Mapped[int]
    computed_at: Mapped[BigInt]


VERDICT_TYPE = RecordType("verdict", VerdictRow, is_pull_only=True)
