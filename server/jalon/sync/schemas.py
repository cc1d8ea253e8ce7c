from typing import Annotated, Literal
from uuid import UUID

from pydantic import (
    ConfigDict,
    Field,
    ValidationError,
    ValidatorFunctionWrapHandler,
    WrapValidator,
)

from jalon.schemas import Instant, Schema
from jalon.sync.records import RECORD_TYPES, Change

PAGE_SIZE = 500
MAX_BATCH_SIZE = 500

RecordTypeName = Annotated[str, Field(json_schema_extra={"enum": list(RECORD_TYPES)})]
Outcome = Literal["applied", "superseded", "deferred", "rejected"]
Reason = Literal[
    "parent_missing", "clock_ahead", "descendant_changed", "forbidden", "invalid", "parent_deleted"
]


class InvalidChange(Schema):
    """A change that names a record but fails validation."""

    model_config = ConfigDict(extra="ignore")

    type: str
    id: UUID


def _isolate_invalid_change(value: object, validate: ValidatorFunctionWrapHandler) -> object:
    """One invalid record gets its own outcome, so that it does not block the rest of its batch."""
    try:
        return validate(value)
    except ValidationError:
        invalid_change = InvalidChange.model_validate(value)
        if invalid_change.type not in RECORD_TYPES:
            raise
        return invalid_change


class PushRequest(Schema):
    changes: Annotated[
        list[Annotated[Change, WrapValidator(_isolate_invalid_change)]],
        Field(max_length=MAX_BATCH_SIZE),
    ]
    cursor: Annotated[int, Field(ge=0)] | None = Field(
        default=None,
        description="The cursor of the device's last pull. With it, a deletion is deferred "
        "if it would cascade to a version that the device does not hold",
    )


class PushResult(Schema):
    type: RecordTypeName
    id: UUID
    outcome: Outcome
    reason: Reason | None
    record: Change | None = Field(
        description="Unless the outcome is `applied`, the server's copy if it has one"
    )


class PushResponse(Schema):
    results: list[PushResult] = Field(description="One for each change, in the request's order")
    server_time: Instant


class PullResponse(Schema):
    changes: list[Change]
    cursor: int
    has_more: bool
    server_time: Instant
    epoch: UUID
    rule_set_version: int | None
