from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import Field, model_validator
from sqlalchemy.orm import Mapped

from jalon.enums import NationalityStatus
from jalon.schemas import Language, Schema
from jalon.sync.records.base import BaseChange, RecordRow, RecordType
from jalon.sync.records.year import ProgrammeName

PROFILE_ID = UUID("00000000-0000-4000-8000-000000000001")


class Profile(Schema):
    weekly_target_hours: Annotated[int, Field(ge=1, le=80)]
    language: Language | None
    nationality_status: NationalityStatus | None
    failed_entrance_exam_count: Annotated[int, Field(ge=0, le=20)]
    entrance_exam_programme: ProgrammeName | None
    has_answered_eligibility_questions: bool


class ProfileChange(BaseChange):
    type: Literal["profile"]
    data: Profile | None

    @model_validator(mode="after")
    def check_id(self) -> Self:
        if self.id != PROFILE_ID:
            raise ValueError(f"a profile's id must be {PROFILE_ID}")
        return self


class ProfileRow(RecordRow):
    __tablename__ = "profiles"

    weekly_target_hours: Mapped[int]
    language: Mapped[str | None]
    nationality_status: Mapped[str | None]
    failed_entrance_exam_count: Mapped[int]
    entrance_exam_programme: Mapped[str | None]
    has_answered_eligibility_questions: Mapped[bool]


PROFILE_TYPE = RecordType("profile", ProfileRow, affects_verdict=True)
