"""The cases that the app's engine passes on the device, through the server."""

import asyncio
import json
from datetime import date
from uuid import uuid4

import pytest

from dev.sample_changes import create_change, delete_change
from dev.stack import SERVER_DIRECTORY
from jalon.sync.records.verdict import VerdictResult
from jalon.verdicts.engine import run_engine
from tests.support.rules import create_path, list_verdicts, load_content

CASES = json.loads((SERVER_DIRECTORY.parent / "tests/fixtures/eligibilityCases.json").read_bytes())
STORED_FIELDS = {field.alias for field in VerdictResult.model_fields.values()}


def parametrize_cases(*, is_simulation):
    cases = [case for case in CASES if bool(case["input"]["nextProgramme"]) == is_simulation]
    return pytest.mark.parametrize("case", cases, ids=[case["name"] for case in cases])


def convert_to_changes(case_input):
    year_ids = {year["id"]: str(uuid4()) for year in case_input["years"]}

    def convert_entity(type_name, entity):
        return create_change(type_name, **{key: entity[key] for key in entity.keys() - {"id"}})

    return [
        convert_entity("profile", case_input["profile"]),
        *(
            convert_entity("year", year) | {"id": year_ids[year["id"]]}
            for year in case_input["years"]
        ),
        *(
            convert_entity("subject", subject | {"yearId": year_ids[subject["yearId"]]})
            for subject in case_input["subjects"]
        ),
    ]


def assert_matches(verdict, expected):
    fields = STORED_FIELDS & expected.keys()
    assert {key: verdict[key] for key in fields} == {key: expected[key] for key in fields}


@parametrize_cases(is_simulation=False)
def test_task_stores_the_expected_verdict(student, run_jobs, set_time, case):
    set_time(f"{case['input']['currentDate']}T12:00+01:00")
    if case["expected"]["status"] == "incomplete":
        # A history does not begin with `incomplete`.
        earlier_path = create_path(30)
        student.push(*earlier_path)
        run_jobs()
        student.push(*map(delete_change, earlier_path))

    results = student.push(*convert_to_changes(case["input"]))
    run_jobs()

    assert {result["outcome"] for result in results} == {"applied"}
    assert_matches(list_verdicts(student)[-1], case["expected"])


@parametrize_cases(is_simulation=True)
def test_engine_process_returns_the_expected_simulation(case):
    """`nextProgramme` is never stored, so these cases cannot reach the task."""
    current_date = date.fromisoformat(case["input"]["currentDate"])
    [[result]] = asyncio.run(
        run_engine([json.dumps(case["input"])], [load_content()], current_date)
    )
    assert_matches(result.model_dump(), case["expected"])
