from datetime import date
from typing import Annotated, Any, Literal
from uuid import UUID

from pydantic import Field
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column
from sqlalchemy.schema import SchemaItem

from jalon.enums import CurriculumBlock
from jalon.schemas import PlainDate, Schema, Text
from jalon.sync.records.base import BaseChange, Parent, RecordRow, RecordType, reference_parent

SubjectName = Annotated[Text, Field(min_length=1, max_length=120)]
SubjectCreditCount = Annotated[int, Field(ge=1, le=30)]


class CreditDeduction(Schema):
    credits: SubjectCreditCount
    curriculum_block: CurriculumBlock


class Subject(Schema):
    year_id: UUID
    name: SubjectName
    credits: SubjectCreditCount
    exam_date: PlainDate | None
    status: Literal["planned", "passed", "failed", "validated"]
    curriculum_block: CurriculumBlock
    has_resit: bool
    color_index: Annotated[int, Field(ge=0, le=9)]
    prior_study_hours: Annotated[float, Field(ge=0, le=10_000)]
    figures_id: UUID | None = Field(
        default=None, description="The `figuresId` of the year to which `deduction` applies"
    )
    deduction: CreditDeduction | None = Field(
        default=None, description="The credits of this subject that those figures include"
    )


class SubjectChange(BaseChange):
    type: Literal["subject"]
    data: Subject | None


class SubjectRow(RecordRow):
    __tablename__ = "subjects"

    year_id: Mapped[UUID]
    name: Mapped[str]
    credits: Mapped[int]
    exam_date: Mapped[date | None]
    status: Mapped[str]
    curriculum_block: Mapped[str]
    has_resit: Mapped[bool]
    color_index: Mapped[int]
    prior_study_hours: Mapped[float]
    figures_id: Mapped[UUID | None]
    deduction: Mapped[dict[str, Any] | None] = mapped_column(JSONB)

    @classmethod
    def list_parent_constraints(cls) -> tuple[SchemaItem, ...]:
        return reference_parent("year_id", "academic_years")


SUBJECT_TYPE = RecordType("subject", SubjectRow, Parent("year", "year_id"), affects_verdict=True)
