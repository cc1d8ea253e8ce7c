"""Checks that span several fields of a rule set. Each error carries the path of its field."""

from collections.abc import Iterator
from typing import Any, LiteralString, get_args

from pydantic_core import InitErrorDetails, PydanticCustomError

from jalon.enums import Situation
from jalon.rulesets.schemas.eligibility import (
    CitationCode,
    EligibilityContent,
    ParameterCode,
)

FieldPath = tuple[str | int, ...]

REQUIRED_CODES = {
    "parameters": get_args(ParameterCode),
    "citations": get_args(CitationCode),
    "situationAdjustments": get_args(Situation),
    # The app's next step, letters and refusal tracker look these entries up by code.
    "deadlines": ("enrolment", "late_enrolment", "programme_change", "reorientation"),
    "exemptions": (
        "derogation",
        "jury_exception",
        "mid_year_reorientation",
        "reduced_load",
        "second_term_reduction",
    ),
    "remedies": ("appeal_rejected", "enrolment_refused"),
}
PROGRAMME_SIZES = {"bachelor": (60, 180, 240), "master": (60, 120, 180), "agregation": (30,)}
# (minimum, maximum) of the parameters that form a date, or that the app divides or multiplies by.
PARAMETER_RANGES = {
    "academicYearStartMonth": (1, 12),
    "academicYearStartDay": (1, 28),
    "breakYearCount": (1, 99),
    "blockCredits": (1, 120),
    "entranceExamFailureLimit": (1, 99),
    "degreeLimit": (1, 99),
    "hoursPerCredit": (1, 100),
    "passGrade": (1, 100),
    "maxGrade": (1, 100),
    "overloadFactor": (1, 10),
}
FRACTIONAL_PARAMETERS = {"hoursPerCredit", "passGrade", "overloadFactor"}


def create_error(code: LiteralString, path: FieldPath, detail: str) -> InitErrorDetails:
    error = PydanticCustomError(code, "{detail}", {"detail": detail})
    return InitErrorDetails(type=error, loc=path, input=None)


def is_source_reference(path: FieldPath) -> bool:
    return path[-1] == "sourceId" or path[-2:-1] == ("sourceIds",)


def find_unknown_sources(
    value: object, source_ids: set[str], path: FieldPath = ()
) -> Iterator[InitErrorDetails]:
    """Check every `sourceId` and `sourceIds` at any depth of the serialised rule set."""
    if isinstance(value, dict):
        for key, child in value.items():
            yield from find_unknown_sources(child, source_ids, (*path, key))
    elif isinstance(value, list):
        for index, child in enumerate(value):
            yield from find_unknown_sources(child, source_ids, (*path, index))
    elif value is not None and is_source_reference(path) and value not in source_ids:
        yield create_error("unknown_source", path, f"{value} is not the id of a source")


def find_duplicate_codes(sections: dict[str, Any]) -> Iterator[InitErrorDetails]:
    for name, entries in sections.items():
        if not isinstance(entries, list):
            continue
        seen_codes = set()
        for index, entry in enumerate(entries):
            key = "code" if "code" in entry else "id"
            if entry[key] in seen_codes:
                detail = f"{entry[key]} occurs more than once in {name}"
                yield create_error("duplicate_code", (name, index, key), detail)
            seen_codes.add(entry[key])


def find_missing_codes(sections: dict[str, Any]) -> Iterator[InitErrorDetails]:
    for name, required_codes in REQUIRED_CODES.items():
        present_codes = {entry["code"] for entry in sections[name]}
        for code in required_codes:
            if code not in present_codes:
                yield create_error("missing_code", (name, code), f"{name} lacks {code}")


def find_sizes_without_milestones(content: EligibilityContent) -> Iterator[InitErrorDetails]:
    """Every size needs a `total` milestone, the only kind that applies to every student.

    The app also offers any size outside PROGRAMME_SIZES that a milestone names.
    """
    offered_sizes = {(cycle, size) for cycle, sizes in PROGRAMME_SIZES.items() for size in sizes}
    offered_sizes |= {(entry.cycle, entry.programme_credits) for entry in content.milestones}
    covered_sizes = {
        (milestone.cycle, milestone.programme_credits)
        for milestone in content.milestones
        if milestone.kind == "total"
    }
    for cycle, size in sorted(offered_sizes - covered_sizes):
        detail = f"no milestone of kind total for cycle {cycle} with {size} credits"
        yield create_error("size_without_milestones", ("milestones", cycle, size), detail)


def find_invalid_parameters(content: EligibilityContent) -> Iterator[InitErrorDetails]:
    values = {parameter.code: parameter.value for parameter in content.parameters}
    for index, parameter in enumerate(content.parameters):
        path = ("parameters", index, "value")
        minimum, maximum = PARAMETER_RANGES.get(parameter.code, (0, parameter.value))
        if parameter.code == "passGrade":
            maximum = values.get("maxGrade", maximum)
        if not minimum <= parameter.value <= maximum:
            detail = f"{parameter.code} ({parameter.value}) is outside {minimum} to {maximum}"
            yield create_error("out_of_range", path, detail)
        elif parameter.code not in FRACTIONAL_PARAMETERS and not parameter.value.is_integer():
            detail = f"{parameter.code} ({parameter.value}) is not an integer"
            yield create_error("int_from_float", path, detail)


def list_consistency_errors(content: EligibilityContent) -> list[InitErrorDetails]:
    sections = content.model_dump(by_alias=True)
    source_ids = {source["id"] for source in sections["sources"]}
    return [
        *find_unknown_sources(sections, source_ids),
        *find_duplicate_codes(sections),
        *find_missing_codes(sections),
        *find_sizes_without_milestones(content),
        *find_invalid_parameters(content),
    ]
