from typing import Annotated

from fastapi import APIRouter, BackgroundTasks, Query

from jalon.auth.dependencies import CurrentUser
from jalon.resources import ResourcesDep, SessionDep
from jalon.sync.pull import pull_changes
from jalon.sync.push import apply_changes
from jalon.sync.schemas import PullResponse, PushRequest, PushResponse

router = APIRouter(tags=["sync"])


@router.get("/sync")
async def pull(
    user: CurrentUser, session: SessionDep, since: Annotated[int, Query(ge=0)] = 0
) -> PullResponse:
    """Returns the next page of records written after the cursor `since`."""
    return await pull_changes(session, user, since)


@router.post("/sync")
async def push(
    body: PushRequest,
    user: CurrentUser,
    session: SessionDep,
    resources: ResourcesDep,
    background: BackgroundTasks,
) -> PushResponse:
    """Applies a batch in one transaction, with an outcome for each change."""
    completed_push = await apply_changes(session, user.id, body.changes, body.cursor)
    if completed_push.has_written:
        background.add_task(resources.signals.notify_users, [user.id], "records_changed")
    if completed_push.affects_verdict:
        background.add_task(resources.jobs.enqueue, "verdicts.recompute_users", [str(user.id)])
    return completed_push.response
