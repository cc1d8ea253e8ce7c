"""SQL over the record tables. Every statement is scoped to one user and takes a whole batch."""

from collections import defaultdict
from collections.abc import Collection, Iterable, Mapping, Sequence
from functools import cache
from typing import NamedTuple
from uuid import UUID

from pydantic import TypeAdapter
from pydantic_core import to_json
from sqlalchemy import (
    ColumnElement,
    Executable,
    SQLColumnExpression,
    Text,
    Uuid,
    any_,
    bindparam,
    cast,
    delete,
    false,
    func,
    literal,
    literal_column,
    select,
    true,
    union_all,
)
from sqlalchemy.dialects.postgresql import ARRAY, JSON, insert
from sqlalchemy.ext.asyncio import AsyncSession

from jalon.models import Base
from jalon.sync.models import Tombstone
from jalon.sync.records import RECORD_TYPES, Change

_CHANGE_ADAPTER: TypeAdapter[Change] = TypeAdapter(Change)


class RecordKey(NamedTuple):
    type: str
    id: UUID


class RecordState(NamedTuple):
    updated_at: int
    is_deleted: bool


class Descendant(NamedTuple):
    parent_key: RecordKey
    updated_at: int
    server_version: int


def _is_among(column: SQLColumnExpression[UUID], ids: Iterable[UUID]) -> ColumnElement[bool]:
    """One array parameter, where IN would take one parameter for each id."""
    return column == any_(literal(list(ids), ARRAY(Uuid)))


def group_ids_by_type(keys: Iterable[RecordKey]) -> dict[str, list[UUID]]:
    ids_by_type = defaultdict(list)
    for key in keys:
        ids_by_type[key.type].append(key.id)
    return ids_by_type


async def load_states(
    session: AsyncSession, user_id: UUID, keys: Collection[RecordKey]
) -> dict[RecordKey, RecordState]:
    queries = [
        select(Tombstone.type, Tombstone.id, Tombstone.updated_at, true()).where(
            Tombstone.user_id == user_id, _is_among(Tombstone.id, (key.id for key in keys))
        )
    ]
    for type_name, ids in group_ids_by_type(keys).items():
        row_class = RECORD_TYPES[type_name].row_class
        queries.append(
            select(literal(type_name), row_class.id, row_class.updated_at, false()).where(
                row_class.user_id == user_id, _is_among(row_class.id, ids)
            )
        )
    return {
        RecordKey(type_name, record_id): RecordState(updated_at, is_deleted)
        for type_name, record_id, updated_at, is_deleted in await session.execute(
            union_all(*queries)
        )
    }


async def load_descendants(
    session: AsyncSession, user_id: UUID, keys: Collection[RecordKey]
) -> dict[RecordKey, Descendant]:
    """Loads the records under `keys` that are not deleted, parents before children."""
    descendants: dict[RecordKey, Descendant] = {}
    for record_type in RECORD_TYPES.values():
        parent = record_type.parent
        parent_ids = parent and group_ids_by_type({*keys, *descendants}).get(parent.type_name)
        if not parent or not parent_ids:
            continue
        row_class = record_type.row_class
        parent_column = row_class.__table__.c[parent.field_name]
        result = await session.execute(
            select(
                row_class.id, parent_column, row_class.updated_at, row_class.server_version
            ).where(row_class.user_id == user_id, _is_among(parent_column, parent_ids))
        )
        for record_id, parent_id, updated_at, server_version in result:
            descendants[RecordKey(record_type.name, record_id)] = Descendant(
                RecordKey(parent.type_name, parent_id), updated_at, server_version
            )
    return descendants


async def load_changes(
    session: AsyncSession, user_id: UUID, keys: Collection[RecordKey]
) -> dict[RecordKey, Change]:
    """Loads the records among `keys` that are not deleted."""
    changes = {}
    for type_name, ids in group_ids_by_type(keys).items():
        row_class = RECORD_TYPES[type_name].row_class
        result = await session.execute(
            select(row_class.__table__).where(
                row_class.user_id == user_id, _is_among(row_class.id, ids)
            )
        )
        for row in result.mappings():
            data = dict(row)
            del data["user_id"], data["server_version"]
            key = RecordKey(type_name, data.pop("id"))
            changes[key] = build_change(key, data.pop("updated_at"), data)
    return changes


def build_change(key: RecordKey, updated_at: int, data: Mapping[str, object] | None) -> Change:
    return _CHANGE_ADAPTER.validate_python(
        {"type": key.type, "id": key.id, "updated_at": updated_at, "data": data}
    )


@cache
def _build_upsert(row_class: type[Base]) -> Executable:
    table = Base.metadata.tables[row_class.__tablename__]
    column_names = table.columns.keys()
    rows = func.json_populate_recordset(
        literal_column(f"NULL::{table.name}"), cast(bindparam("rows", type_=Text), JSON)
    ).table_valued(*column_names)
    statement = insert(table).from_select(column_names, select(rows))
    return statement.on_conflict_do_update(
        constraint=table.primary_key,
        set_={
            column.name: statement.excluded[column.name]
            for column in table.c
            if not column.primary_key
        },
    )


async def upsert_rows(
    session: AsyncSession, row_class: type[Base], rows: Sequence[Mapping[str, object]]
) -> None:
    """PostgreSQL expands one JSON parameter, so the statement is the same for any batch."""
    await session.execute(_build_upsert(row_class), {"rows": to_json(rows).decode()})


async def delete_rows(session: AsyncSession, user_id: UUID, keys: Iterable[RecordKey]) -> None:
    for type_name, ids in group_ids_by_type(keys).items():
        row_class = RECORD_TYPES[type_name].row_class
        await session.execute(
            delete(row_class).where(row_class.user_id == user_id, _is_among(row_class.id, ids)),
            execution_options={"synchronize_session": False},
        )


async def delete_tombstones(
    session: AsyncSession, user_id: UUID, keys: Iterable[RecordKey]
) -> None:
    for type_name, ids in group_ids_by_type(keys).items():
        await session.execute(
            delete(Tombstone).where(
                Tombstone.user_id == user_id,
                Tombstone.type == type_name,
                _is_among(Tombstone.id, ids),
            ),
            execution_options={"synchronize_session": False},
        )
