"""The base model and the constrained types that every schema is built from."""

from datetime import date
from typing import Annotated, Literal

from pydantic import (
    AfterValidator,
    BaseModel,
    BeforeValidator,
    ConfigDict,
    Field,
    StringConstraints,
    TypeAdapter,
)
from pydantic.alias_generators import to_camel

MAX_TEXT_LENGTH = 20_000
MAX_INSTANT_MS = 253_402_300_799_999  # 9999-12-31T23:59:59.999Z


class Schema(BaseModel):
    """camelCase on the wire; unknown fields, NaN and infinities are refused."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        extra="forbid",
        allow_inf_nan=False,
    )


# PostgreSQL stores neither NUL nor a lone surrogate. The pattern refuses the first, and Pydantic
# refuses the second in any constrained string. Narrow with Annotated[Text, Field(max_length=n)].
Text = Annotated[str, StringConstraints(max_length=MAX_TEXT_LENGTH, pattern=r"^[^\x00]*$")]
Code = Annotated[str, StringConstraints(max_length=80, pattern=r"^[A-Za-z0-9_.:-]+$")]
Instant = Annotated[int, Field(ge=0, le=MAX_INSTANT_MS, description="Epoch milliseconds")]
Language = Literal["fr", "en"]


def _refuse_non_string(value: object) -> object:
    """Pydantic would otherwise read a number as a Unix timestamp."""
    if not isinstance(value, str | date):
        raise ValueError("a plain date must be a YYYY-MM-DD string")
    return value


PlainDate = Annotated[date, BeforeValidator(_refuse_non_string)]


def _check_field_key(key: str) -> str:
    return _CODE_ADAPTER.validate_python(key)


_CODE_ADAPTER: TypeAdapter[str] = TypeAdapter(Code)

# A dictionary key. With a pattern on the key itself, the OpenAPI document would hold
# patternProperties, which type generators read as a value of unknown type.
FieldKey = Annotated[str, AfterValidator(_check_field_key)]
