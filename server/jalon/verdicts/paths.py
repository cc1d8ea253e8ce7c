"""The engine's input, read from the sync tables."""

from collections.abc import Iterable, Sequence
from datetime import date, datetime
from itertools import chain
from typing import Any
from uuid import UUID
from zoneinfo import ZoneInfo

from pydantic.alias_generators import to_camel
from sqlalchemy import (
    ARRAY,
    ColumnElement,
    Text,
    Uuid,
    any_,
    cast,
    func,
    literal,
    literal_column,
    select,
)
from sqlalchemy.ext.asyncio import AsyncSession

from jalon.accounts.models import User
from jalon.sync.records.base import RecordRow
from jalon.sync.records.profile import Profile, ProfileRow
from jalon.sync.records.subject import SubjectRow
from jalon.sync.records.year import AcademicYear, AcademicYearRow

BATCH_SIZE = 1000
STUDENT_TIME_ZONE = ZoneInfo("Europe/Brussels")
# The fields of the engine's SubjectResult type. Subjects are most of a path's size.
SUBJECT_RESULT_FIELDS = ["year_id", "credits", "status", "curriculum_block", "has_resit"]


def get_student_date(instant_ms: int) -> date:
    return datetime.fromtimestamp(instant_ms / 1000, STUDENT_TIME_ZONE).date()


def match_any(user_ids: Sequence[UUID]) -> ColumnElement[Any]:
    """One array parameter, where `in_` would render and bind a parameter for each id.

    The subquery hides the array's length from the planner, which would otherwise scan the whole
    table for each batch instead of using its index.
    """
    return any_(cast(select(literal(user_ids, ARRAY(Uuid))).scalar_subquery(), ARRAY(Uuid)))


def _build_json_object(values: dict[str, Any]) -> ColumnElement[Any]:
    pairs = ((literal_column(f"'{key}'", Text), value) for key, value in values.items())
    return func.json_build_object(*chain.from_iterable(pairs))


def _select_entities(row_class: type[RecordRow], field_names: Iterable[str]) -> ColumnElement[Any]:
    entity = _build_json_object({to_camel(name): getattr(row_class, name) for name in field_names})
    entities = select(entity).where(row_class.user_id == User.id).correlate(User)
    return func.array_to_json(func.array(entities.scalar_subquery()))


# PostgreSQL writes the JSON, so that a path reaches the engine without becoming Python objects.
_PATH_JSON = cast(
    _build_json_object(
        {
            "years": _select_entities(AcademicYearRow, ["id", *AcademicYear.model_fields]),
            "subjects": _select_entities(SubjectRow, SUBJECT_RESULT_FIELDS),
            "profile": _select_entities(ProfileRow, Profile.model_fields).op("->")(
                literal_column("0")
            ),
        }
    ),
    Text,
)


async def load_paths(session: AsyncSession, user_ids: Sequence[UUID]) -> dict[UUID, str]:
    """Returns each user's years, subjects and profile as one line of JSON."""
    rows = await session.execute(select(User.id, _PATH_JSON).where(User.id == match_any(user_ids)))
    return dict(rows.all())
