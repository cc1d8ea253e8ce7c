"""The Celery application: `celery -A jalon.worker worker` and `celery -A jalon.worker beat`."""

import asyncio
import gc
from collections.abc import Awaitable, Callable
from datetime import timedelta
from typing import TypeVar

from celery import Celery
from celery.signals import worker_init

from jalon.jobs import build_celery_config
from jalon.resources import Resources, open_resources
from jalon.settings import Settings

Result = TypeVar("Result")

TASK_MODULES = ["jalon.auth.tasks", "jalon.verdicts.tasks"]

BEAT_SCHEDULE = {
    "sweep-verdicts": {"task": "verdicts.sweep", "schedule": timedelta(minutes=5)},
    "purge-expired-sign-ins": {"task": "auth.purge_expired", "schedule": timedelta(hours=1)},
}

app = Celery("jalon", include=TASK_MODULES)
# A callable is read at first use, so that importing a task needs no environment.
app.add_defaults(
    lambda: {
        **build_celery_config(Settings()),
        "beat_schedule": BEAT_SCHEDULE,
        "broker_connection_max_retries": None,
    }
)


@worker_init.connect
def freeze_imported_objects(**_: object) -> None:
    """A batch causes full garbage collections, which would otherwise traverse every module."""
    gc.freeze()


def run_with_resources(function: Callable[[Resources], Awaitable[Result]]) -> Result:
    """Runs an async service from a task."""

    async def run_function() -> Result:
        async with open_resources(Settings(), is_pooled=False) as resources:
            return await function(resources)

    return asyncio.run(run_function())
