"""The impact preview: a worker compares a draft with its base version, one batch per task."""

from collections import Counter
from itertools import permutations
from typing import get_args
from uuid import UUID, uuid4

from sqlalchemy import exists, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from jalon.accounts.models import User
from jalon.clock import get_current_ms
from jalon.enums import VerdictStatus
from jalon.errors import ApiError
from jalon.resources import Resources
from jalon.rulesets.schemas.publication import RuleSetDraft
from jalon.rulesets.service import check_base_version, get_rule_set_row
from jalon.sync.records.verdict import VerdictResult
from jalon.sync.records.year import AcademicYearRow
from jalon.verdicts.engine import run_engine
from jalon.verdicts.models import ImpactPreviewRow
from jalon.verdicts.paths import BATCH_SIZE, get_student_date, load_paths
from jalon.verdicts.schemas import ImpactPreview, StatusTransition

_HAS_PATH = exists().where(AcademicYearRow.user_id == User.id)


def _format_transition(from_status: VerdictStatus, to_status: VerdictStatus) -> str:
    return f"{from_status}>{to_status}"


def _classify_outcome(results: list[VerdictResult] | None) -> str:
    if results is None:
        return "failed"
    before, after = results
    if before.status != after.status:
        return _format_transition(before.status, after.status)
    return "unchanged" if before == after else "adjusted"


async def create_preview(session: AsyncSession, maintainer_id: UUID, draft: RuleSetDraft) -> UUID:
    """Replaces the maintainer's previous preview, whose remaining tasks then find nothing to do."""
    await check_base_version(session, draft)
    preview_id = uuid4()
    values = {
        "id": preview_id,
        "base_version": draft.base_version,
        "content": draft.dump_content(),
        "last_user_id": UUID(int=0),
        "is_finished": False,
        "total_count": await session.scalar(select(func.count(User.id)).where(_HAS_PATH)),
        "outcome_counts": {},
    }
    await session.execute(
        insert(ImpactPreviewRow)
        .values(user_id=maintainer_id, **values)
        .on_conflict_do_update(index_elements=[ImpactPreviewRow.user_id], set_=values)
    )
    await session.commit()
    return preview_id


async def get_preview(session: AsyncSession, preview_id: UUID) -> ImpactPreview:
    row = await session.scalar(select(ImpactPreviewRow).where(ImpactPreviewRow.id == preview_id))
    if row is None:
        raise ApiError("not_found", f"impact preview {preview_id} does not exist")
    counts = Counter(row.outcome_counts)
    transitions = [
        StatusTransition(from_status=from_status, to_status=to_status, student_count=count)
        for from_status, to_status in permutations(get_args(VerdictStatus), 2)
        if (count := counts[_format_transition(from_status, to_status)])
    ]
    return ImpactPreview(
        id=row.id,
        is_finished=row.is_finished,
        total_count=counts.total() if row.is_finished else max(row.total_count, counts.total()),
        processed_count=counts.total(),
        transitions=sorted(transitions, key=lambda transition: -transition.student_count),
        adjusted_count=counts["adjusted"],
        unchanged_count=counts["unchanged"],
        failed_count=counts["failed"],
    )


async def advance_preview(resources: Resources, preview_id: UUID) -> None:
    """The counts and the cursor are committed together, so a repeated task counts nobody twice."""
    async with resources.session_factory() as session:
        row = await session.scalar(
            select(ImpactPreviewRow)
            .where(ImpactPreviewRow.id == preview_id, ~ImpactPreviewRow.is_finished)
            .with_for_update(skip_locked=True)
        )
        if row is None:
            return
        user_ids = list(
            await session.scalars(
                select(User.id)
                .where(_HAS_PATH, User.id > row.last_user_id)
                .order_by(User.id)
                .limit(BATCH_SIZE)
            )
        )
        base = await get_rule_set_row(session, row.base_version)
        paths = await load_paths(session, user_ids)
        today = get_student_date(get_current_ms())
        path_results = await run_engine(list(paths.values()), [base.content, row.content], today)

        is_finished = len(user_ids) < BATCH_SIZE
        row.outcome_counts = Counter(row.outcome_counts) + Counter(
            map(_classify_outcome, path_results)
        )
        row.last_user_id = max(user_ids, default=row.last_user_id)
        row.is_finished = is_finished
        await session.commit()

    if not is_finished:
        await resources.jobs.enqueue("verdicts.advance_preview", str(preview_id))


async def enqueue_unfinished_previews(resources: Resources) -> None:
    async with resources.session_factory() as session:
        preview_ids = await session.scalars(
            select(ImpactPreviewRow.id).where(~ImpactPreviewRow.is_finished)
        )
    for preview_id in preview_ids:
        await resources.jobs.enqueue("verdicts.advance_preview", str(preview_id))
