import re

import jwt
import pytest

from jalon.auth.tasks import purge_expired
from jalon.main import create_app
from tests.support.clients import get_error
from tests.support.sign_in import age_sign_in_events, request_code

PUBLIC_PATHS = {"/auth/code", "/auth/verify", "/health"}
PROTECTED_OPERATIONS = [
    (method, re.sub(r"{\w+}", "1", path))
    for path, operations in create_app().openapi()["paths"].items()
    for method in operations
    if path not in PUBLIC_PATHS
]


def age_auth_sessions(run_sql, days):
    run_sql("UPDATE auth_sessions SET last_used_at = last_used_at - :d * interval '1d'", d=days)


@pytest.mark.parametrize(("method", "path"), PROTECTED_OPERATIONS)
def test_route_without_a_token_is_401(client, method, path):
    assert get_error(client.request(method, path)) == (401, "unauthorized")


@pytest.mark.parametrize(
    ("key", "algorithm"),
    [(jwt.Key.load("k" * 32, "HS256"), "HS256"), (None, "none")],
    ids=["other key", "unsigned"],
)
def test_token_not_signed_by_the_server_is_401(student, key, algorithm):
    claims = jwt.decode(student.token, options={"verify_signature": False})
    headers = {"Authorization": f"Bearer {jwt.encode(claims, key, algorithm)}"}

    assert get_error(student.get("/account", headers=headers)) == (401, "unauthorized")


def test_sign_out_revokes_only_its_own_token(student, create_client):
    second_device = create_client(student.user.email)

    assert student.post("/auth/sign-out").status_code == 204

    assert get_error(student.get("/account")) == (401, "unauthorized")
    assert second_device.get("/account").status_code == 200


def test_token_expires_after_ninety_idle_days(student, run_sql):
    age_auth_sessions(run_sql, days=91)

    assert get_error(student.get("/account")) == (401, "unauthorized")


def test_use_restarts_the_idle_period(student, run_sql):
    age_auth_sessions(run_sql, days=89)
    student.get("/account")
    age_auth_sessions(run_sql, days=89)

    assert student.get("/account").status_code == 200


def test_role_is_read_from_the_database(student, run_sql):
    run_sql("UPDATE users SET role = 'maintainer'")

    assert student.get("/account").json()["role"] == "maintainer"


def test_purge_removes_only_expired_rows(client, create_client, run_sql):
    create_client("idle@example.org")
    request_code(client, email="expired@example.org")
    age_auth_sessions(run_sql, days=91)
    age_sign_in_events(run_sql, seconds=86_401)
    run_sql("UPDATE sign_in_codes SET expires_at = now()")
    active_client = create_client("active@example.org")
    request_code(client, email="current@example.org")

    purge_expired()

    assert run_sql("SELECT email FROM sign_in_codes") == [("current@example.org",)]
    assert run_sql("SELECT email FROM sign_in_events") == [("current@example.org",)]
    assert run_sql("SELECT user_id FROM auth_sessions") == [(active_client.user.id,)]
