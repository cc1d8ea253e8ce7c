import json
from pathlib import Path

import pytest
from pydantic import ValidationError

from jalon.rulesets.schemas import RuleSetContent

RULE_SET_PATH = Path(__file__).parents[2] / "rulesets" / "2026-2027.json"


@pytest.fixture
def content():
    return json.loads(RULE_SET_PATH.read_text(encoding="utf-8"))


def list_errors(content):
    with pytest.raises(ValidationError) as caught:
        RuleSetContent.model_validate(content)
    return [(error["type"], error["loc"]) for error in caught.value.errors()]


def test_first_rule_set_is_valid(content):
    assert RuleSetContent.model_validate(content).academic_year == "2026-2027"


def test_no_number_cites_an_unread_source(content):
    unread_ids = {source["id"] for source in content["sources"] if source["verifiedOn"] is None}
    extras = [entry for entry in content["situationAdjustments"] if entry["extraEnrolmentCount"]]
    entries = content["parameters"] + content["milestones"] + extras

    assert unread_ids
    assert not unread_ids & {entry["sourceId"] for entry in entries}


@pytest.mark.parametrize(
    ("section", "index", "field", "value", "error_type"),
    [
        ("milestones", 2, "sourceId", "absent", "unknown_source"),
        ("milestones", 1, "code", "bachelor_180_first_unit", "duplicate_code"),
        ("sources", 0, "url", "http://example.org/", "url_not_https"),
        ("sources", 0, "url", "javascript:alert(1)", "url_not_https"),
        ("sources", 0, "url", "https://", "url_parsing"),
        ("parameters", 0, "value", 13, "out_of_range"),
        ("parameters", 0, "value", 8.5, "int_from_float"),
    ],
)
def test_invalid_value_is_reported_at_its_field(content, section, index, field, value, error_type):
    content[section][index][field] = value

    assert list_errors(content) == [(error_type, (section, index, field))]


def test_programme_size_without_milestones_is_named(content):
    content["milestones"] = [
        entry for entry in content["milestones"] if entry["cycle"] != "agregation"
    ]

    assert list_errors(content) == [("size_without_milestones", ("milestones", "agregation", 30))]


def test_milestone_that_adds_a_size_needs_a_total_milestone(content):
    milestone = next(entry for entry in content["milestones"] if entry["kind"] == "block_one")
    milestone["programmeCredits"] = 120

    assert list_errors(content) == [("size_without_milestones", ("milestones", "bachelor", 120))]


def test_pass_grade_above_the_maximum_grade_is_out_of_range(content):
    index = [entry["code"] for entry in content["parameters"]].index("passGrade")
    content["parameters"][index]["value"] = 21

    assert list_errors(content) == [("out_of_range", ("parameters", index, "value"))]


def test_missing_parameter_is_named(content):
    removed = content["parameters"].pop()

    assert list_errors(content) == [("missing_code", ("parameters", removed["code"]))]
