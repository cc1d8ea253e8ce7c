from datetime import date
from typing import Annotated, Literal

from pydantic import Field
from sqlalchemy.orm import Mapped

from jalon.models import BigInt
from jalon.schemas import Code, Instant, PlainDate, Schema
from jalon.sync.records.base import BaseChange, RecordRow, RecordType


class Refusal(Schema):
    kind: Code
    decision_date: PlainDate
    time_limit_days: Annotated[int, Field(ge=1, le=365)] | None
    is_working_days: bool
    appeal_sent_date: PlainDate | None
    formal_notice_sent_date: PlainDate | None
    outcome: Literal["accepted", "rejected"] | None
    created_at: Instant


class RefusalChange(BaseChange):
    type: Literal["refusal"]
    data: Refusal | None


class RefusalRow(RecordRow):
    __tablename__ = "refusals"

    kind: Mapped[str]
    decision_date: Mapped[date]
    time_limit_days: Mapped[int | None]
    is_working_days: Mapped[bool]
    appeal_sent_date: Mapped[date | None]
    formal_notice_sent_date: Mapped[date | None]
    outcome: Mapped[str | None]
    created_at: Mapped[BigInt]


REFUSAL_TYPE = RecordType("refusal", RefusalRow)
