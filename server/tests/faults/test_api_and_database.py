from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager

import httpx
import pytest
from sqlalchemy import make_url, text

from dev.stack import find_free_port, run_api_process, wait_until
from tests.support.clients import get_error
from tests.support.records import create_family, list_decisions
from tests.support.servers import run_api_thread

API_CONNECTIONS = (
    "FROM pg_stat_activity WHERE datname = current_database() AND application_name = 'faulty'"
)


@pytest.fixture
def faulty_database_url(settings):
    """Its connections carry a name, so that a test can terminate them and no others."""
    url = make_url(settings.database_url).update_query_dict({"application_name": "faulty"})
    return url.render_as_string(hide_password=False)


@pytest.fixture
def suspend_push(database_engine, run_sql):
    """Starts a push and yields its future once it has written all but its to-do."""

    @contextmanager
    def start_suspended_push(client, changes):
        engine = database_engine.execution_options(isolation_level="READ COMMITTED")
        with ThreadPoolExecutor() as executor, engine.begin() as connection:
            connection.execute(text("LOCK TABLE todos IN SHARE MODE"))
            future = executor.submit(client.post_json, "/sync", {"changes": changes})
            wait_until(lambda: run_sql(f"SELECT 1 {API_CONNECTIONS} AND wait_event = 'relation'"))
            yield future

    return start_suspended_push


def test_api_killed_during_a_push_keeps_acknowledged_records_and_no_partial_batch(
    student, create_client, faulty_database_url, suspend_push
):
    acknowledged_changes, interrupted_changes = create_family(), create_family()
    with run_api_process(environment={"DATABASE_URL": faulty_database_url}) as api:
        device = create_client(student.user.email, api.url)
        device.push(*acknowledged_changes)
        with suspend_push(device, interrupted_changes) as future:
            api.process.kill()
            assert isinstance(future.exception(), httpx.TransportError)

    assert student.pull_all() == [*acknowledged_changes]
    student.push(*interrupted_changes)
    assert student.pull_all() == [*acknowledged_changes, *interrupted_changes]


def test_connection_dropped_during_a_push_is_503_and_the_retry_applies(
    settings, create_client, faulty_database_url, suspend_push, run_sql
):
    changes = create_family()
    with run_api_thread(settings.model_copy(update={"database_url": faulty_database_url})) as url:
        device = create_client("lea@example.org", url)
        with suspend_push(device, changes) as future:
            run_sql(f"SELECT pg_terminate_backend(pid) {API_CONNECTIONS}")
            assert get_error(future.result()) == (503, "service_unavailable")

        assert list_decisions(device.push(*changes)) == [("applied", None)] * 3


def test_api_recovers_after_its_idle_connections_are_dropped(
    settings, create_client, faulty_database_url, run_sql
):
    changes = create_family()
    with run_api_thread(settings.model_copy(update={"database_url": faulty_database_url})) as url:
        device = create_client("lea@example.org", url)
        device.push(*changes)
        run_sql(f"SELECT pg_terminate_backend(pid, 60000) {API_CONNECTIONS}")

        assert get_error(device.get("/sync")) == (503, "service_unavailable")
        assert device.pull_all() == [*changes]


@pytest.mark.parametrize("path", ["/health", "/sync"])
def test_unreachable_database_is_503_and_never_401(settings, create_client, path):
    database_url = f"postgresql+psycopg://127.0.0.1:{find_free_port()}/jalon"
    with run_api_thread(settings.model_copy(update={"database_url": database_url})) as url:
        response = create_client("lea@example.org", url).get(path)

    assert get_error(response) == (503, "service_unavailable")
