from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from jalon.auth.dependencies import Maintainer
from jalon.resources import ResourcesDep, SessionDep
from jalon.rulesets.schemas.publication import RuleSetDraft
from jalon.verdicts import impact
from jalon.verdicts.schemas import ImpactPreview

router = APIRouter(prefix="/rulesets/previews", tags=["rulesets"])


@router.post("", status_code=HTTPStatus.ACCEPTED)
async def start_impact_preview(
    maintainer: Maintainer, session: SessionDep, resources: ResourcesDep, draft: RuleSetDraft
) -> ImpactPreview:
    """Validates the draft as a publication would (422, 409), then counts in the background."""
    preview_id = await impact.create_preview(session, maintainer.id, draft)
    await resources.jobs.enqueue("verdicts.advance_preview", str(preview_id))
    return await impact.get_preview(session, preview_id)


@router.get("/{preview_id}")
async def get_impact_preview(_: Maintainer, session: SessionDep, preview_id: UUID) -> ImpactPreview:
    return await impact.get_preview(session, preview_id)
