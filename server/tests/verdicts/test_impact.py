import pytest

from jalon.verdicts import impact
from tests.support.clients import get_error
from tests.support.rules import create_draft, create_path, list_verdicts, publish_draft


@pytest.fixture
def students(create_client, run_jobs, monkeypatch):
    """Three batches of students, the last of whom has no path."""
    monkeypatch.setattr(impact, "BATCH_SIZE", 2)
    clients = [create_client(f"student{index}@example.org") for index in range(6)]
    for client, credits in zip(clients, [45, 42, 41, 30, 60], strict=False):
        client.push(*create_path(credits))
    run_jobs()
    return clients


def start_preview(maintainer, draft):
    return maintainer.post("/rulesets/previews", json=draft).raise_for_status().json()


def get_preview(maintainer, preview):
    return maintainer.get(f"/rulesets/previews/{preview['id']}").raise_for_status().json()


def test_preview_holds_only_counts(students, maintainer, run_jobs):
    preview = start_preview(maintainer, create_draft(40))
    run_jobs()
    assert get_preview(maintainer, preview) == {
        "id": preview["id"],
        "isFinished": True,
        "totalCount": 5,
        "processedCount": 5,
        "transitions": [{"fromStatus": "not_eligible", "toStatus": "eligible", "studentCount": 3}],
        "adjustedCount": 2,
        "unchangedCount": 0,
        "failedCount": 0,
    }


def test_request_returns_before_any_student_is_counted(students, maintainer):
    preview = start_preview(maintainer, create_draft(40))
    assert (preview["isFinished"], preview["processedCount"], preview["totalCount"]) == (
        False,
        0,
        5,
    )


def test_preview_stores_no_verdict(students, maintainer, run_jobs):
    start_preview(maintainer, create_draft(40))
    run_jobs()
    assert len(list_verdicts(students[0])) == 1


def test_repeated_task_counts_nobody_twice(students, maintainer, enqueued_jobs, run_jobs):
    preview = start_preview(maintainer, create_draft())
    run_jobs(*enqueued_jobs * 3)
    assert get_preview(maintainer, preview)["unchangedCount"] == 5


def test_sweep_resumes_a_lost_preview(students, maintainer, enqueued_jobs, run_sweep):
    preview = start_preview(maintainer, create_draft())
    enqueued_jobs.clear()
    run_sweep()
    assert get_preview(maintainer, preview)["isFinished"]


def test_invalid_path_is_counted_as_failed(students, maintainer, run_jobs, run_sql):
    run_sql(
        "UPDATE academic_years SET situations = '7' WHERE user_id = :id", id=students[0].user.id
    )
    preview = start_preview(maintainer, create_draft())
    run_jobs()
    result = get_preview(maintainer, preview)
    assert (result["failedCount"], result["unchangedCount"]) == (1, 4)


def test_new_preview_replaces_the_previous_one(maintainer):
    previous = start_preview(maintainer, create_draft(40))
    start_preview(maintainer, create_draft(45))
    assert get_error(maintainer.get(f"/rulesets/previews/{previous['id']}")) == (404, "not_found")


def test_stale_draft_gets_409(maintainer):
    publish_draft(maintainer, create_draft(40))
    response = maintainer.post("/rulesets/previews", json=create_draft(45))
    assert get_error(response) == (409, "conflict")
