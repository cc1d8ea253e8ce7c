"""Recomputes stored verdicts after a change of path, rule set or date."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import ScalarSelect, Select, func, or_, select, true, update
from sqlalchemy.ext.asyncio import AsyncSession

from jalon.accounts.models import User
from jalon.clock import get_current_ms
from jalon.resources import Resources
from jalon.rulesets.models import RuleSetRow
from jalon.rulesets.service import get_active_version, get_rule_set_row
from jalon.sync.records.verdict import VerdictResult, VerdictRow
from jalon.sync.records.year import AcademicYearRow
from jalon.sync.storage import upsert_rows
from jalon.verdicts.engine import run_engine
from jalon.verdicts.models import StatusEmailRow, VerdictCheckRow
from jalon.verdicts.paths import BATCH_SIZE, get_student_date, load_paths, match_any


@dataclass(frozen=True)
class Evaluation:
    """One path under the rule set of the user's last check, and under the active one."""

    user_id: UUID
    previous_version: int
    previous_result: VerdictResult
    result: VerdictResult


def _select_version_at_last_edit() -> ScalarSelect[int]:
    """The version that was active when a user last saved a year. NULL for a user without one."""
    last_edit_ms = (
        select(func.max(AcademicYearRow.updated_at))
        .where(AcademicYearRow.user_id == User.id)
        .correlate(User)
        .scalar_subquery()
    )
    return (
        select(func.max(RuleSetRow.version))
        .where(RuleSetRow.published_at <= last_edit_ms)
        .scalar_subquery()
    )


def _select_outdated_users(active_version: int, today: date) -> Select[UUID, int]:
    """Selects each user with the rule set version under which they last had a verdict."""
    previous_version = func.coalesce(
        VerdictCheckRow.rule_set_version, _select_version_at_last_edit(), active_version
    )
    return (
        select(User.id, previous_version)
        .outerjoin(VerdictCheckRow)
        .where(
            or_(
                User.verdict_stale,
                VerdictCheckRow.rule_set_version < active_version,
                VerdictCheckRow.checked_on < today,
            )
        )
    )


async def _evaluate_users(
    session: AsyncSession, checked_versions: dict[UUID, int], active_version: int, today: date
) -> list[Evaluation]:
    user_ids_by_version = defaultdict(list)
    for user_id, version in checked_versions.items():
        user_ids_by_version[version].append(user_id)

    evaluations = []
    for previous_version, user_ids in user_ids_by_version.items():
        rule_sets = [
            (await get_rule_set_row(session, version)).content
            for version in sorted({previous_version, active_version})
        ]
        paths = await load_paths(session, user_ids)
        path_results = await run_engine(list(paths.values()), rule_sets, today)
        evaluations += [
            Evaluation(user_id, previous_version, results[0], results[-1])
            for user_id, results in zip(paths, path_results, strict=True)
            if results is not None
        ]
    return evaluations


async def _load_stored_results(
    session: AsyncSession, user_ids: Sequence[UUID]
) -> dict[UUID, dict[str, Any]]:
    """Returns the VerdictResult fields of each user's latest verdict."""
    field_names = list(VerdictResult.model_fields)
    latest_verdict = (
        select(*(getattr(VerdictRow, name) for name in field_names))
        .where(VerdictRow.user_id == User.id)
        .order_by(VerdictRow.server_version.desc())
        .limit(1)
        .lateral()
    )
    rows = await session.execute(
        select(User.id, latest_verdict)
        .join_from(User, latest_verdict, true())
        .where(User.id == match_any(user_ids))
    )
    return {user_id: dict(zip(field_names, values, strict=True)) for user_id, *values in rows}


async def _store_changed_verdicts(
    session: AsyncSession, evaluations: list[Evaluation], active_version: int, now_ms: int
) -> list[UUID]:
    """Returns the users who got a new verdict. A history does not begin with `incomplete`."""
    results = {
        evaluation.user_id: evaluation.result.model_dump(by_alias=False)
        for evaluation in evaluations
    }
    stored_results = await _load_stored_results(session, list(results))
    user_ids = [
        user_id
        for user_id, result in results.items()
        if result != stored_results.get(user_id)
        and (user_id in stored_results or result["status"] != "incomplete")
    ]
    if not user_ids:
        return []

    cursors = await session.execute(
        update(User)
        .where(User.id == match_any(user_ids))
        .values(sync_cursor=User.sync_cursor + 1)
        .returning(User.id, User.sync_cursor)
        .execution_options(synchronize_session=False)
    )
    shared_values = {
        "rule_set_version": active_version,
        "computed_at": now_ms,
        "updated_at": now_ms,
    }
    previous_versions = {
        evaluation.user_id: evaluation.previous_version
        for evaluation in evaluations
        if evaluation.previous_result != evaluation.result
    }
    rows = [
        {"user_id": user_id, "id": uuid4(), "server_version": cursor}
        | {"previous_rule_set_version": previous_versions.get(user_id)}
        | shared_values
        | results[user_id]
        for user_id, cursor in cursors
    ]
    await upsert_rows(session, VerdictRow, rows)
    return user_ids


async def _queue_status_emails(
    session: AsyncSession, evaluations: list[Evaluation], active_version: int, now_ms: int
) -> int:
    """Both results come from the same path and date, so only the rules can make them differ."""
    rows = [
        {
            "user_id": evaluation.user_id,
            "rule_set_version": active_version,
            "previous_rule_set_version": evaluation.previous_version,
            "previous_status": evaluation.previous_result.status,
            "status": evaluation.result.status,
            "attempt_count": 0,
            "next_attempt_at": now_ms,
        }
        for evaluation in evaluations
        if evaluation.previous_result.status != evaluation.result.status
    ]
    if rows:
        await upsert_rows(session, StatusEmailRow, rows)
    return len(rows)


async def _mark_checked(
    session: AsyncSession, user_ids: Sequence[UUID], active_version: int, today: date
) -> None:
    await session.execute(
        update(User)
        .where(User.id == match_any(user_ids), User.verdict_stale)
        .values(verdict_stale=False)
    )
    rows = [
        {"user_id": user_id, "rule_set_version": active_version, "checked_on": today}
        for user_id in user_ids
    ]
    await upsert_rows(session, VerdictCheckRow, rows)


async def recompute_users(resources: Resources, user_ids: Sequence[UUID]) -> None:
    """Brings the outdated users among `user_ids` up to date, in one transaction."""
    async with resources.session_factory() as session:
        # A push takes the same lock, so no path changes between its reading and its verdict.
        await session.execute(
            select(User.id)
            .where(User.id == match_any(user_ids))
            .order_by(User.id)
            .with_for_update(key_share=True)
        )
        now_ms = get_current_ms()
        today = get_student_date(now_ms)
        active_version = await get_active_version(session)
        outdated_users = await session.execute(
            _select_outdated_users(active_version, today).where(User.id == match_any(user_ids))
        )
        checked_versions = dict(outdated_users.all())
        if not checked_versions:
            return

        evaluations = await _evaluate_users(session, checked_versions, active_version, today)
        changed_user_ids = await _store_changed_verdicts(
            session, evaluations, active_version, now_ms
        )
        email_count = await _queue_status_emails(session, evaluations, active_version, now_ms)
        # A path that failed counts as checked, so that it is retried daily and not at every sweep.
        await _mark_checked(session, list(checked_versions), active_version, today)
        await session.commit()

    await resources.signals.notify_users(changed_user_ids, "records_changed")
    if email_count:
        await resources.jobs.enqueue("verdicts.send_status_emails")


async def enqueue_outdated_users(resources: Resources) -> None:
    """Enqueues one task per batch, so that several workers share the work."""
    async with resources.session_factory() as session:
        today = get_student_date(get_current_ms())
        query = _select_outdated_users(await get_active_version(session), today)
        user_ids = await session.stream_scalars(query.order_by(User.id))
        async for batch in user_ids.partitions(BATCH_SIZE):
            await resources.jobs.enqueue("verdicts.recompute_users", list(map(str, batch)))
