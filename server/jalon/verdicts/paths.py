"""The engine's input, read from the sync tables."""

from collections.abc import Iterable, Sequence
from datetime import date, datetime
from typing import Any
from uuid import UUID
from zoneinfo import ZoneInfo

from pydantic.alias_generators import to_camel
from pydantic_core import to_json
from sqlalchemy import JSON, ColumnElement, Text, Uuid, any_, func, literal, select
from sqlalchemy.ext.asyncio import AsyncSession

from jalon.accounts.models import User
from jalon.sync.records.base import RecordRow
from jalon.sync.records.profile import Profile, ProfileRow
from jalon.sync.records.subject import SubjectRow
from jalon.sync.records.year import AcademicYear, AcademicYearRow

BATCH_SIZE = 1000
STUDENT_TIME_ZONE = ZoneInfo("Europe/Brussels")
# The fields of the engine's DeductibleSubject type. Subjects are most of a path's size.
DEDUCTIBLE_SUBJECT_FIELDS = [
    "id",
    "year_id",
    "credits",
    "status",
    "curriculum_block",
    "has_resit",
    "figures_id",
    "deduction",
]


def get_student_date(instant_ms: int) -> date:
    return datetime.fromtimestamp(instant_ms / 1000, STUDENT_TIME_ZONE).date()


def match_any(user_ids: Sequence[UUID]) -> ColumnElement[Any]:
    """One JSON parameter, where `in_` or an array parameter would convert each id in Python.

    The subquery hides the number of ids from the planner, which would otherwise scan the whole
    table for each batch instead of using its index.
    """
    id_texts = func.json_array_elements_text(literal(to_json(user_ids).decode()).cast(JSON))
    return any_(func.array(select(id_texts.cast(Uuid)).scalar_subquery()))


def _select_entities(row_class: type[RecordRow], field_names: Iterable[str]) -> ColumnElement[Any]:
    """A JSON array. PostgreSQL converts rows faster than it evaluates `json_build_object`."""
    columns = (getattr(row_class, name).label(to_camel(name)) for name in field_names)
    rows = select(*columns).where(row_class.user_id == User.id).correlate(User).subquery()
    return func.array_to_json(func.array(select(rows.table_valued()).scalar_subquery()))


# PostgreSQL writes the JSON, so that a path reaches the engine without becoming Python objects.
_PATH_JSON = func.json_build_object(
    "years",
    _select_entities(AcademicYearRow, ["id", *AcademicYear.model_fields]),
    "subjects",
    _select_entities(SubjectRow, DEDUCTIBLE_SUBJECT_FIELDS),
    "profile",
    _select_entities(ProfileRow, Profile.model_fields).op("->")(0),
).cast(Text)


async def load_paths(session: AsyncSession, user_ids: Sequence[UUID]) -> dict[UUID, str]:
    """Returns each user's years, subjects and profile as one line of JSON."""
    rows = await session.execute(select(User.id, _PATH_JSON).where(User.id == match_any(user_ids)))
    return dict(rows.all())
