from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import Field, model_validator
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from jalon.enums import AcademicYearLabel, Cycle, InstitutionType, ProgrammeCredits, Situation
from jalon.schemas import Schema, Text
from jalon.sync.records.base import BaseChange, RecordRow, RecordType

ProgrammeName = Annotated[Text, Field(max_length=120)]
CreditCount = Annotated[int, Field(ge=0, le=360)]


class AcademicYear(Schema):
    label: AcademicYearLabel
    institution_type: InstitutionType
    programme: ProgrammeName
    cycle: Cycle
    programme_credits: ProgrammeCredits
    credits_enrolled: CreditCount
    credits_earned: CreditCount
    credits_recognised: CreditCount
    recognition_source_programme: ProgrammeName | None
    block_one_credits_earned: CreditCount | None
    bridging_credits_required: Annotated[int, Field(ge=0, le=60)]
    bridging_credits_earned: CreditCount | None
    reduced_load_basis: Literal["article_150", "article_151"] | None
    has_exams_remaining: bool
    situations: Annotated[list[Situation], Field(max_length=20)]
    figures_id: UUID | None = Field(
        default=None, description="Changes each time that the student states the earned total anew"
    )
    excluded_subject_ids: list[UUID] = Field(
        default_factory=list,
        max_length=1000,
        description="The subjects whose credits are already out of the earned figures",
    )

    @model_validator(mode="after")
    def check_credits_earned(self) -> Self:
        if self.credits_earned > self.credits_enrolled:
            raise ValueError(
                f"credits_earned ({self.credits_earned}) exceeds "
                f"credits_enrolled ({self.credits_enrolled})"
            )
        return self


class AcademicYearChange(BaseChange):
    type: Literal["year"]
    data: AcademicYear | None


class AcademicYearRow(RecordRow):
    __tablename__ = "academic_years"

    label: Mapped[str]
    institution_type: Mapped[str]
    programme: Mapped[str]
    cycle: Mapped[str]
    programme_credits: Mapped[int]
    credits_enrolled: Mapped[int]
    credits_earned: Mapped[int]
    credits_recognised: Mapped[int]
    recognition_source_programme: Mapped[str | None]
    block_one_credits_earned: Mapped[int | None]
    bridging_credits_required: Mapped[int]
    bridging_credits_earned: Mapped[int | None]
    reduced_load_basis: Mapped[str | None]
    has_exams_remaining: Mapped[bool]
    situations: Mapped[list[str]] = mapped_column(JSONB)
    figures_id: Mapped[UUID | None]
    excluded_subject_ids: Mapped[list[str]] = mapped_column(JSONB, server_default="[]")


YEAR_TYPE = RecordType("year", AcademicYearRow, affects_verdict=True)
