from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    CompoundSelect,
    SQLColumnExpression,
    bindparam,
    false,
    literal,
    select,
    true,
    union_all,
)
from sqlalchemy.ext.asyncio import AsyncSession

from jalon.auth.tokens import AuthenticatedUser
from jalon.clock import get_current_ms
from jalon.sync.models import Tombstone
from jalon.sync.records import RECORD_TYPES, Change
from jalon.sync.records.base import RecordRow
from jalon.sync.schemas import PAGE_SIZE, PullResponse
from jalon.sync.storage import RecordKey, build_change, load_changes


def _build_page_query() -> CompoundSelect[str, UUID, int, int, bool]:
    """The keys of the first records in a range of versions, one more than a page holds."""
    sources: list[
        tuple[type[Tombstone | RecordRow], SQLColumnExpression[str], ColumnElement[bool]]
    ] = [
        (Tombstone, Tombstone.type, true()),
        *((each.row_class, literal(each.name), false()) for each in RECORD_TYPES.values()),
    ]
    queries = [
        select(type_name, source.id, source.updated_at, source.server_version, is_deleted)
        .where(
            source.user_id == bindparam("user_id"),
            source.server_version > bindparam("since"),
            source.server_version <= bindparam("until"),
        )
        .order_by(source.server_version)
        .limit(PAGE_SIZE + 1)
        for source, type_name, is_deleted in sources
    ]
    return union_all(*queries).order_by("server_version").limit(PAGE_SIZE + 1)


_SELECT_PAGE = _build_page_query()


async def pull_changes(session: AsyncSession, user: AuthenticatedUser, since: int) -> PullResponse:
    changes: list[Change] = []
    cursor = user.sync_cursor
    if since < cursor:
        changes, cursor = await _load_page(session, user, since)
    return PullResponse(
        changes=changes,
        cursor=cursor,
        has_more=cursor < user.sync_cursor,
        server_time=get_current_ms(),
        epoch=user.sync_epoch,
        rule_set_version=user.rule_set_version,
    )


async def _load_page(
    session: AsyncSession, user: AuthenticatedUser, since: int
) -> tuple[list[Change], int]:
    """Needs no lock: every version up to user.sync_cursor is committed, and a record that is
    written meanwhile moves above it, where the next pull finds it."""
    result = await session.execute(
        _SELECT_PAGE, {"user_id": user.id, "since": since, "until": user.sync_cursor}
    )
    rows = result.all()
    page = [(RecordKey(row[0], row.id), row.updated_at, row[4]) for row in rows[:PAGE_SIZE]]
    stored_changes = await load_changes(
        session, user.id, [key for key, _, is_deleted in page if not is_deleted]
    )
    changes = [
        build_change(key, updated_at, None) if is_deleted else stored_changes[key]
        for key, updated_at, is_deleted in page
        if is_deleted or key in stored_changes
    ]
    has_more = len(rows) > PAGE_SIZE
    return changes, rows[PAGE_SIZE - 1].server_version if has_more else user.sync_cursor
