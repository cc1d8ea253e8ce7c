from concurrent.futures import ThreadPoolExecutor
from contextlib import ExitStack

import pytest

from dev.stack import create_sign_in, wait_until
from jalon import cli
from jalon.settings import Settings
from tests.support.clients import ApiClient, get_error
from tests.support.postgres import run_cluster
from tests.support.records import create_family, index_by_id
from tests.support.servers import run_api_thread
from tests.support.sign_in import request_code

DEVICE_COUNT = 4


@pytest.fixture
def cluster(settings, monkeypatch):
    with run_cluster() as cluster:
        monkeypatch.setenv("DATABASE_URL", cluster.url)
        cli.migrate()
        yield cluster


@pytest.fixture
def devices(cluster):
    """One account each, so that their pushes run concurrently."""
    sign_ins = [create_sign_in(f"student{index}@example.org") for index in range(DEVICE_COUNT)]
    with run_api_thread(Settings()) as url, ExitStack() as stack:
        yield [stack.enter_context(ApiClient(url, sign_in)) for sign_in in sign_ins]


def push_until_failure(device, acknowledged_changes):
    """Returns the failed response and its batch."""
    while True:
        changes = [*create_family()]
        response = device.post_json("/sync", {"changes": changes})
        if not response.is_success:
            return response, changes
        acknowledged_changes += changes


def test_requests_are_503_until_postgresql_starts_again(cluster, devices):
    device = devices[0]
    changes = create_family()
    device.push(*changes)

    cluster.stop("fast")
    responses = [
        device.get("/sync"),
        device.post_json("/sync", {"changes": create_family()}),
        device.get("/health"),
        request_code(device),
    ]
    cluster.start()

    assert [get_error(response) for response in responses] == [(503, "service_unavailable")] * 4
    assert device.pull_all() == [*changes]


@pytest.mark.parametrize("mode", ["fast", "immediate"])
def test_stop_during_pushes_keeps_acknowledged_records_and_no_partial_batch(cluster, devices, mode):
    acknowledged_by_device = [[] for _ in devices]
    with ThreadPoolExecutor(DEVICE_COUNT) as executor:
        failures = executor.map(push_until_failure, devices, acknowledged_by_device)
        try:
            wait_until(lambda: all(len(changes) >= 15 for changes in acknowledged_by_device))
        finally:
            cluster.stop(mode)
    cluster.start()

    for device, acknowledged_changes, (response, interrupted_changes) in zip(
        devices, acknowledged_by_device, failures, strict=True
    ):
        all_changes = acknowledged_changes + interrupted_changes
        assert get_error(response) == (503, "service_unavailable")
        # A stop between the commit and its confirmation leaves the interrupted batch applied.
        assert device.pull_all() in (acknowledged_changes, all_changes)
        device.push(*interrupted_changes)
        assert index_by_id(device.pull_all()) == index_by_id(all_changes)
