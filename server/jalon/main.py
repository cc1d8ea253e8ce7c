"""The API: `uvicorn jalon.main:create_app --factory`."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version

from fastapi import FastAPI

from jalon.accounts.router import router as accounts_router
from jalon.auth.router import router as auth_router
from jalon.body_limit import BodyLimitMiddleware
from jalon.errors import ErrorResponse, register_error_handlers
from jalon.health import router as health_router
from jalon.no_store import NoStoreMiddleware
from jalon.realtime.router import router as realtime_router
from jalon.realtime.router import webhooks
from jalon.reports.router import router as reports_router
from jalon.resources import Resources, open_resources
from jalon.rulesets.router import router as rulesets_router
from jalon.settings import Settings
from jalon.sync.router import router as sync_router
from jalon.verdicts.router import router as verdicts_router

ROUTERS = [
    sync_router,
    health_router,
    auth_router,
    accounts_router,
    rulesets_router,
    verdicts_router,
    reports_router,
    realtime_router,
]


def create_app(settings: Settings | None = None) -> FastAPI:
    """Without `settings`, the environment is read at startup, which fails if one is missing."""

    @asynccontextmanager
    async def run_lifespan(_: FastAPI) -> AsyncIterator[dict[str, Resources]]:
        async with (
            open_resources(settings or Settings(), is_pooled=True) as resources,
            asyncio.TaskGroup() as task_group,
        ):
            listener = task_group.create_task(resources.signals.listen())
            yield {"resources": resources}
            listener.cancel()

    app = FastAPI(
        title="Jalon",
        version=version("jalon"),
        lifespan=run_lifespan,
        # The interactive pages load their scripts from a third party's CDN.
        docs_url=None,
        redoc_url=None,
        responses={"default": {"model": ErrorResponse, "description": "Error"}},
        generate_unique_id_function=lambda route: route.name,
        separate_input_output_schemas=False,
        webhooks=webhooks,
    )
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(NoStoreMiddleware)
    register_error_handlers(app)
    for router in ROUTERS:
        app.include_router(router)
    return app
