"""One API on a real port, with a database, a Redis namespace and an SMTP sink of its own."""

import os
from contextlib import ExitStack
from unittest.mock import patch

import pytest
from sqlalchemy import create_engine, text

from dev.stack import create_sign_in, find_free_port, open_temporary_database
from jalon import cli
from jalon.accounts.service import set_role
from jalon.jobs import JobQueue
from jalon.models import Base
from jalon.rulesets.service import load_first_rule_set
from tests.support.clients import ApiClient
from tests.support.servers import run_api_thread, run_smtp_sink


@pytest.fixture(scope="session")
def settings():
    """Also set in the environment, which tasks, commands and subprocesses read."""
    smtp_environment = {
        "SMTP_HOST": "127.0.0.1",
        "SMTP_PORT": str(find_free_port()),
        "SMTP_SECURITY": "none",
    }
    with (
        patch.dict(os.environ, smtp_environment),
        open_temporary_database("jalon_test") as settings,
    ):
        yield settings


@pytest.fixture(scope="session")
def received_mails(settings):
    with run_smtp_sink(settings.smtp_port) as mails:
        yield mails


@pytest.fixture(scope="session")
def api_url(settings, received_mails):
    with run_api_thread(settings) as url:
        yield url


@pytest.fixture(scope="session")
def database_engine(settings):
    engine = create_engine(settings.database_url, isolation_level="AUTOCOMMIT", pool_pre_ping=True)
    yield engine
    engine.dispose()


@pytest.fixture
def run_sql(database_engine):
    """Empties the database, leaving the first rule set. Returns a function that returns rows."""

    def execute_statement(statement, **parameters):
        with database_engine.connect() as connection:
            result = connection.execute(text(statement), parameters)
            return result.all() if result.returns_rows else None

    execute_statement(
        ";".join(f"DELETE FROM {table.name}" for table in reversed(Base.metadata.sorted_tables))
    )
    cli.run_with_session(load_first_rule_set)
    return execute_statement


@pytest.fixture
def outbox(received_mails):
    received_mails.clear()
    return received_mails


@pytest.fixture
def create_client(api_url, run_sql):
    """Creates a client: anonymous without `email`, and for the shared API without `url`."""
    with ExitStack() as stack:

        def open_client(email=None, url=api_url):
            return stack.enter_context(ApiClient(url, email and create_sign_in(email)))

        yield open_client


@pytest.fixture
def client(create_client):
    return create_client()


@pytest.fixture
def student(create_client):
    return create_client("student@example.org")


@pytest.fixture
def other_student(create_client):
    return create_client("other.student@example.org")


@pytest.fixture
def maintainer(create_client):
    email = "maintainer@example.org"
    cli.run_with_session(lambda session: set_role(session, email, "maintainer"))
    return create_client(email)


@pytest.fixture
def enqueued_jobs(monkeypatch):
    """Records (task name, *arguments) in place of sending to the broker."""
    jobs = []

    async def record_job(_, *job):
        jobs.append(job)

    monkeypatch.setattr(JobQueue, "enqueue", record_job)
    return jobs
