from pathlib import Path
from typing import Any

from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from jalon.clock import get_current_ms
from jalon.errors import ApiError
from jalon.rulesets.models import RuleSetRow
from jalon.rulesets.schemas import LocalizedText, RuleSetContent, RuleSetVersion
from jalon.rulesets.schemas.publication import RuleSetDraft, RuleSetPublication

FIRST_RULE_SET_PATH = Path(__file__).parents[2] / "rulesets" / "2026-2027.json"
FIRST_CHANGE_NOTE = LocalizedText(
    fr="Première version des règles.", en="First version of the rules."
)


async def get_active_version(session: AsyncSession) -> int:
    version = await session.scalar(select(func.max(RuleSetRow.version)))
    if version is None:
        raise ApiError("not_found", "no rule set has been loaded")
    return version


async def get_rule_set_row(session: AsyncSession, version: int) -> RuleSetRow:
    row = await session.get(RuleSetRow, version)
    if row is None:
        raise ApiError("not_found", f"rule set version {version} does not exist")
    return row


async def serialize_rule_set(session: AsyncSession, version: int) -> dict[str, Any]:
    """Returns the JSON form of `RuleSet`. The content was validated when it was published."""
    row = await get_rule_set_row(session, version)
    earlier_rows = await session.execute(
        select(RuleSetRow.version, RuleSetRow.published_at, RuleSetRow.change_note)
        .where(RuleSetRow.version < version)
        .order_by(RuleSetRow.version.desc())
    )
    return row.content | {
        "publishedAt": row.published_at,
        "changeNote": row.change_note,
        "earlierVersions": [
            RuleSetVersion.model_validate(earlier_row).model_dump()
            for earlier_row in earlier_rows.mappings()
        ],
    }


async def _insert_version(
    session: AsyncSession, content: dict[str, Any], change_note: LocalizedText
) -> bool:
    """Returns False if the version exists. The primary key settles concurrent publications."""
    inserted_version = await session.scalar(
        insert(RuleSetRow)
        .values(
            version=content["version"],
            content=content,
            change_note=change_note.model_dump(),
            published_at=get_current_ms(),
        )
        .on_conflict_do_nothing()
        .returning(RuleSetRow.version)
    )
    await session.commit()
    return inserted_version is not None


async def load_first_rule_set(session: AsyncSession) -> bool:
    content = RuleSetContent.model_validate_json(FIRST_RULE_SET_PATH.read_bytes())
    return await _insert_version(session, content.model_dump(mode="json"), FIRST_CHANGE_NOTE)


def _create_stale_base_error(draft: RuleSetDraft) -> ApiError:
    return ApiError("conflict", f"baseVersion ({draft.base_version}) is not the active version")


async def check_base_version(session: AsyncSession, draft: RuleSetDraft) -> None:
    if draft.base_version != await get_active_version(session):
        raise _create_stale_base_error(draft)


async def publish_rule_set(session: AsyncSession, publication: RuleSetPublication) -> int:
    """Returns the new version."""
    await check_base_version(session, publication)
    if not await _insert_version(session, publication.dump_content(), publication.change_note):
        raise _create_stale_base_error(publication)
    return publication.base_version + 1
