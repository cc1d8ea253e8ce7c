"""The sending side of Celery."""

import logging
from functools import partial

import anyio
from celery import Celery
from kombu.exceptions import OperationalError

from jalon.settings import Settings

logger = logging.getLogger(__name__)

ENQUEUE_TIMEOUT_SECONDS = 2
ENQUEUE_THREAD_COUNT = 4


def build_celery_config(settings: Settings) -> dict[str, object]:
    return {
        "broker_url": settings.redis_url,
        "broker_transport_options": {"global_keyprefix": f"{settings.redis_namespace}:"},
        "task_ignore_result": True,
    }


class JobQueue:
    def __init__(self, settings: Settings) -> None:
        self._celery = Celery(set_as_current=False)
        self._celery.conf.update(build_celery_config(settings))
        self._celery.conf.broker_transport_options |= {
            "max_retries": 0,
            "socket_timeout": ENQUEUE_TIMEOUT_SECONDS,
            "socket_connect_timeout": ENQUEUE_TIMEOUT_SECONDS,
        }
        # Its own limiter, so that a slow broker cannot take the threads that hash sign-in codes.
        self._limiter = anyio.CapacityLimiter(ENQUEUE_THREAD_COUNT)

    async def enqueue(self, task_name: str, *args: object) -> None:
        """Never raises: a periodic task repeats whatever a broker outage dropped."""
        send_task = partial(self._celery.send_task, task_name, args, retry=False)
        try:
            with anyio.fail_after(ENQUEUE_TIMEOUT_SECONDS):
                await anyio.to_thread.run_sync(send_task, limiter=self._limiter)
        except (OperationalError, TimeoutError) as error:
            logger.warning("Task %s was not enqueued: %r", task_name, error)

    def close(self) -> None:
        self._celery.close()
