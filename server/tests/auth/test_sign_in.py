import jwt
import pytest

from jalon.auth import codes
from tests.support.clients import get_error, run_in_parallel
from tests.support.sign_in import (
    EMAIL,
    age_sign_in_events,
    derive_wrong_code,
    request_code,
    verify_code,
)


@pytest.fixture
def code(client, outbox):
    request_code(client).raise_for_status()
    return outbox[-1].code


def test_mailed_code_gives_a_token_for_a_new_student(client, code):
    body = verify_code(client, code).json()

    account = client.get("/account", headers={"Authorization": f"Bearer {body['token']}"}).json()
    assert account == body["user"]
    assert (account["email"], account["role"]) == (EMAIL, "student")


@pytest.mark.parametrize("is_deleted", [True, False], ids=["deleted", "merely unknown"])
def test_sign_in_says_whether_the_previous_account_was_deleted(
    client, code, student, run_sql, is_deleted
):
    if is_deleted:
        student.delete("/account")
    else:
        run_sql("DELETE FROM users")
    body = {"email": EMAIL, "code": code, "previousUserId": str(student.user.id)}

    response = client.post("/auth/verify", json=body)

    assert response.json()["isPreviousAccountDeleted"] is is_deleted


def test_user_is_not_created_before_verification(code, run_sql):
    assert run_sql("SELECT * FROM users") == []


@pytest.mark.parametrize(
    ("language", "expected_subject"),
    [("fr", "Ton code de connexion Jalon"), ("en", "Your Jalon sign-in code")],
)
def test_mail_is_in_the_requested_language(client, outbox, language, expected_subject):
    request_code(client, language=language)

    assert [(mail.recipient, mail.subject) for mail in outbox] == [(EMAIL, expected_subject)]


def test_address_is_trimmed_and_lower_cased(client, outbox):
    request_code(client, email="  Lea@Example.ORG ")

    response = verify_code(client, outbox[0].code, email="LEA@example.org")

    assert response.json()["user"]["email"] == EMAIL


@pytest.mark.parametrize(
    "email",
    ["lea", "lea@", "a@example.org\r\nBcc: b@example.org", "\ud800", "=?utf-8?q?tom?=@example.org"],
)
def test_malformed_address_is_refused(client, outbox, email):
    response = client.post_json("/auth/code", {"email": email, "language": "fr"})

    assert get_error(response) == (422, "validation_failed")
    assert outbox == []


def test_known_and_unknown_addresses_get_the_same_answer(client, student):
    known = request_code(client, email=student.user.email)
    unknown = request_code(client)

    assert (known.status_code, known.content) == (unknown.status_code, unknown.content)


def test_second_sign_in_reaches_the_same_account(client, student, outbox):
    request_code(client, email=student.user.email)

    response = verify_code(client, outbox[0].code, email=student.user.email)

    assert response.json()["user"]["id"] == str(student.user.id)


def test_wrong_code_is_401(client, code):
    assert get_error(verify_code(client, derive_wrong_code(code))) == (401, "invalid_code")


def test_code_is_refused_for_another_address(client, code):
    assert verify_code(client, code, email="tom@example.org").status_code == 401


@pytest.mark.parametrize(("age_seconds", "expected_status"), [(540, 200), (601, 401)])
def test_code_lasts_ten_minutes(client, code, run_sql, age_seconds, expected_status):
    run_sql("UPDATE sign_in_codes SET expires_at = expires_at - :s * interval '1s'", s=age_seconds)

    assert verify_code(client, code).status_code == expected_status


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 200), (5, 401)])
def test_code_allows_five_attempts(client, code, failure_count, expected_status):
    for _ in range(failure_count):
        verify_code(client, derive_wrong_code(code))

    assert verify_code(client, code).status_code == expected_status


def test_twenty_parallel_wrong_codes_get_five_comparisons(client, code, monkeypatch):
    compared_codes = []
    compare_code = codes.compare_code

    async def record_comparison(*arguments):
        compared_codes.append(arguments)
        return await compare_code(*arguments)

    monkeypatch.setattr(codes, "compare_code", record_comparison)

    responses = run_in_parallel(lambda _: verify_code(client, derive_wrong_code(code)), 20)

    assert {response.status_code for response in responses} == {401}
    assert len(compared_codes) == 5


def test_code_is_single_use_even_in_parallel(client, code):
    responses = run_in_parallel(lambda _: verify_code(client, code), 4)

    assert sorted(response.status_code for response in responses) == [200, 401, 401, 401]


def test_new_code_replaces_the_previous_one(client, outbox, run_sql, monkeypatch):
    monkeypatch.setattr(codes, "generate_code", iter(["111111", "222222"]).__next__)
    request_code(client)
    age_sign_in_events(run_sql, seconds=61)
    request_code(client)

    assert verify_code(client, "111111").status_code == 401
    assert verify_code(client, "222222").status_code == 200


def test_code_is_stored_only_as_a_keyed_hash(code, run_sql):
    [(code_hash,)] = run_sql("SELECT code_hash FROM sign_in_codes")

    assert code_hash.startswith("$pbkdf2-sha256$")
    assert not codes.pbkdf2_sha256.verify(code, code_hash)


def test_token_holds_no_address_or_role(client, code):
    token = verify_code(client, code).json()["token"]

    assert jwt.decode(token, options={"verify_signature": False}).keys() == {"sub", "sid"}
