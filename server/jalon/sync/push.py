from collections import defaultdict
from collections.abc import Collection, Mapping, Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from jalon.accounts.models import User
from jalon.accounts.service import lock_user
from jalon.clock import get_current_ms
from jalon.errors import ApiError, FieldError
from jalon.sync import storage
from jalon.sync.models import Tombstone
from jalon.sync.plan import (
    PushPlan,
    add_descendant_stamps,
    defer_deletions,
    get_parent_key,
    plan_push,
)
from jalon.sync.records import RECORD_TYPES, Change
from jalon.sync.records.base import BaseChange
from jalon.sync.schemas import InvalidChange, PushResponse, PushResult
from jalon.sync.storage import Descendant, RecordKey, RecordState

MAX_RECORD_COUNT = 200_000


@dataclass(frozen=True)
class CompletedPush:
    response: PushResponse
    has_written: bool
    affects_verdict: bool


async def apply_changes(
    session: AsyncSession,
    user_id: UUID,
    changes: Sequence[BaseChange | InvalidChange],
    cursor: int | None,
) -> CompletedPush:
    """One transaction under the user's lock, which makes version order the commit order."""
    user = await lock_user(session, user_id)
    server_time = get_current_ms()
    keys = [RecordKey(change.type, change.id) for change in changes]
    parent_keys = filter(None, map(get_parent_key, changes))
    stored_states = await storage.load_states(session, user_id, {*keys, *parent_keys})
    plan = plan_push(changes, stored_states, server_time)

    _count_new_records(user, keys, plan.written_keys - stored_states.keys())
    await _write_upserts(session, user, plan, stored_states)
    descendants = await storage.load_descendants(session, user_id, plan.deletion_stamps)
    if cursor is not None:
        plan = defer_deletions(plan, keys, descendants, cursor)
    await _write_deletions(session, user, plan.deletion_stamps, descendants)
    written_keys = plan.written_keys
    affects_verdict = any(RECORD_TYPES[key.type].affects_verdict for key in written_keys)
    user.verdict_stale |= affects_verdict

    outcomes = list(zip(keys, plan.decisions, strict=True))
    copies = await _load_copies(
        session, user_id, {key for key, (outcome, _) in outcomes if outcome != "applied"}
    )
    await session.commit()
    results = [
        PushResult(
            type=key.type,
            id=key.id,
            outcome=outcome,
            reason=reason,
            record=None if outcome == "applied" else copies.get(key),
        )
        for key, (outcome, reason) in outcomes
    ]
    response = PushResponse(results=results, server_time=server_time)
    return CompletedPush(response, bool(written_keys), affects_verdict)


def _count_new_records(
    user: User, keys: Sequence[RecordKey], new_keys: Collection[RecordKey]
) -> None:
    """The refusal names each new record by its index in `keys`, so that a device sends the rest."""
    if user.record_count + len(new_keys) > MAX_RECORD_COUNT:
        raise ApiError(
            "limit_exceeded",
            f"an account holds at most {MAX_RECORD_COUNT} records",
            fields=[
                FieldError(path=f"changes.{index}", code="limit_exceeded")
                for index, key in enumerate(keys)
                if key in new_keys
            ],
        )
    user.record_count += len(new_keys)


def _allocate_versions(user: User, version_count: int) -> range:
    first_version = user.sync_cursor + 1
    user.sync_cursor += version_count
    return range(first_version, first_version + version_count)


async def _write_upserts(
    session: AsyncSession,
    user: User,
    plan: PushPlan,
    stored_states: Mapping[RecordKey, RecordState],
) -> None:
    user_id = user.id
    versions = _allocate_versions(user, len(plan.upserts))
    rows_by_type = defaultdict(list)
    for change, version in zip(plan.upserts.values(), versions, strict=True):
        rows_by_type[change.type].append(
            {
                **vars(change.data),
                "user_id": user_id,
                "id": change.id,
                "updated_at": change.updated_at,
                "server_version": version,
            }
        )
    for type_name, rows in rows_by_type.items():
        await storage.upsert_rows(session, RECORD_TYPES[type_name].row_class, rows)
    restored_keys = [
        key for key, state in stored_states.items() if state.is_deleted and key in plan.upserts
    ]
    await storage.delete_tombstones(session, user_id, restored_keys)


async def _write_deletions(
    session: AsyncSession,
    user: User,
    deletion_stamps: Mapping[RecordKey, int],
    descendants: Mapping[RecordKey, Descendant],
) -> None:
    if not deletion_stamps:
        return
    stamps = add_descendant_stamps(deletion_stamps, descendants)
    versions = _allocate_versions(user, len(stamps))
    tombstones = [
        {**key._asdict(), "user_id": user.id, "updated_at": stamp, "server_version": version}
        for (key, stamp), version in zip(stamps.items(), versions, strict=True)
    ]
    await storage.upsert_rows(session, Tombstone, tombstones)
    # The descendants' rows go through the foreign keys' cascade.
    await storage.delete_rows(session, user.id, deletion_stamps)


async def _load_copies(
    session: AsyncSession, user_id: UUID, keys: Collection[RecordKey]
) -> dict[RecordKey, Change]:
    """The server's version of each key: its record or its tombstone."""
    if not keys:
        return {}
    states = await storage.load_states(session, user_id, keys)
    tombstones = {
        key: storage.build_change(key, state.updated_at, None)
        for key, state in states.items()
        if state.is_deleted
    }
    return tombstones | await storage.load_changes(session, user_id, states.keys() - tombstones)
