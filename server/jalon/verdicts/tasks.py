"""Each task finds its work in the database, so it can be repeated, or lost, without harm."""

from uuid import UUID

from jalon.resources import Resources
from jalon.verdicts import emails, impact, service
from jalon.worker import app, run_with_resources


@app.task(name="verdicts.recompute_users")
def recompute_users(user_ids: list[str]) -> None:
    parsed_ids = [UUID(user_id) for user_id in user_ids]
    run_with_resources(lambda resources: service.recompute_users(resources, parsed_ids))


@app.task(name="verdicts.advance_preview")
def advance_preview(preview_id: str) -> None:
    run_with_resources(lambda resources: impact.advance_preview(resources, UUID(preview_id)))


@app.task(name="verdicts.send_status_emails")
def send_status_emails() -> None:
    run_with_resources(emails.send_status_emails)


async def _enqueue_pending_work(resources: Resources) -> None:
    await impact.enqueue_unfinished_previews(resources)
    await service.enqueue_outdated_users(resources)
    await resources.jobs.enqueue("verdicts.send_status_emails")


@app.task(name="verdicts.sweep")
def sweep_pending_work() -> None:
    """Runs after a publication, and periodically for lost tasks and for the change of date."""
    run_with_resources(_enqueue_pending_work)
