"""The values that the verdict engine and the planner read."""

from typing import Annotated, Literal

from pydantic import Field

from jalon.enums import Cycle, ProgrammeCredits, Situation
from jalon.rulesets.schemas.common import MAX_SECTION_LENGTH, ArticleRef, Citation
from jalon.schemas import Code, Schema

ParameterCode = Literal[
    "academicYearStartMonth",
    "academicYearStartDay",
    "breakYearCount",
    "neutralisedStartYear",
    "transitionalStartYear",
    "minAnnualProgrammeCredits",
    "formerMinAnnualProgrammeCredits",
    "blockCredits",
    "blockOnePriorityCredits",
    "lateReorientationEnrolmentCount",
    "shortBridgingMaxCredits",
    "juryMinBlockOneCredits",
    "juryMinTotalCredits",
    "veterinaryMinCredits",
    "finalBalanceMaxCredits",
    "entranceExamFailureLimit",
    "degreeLimit",
    "degreeWindowYearCount",
    "hoursPerCredit",
    "passGrade",
    "maxGrade",
    "overloadFactor",
    "familyAllowanceMinCredits",
]

CitationCode = Literal[
    "counted_enrolment",
    "nationality",
    "entrance_exam_limit",
    "degree_limit",
    "programme_completed",
    "no_counted_enrolment",
    "annual_programme_passed",
    "jury_decision",
    "two_cycles",
    "gap_year",
    "short_annual_programme",
    "final_balance",
]

MilestoneKind = Literal[
    "first_unit",  # block 1 credits; after_enrolments counts within the programme
    "block_one",  # block 1 credits, except after a late reorientation
    "late_block_one",  # block 1 credits, only after a late reorientation
    "total",  # all credits held in the programme
    "bridging",  # the whole bridging programme, plus min_cumulative_credits
    "total_with_short_bridging",  # min_cumulative_credits plus the bridging programme
    "total_with_long_bridging",
]


class RuleParameter(Schema):
    """A named number. A planning convention, which is not law, has no citation."""

    code: ParameterCode
    value: Annotated[float, Field(ge=0, le=9999)]
    article_ref: ArticleRef | None
    source_id: Code | None


class RuleCitation(Citation):
    """The legal basis of a step of the engine that has no number of its own."""

    code: CitationCode


class Milestone(Citation):
    code: Code
    kind: MilestoneKind
    cycle: Cycle
    programme_credits: ProgrammeCredits
    after_enrolments: Annotated[int, Field(ge=1, le=20)]
    min_cumulative_credits: Annotated[int, Field(ge=0, le=300)]
    is_fixed: bool = Field(description="Extra enrolments do not delay a fixed milestone")


class SituationAdjustment(Citation):
    code: Situation
    is_counted: bool = Field(description="Whether a flagged year counts as an enrolment")
    resets_earlier_enrolments: bool
    extra_enrolment_count: Annotated[float, Field(ge=0, le=5)]
    is_once_per_cycle: bool


class EligibilityContent(Schema):
    parameters: Annotated[list[RuleParameter], Field(max_length=MAX_SECTION_LENGTH)]
    citations: Annotated[list[RuleCitation], Field(max_length=MAX_SECTION_LENGTH)]
    milestones: Annotated[list[Milestone], Field(max_length=MAX_SECTION_LENGTH)]
    situation_adjustments: Annotated[
        list[SituationAdjustment], Field(max_length=MAX_SECTION_LENGTH)
    ]
