from uuid import uuid4

import pytest

from dev.sample_changes import create_change, edit_change
from tests.support.rules import create_path, list_verdicts

FIGURES_ID = str(uuid4())
DEDUCTION = {"credits": 5, "curriculumBlock": "block_1"}


@pytest.mark.parametrize(
    ("subject_fields", "is_excluded", "expected_status"),
    [
        pytest.param({"figuresId": FIGURES_ID}, False, "eligible", id="additional"),
        pytest.param(
            {"figuresId": FIGURES_ID, "deduction": DEDUCTION}, False, "not_eligible", id="itemised"
        ),
        pytest.param({}, False, "not_eligible", id="passed under other figures"),
        pytest.param({}, True, "eligible", id="already excluded"),
    ],
)
def test_verdict_counts_a_passed_subject_once(
    student, run_jobs, subject_fields, is_excluded, expected_status
):
    first_year, second_year = create_path(55)
    subject = create_change("subject", yearId=second_year["id"], status="passed", **subject_fields)
    excluded_ids = [subject["id"]] if is_excluded else []
    edited_year = edit_change(second_year, figuresId=FIGURES_ID, excludedSubjectIds=excluded_ids)

    student.push(first_year, edited_year, subject)
    run_jobs()

    assert [verdict["status"] for verdict in list_verdicts(student)] == [expected_status]
