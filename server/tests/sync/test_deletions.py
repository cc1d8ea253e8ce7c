import pytest

from dev.sample_changes import create_change, delete_change, edit_change
from tests.support.records import create_family, index_by_id, list_decisions


@pytest.fixture
def family(student):
    changes = create_family()
    student.push(*changes)
    return changes


def test_deleting_a_year_leaves_tombstones_for_its_descendants(student, family):
    cursor = student.pull()["cursor"]

    student.push(delete_change(family[0]))

    assert index_by_id(student.pull_all(cursor)) == index_by_id(map(delete_change, family))


def test_deletion_keeps_no_content(student, family, run_sql):
    student.push(delete_change(family[0]))

    for table_name in ("academic_years", "subjects", "todos"):
        assert run_sql(f"SELECT * FROM {table_name}") == []


def test_descendant_tombstone_is_later_than_the_descendants_last_edit(student, family):
    year, subject, _ = family
    edited_subject = edit_change(subject, 1000)
    student.push(edited_subject)

    student.push(delete_change(year))

    assert index_by_id(student.pull_all())[subject["id"]] == delete_change(edited_subject)


def test_sessions_and_simulations_outlive_their_subjects(student, family):
    year, subject, _ = family
    session = create_change("session", subjectId=subject["id"])
    simulation = create_change("simulation", yearId=year["id"])
    student.push(session, simulation)

    student.push(delete_change(year))

    assert [change for change in student.pull_all() if change["data"]] == [simulation, session]


def test_subject_moved_in_the_same_batch_survives_its_old_year(student, family):
    year, subject, todo = family
    new_year = create_change("year")
    moved_subject = edit_change(subject, yearId=new_year["id"])

    student.push(delete_change(year), moved_subject, new_year)

    expected_changes = [delete_change(year), new_year, moved_subject, todo]
    assert index_by_id(student.pull_all()) == index_by_id(expected_changes)


def test_earlier_deletion_loses_to_an_edit(student, family):
    edited_year = edit_change(family[0], 10)
    student.push(edited_year)

    [result] = student.push(delete_change(family[0], 5))

    assert (result["outcome"], result["record"]) == ("superseded", edited_year)


def test_earlier_edit_loses_to_a_deletion(student, family):
    tombstone = delete_change(family[0], 10)
    student.push(tombstone)

    [result] = student.push(edit_change(family[0], 5))

    assert (result["outcome"], result["record"]) == ("superseded", tombstone)


def test_later_edits_restore_deleted_records(student, family):
    student.push(delete_change(family[0]))
    restored_family = [edit_change(change, 10) for change in family]

    student.push(*restored_family)

    assert student.pull_all() == restored_family


def test_child_of_a_deleted_parent_is_rejected_with_its_tombstone(student, family):
    year, subject, _ = family
    student.push(delete_change(year))

    results = student.push(edit_change(subject, 10))

    assert list_decisions(results) == [("rejected", "parent_deleted")]
    assert results[0]["record"] == delete_change(subject)


def test_tombstone_of_an_unknown_record_outranks_its_late_creation(student):
    year = create_change("year")
    student.push(delete_change(year))

    assert list_decisions(student.push(year)) == [("superseded", None)]


def test_record_created_and_deleted_in_one_batch_is_a_tombstone(student):
    year = create_change("year")

    student.push(delete_change(year), year)

    assert student.pull_all() == [delete_change(year)]


def test_deletion_is_deferred_for_a_descendant_written_after_the_cursor(student, family):
    year, _, todo = family
    cursor = student.pull()["cursor"]
    edited_todo = edit_change(todo, text="Relire le chapitre 4")
    student.push(edited_todo)

    results = student.push(delete_change(year), cursor=cursor)

    assert list_decisions(results) == [("deferred", "descendant_changed")]
    assert student.pull_all(cursor) == [edited_todo]


def test_subject_moved_out_after_the_cursor_defers_no_deletion(student, family):
    year, subject, _ = family
    new_year = create_change("year")
    cursor = student.pull()["cursor"]

    results = student.push(
        delete_change(year), new_year, edit_change(subject, yearId=new_year["id"]), cursor=cursor
    )

    assert list_decisions(results) == [("applied", None)] * 3
