from contextlib import ExitStack

import pytest
from redis import Redis
from websockets.exceptions import ConnectionClosed

from dev.sample_changes import create_change
from dev.stack import run_api_process
from jalon.realtime import router
from jalon.worker import run_with_resources
from tests.support.clients import receive_signal


def publish_rule_set_signal():
    run_with_resources(lambda resources: resources.signals.notify_all("rule_set_published"))


def receive_close_code(websocket):
    with pytest.raises(ConnectionClosed) as closure:
        receive_signal(websocket)
    return closure.value.rcvd.code


def test_push_signals_a_socket_on_another_api_process(student, create_client):
    with run_api_process() as api:
        second_device = create_client(student.user.email, api.url)
        with second_device.open_live_socket() as websocket:
            student.push(create_change("year"))

            assert receive_signal(websocket) == "records_changed"


def test_push_does_not_signal_another_user(student, other_student):
    with student.open_live_socket() as own_socket, other_student.open_live_socket() as other_socket:
        student.push(create_change("year"))
        receive_signal(own_socket)
        publish_rule_set_signal()

        assert receive_signal(other_socket) == "rule_set_published"


def test_new_rule_set_signals_every_user(student, other_student):
    with student.open_live_socket() as first, other_student.open_live_socket() as second:
        publish_rule_set_signal()

        assert [receive_signal(first), receive_signal(second)] == ["rule_set_published"] * 2


def test_signal_of_a_newer_release_does_not_stop_live_updates(student, settings):
    with student.open_live_socket() as websocket, Redis.from_url(settings.redis_url) as redis:
        redis.publish(f"{settings.redis_namespace}:signals", '{"type": "new", "user_ids": null}')
        publish_rule_set_signal()

        assert receive_signal(websocket) == "rule_set_published"


@pytest.mark.parametrize("message", ['{"token": "x"}', "{}", "text", b"\x00"])
def test_bad_first_message_closes_with_4401(client, message):
    with client.connect_socket() as websocket:
        websocket.send(message)

        assert receive_close_code(websocket) == 4401


def test_silent_client_is_closed(client, monkeypatch):
    monkeypatch.setattr(router, "AUTHENTICATION_TIMEOUT_SECONDS", 0.01)

    with client.connect_socket() as websocket:
        assert receive_close_code(websocket) == 4401


def test_account_deletion_signals_then_closes(student):
    with student.open_live_socket() as websocket:
        student.delete("/account")

        assert receive_signal(websocket) == "records_changed"
        assert receive_close_code(websocket) == 4401


def test_open_sockets_hold_no_database_connection(student, settings):
    with ExitStack() as stack:
        for _ in range(settings.database_pool_size + 1):
            stack.enter_context(student.open_live_socket())

        assert student.get("/sync").status_code == 200
