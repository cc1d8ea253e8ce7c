from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, BackgroundTasks, Depends, Form, Query, Response

from jalon.auth.dependencies import CurrentUser, Maintainer
from jalon.clock import get_current_ms
from jalon.reports import service
from jalon.reports.models import ReportRow
from jalon.reports.schemas import Report, ReportAnswer, ReportPage, ReportStatus, ReportSubmission
from jalon.reports.screenshots import SIGNATURE_BY_MEDIA_TYPE, read_screenshot
from jalon.resources import ResourcesDep, SessionDep

MAX_CURSOR = 2**53

router = APIRouter(prefix="/reports", tags=["reports"])


class ReportNotifier:
    """Sends `reports_changed` to a report's author and the maintainers, after the response."""

    def __init__(self, session: SessionDep, resources: ResourcesDep, background: BackgroundTasks):
        self._session = session
        self._signals = resources.signals
        self._background = background

    async def notify_users(self, row: ReportRow) -> Report:
        user_ids = await service.list_interested_user_ids(self._session, row)
        self._background.add_task(self._signals.notify_users, user_ids, "reports_changed")
        return service.build_report(row)


Notifier = Annotated[ReportNotifier, Depends()]


@router.post("")
async def submit_report(
    body: Annotated[ReportSubmission, Form(media_type="multipart/form-data")],
    user: CurrentUser,
    session: SessionDep,
    notifier: Notifier,
) -> Report:
    screenshot = await read_screenshot(body.screenshot) if body.screenshot else None
    return await notifier.notify_users(
        await service.create_report(session, user.id, body, screenshot)
    )


@router.get("/mine")
async def list_own_reports(user: CurrentUser, session: SessionDep) -> list[Report]:
    return await service.load_own_reports(session, user.id)


@router.get("")
async def list_reports(
    _: Maintainer,
    session: SessionDep,
    status: ReportStatus,
    cursor: Annotated[int | None, Query(ge=0, le=MAX_CURSOR)] = None,
) -> ReportPage:
    """The inbox, newest first. It does not name the authors."""
    return await service.load_report_page(session, status, cursor)


@router.post("/{id}/answer")
async def answer_report(
    id: UUID, body: ReportAnswer, _: Maintainer, session: SessionDep, notifier: Notifier
) -> Report:
    row = await service.update_report(
        session, id, status="answered", answer=body.answer, answered_at=get_current_ms()
    )
    return await notifier.notify_users(row)


@router.post("/{id}/close")
async def close_report(id: UUID, _: Maintainer, session: SessionDep, notifier: Notifier) -> Report:
    return await notifier.notify_users(await service.update_report(session, id, status="closed"))


@router.get(
    "/{id}/screenshot",
    response_class=Response,
    responses={200: {"content": {media_type: {} for media_type in SIGNATURE_BY_MEDIA_TYPE}}},
)
async def get_report_screenshot(id: UUID, user: CurrentUser, session: SessionDep) -> Response:
    """For the report's author and for maintainers."""
    screenshot = await service.load_screenshot(session, user, id)
    headers = {"X-Content-Type-Options": "nosniff"}
    return Response(screenshot.content, media_type=screenshot.media_type, headers=headers)
