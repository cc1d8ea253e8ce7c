from uuid import UUID

from pydantic import Field

from jalon.enums import VerdictStatus
from jalon.schemas import Schema


class StatusTransition(Schema):
    from_status: VerdictStatus
    to_status: VerdictStatus
    student_count: int


class ImpactPreview(Schema):
    """How a draft changes the verdicts of the students who have entered a path. Counts only."""

    id: UUID
    is_finished: bool
    total_count: int
    processed_count: int
    transitions: list[StatusTransition] = Field(description="Changes of status, largest first")
    adjusted_count: int = Field(description="Same status, but another milestone or other figures")
    unchanged_count: int
    failed_count: int = Field(description="Paths that the engine could not evaluate")
