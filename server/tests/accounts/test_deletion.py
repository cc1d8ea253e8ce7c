from dev.sample_changes import create_change, delete_change
from jalon.models import Base
from tests.support.clients import get_error, run_in_parallel
from tests.support.records import create_one_of_each_type, index_by_id
from tests.support.reports import PNG_CONTENT, submit_report
from tests.support.sign_in import request_code


def list_tables_naming(run_sql, user):
    return {
        table_name
        for table_name in Base.metadata.tables
        for (row_text,) in run_sql(f"SELECT t::text FROM {table_name} t")
        if str(user.id) in row_text or user.email in row_text
    }


def test_deletion_leaves_only_the_random_id(student, run_sql):
    student.push(*create_one_of_each_type(), delete_change(create_change("year")))
    submit_report(student, PNG_CONTENT)
    request_code(student, email=student.user.email)
    expected_tables = {"todos", "letters", "tombstones", "error_reports", "sign_in_codes"}
    assert list_tables_naming(run_sql, student.user) > expected_tables

    assert student.delete("/account").status_code == 204

    assert list_tables_naming(run_sql, student.user) == {"deleted_accounts"}
    assert run_sql("SELECT * FROM deleted_accounts") == [(student.user.id,)]


def test_every_user_id_column_cascades_from_users():
    for table in Base.metadata.sorted_tables:
        if "user_id" in table.c:
            keys = {(key.target_fullname, key.ondelete) for key in table.c.user_id.foreign_keys}
            assert ("users.id", "CASCADE") in keys, table.name


def test_deletion_leaves_other_accounts(student, other_student):
    changes = create_one_of_each_type()
    student.push(*changes)
    other_student.push(*changes)

    student.delete("/account")

    assert index_by_id(other_student.pull_all()) == index_by_id(changes)


def test_other_devices_get_account_deleted(student, create_client):
    second_device = create_client(student.user.email)

    student.delete("/account")

    assert get_error(second_device.get("/sync")) == (401, "account_deleted")


def test_merely_unknown_user_gets_unauthorized(student, run_sql):
    run_sql("DELETE FROM users")

    assert get_error(student.get("/sync")) == (401, "unauthorized")


def test_same_address_starts_a_new_empty_account(student, create_client):
    student.push(create_change("year"))
    student.delete("/account")

    returning_student = create_client(student.user.email)

    assert returning_student.user.id != student.user.id
    assert returning_student.pull_all() == []


def test_pushes_racing_a_deletion_leave_no_row(student, run_sql):
    def push_or_delete(index):
        if index == 5:
            return student.delete("/account")
        return student.post_json("/sync", {"changes": [create_change("year")]})

    responses = run_in_parallel(push_or_delete, 12)

    assert {response.status_code for response in responses} <= {200, 204, 401}
    assert list_tables_naming(run_sql, student.user) == {"deleted_accounts"}
