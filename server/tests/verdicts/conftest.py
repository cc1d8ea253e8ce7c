from datetime import datetime

import pytest

from dev.stack import wait_until
from jalon.verdicts import emails, impact, service
from jalon.worker import app
from tests.support.clients import ApiClient


@pytest.fixture(autouse=True)
def set_time(monkeypatch):
    """Sets the workers' clock, which starts at noon on 10 January 2027."""

    def set_instant(iso_text):
        instant_ms = int(datetime.fromisoformat(iso_text).timestamp() * 1000)
        for module in (emails, impact, service):
            monkeypatch.setattr(module, "get_current_ms", lambda: instant_ms)

    set_instant("2027-01-10T12:00+01:00")
    return set_instant


@pytest.fixture(autouse=True)
def run_jobs(enqueued_jobs):
    """Runs `jobs`, the enqueued tasks and those that they enqueue, as a worker would."""
    app.loader.import_default_modules()

    def run_tasks(*jobs):
        enqueued_jobs.extend(jobs)
        while enqueued_jobs:
            task_name, *arguments = enqueued_jobs.pop(0)
            app.tasks[task_name](*arguments)

    return run_tasks


@pytest.fixture
def run_sweep(run_jobs):
    return lambda: run_jobs(("verdicts.sweep",))


@pytest.fixture(autouse=True)
def wait_for_push_jobs(enqueued_jobs, monkeypatch):
    """The API enqueues the task of a push after it has responded, so `push` waits for that task."""
    push = ApiClient.push

    def push_and_wait(client, *changes):
        job_count = len(enqueued_jobs)
        results = push(client, *changes)
        wait_until(lambda: len(enqueued_jobs) > job_count)
        return results

    monkeypatch.setattr(ApiClient, "push", push_and_wait)
