"""A whole rule set, as a file and as a published version."""

from typing import Annotated, Self

from pydantic import Field, ValidationError, model_validator

from jalon.enums import AcademicYearLabel
from jalon.rulesets.schemas.common import MAX_SECTION_LENGTH, LocalizedText
from jalon.rulesets.schemas.consistency import list_consistency_errors
from jalon.rulesets.schemas.eligibility import EligibilityContent
from jalon.rulesets.schemas.recovery import RecoveryContent
from jalon.rulesets.schemas.sources import Source
from jalon.schemas import Instant, Schema


class RuleSetContent(EligibilityContent, RecoveryContent):
    """The form of the files in `rulesets/`, and what the verdict engine takes."""

    schema_version: Annotated[int, Field(ge=1, le=1)]
    academic_year: AcademicYearLabel
    version: Annotated[int, Field(ge=1, le=1_000_000)]
    sources: Annotated[list[Source], Field(max_length=MAX_SECTION_LENGTH)]

    @model_validator(mode="after")
    def check_consistency(self) -> Self:
        if errors := list_consistency_errors(self):
            raise ValidationError.from_exception_data(type(self).__name__, errors)
        return self


class RuleSetVersion(Schema):
    version: int
    published_at: Instant
    change_note: LocalizedText


class RuleSet(RuleSetContent):
    published_at: Instant
    change_note: LocalizedText
    earlier_versions: list[RuleSetVersion] = Field(description="Newest first")
