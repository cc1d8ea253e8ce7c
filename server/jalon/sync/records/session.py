from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from jalon.models import BigInt
from jalon.schemas import Code, Instant, Schema
from jalon.sync.records.base import BaseChange, RecordRow, RecordType
from jalon.sync.records.subject import SubjectName
from jalon.sync.records.todo import TodoText

UtcOffsetMin = Annotated[int, Field(ge=-840, le=840, description="Minutes east of UTC")]


class FocusInterval(Schema):
    started_at: Instant
    ended_at: Instant
    utc_offset_min: UtcOffsetMin


class SessionTask(Schema):
    id: UUID
    text: TodoText
    done: bool
    todo_id: UUID | None


class StudySession(Schema):
    subject_id: UUID | None
    subject_name: SubjectName | None
    mode: Literal["single", "pomodoro"]
    work_min: Annotated[int, Field(ge=10, le=120)]
    break_min: Annotated[int, Field(ge=0, le=30)]
    cycles: Annotated[int, Field(ge=1, le=8)]
    commitment: Literal["flexible", "committed", "strict"]
    theme: Literal["cube", "tea", "coffee", "book", "tomato"]
    style_code: Code | None
    started_at: Instant
    ended_at: Instant
    focused_min: Annotated[int, Field(ge=0, le=960)]
    status: Literal["completed", "abandoned"]
    utc_offset_min: UtcOffsetMin
    focus_intervals: Annotated[list[FocusInterval], Field(max_length=500)]
    tasks: Annotated[list[SessionTask], Field(max_length=30)]


class StudySessionChange(BaseChange):
    type: Literal["session"]
    data: StudySession | None


class StudySessionRow(RecordRow):
    __tablename__ = "study_sessions"

    subject_id: Mapped[UUID | None]
    subject_name: Mapped[str | None]
    mode: Mapped[str]
    work_min: Mapped[int]
    break_min: Mapped[int]
    cycles: Mapped[int]
    commitment: Mapped[str]
    theme: Mapped[str]
    style_code: Mapped[str | None]
    started_at: Mapped[BigInt]
    ended_at: Mapped[BigInt]
    focused_min: Mapped[int]
    status: Mapped[str]
    utc_offset_min: Mapped[int]
    focus_intervals: Mapped[list[object]] = mapped_column(JSONB)
    tasks: Mapped[list[object]] = mapped_column(JSONB)


SESSION_TYPE = RecordType("session", StudySessionRow)
