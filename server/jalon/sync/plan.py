"""Decides the outcome of each change of a push, without I/O."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass

from jalon.sync.records import RECORD_TYPES
from jalon.sync.records.base import BaseChange
from jalon.sync.schemas import InvalidChange, Outcome, Reason
from jalon.sync.storage import Descendant, RecordKey, RecordState

MAX_CLOCK_LEAD_MS = 5 * 60 * 1000

_RANK_BY_TYPE = {type_name: rank for rank, type_name in enumerate(RECORD_TYPES)}

Decision = tuple[Outcome, Reason | None]


@dataclass(frozen=True)
class PushPlan:
    # In the order of the request.
    decisions: list[Decision]
    # Parents before children.
    upserts: dict[RecordKey, BaseChange]
    deletion_stamps: dict[RecordKey, int]

    @property
    def written_keys(self) -> set[RecordKey]:
        return self.upserts.keys() | self.deletion_stamps.keys()


def get_parent_key(change: BaseChange | InvalidChange) -> RecordKey | None:
    parent = RECORD_TYPES[change.type].parent
    if parent is None or isinstance(change, InvalidChange) or change.data is None:
        return None
    return RecordKey(parent.type_name, getattr(change.data, parent.field_name))


def plan_push(
    changes: Sequence[BaseChange | InvalidChange],
    stored_states: Mapping[RecordKey, RecordState],
    server_time: int,
) -> PushPlan:
    states = dict(stored_states)
    plan = PushPlan([("applied", None)] * len(changes), {}, {})
    for index, change in sorted(enumerate(changes), key=lambda item: _rank_change(item[1])):
        if isinstance(change, InvalidChange):
            plan.decisions[index] = ("rejected", "invalid")
            continue
        key = RecordKey(change.type, change.id)
        refusal = _find_refusal(change, key, states, server_time)
        if refusal:
            plan.decisions[index] = refusal
            continue
        states[key] = RecordState(change.updated_at, is_deleted=change.data is None)
        if change.data is None:
            plan.deletion_stamps[key] = change.updated_at
        else:
            plan.upserts[key] = change
    return plan


def defer_deletions(
    plan: PushPlan,
    keys: Sequence[RecordKey],
    descendants: Mapping[RecordKey, Descendant],
    cursor: int,
) -> PushPlan:
    """Defers each deletion that would cascade to a version that the device does not hold: one
    written after `cursor`, or one that supersedes a change of this push."""
    outcomes = {key: outcome for key, (outcome, _) in zip(keys, plan.decisions, strict=True)}
    ancestor_keys = set()
    for key, descendant in reversed(list(descendants.items())):
        is_unseen = descendant.server_version > cursor or outcomes.get(key) == "superseded"
        if key in ancestor_keys or (is_unseen and key not in plan.deletion_stamps):
            ancestor_keys.add(descendant.parent_key)
    deferred_keys = ancestor_keys & plan.deletion_stamps.keys()
    decisions: list[Decision] = [
        ("deferred", "descendant_changed") if key in deferred_keys else decision
        for key, decision in zip(keys, plan.decisions, strict=True)
    ]
    stamps = {key: stamp for key, stamp in plan.deletion_stamps.items() if key not in deferred_keys}
    return PushPlan(decisions, plan.upserts, stamps)


def add_descendant_stamps(
    deletion_stamps: Mapping[RecordKey, int], descendants: Mapping[RecordKey, Descendant]
) -> dict[RecordKey, int]:
    stamps = dict(deletion_stamps)
    for key, (parent_key, updated_at, _) in descendants.items():
        if parent_key in stamps:
            # Later than the record itself, even if it was edited after its parent's deletion.
            stamps.setdefault(key, max(stamps[parent_key], updated_at + 1))
    return stamps


def _rank_change(change: BaseChange | InvalidChange) -> tuple[bool, int]:
    """Deletions go last, so that a subject moved in this batch survives its old year."""
    is_deletion = isinstance(change, InvalidChange) or change.data is None
    return is_deletion, _RANK_BY_TYPE[change.type]


def _find_refusal(
    change: BaseChange, key: RecordKey, states: Mapping[RecordKey, RecordState], server_time: int
) -> Decision | None:
    if RECORD_TYPES[change.type].is_pull_only:
        return "rejected", "forbidden"
    if change.updated_at > server_time + MAX_CLOCK_LEAD_MS:
        return "deferred", "clock_ahead"
    if key in states and change.updated_at <= states[key].updated_at:
        return "superseded", None
    parent_key = get_parent_key(change)
    if parent_key and parent_key not in states:
        return "deferred", "parent_missing"
    if parent_key and states[parent_key].is_deleted:
        return "rejected", "parent_deleted"
    return None
