import pytest

from dev.sample_changes import SAMPLE_ID, create_change, delete_change, edit_change
from jalon.body_limit import MAX_BODY_BYTES
from jalon.sync.push import MAX_RECORD_COUNT
from tests.support.clients import get_error
from tests.support.records import list_decisions

INVALID_CHANGES = {
    "NUL": create_change("year", programme="a\x00b"),
    "lone surrogate": create_change("year", programme="a\ud800"),
    "long text": create_change("year", programme="a" * 121),
    "huge integer": create_change("year", creditsEnrolled=10**30),
    "earned above enrolled": create_change("year", creditsEarned=70),
    "unknown enum value": create_change("year", cycle="doctorate"),
    "huge stamp": create_change("year") | {"updatedAt": 10**30},
    "NaN": create_change("simulation", grades={SAMPLE_ID: float("nan")}),
    "infinity": create_change("simulation", grades={SAMPLE_ID: float("inf")}),
    "NUL in a key": create_change("simulation", grades={"a\x00": 10}),
    "lone surrogate in a key": create_change("simulation", grades={"\ud800": 10}),
    "impossible date": create_change("refusal", decisionDate="2027-02-30"),
    "number as a date": create_change("refusal", decisionDate=0),
    "second profile": create_change("profile") | {"id": SAMPLE_ID},
}


@pytest.mark.parametrize("change", INVALID_CHANGES.values(), ids=INVALID_CHANGES.keys())
def test_invalid_change_is_rejected_and_blocks_nothing(student, change):
    valid_change = create_change("unlock")

    results = student.push(change, valid_change)

    assert list_decisions(results) == [("rejected", "invalid"), ("applied", None)]
    assert student.pull_all() == [valid_change]


def test_invalid_edit_returns_the_stored_record(student):
    year = create_change("year")
    student.push(year)

    assert student.push(edit_change(year, creditsEarned=70))[0]["record"] == year


def test_text_is_stored_verbatim(student):
    year = create_change("year", programme='\'); DROP TABLE users;-- %s :x \\u0000 "é" 🎓\n<b>')
    student.push(year)

    assert student.pull_all() == [year]


@pytest.mark.parametrize(
    "change",
    [
        None,
        create_change("year") | {"id": "1"},
        create_change("year") | {"type": "users"},
        create_change("year") | {"type": "\ud800"},
    ],
)
def test_change_that_names_no_record_is_422(student, change):
    response = student.post_json("/sync", {"changes": [change]})

    assert get_error(response) == (422, "validation_failed")


@pytest.mark.parametrize(
    "content",
    [
        b"{",
        b"\xff\xfe\x00",
        b'{"\\ud800": 1}',
        b"[" * 100_000,
        b'{"changes": ' + b"9" * 5000 + b"}",
    ],
    ids=["truncated", "not UTF-8", "surrogate key", "deeply nested", "5000 digits"],
)
def test_malformed_body_is_refused(student, content):
    response = student.post("/sync", content=content, headers={"Content-Type": "application/json"})

    assert get_error(response) in [(400, "bad_request"), (422, "validation_failed")]


def test_validation_error_names_the_field_without_echoing_its_value(student):
    body = student.post_json("/sync", {"changes": "private text"}).json()

    assert body["fields"] == [{"path": "changes", "code": "list_type"}]
    assert "private text" not in str(body)


def test_batch_over_the_limit_is_422_naming_it(student):
    response = student.post_json("/sync", {"changes": [create_change("unlock")] * 501})

    assert get_error(response) == (422, "validation_failed")
    assert "at most 500" in response.json()["message"]


@pytest.mark.parametrize("wrap", [bytes, lambda body: iter([body])], ids=["declared", "chunked"])
def test_body_over_the_limit_is_413_naming_it(student, wrap):
    response = student.post("/sync", content=wrap(b" " * (MAX_BODY_BYTES + 1)))

    assert get_error(response) == (413, "payload_too_large")
    assert str(MAX_BODY_BYTES) in response.json()["message"]


@pytest.fixture
def last_allowed_record(student, run_sql):
    run_sql("UPDATE users SET record_count = :count", count=MAX_RECORD_COUNT - 1)
    year = create_change("year")
    student.push(year)
    return year


def test_record_over_the_account_limit_is_422_naming_it(student, last_allowed_record):
    response = student.post_json("/sync", {"changes": [create_change("year")]})

    assert get_error(response) == (422, "limit_exceeded")
    assert str(MAX_RECORD_COUNT) in response.json()["message"]


def test_account_limit_names_only_the_new_records(student, last_allowed_record):
    changes = [edit_change(last_allowed_record), create_change("year")]

    response = student.post_json("/sync", {"changes": changes})

    assert response.json()["fields"] == [{"path": "changes.1", "code": "limit_exceeded"}]


@pytest.mark.parametrize("write", [edit_change, delete_change])
def test_full_account_can_still_edit_and_delete(student, last_allowed_record, write):
    assert list_decisions(student.push(write(last_allowed_record))) == [("applied", None)]
