"""The part of a rule set behind the deadlines and the Recovery plan."""

from calendar import monthrange
from collections.abc import Iterator, Sequence
from typing import Annotated, Literal, Self, get_args

from pydantic import Field, ValidationError, model_validator
from pydantic_core import InitErrorDetails

from jalon.rulesets.schemas.common import ArticleRef, LocalizedText
from jalon.rulesets.schemas.consistency import FieldPath, create_error
from jalon.schemas import Code, Schema

NON_LEAP_YEAR = 2027

DayCount = Annotated[int, Field(ge=1, le=365)]
LetterKind = Literal["derogation", "internal_appeal", "formal_notice", "programme_change"]

# Facts that the app derives from the student's path. The other facts are questionnaire options.
PathFact = Literal[
    "status_eligible",
    "status_at_risk",
    "status_not_eligible",
    "reason_jury_decision",
    "reason_milestone_missed",
    "block_one_at_risk",
    "reorientation_helps",
    "first_year",
    "enrolled",
    "minimum_annual_credits",
]


class Condition(Schema):
    """Holds when at least one fact holds. A fact is a PathFact or the code of a QuestionOption."""

    any_of: Annotated[list[Code], Field(min_length=1, max_length=20)]


Conditions = Annotated[list[Condition], Field(max_length=20)]


class Deadline(Schema):
    """A date that recurs every academic year."""

    code: Code
    month: Annotated[int, Field(ge=1, le=12)]
    day: Annotated[int, Field(ge=1, le=31)]
    audience: Literal["all", "first_year", "not_enrolled"]
    title: LocalizedText
    description: LocalizedText
    article_ref: ArticleRef
    source_id: Code

    @model_validator(mode="after")
    def check_day_exists(self) -> Self:
        _, day_count = monthrange(NON_LEAP_YEAR, self.month)
        if self.day > day_count:
            detail = f"day ({self.day}) does not occur every year in month {self.month}"
            error = create_error("day_not_in_month", ("day",), detail)
            raise ValidationError.from_exception_data(type(self).__name__, [error])
        return self


class Exemption(Schema):
    """A way forward. With a deadline_code, it closes for the year once that deadline has passed."""

    code: Code
    title: LocalizedText
    description: LocalizedText
    decided_by: LocalizedText
    evidence: Annotated[list[LocalizedText], Field(max_length=20)]
    conditions: Conditions
    deadline_code: Code | None
    letter_kind: LetterKind | None
    article_ref: ArticleRef
    source_ids: Annotated[list[Code], Field(min_length=1, max_length=5)]


class Remedy(Schema):
    """The answer to one kind of decision. time_limit_days is null if the law sets none."""

    code: Code
    decision: LocalizedText
    title: LocalizedText
    description: LocalizedText
    time_limit_days: DayCount | None
    is_working_days: bool
    is_internal_appeal: bool
    article_ref: ArticleRef | None
    source_ids: Annotated[list[Code], Field(max_length=5)]


class InternalAppealRules(Schema):
    """How long an institution may stay silent on an internal appeal, then on a formal notice."""

    response_days: DayCount
    formal_notice_days: DayCount
    article_ref: ArticleRef
    source_id: Code


class AidEntry(Schema):
    code: Code
    category: Literal["studies", "living", "work", "support"]
    title: LocalizedText
    description: LocalizedText
    deadline: LocalizedText | None
    warning: LocalizedText | None
    conditions: Conditions
    article_ref: ArticleRef | None
    source_ids: Annotated[list[Code], Field(min_length=1, max_length=5)]


class QuestionOption(Schema):
    """Choosing an option makes its code a true fact and the question's other codes false."""

    code: Code
    label: LocalizedText
    statement: LocalizedText


class AidQuestion(Schema):
    code: Code
    title: LocalizedText
    description: LocalizedText | None
    options: Annotated[list[QuestionOption], Field(min_length=2, max_length=8)]


class Contact(Schema):
    code: Code
    title: LocalizedText
    description: LocalizedText
    phone: Annotated[str, Field(pattern=r"^\+?[0-9][0-9 ]{2,19}$")] | None
    source_id: Code | None


def find_unknown_facts(
    section: str, entries: Sequence[Exemption | AidEntry], facts: set[str]
) -> Iterator[InitErrorDetails]:
    for entry_index, entry in enumerate(entries):
        for index, condition in enumerate(entry.conditions):
            if unknown_facts := sorted(set(condition.any_of) - facts):
                path = (section, entry_index, "conditions", index, "anyOf")
                yield create_error("unknown_fact", path, f"unknown facts: {unknown_facts}")


class RecoveryContent(Schema):
    deadlines: Annotated[list[Deadline], Field(max_length=50)]
    exemptions: Annotated[list[Exemption], Field(max_length=50)]
    remedies: Annotated[list[Remedy], Field(min_length=1, max_length=20)]
    internal_appeal: InternalAppealRules
    aid_entries: Annotated[list[AidEntry], Field(max_length=100)]
    aid_questions: Annotated[list[AidQuestion], Field(max_length=30)]
    contacts: Annotated[list[Contact], Field(max_length=30)]

    def find_unknown_references(self) -> Iterator[InitErrorDetails]:
        facts: set[str] = set(get_args(PathFact))
        for question_index, question in enumerate(self.aid_questions):
            for index, option in enumerate(question.options):
                if option.code in facts:
                    path: FieldPath = ("aidQuestions", question_index, "options", index, "code")
                    yield create_error("duplicate_code", path, f"{option.code} is already a fact")
                facts.add(option.code)

        yield from find_unknown_facts("exemptions", self.exemptions, facts)
        yield from find_unknown_facts("aidEntries", self.aid_entries, facts)

        deadline_codes = {None, *(deadline.code for deadline in self.deadlines)}
        for index, exemption in enumerate(self.exemptions):
            if exemption.deadline_code not in deadline_codes:
                path = ("exemptions", index, "deadlineCode")
                detail = f"{exemption.deadline_code} is not the code of a deadline"
                yield create_error("unknown_deadline", path, detail)

    @model_validator(mode="after")
    def check_references(self) -> Self:
        if errors := list(self.find_unknown_references()):
            raise ValidationError.from_exception_data(type(self).__name__, errors)
        return self
