from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Path
from fastapi.responses import JSONResponse

from jalon.auth.dependencies import CurrentUser, Maintainer
from jalon.resources import ResourcesDep, SessionDep
from jalon.rulesets import service
from jalon.rulesets.schemas import RuleSet
from jalon.rulesets.schemas.publication import RuleSetPublication

router = APIRouter(prefix="/rulesets", tags=["rulesets"])


@router.get("/active", response_model=RuleSet)
async def get_active_rule_set(_: CurrentUser, session: SessionDep) -> JSONResponse:
    version = await service.get_active_version(session)
    return JSONResponse(await service.serialize_rule_set(session, version))


@router.get("/versions/{version}", response_model=RuleSet)
async def get_rule_set_version(
    _: Maintainer, session: SessionDep, version: Annotated[int, Path(ge=1, le=1_000_000)]
) -> JSONResponse:
    return JSONResponse(await service.serialize_rule_set(session, version))


@router.post("", response_model=RuleSet, status_code=HTTPStatus.CREATED)
async def publish_rule_set(
    _: Maintainer, session: SessionDep, resources: ResourcesDep, publication: RuleSetPublication
) -> JSONResponse:
    """Answers 409 unless `baseVersion` is the active version."""
    version = await service.publish_rule_set(session, publication)
    await resources.signals.notify_all("rule_set_published")
    await resources.jobs.enqueue("verdicts.sweep")
    return JSONResponse(await service.serialize_rule_set(session, version), HTTPStatus.CREATED)
