from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field
from sqlalchemy.orm import Mapped
from sqlalchemy.schema import SchemaItem

from jalon.models import BigInt
from jalon.schemas import Instant, Schema, Text
from jalon.sync.records.base import BaseChange, Parent, RecordRow, RecordType, reference_parent

TodoText = Annotated[Text, Field(min_length=1, max_length=200)]


class Todo(Schema):
    subject_id: UUID
    text: TodoText
    done: bool
    created_at: Instant


class TodoChange(BaseChange):
    type: Literal["todo"]
    data: Todo | None


class TodoRow(RecordRow):
    __tablename__ = "todos"

    subject_id: Mapped[UUID]
    text: Mapped[str]
    done: Mapped[bool]
    created_at: Mapped[BigInt]

    @classmethod
    def list_parent_constraints(cls) -> tuple[SchemaItem, ...]:
        return reference_parent("subject_id", "subjects")


TODO_TYPE = RecordType("todo", TodoRow, Parent("subject", "subject_id"))
