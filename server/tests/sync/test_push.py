import pytest
from sqlalchemy import Engine, event

from dev.sample_changes import SAMPLE_DATA, create_change, delete_change, edit_change
from dev.stack import wait_until
from jalon.clock import get_current_ms
from jalon.sync.records import RECORD_TYPES
from tests.support.records import (
    create_family,
    create_one_of_each_type,
    index_by_id,
    list_decisions,
)

APPLIED = ("applied", None)


def test_samples_cover_every_pushed_type():
    assert SAMPLE_DATA.keys() == RECORD_TYPES.keys() - {"verdict"}


def test_every_type_is_pulled_as_it_was_pushed(student):
    changes = create_one_of_each_type()

    assert set(list_decisions(student.push(*changes))) == {APPLIED}
    assert index_by_id(student.pull_all()) == index_by_id(changes)


def test_later_edit_wins(student):
    year = create_change("year")
    edited_year = edit_change(year, creditsEarned=50)
    student.push(year)

    assert list_decisions(student.push(edited_year)) == [APPLIED]
    assert student.pull_all() == [edited_year]


@pytest.mark.parametrize("delay_ms", [0, -1])
def test_equal_or_earlier_edit_is_superseded_by_the_stored_record(student, delay_ms):
    year = create_change("year")
    student.push(year)

    [result] = student.push(edit_change(year, delay_ms, creditsEarned=50))

    assert (result["outcome"], result["record"]) == ("superseded", year)


def test_repeated_push_does_not_move_the_cursor(student):
    changes = create_family()
    student.push(*changes)
    cursor = student.pull()["cursor"]

    student.push(*changes)

    assert student.pull()["cursor"] == cursor


@pytest.mark.parametrize("step", [1, -1])
def test_latest_of_two_versions_in_one_batch_wins(student, step):
    year = create_change("year")
    edited_year = edit_change(year, creditsEarned=50)

    student.push(*[year, edited_year][::step])

    assert student.pull_all() == [edited_year]


def test_children_may_precede_their_parents_in_a_batch(student):
    changes = create_family()[::-1]

    results = student.push(*changes)

    assert [result["id"] for result in results] == [change["id"] for change in changes]
    assert set(list_decisions(results)) == {APPLIED}


def test_child_is_deferred_until_its_parent_arrives(student):
    year, subject, todo = create_family()

    assert list_decisions(student.push(subject, todo)) == [("deferred", "parent_missing")] * 2
    assert list_decisions(student.push(year, subject, todo)) == [APPLIED] * 3


@pytest.mark.parametrize(
    ("lead_minutes", "expected_decision"), [(4, APPLIED), (7, ("deferred", "clock_ahead"))]
)
def test_stamp_may_lead_the_server_by_five_minutes(student, lead_minutes, expected_decision):
    year = create_change("year") | {"updatedAt": get_current_ms() + lead_minutes * 60_000}

    assert list_decisions(student.push(year)) == [expected_decision]


def test_verdicts_are_pull_only(student):
    tombstone = delete_change(create_change("year")) | {"type": "verdict"}

    assert list_decisions(student.push(tombstone)) == [("rejected", "forbidden")]
    assert student.pull_all() == []


def test_empty_batch_succeeds(student):
    assert student.push() == []


def test_path_change_marks_the_verdict_stale_and_enqueues_a_job(student, run_sql, enqueued_jobs):
    student.push(create_change("year"))

    assert run_sql("SELECT verdict_stale FROM users") == [(True,)]
    wait_until(lambda: ("verdicts.recompute_users", [str(student.user.id)]) in enqueued_jobs)


def test_study_session_leaves_the_verdict_current(student, run_sql):
    student.push(create_change("session"))

    assert run_sql("SELECT verdict_stale FROM users") == [(False,)]


def test_statement_count_does_not_grow_with_the_batch(student, other_student):
    def count_statements(client, family_count):
        deleted_families = [create_family() for _ in range(family_count)]
        client.push(*(change for family in deleted_families for change in family))
        batch = [change for _ in range(family_count) for change in create_family()]
        batch += [delete_change(year) for year, _, _ in deleted_families]
        batch += [subject for _, subject, _ in deleted_families]
        execution_counts = []

        def record_execution(_connection, _cursor, _statement, parameters, _context, is_many):
            execution_counts.append(len(parameters) if is_many else 1)

        event.listen(Engine, "before_cursor_execute", record_execution)
        client.push(*batch)
        event.remove(Engine, "before_cursor_execute", record_execution)
        return sum(execution_counts)

    assert count_statements(student, 100) == count_statements(other_student, 1) > 0
