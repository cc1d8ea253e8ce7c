"""The texts that a rule set cites."""

from datetime import date
from typing import Annotated

from pydantic import AfterValidator, Field, HttpUrl
from pydantic_core import PydanticCustomError

from jalon.rulesets.schemas.common import ArticleRef, LocalizedText
from jalon.schemas import Code, Schema, Text


def require_https(url: str) -> str:
    if not url.startswith("https://"):
        raise PydanticCustomError("url_not_https", "url must start with https://")
    return str(HttpUrl(url))


HttpsUrl = Annotated[Text, Field(max_length=500), AfterValidator(require_https)]


class Source(Schema):
    id: Code
    title: LocalizedText
    url: HttpsUrl | None
    section: ArticleRef | None
    note: LocalizedText | None = Field(description="Which version was read, or what is unknown")
    verified_on: date | None = Field(description="Null for a text that has not been read")
    is_secondary: bool = Field(description="A guide or news page, as opposed to a legal text")
