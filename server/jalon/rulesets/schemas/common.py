"""Types shared by every section of a rule set."""

from typing import Annotated

from pydantic import Field

from jalon.schemas import Code, Schema, Text

MAX_SECTION_LENGTH = 200

Sentence = Annotated[Text, Field(min_length=1, max_length=2000)]
ArticleRef = Annotated[Text, Field(min_length=1, max_length=120)]


class LocalizedText(Schema):
    fr: Sentence
    en: Sentence


class Citation(Schema):
    """The article, and the entry of `sources`, that support a rule."""

    article_ref: ArticleRef
    source_id: Code
