import json
from pathlib import Path

import pytest
from pydantic import ValidationError

from jalon.rulesets.schemas import RuleSetContent

RULE_SET_PATH = Path(__file__).parents[2] / "rulesets" / "2026-2027.json"


@pytest.fixture
def content():
    return json.loads(RULE_SET_PATH.read_text())


def list_errors(content):
    with pytest.raises(ValidationError) as raised:
        RuleSetContent.model_validate(content)
    return [(error["type"], error["loc"]) for error in raised.value.errors()]


def test_condition_with_unknown_fact_is_refused(content):
    content["aidEntries"][0]["conditions"][1]["anyOf"] = ["owns_a_bicycle"]
    assert list_errors(content) == [("unknown_fact", ("aidEntries", 0, "conditions", 1, "anyOf"))]


def test_option_code_that_shadows_a_path_fact_is_refused(content):
    content["aidQuestions"][0]["options"][0]["code"] = "enrolled"
    assert ("duplicate_code", ("aidQuestions", 0, "options", 0, "code")) in list_errors(content)


def test_exemption_with_unknown_deadline_code_is_refused(content):
    content["exemptions"][0]["deadlineCode"] = "midsummer"
    assert list_errors(content) == [("unknown_deadline", ("exemptions", 0, "deadlineCode"))]


def test_deadline_on_29_february_is_refused(content):
    content["deadlines"][0] |= {"month": 2, "day": 29}
    assert list_errors(content) == [("day_not_in_month", ("deadlines", 0, "day"))]


@pytest.mark.parametrize(
    ("section", "code"),
    [("deadlines", "enrolment"), ("exemptions", "derogation"), ("remedies", "appeal_rejected")],
)
def test_deleting_an_entry_that_the_app_names_is_refused(content, section, code):
    content[section] = [entry for entry in content[section] if entry["code"] != code]
    assert list_errors(content) == [("missing_code", (section, code))]


def test_renaming_an_entry_that_the_app_names_is_refused(content):
    content["exemptions"][0]["code"] = "jury_favour"
    assert list_errors(content) == [("missing_code", ("exemptions", "jury_exception"))]


def test_deleting_another_exemption_is_accepted(content):
    deleted_code = content["exemptions"].pop()["code"]
    exemptions = RuleSetContent.model_validate(content).exemptions
    assert deleted_code not in {exemption.code for exemption in exemptions}
