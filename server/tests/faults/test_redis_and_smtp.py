import socket
from contextlib import contextmanager

import pytest

from dev.sample_changes import create_change
from dev.stack import find_free_port, is_port_open, run_process, wait_until
from jalon import mail
from tests.support.clients import get_error, receive_signal
from tests.support.servers import run_api_thread, run_smtp_sink
from tests.support.sign_in import EMAIL, age_sign_in_events, request_code, verify_code


@pytest.fixture(params=["refusing", "silent"])
def broken_port(request):
    """A port that refuses connections, or one that accepts them and never answers."""
    with socket.socket() as listener:
        listener.bind(("127.0.0.1", 0))
        if request.param == "silent":
            listener.listen(100)
        yield listener.getsockname()[1]


@contextmanager
def run_redis(port):
    with run_process(["redis-server", "--bind", "127.0.0.1", "--port", str(port), "--save", ""]):
        wait_until(lambda: is_port_open(port))
        yield


def run_api_with(settings, **overrides):
    return run_api_thread(settings.model_copy(update=overrides))


def test_sign_in_and_sync_work_with_redis_down(settings, broken_port, create_client, outbox):
    year = create_change("year")
    with run_api_with(settings, redis_url=f"redis://127.0.0.1:{broken_port}") as url:
        device = create_client(url=url)
        request_code(device)
        token = verify_code(device, outbox[0].code).json()["token"]
        device.headers["Authorization"] = f"Bearer {token}"

        device.push(year)

        assert device.pull_all() == [year]


def test_live_updates_resume_when_redis_returns(settings, create_client):
    port = find_free_port()
    with run_api_with(settings, redis_url=f"redis://127.0.0.1:{port}") as url:
        device = create_client(EMAIL, url)
        with device.open_live_socket() as websocket:
            for _ in range(2):
                with run_redis(port):
                    # The first signal stands for those that the outage dropped.
                    assert receive_signal(websocket) == "records_changed"
                    device.push(create_change("year"))
                    assert receive_signal(websocket) == "records_changed"


def test_smtp_failure_is_503(settings, broken_port, create_client, monkeypatch):
    monkeypatch.setattr(mail, "SEND_TIMEOUT_SECONDS", 0.1)
    with run_api_with(settings, smtp_port=broken_port) as url:
        assert get_error(request_code(create_client(url=url))) == (503, "mail_unavailable")


def test_smtp_failure_costs_no_resend(settings, create_client):
    port = find_free_port()
    with run_api_with(settings, smtp_port=port) as url:
        device = create_client(url=url)
        request_code(device)
        with run_smtp_sink(port) as mails:
            request_code(device)

        assert verify_code(device, mails[0].code).status_code == 200


def test_failed_resend_leaves_the_previous_code_valid(
    settings, client, create_client, outbox, run_sql
):
    request_code(client)
    age_sign_in_events(run_sql, seconds=61)
    with run_api_with(settings, smtp_port=find_free_port()) as url:
        assert request_code(create_client(url=url)).status_code == 503

    assert verify_code(client, outbox[0].code).status_code == 200
