"""The registry of record types. A new type adds its file, its two entries here and a migration."""

from typing import Annotated

from pydantic import Field
from typing_extensions import TypeAliasType

from jalon.sync.records.letter import LETTER_TYPE, LetterChange
from jalon.sync.records.profile import PROFILE_TYPE, ProfileChange
from jalon.sync.records.refusal import REFUSAL_TYPE, RefusalChange
from jalon.sync.records.session import SESSION_TYPE, StudySessionChange
from jalon.sync.records.simulation import SIMULATION_TYPE, SimulationChange
from jalon.sync.records.subject import SUBJECT_TYPE, SubjectChange
from jalon.sync.records.todo import TODO_TYPE, TodoChange
from jalon.sync.records.unlock import UNLOCK_TYPE, UnlockChange
from jalon.sync.records.verdict import VERDICT_TYPE, StoredVerdictChange
from jalon.sync.records.year import YEAR_TYPE, AcademicYearChange

Change = TypeAliasType(
    "Change",
    Annotated[
        ProfileChange
        | AcademicYearChange
        | SubjectChange
        | TodoChange
        | SimulationChange
        | StudySessionChange
        | UnlockChange
        | LetterChange
        | RefusalChange
        | StoredVerdictChange,
        Field(discriminator="type"),
    ],
)

# Parents precede their children: a push applies upserts in this order.
RECORD_TYPES = {
    record_type.name: record_type
    for record_type in (
        PROFILE_TYPE,
        YEAR_TYPE,
        SUBJECT_TYPE,
        TODO_TYPE,
        SIMULATION_TYPE,
        SESSION_TYPE,
        UNLOCK_TYPE,
        LETTER_TYPE,
        REFUSAL_TYPE,
        VERDICT_TYPE,
    )
}
