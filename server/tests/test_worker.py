import sys

from dev.stack import run_process, wait_until
from jalon.worker import BEAT_SCHEDULE, app, run_with_resources
from tests.support.sign_in import request_code


def test_worker_process_runs_a_task_that_the_api_enqueues(client, run_sql, settings, monkeypatch):
    # A queue of its own, without the jobs that earlier tests left.
    monkeypatch.setenv("REDIS_NAMESPACE", f"{settings.redis_namespace}:worker")
    request_code(client).raise_for_status()
    run_sql("UPDATE sign_in_codes SET expires_at = now()")

    run_with_resources(lambda resources: resources.jobs.enqueue("auth.purge_expired"))

    with run_process(
        [sys.executable, "-m", "celery", "-A", "jalon.worker", "worker", "-P", "solo"]
    ):
        wait_until(lambda: not run_sql("SELECT 1 FROM sign_in_codes"))
    assert run_sql("SELECT * FROM sign_in_codes") == []


def test_every_scheduled_task_is_registered(settings):
    app.loader.import_default_modules()

    assert {entry["task"] for entry in BEAT_SCHEDULE.values()} <= app.tasks.keys()
