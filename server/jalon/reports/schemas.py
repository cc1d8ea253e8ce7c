from typing import Annotated, Literal
from uuid import UUID

from fastapi import UploadFile
from pydantic import BeforeValidator, Field

from jalon.schemas import Code, Instant, Schema, Text

ReportKind = Literal["question", "error"]
ReportStatus = Literal["open", "answered", "closed"]


def _normalize_text(value: object) -> object:
    """A multipart encoder turns each line break into CRLF, which would count twice."""
    return value.replace("\r\n", "\n").strip() if isinstance(value, str) else value


ReportText = Annotated[
    Text, Field(min_length=1, max_length=4_000), BeforeValidator(_normalize_text)
]


class ReportSubmission(Schema):
    id: UUID = Field(description="Made on the device, so that a retry creates no duplicate")
    kind: ReportKind
    text: ReportText
    screen: Code
    rule_set_version: Annotated[int, Field(ge=0, le=1_000_000)]
    screenshot: UploadFile | None = None


class Report(Schema):
    id: UUID
    kind: ReportKind
    text: str
    screen: str
    rule_set_version: int
    status: ReportStatus
    answer: str | None
    has_screenshot: bool
    created_at: Instant
    answered_at: Instant | None


class ReportCounts(Schema):
    open: int
    answered: int
    closed: int


class ReportPage(Schema):
    reports: list[Report]
    next_cursor: int | None
    counts: ReportCounts


class ReportAnswer(Schema):
    answer: ReportText
