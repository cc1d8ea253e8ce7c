"""Value sets that records, rule sets and verdicts share."""

from typing import Annotated, Literal

from pydantic import StringConstraints

AcademicYearLabel = Annotated[str, StringConstraints(pattern=r"^[0-9]{4}-[0-9]{4}$")]
Cycle = Literal["bachelor", "master", "agregation"]
CurriculumBlock = Literal["block_1", "bridging", "after_block_1"]
InstitutionType = Literal["university", "haute_ecole", "arts"]
NationalityStatus = Literal["eu", "assimilated", "non_eu"]
ProgrammeCredits = Literal[30, 60, 120, 180, 240]
Role = Literal["student", "maintainer"]
Situation = Literal[
    "reorientation",
    "allegement",
    "return5y",
    "passerelle",
    "abroad",
    "promo_sociale",
    "prior_degree",
    "covid_neutral",
    "cc80_2026",
    "veterinary_extension",
]
VerdictStatus = Literal["eligible", "at_risk", "not_eligible", "incomplete"]
VerdictReason = Literal[
    "missing_fields",
    "duplicate_year",
    "nationality",
    "entrance_exam_limit",
    "degree_limit",
    "programme_completed",
    "no_counted_enrolment",
    "milestone_met",
    "no_milestone_due",
    "annual_programme_passed",
    "exams_remaining",
    "jury_decision",
    "milestone_missed",
]
