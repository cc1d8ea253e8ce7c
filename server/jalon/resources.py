"""The connections of one process, and the dependencies that hand them to routes."""

from collections.abc import AsyncIterator
from contextlib import AsyncExitStack, asynccontextmanager
from dataclasses import dataclass
from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession, async_sessionmaker

from jalon.database import create_database_engine
from jalon.jobs import JobQueue
from jalon.mail import Mailer
from jalon.realtime.signals import SignalBus
from jalon.settings import Settings


@dataclass(frozen=True)
class Resources:
    settings: Settings
    session_factory: async_sessionmaker[AsyncSession]
    # The same pool without BEGIN and ROLLBACK, which also discards psycopg's prepared statements.
    autocommit_engine: AsyncEngine
    mailer: Mailer
    signals: SignalBus
    jobs: JobQueue


@asynccontextmanager
async def open_resources(settings: Settings, *, is_pooled: bool) -> AsyncIterator[Resources]:
    async with AsyncExitStack() as stack:
        engine = create_database_engine(settings, is_pooled=is_pooled)
        stack.push_async_callback(engine.dispose)
        signals = SignalBus(settings)
        stack.push_async_callback(signals.close)
        jobs = JobQueue(settings)
        stack.callback(jobs.close)
        yield Resources(
            settings=settings,
            session_factory=async_sessionmaker(engine, expire_on_commit=False),
            autocommit_engine=engine.execution_options(isolation_level="AUTOCOMMIT"),
            mailer=Mailer(settings),
            signals=signals,
            jobs=jobs,
        )


async def get_resources(connection: HTTPConnection) -> Resources:
    resources: Resources = connection.state.resources
    return resources


ResourcesDep = Annotated[Resources, Depends(get_resources)]


async def open_session(connection: HTTPConnection) -> AsyncIterator[AsyncSession]:
    # A direct call: FastAPI solves each nested dependency anew on every request.
    resources = await get_resources(connection)
    async with resources.session_factory() as session:
        yield session


# The function scope returns the connection to the pool before the response is sent.
SessionDep = Annotated[AsyncSession, Depends(open_session, scope="function")]
