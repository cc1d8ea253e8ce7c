from uuid import UUID

from sqlalchemy import func, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from jalon.accounts.models import User
from jalon.accounts.service import lock_user
from jalon.auth.tokens import AuthenticatedUser
from jalon.clock import get_current_ms
from jalon.errors import ApiError
from jalon.reports.models import ReportRow
from jalon.reports.schemas import Report, ReportCounts, ReportPage, ReportStatus, ReportSubmission
from jalon.reports.screenshots import Screenshot

PAGE_SIZE = 20
MAX_DAILY_REPORT_COUNT = 20
MAX_LISTED_OWN_REPORT_COUNT = 200
DAY_MS = 24 * 60 * 60 * 1000


def build_report(row: ReportRow) -> Report:
    return Report.model_validate(row, from_attributes=True)


async def create_report(
    session: AsyncSession,
    user_id: UUID,
    submission: ReportSubmission,
    screenshot: Screenshot | None,
) -> ReportRow:
    """A repeated id returns the stored report, so that a retry creates no duplicate."""
    await lock_user(session, user_id)
    await _enforce_daily_limit(session, user_id, submission.id)
    await session.execute(
        insert(ReportRow)
        .values(
            **submission.model_dump(by_alias=False, exclude={"screenshot"}),
            user_id=user_id,
            status="open",
            created_at=get_current_ms(),
            screenshot=screenshot.content if screenshot else None,
            screenshot_media_type=screenshot.media_type if screenshot else None,
        )
        .on_conflict_do_nothing()
    )
    row = await session.get(ReportRow, submission.id)
    if row is None or row.user_id != user_id:
        raise ApiError("conflict", f"report id {submission.id} is already in use")
    await session.commit()
    return row


async def _enforce_daily_limit(session: AsyncSession, user_id: UUID, report_id: UUID) -> None:
    window_start = get_current_ms() - DAY_MS
    oldest_created_at = await session.scalar(
        select(ReportRow.created_at)
        .where(
            ReportRow.user_id == user_id,
            ReportRow.id != report_id,
            ReportRow.created_at > window_start,
        )
        .order_by(ReportRow.created_at.desc())
        .offset(MAX_DAILY_REPORT_COUNT - 1)
        .limit(1)
    )
    if oldest_created_at is not None:
        raise ApiError(
            "rate_limited",
            f"an account sends at most {MAX_DAILY_REPORT_COUNT} reports a day",
            headers={"Retry-After": str((oldest_created_at - window_start) // 1000 + 1)},
        )


async def load_own_reports(session: AsyncSession, user_id: UUID) -> list[Report]:
    rows = await session.scalars(
        select(ReportRow)
        .where(ReportRow.user_id == user_id)
        .order_by(ReportRow.sequence_number.desc())
        .limit(MAX_LISTED_OWN_REPORT_COUNT)
    )
    return [build_report(row) for row in rows]


async def load_report_page(
    session: AsyncSession, status: ReportStatus, cursor: int | None
) -> ReportPage:
    query = select(ReportRow).where(ReportRow.status == status)
    if cursor is not None:
        query = query.where(ReportRow.sequence_number < cursor)
    query = query.order_by(ReportRow.sequence_number.desc()).limit(PAGE_SIZE + 1)
    rows = (await session.scalars(query)).all()
    count_rows = await session.execute(
        select(ReportRow.status, func.count()).group_by(ReportRow.status)
    )
    return ReportPage(
        reports=[build_report(row) for row in rows[:PAGE_SIZE]],
        next_cursor=rows[PAGE_SIZE - 1].sequence_number if len(rows) > PAGE_SIZE else None,
        counts=ReportCounts(**dict.fromkeys(ReportCounts.model_fields, 0) | dict(count_rows.all())),
    )


async def update_report(session: AsyncSession, report_id: UUID, **values: object) -> ReportRow:
    row = await session.scalar(
        update(ReportRow).where(ReportRow.id == report_id).values(values).returning(ReportRow)
    )
    if row is None:
        raise ApiError("not_found", f"report {report_id} does not exist")
    await session.commit()
    return row


async def load_screenshot(
    session: AsyncSession, user: AuthenticatedUser, report_id: UUID
) -> Screenshot:
    """Another student's screenshot is `not_found`, which does not reveal that it exists."""
    query = select(ReportRow.screenshot, ReportRow.screenshot_media_type).where(
        ReportRow.id == report_id
    )
    if user.role != "maintainer":
        query = query.where(ReportRow.user_id == user.id)
    row = (await session.execute(query)).first()
    if row is None or row.screenshot is None:
        raise ApiError("not_found", f"report {report_id} has no screenshot")
    return Screenshot(row.screenshot, row.screenshot_media_type)


async def list_interested_user_ids(session: AsyncSession, row: ReportRow) -> list[UUID]:
    """The author and the maintainers."""
    maintainer_ids = await session.scalars(select(User.id).where(User.role == "maintainer"))
    return list({row.user_id, *maintainer_ids})
