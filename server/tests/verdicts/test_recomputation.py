import subprocess
from unittest.mock import AsyncMock

import pytest

from dev.sample_changes import create_change, edit_change
from jalon.verdicts import engine, service
from jalon.verdicts.tasks import recompute_users
from tests.support.clients import receive_signal, run_in_parallel
from tests.support.rules import create_draft, create_path, list_verdicts, publish_draft


def list_statuses(student):
    return [(verdict["status"], verdict["ruleSetVersion"]) for verdict in list_verdicts(student)]


def test_changed_result_extends_the_history(student, run_jobs):
    first_year, second_year = create_path(45)
    student.push(first_year, second_year)
    run_jobs()
    student.push(edit_change(second_year, creditsEarned=40))
    run_jobs()
    assert list_statuses(student) == [("not_eligible", 1), ("eligible", 1)]


def test_unchanged_result_stores_nothing(student, run_jobs):
    first_year, second_year = create_path(45)
    student.push(first_year, second_year)
    run_jobs()
    student.push(edit_change(second_year, institutionType="arts"))
    run_jobs()
    assert len(list_verdicts(student)) == 1


def test_account_without_a_path_has_no_history(student, run_jobs):
    student.push(create_change("profile"))
    run_jobs()
    assert list_verdicts(student) == []


def test_new_verdict_is_after_the_cursor_of_the_push_and_signalled(student, run_jobs):
    student.push(*create_path(45))
    cursor = student.pull()["cursor"]
    with student.open_live_socket() as websocket:
        run_jobs()
        assert receive_signal(websocket) == "records_changed"
    assert [change["type"] for change in student.pull_all(cursor)] == ["verdict"]


def test_concurrent_tasks_store_one_verdict(student):
    student.push(*create_path(45))
    run_in_parallel(lambda _: recompute_users([str(student.user.id)]), 4)
    assert len(list_verdicts(student)) == 1


def test_publication_recomputes_every_batch(create_client, maintainer, run_jobs, monkeypatch):
    monkeypatch.setattr(service, "BATCH_SIZE", 2)
    students = [create_client(f"student{index}@example.org") for index in range(5)]
    for student in students:
        student.push(*create_path(45))
    run_jobs()

    publish_draft(maintainer, create_draft(40))
    run_jobs()

    assert [list_statuses(student) for student in students] == [
        [("not_eligible", 1), ("eligible", 2)]
    ] * 5


def test_only_a_verdict_changed_by_the_rules_names_the_previous_version(
    student, maintainer, run_jobs
):
    first_year, second_year = create_path(45)
    student.push(first_year, second_year)
    run_jobs()
    publish_draft(maintainer, create_draft(40))
    run_jobs()
    publish_draft(maintainer, create_draft(40, base_version=2))
    student.push(edit_change(second_year, creditsEarned=10))
    run_jobs()
    verdicts = list_verdicts(student)
    assert [verdict["previousRuleSetVersion"] for verdict in verdicts] == [None, 1, None]


def test_sweep_recovers_the_task_of_a_push(student, enqueued_jobs, run_sweep):
    student.push(*create_path(45))
    enqueued_jobs.clear()
    run_sweep()
    assert list_statuses(student) == [("not_eligible", 1)]


def test_sweep_stores_a_verdict_that_changes_with_the_date(student, run_jobs, run_sweep, set_time):
    student.push(*create_path(45))
    run_jobs()
    set_time("2028-09-13T23:59+02:00")
    run_sweep()
    set_time("2028-09-14T00:01+02:00")
    run_sweep()
    target_years = [verdict["targetYear"] for verdict in list_verdicts(student)]
    assert target_years == ["2027-2028", "2028-2029"]


def test_sweep_does_not_run_the_engine_for_checked_users(student, run_jobs, run_sweep, monkeypatch):
    student.push(*create_path(45))
    run_jobs()
    run_engine = AsyncMock(wraps=service.run_engine)
    monkeypatch.setattr(service, "run_engine", run_engine)

    run_sweep()

    run_engine.assert_not_called()


def test_invalid_path_does_not_fail_its_batch(
    student, other_student, enqueued_jobs, run_sweep, run_sql
):
    student.push(*create_path(45))
    other_student.push(*create_path(45))
    run_sql("UPDATE academic_years SET situations = '7' WHERE user_id = :id", id=student.user.id)
    enqueued_jobs.clear()

    run_sweep()

    assert run_sql("SELECT user_id FROM verdicts") == [(other_student.user.id,)]


def test_engine_timeout_leaves_the_user_for_the_sweep(student, run_jobs, run_sweep, monkeypatch):
    student.push(*create_path(45))
    with monkeypatch.context() as patch, pytest.raises(subprocess.TimeoutExpired):
        patch.setattr(engine, "ENGINE_TIMEOUT_SECONDS", 0)
        run_jobs()
    run_sweep()
    assert list_statuses(student) == [("not_eligible", 1)]


def test_task_ignores_a_deleted_account(student, run_jobs, run_sql):
    student.push(*create_path(45))
    student.delete("/account").raise_for_status()
    run_jobs()
    assert run_sql("SELECT * FROM verdict_checks") == []
