from sqlalchemy import NullPool
from sqlalchemy.ext.asyncio import AsyncEngine, create_async_engine

from jalon.settings import DatabaseSettings

CONNECT_TIMEOUT_SECONDS = 5
POOL_TIMEOUT_SECONDS = 20


def create_database_engine(settings: DatabaseSettings, *, is_pooled: bool) -> AsyncEngine:
    """Tasks and commands take no pool: a connection cannot outlive its `asyncio.run`."""
    pool_options = (
        {
            "pool_size": settings.database_pool_size,
            "max_overflow": 0,
            "pool_timeout": POOL_TIMEOUT_SECONDS,
        }
        if is_pooled
        else {"poolclass": NullPool}
    )
    return create_async_engine(
        settings.database_url,
        connect_args={"connect_timeout": CONNECT_TIMEOUT_SECONDS},
        # Parameters hold students' text, and a failed statement is logged.
        hide_parameters=True,
        **pool_options,
    )
