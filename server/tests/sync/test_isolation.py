import pytest

from dev.sample_changes import create_change, delete_change, edit_change
from tests.support.records import create_one_of_each_type, index_by_id, list_decisions


@pytest.fixture
def changes(student):
    changes = create_one_of_each_type()
    student.push(*changes)
    return changes


def test_pull_returns_no_record_of_another_user(changes, other_student):
    own_changes = [create_change("unlock") for _ in changes]
    other_student.push(*own_changes)

    assert other_student.pull_all() == own_changes


def test_rejection_returns_no_record_of_another_user(changes, other_student):
    results = other_student.push(*(change | {"data": {}} for change in changes))

    assert [result["record"] for result in results] == [None] * len(changes)


@pytest.mark.parametrize("write", [edit_change, delete_change])
def test_write_under_the_same_ids_leaves_another_users_records(
    changes, student, other_student, write
):
    other_student.push(*map(write, changes))

    assert index_by_id(student.pull_all()) == index_by_id(changes)


def test_record_cannot_attach_to_another_users_parent(changes, other_student):
    year, subject = changes[:2]

    results = other_student.push(
        create_change("subject", yearId=year["id"]), create_change("todo", subjectId=subject["id"])
    )

    assert list_decisions(results) == [("deferred", "parent_missing")] * 2


@pytest.mark.parametrize("field_name", ["userId", "role"])
def test_record_cannot_carry_a_user_or_a_role(student, field_name):
    results = student.push(create_change("profile", **{field_name: "maintainer"}))

    assert list_decisions(results) == [("rejected", "invalid")]
