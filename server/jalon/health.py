from fastapi import APIRouter
from sqlalchemy import select

from jalon.resources import SessionDep

router = APIRouter(tags=["health"])


@router.get("/health", status_code=204)
@router.head("/health", status_code=204, include_in_schema=False)
async def check_health(session: SessionDep) -> None:
    """Succeeds while the database answers. Sign-in and sync need no Redis, so it is not tested."""
    await session.execute(select(1))
