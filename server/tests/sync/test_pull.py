from concurrent.futures import ThreadPoolExecutor

import pytest

from dev.sample_changes import create_change, delete_change, edit_change
from jalon import cli
from jalon.schemas import MAX_TEXT_LENGTH
from tests.support.records import create_family, index_by_id


def test_new_account_is_empty(student):
    page = student.pull()

    assert (page["changes"], page["cursor"], page["hasMore"]) == ([], 0, False)


def test_pull_names_the_active_rule_set(student):
    assert student.pull()["ruleSetVersion"] == student.get("/rulesets/active").json()["version"]


def test_pull_returns_a_late_push_with_an_old_stamp(student):
    student.push(create_change("year"))
    cursor = student.pull()["cursor"]
    late_year = create_change("year") | {"updatedAt": 1}
    student.push(late_year)

    assert student.pull_all(cursor) == [late_year]


@pytest.mark.parametrize(("extra_count", "expected_has_more"), [(0, False), (1, True)])
def test_page_holds_five_hundred_changes(student, extra_count, expected_has_more):
    student.push(*(create_change("unlock") for _ in range(500)))
    student.push(*(create_change("unlock") for _ in range(extra_count)))

    page = student.pull()

    assert (len(page["changes"]), page["hasMore"]) == (500, expected_has_more)


def test_pages_cover_mixed_types_and_tombstones_exactly_once(student):
    changes = []
    for _ in range(3):
        batch = [change for _ in range(120) for change in create_family()]
        batch += [delete_change(create_change("session")) for _ in range(100)]
        student.push(*batch)
        changes += batch

    pulled_changes = student.pull_all()

    assert len(pulled_changes) == len(changes)
    assert index_by_id(pulled_changes) == index_by_id(changes)


def test_concurrent_pushes_hide_nothing_from_a_pull(student):
    def push_and_edit(_):
        changes = []
        for _ in range(8):
            year, subject, todo = create_family()
            student.push(year, subject, todo)
            student.push(edit_change(subject, name="Edited"), delete_change(todo))
            changes += [year, edit_change(subject, name="Edited"), delete_change(todo)]
        return changes

    replica, cursor, is_finished = {}, 0, False
    with ThreadPoolExecutor(8) as executor:
        futures = [executor.submit(push_and_edit, index) for index in range(8)]
        while not is_finished:
            have_pushes_ended = all(future.done() for future in futures)
            page = student.pull(cursor)
            replica |= index_by_id(page["changes"])
            cursor, is_finished = page["cursor"], have_pushes_ended and not page["hasMore"]

    assert replica == index_by_id(change for future in futures for change in future.result())


def test_cursor_beyond_the_servers_returns_the_servers(student):
    student.push(create_change("year"))

    page = student.pull(10**30)

    assert (page["changes"], page["cursor"], page["hasMore"]) == ([], 1, False)


def test_epoch_changes_only_when_rotated(student):
    epoch = student.pull()["epoch"]
    student.push(create_change("year"))
    assert student.pull()["epoch"] == epoch

    cli.rotate_epoch()

    assert student.pull()["epoch"] != epoch


def test_pull_resumes_once_an_invalid_row_is_corrected(student, run_sql):
    letter = create_change("letter")
    student.push(letter)
    run_sql("UPDATE letters SET body = rpad(body, :length)", length=MAX_TEXT_LENGTH + 1)
    assert student.get("/sync").status_code == 503

    run_sql("UPDATE letters SET body = :body", body=letter["data"]["body"])

    assert student.pull_all() == [letter]
