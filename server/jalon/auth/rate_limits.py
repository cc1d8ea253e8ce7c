"""Sliding-window limits on sign-in. They are stored in PostgreSQL, and need no Redis."""

import math
from dataclasses import dataclass
from datetime import timedelta

from sqlalchemy import delete, func, insert, select
from sqlalchemy.ext.asyncio import AsyncSession

from jalon.auth.models import SignInEvent, SignInEventKind
from jalon.errors import ApiError

RESEND_DELAY = timedelta(seconds=60)
HOUR = timedelta(hours=1)
LONGEST_WINDOW = timedelta(days=1)


@dataclass(frozen=True)
class RateLimit:
    max_count: int
    window: timedelta
    is_per_email: bool = False
    is_per_ip_address: bool = False


RATE_LIMITS: dict[SignInEventKind, list[RateLimit]] = {
    "code_sent": [
        RateLimit(1, RESEND_DELAY, is_per_email=True),
        RateLimit(5, HOUR, is_per_email=True),
        # High, because a campus shares one IP address.
        RateLimit(1_000, HOUR, is_per_ip_address=True),
    ],
    "failure": [
        # Failures from one IP address reach this limit before the limit of the e-mail address.
        RateLimit(10, LONGEST_WINDOW, is_per_email=True, is_per_ip_address=True),
        RateLimit(50, LONGEST_WINDOW, is_per_email=True),
    ],
}


async def enforce_rate_limits(
    session: AsyncSession, kind: SignInEventKind, email: str, ip_address: str
) -> None:
    """Locks `email` until the transaction ends, then raises `rate_limited` at any limit."""
    await session.execute(select(func.pg_advisory_xact_lock(func.hashtextextended(email, 0))))
    delays = [
        await _get_remaining_delay(session, limit, kind, email, ip_address)
        for limit in RATE_LIMITS[kind]
    ]
    retry_after_seconds = math.ceil(max(delays).total_seconds())
    if retry_after_seconds > 0:
        raise ApiError(
            "rate_limited",
            f"too many sign-in requests; retry in {retry_after_seconds} seconds",
            headers={"Retry-After": str(retry_after_seconds)},
        )


async def _get_remaining_delay(
    session: AsyncSession, limit: RateLimit, kind: SignInEventKind, email: str, ip_address: str
) -> timedelta:
    """The time until the max_count-th newest event leaves the window."""
    query = (
        select(SignInEvent.created_at - func.clock_timestamp() + limit.window)
        .where(SignInEvent.kind == kind)
        .order_by(SignInEvent.created_at.desc())
        .offset(limit.max_count - 1)
        .limit(1)
    )
    if limit.is_per_email:
        query = query.where(SignInEvent.email == email)
    if limit.is_per_ip_address:
        query = query.where(SignInEvent.ip_address == ip_address)
    delay: timedelta | None = await session.scalar(query)
    return delay or timedelta()


async def record_event(
    session: AsyncSession, kind: SignInEventKind, email: str, ip_address: str
) -> int:
    result = await session.execute(
        insert(SignInEvent)
        .values(kind=kind, email=email, ip_address=ip_address)
        .returning(SignInEvent.id)
    )
    return result.scalar_one()


async def refund_event(session: AsyncSession, event_id: int) -> None:
    await session.execute(delete(SignInEvent).where(SignInEvent.id == event_id))


async def refund_sent_codes(session: AsyncSession, email: str) -> None:
    """Resets the `code_sent` limits of `email`, so that a second device can sign in at once."""
    await session.execute(
        delete(SignInEvent).where(SignInEvent.email == email, SignInEvent.kind == "code_sent")
    )
