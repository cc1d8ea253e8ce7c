import os
import subprocess
import sys

import pytest
from typer.testing import CliRunner

from dev import database
from dev.stack import SERVER_DIRECTORY, find_free_port
from jalon import cli

runner = CliRunner()


def test_grant_maintainer_promotes_an_account_whatever_the_case(student):
    runner.invoke(cli.app, ["grant-maintainer", student.user.email.upper()])

    assert student.get("/account").json()["role"] == "maintainer"


def test_revoke_maintainer_takes_effect_at_once(maintainer):
    runner.invoke(cli.app, ["revoke-maintainer", maintainer.user.email])

    assert maintainer.get("/reports", params={"status": "open"}).status_code == 403


def test_grant_maintainer_refuses_a_malformed_address(run_sql):
    result = runner.invoke(cli.app, ["grant-maintainer", "lea"])

    assert result.exit_code == 2
    assert run_sql("SELECT * FROM users") == []


def test_load_rule_set_is_idempotent(run_sql):
    assert runner.invoke(cli.app, ["load-rule-set"]).exit_code == 0
    assert run_sql("SELECT version FROM rule_sets") == [(1,)]


@pytest.mark.parametrize(
    ("variable_name", "scheme"), [("DATABASE_URL", "postgresql"), ("REDIS_URL", "redis")]
)
def test_prepare_names_an_unreachable_service_in_one_line(settings, variable_name, scheme):
    environment = {variable_name: f"{scheme}://127.0.0.1:{find_free_port()}/0"}

    result = runner.invoke(database.app, ["prepare"], env=environment)

    [line] = result.output.splitlines()
    assert (result.exit_code, line.split(":")[0]) == (1, f"{variable_name} is unreachable")


def test_api_refuses_to_start_without_a_secret_key(settings):
    environment = {name: value for name, value in os.environ.items() if name != "SECRET_KEY"}
    arguments = [sys.executable, "-m", "uvicorn", "jalon.main:create_app", "--factory", "--port=0"]

    result = subprocess.run(
        arguments, cwd=SERVER_DIRECTORY, env=environment, capture_output=True, timeout=60
    )

    assert result.returncode != 0
    assert b"secret_key" in result.stderr
