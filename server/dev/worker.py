"""The Celery application with the development settings: `celery -A dev.worker worker`."""

from jalon.worker import app

__all__ = ["app"]
