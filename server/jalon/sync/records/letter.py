from typing import Annotated, Literal

from pydantic import Field
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from jalon.models import BigInt
from jalon.schemas import Code, FieldKey, Instant, Schema, Text
from jalon.sync.records.base import BaseChange, RecordRow, RecordType


class Letter(Schema):
    kind: Literal["derogation", "internal_appeal", "formal_notice", "programme_change"]
    exemption_code: Code | None
    fields: Annotated[
        dict[FieldKey, Annotated[Text, Field(max_length=2_000)]], Field(max_length=100)
    ]
    body: Text
    is_edited: bool
    created_at: Instant


class LetterChange(BaseChange):
    type: Literal["letter"]
    data: Letter | None


class LetterRow(RecordRow):
    __tablename__ = "letters"

    kind: Mapped[str]
    exemption_code: Mapped[str | None]
    fields: Mapped[dict[str, object]] = mapped_column(JSONB)
    body: Mapped[str]
    is_edited: Mapped[bool]
    created_at: Mapped[BigInt]


LETTER_TYPE = RecordType("letter", LetterRow)
