"""A token is a signed reference to a row of auth_sessions, which decides whether it is valid."""

from dataclasses import dataclass
from datetime import timedelta
from functools import lru_cache
from uuid import UUID

import jwt
from pydantic import SecretStr
from sqlalchemy import bindparam, delete, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from jalon.accounts.models import User
from jalon.accounts.service import build_authentication_error
from jalon.auth.models import AuthSession
from jalon.enums import Role
from jalon.errors import ApiError
from jalon.resources import Resources
from jalon.rulesets.models import RuleSetRow
from jalon.settings import Settings

ALGORITHM = "HS256"
SESSION_IDLE_LIFETIME = timedelta(days=90)
# Recording every use would turn each read into a write.
LAST_USE_PRECISION = timedelta(days=1)


@dataclass(frozen=True)
class AuthenticatedUser:
    id: UUID
    email: str
    role: Role
    auth_session_id: UUID
    # Read with the user, so that an empty pull, the commonest request, takes one statement.
    sync_cursor: int
    sync_epoch: UUID
    rule_set_version: int | None


# Built once, because it runs on every request.
_SELECT_USER = (
    select(
        User.email,
        User.role,
        User.sync_cursor,
        User.sync_epoch,
        select(func.max(RuleSetRow.version)).label("rule_set_version"),
        (func.now() - AuthSession.last_used_at).label("idle_duration"),
    )
    .join_from(AuthSession, User)
    .where(AuthSession.id == bindparam("auth_session_id"), User.id == bindparam("user_id"))
)


def _load_key(secret_key: SecretStr) -> jwt.Key:
    return jwt.Key.load(secret_key.get_secret_value(), ALGORITHM)


def issue_token(settings: Settings, user_id: UUID, auth_session_id: UUID) -> str:
    claims = {"sub": str(user_id), "sid": str(auth_session_id)}
    return jwt.encode(claims, _load_key(settings.secret_key), ALGORITHM)


# A token holds no expiry, so its claims never change. Revocation is checked in the database.
@lru_cache(maxsize=10_000)
def _decode_token(secret_key: SecretStr, token: str) -> tuple[UUID, UUID]:
    try:
        claims = jwt.decode(token, _load_key(secret_key), [ALGORITHM])
    except jwt.InvalidTokenError:
        raise ApiError("unauthorized", "the token is not valid") from None
    return UUID(claims["sub"]), UUID(claims["sid"])


async def authenticate_token(resources: Resources, token: str) -> AuthenticatedUser:
    user_id, auth_session_id = _decode_token(resources.settings.secret_key, token)
    async with resources.autocommit_engine.connect() as connection:
        result = await connection.execute(
            _SELECT_USER, {"auth_session_id": auth_session_id, "user_id": user_id}
        )
        row = result.first()
        if row is None or row.idle_duration > SESSION_IDLE_LIFETIME:
            raise await build_authentication_error(connection, user_id)
        if row.idle_duration > LAST_USE_PRECISION:
            await connection.execute(
                update(AuthSession)
                .where(AuthSession.id == auth_session_id)
                .values(last_used_at=func.now())
            )
    return AuthenticatedUser(
        id=user_id,
        email=row.email,
        role=row.role,
        auth_session_id=auth_session_id,
        sync_cursor=row.sync_cursor,
        sync_epoch=row.sync_epoch,
        rule_set_version=row.rule_set_version,
    )


async def revoke_token(session: AsyncSession, user: AuthenticatedUser) -> None:
    await session.execute(delete(AuthSession).where(AuthSession.id == user.auth_session_id))
    await session.commit()
