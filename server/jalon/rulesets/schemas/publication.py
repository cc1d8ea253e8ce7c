"""What a maintainer sends."""

from typing import Any, get_args

from pydantic import Field

from jalon.rulesets.schemas.common import LocalizedText
from jalon.rulesets.schemas.content import RuleSetContent
from jalon.rulesets.schemas.recovery import PathFact
from jalon.schemas import Schema


class RuleSetDraft(Schema):
    base_version: int = Field(description="The active version, which the draft is to replace")
    content: RuleSetContent = Field(description="Its `version` is assigned by the server")

    def dump_content(self) -> dict[str, Any]:
        return self.content.model_dump(mode="json") | {"version": self.base_version + 1}


class RuleSetPublication(RuleSetDraft):
    change_note: LocalizedText


def build_form_schema() -> dict[str, Any]:
    """The content's JSON Schema, plus PathFact, which conditions name but no field is typed by."""
    schema = RuleSetContent.model_json_schema()
    schema["$defs"]["PathFact"] = {"type": "string", "enum": get_args(PathFact)}
    return schema
