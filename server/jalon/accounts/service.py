from uuid import UUID

from sqlalchemy import delete, func, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncSession

from jalon.accounts.models import DeletedAccount, User
from jalon.auth.models import SignInCode, SignInEvent
from jalon.enums import Role
from jalon.errors import ApiError


async def is_account_deleted(database: AsyncSession | AsyncConnection, user_id: UUID) -> bool:
    return await database.scalar(select(DeletedAccount.id).filter_by(id=user_id)) is not None


async def build_authentication_error(
    database: AsyncSession | AsyncConnection, user_id: UUID
) -> ApiError:
    """A user who is merely unknown, as after a restore, must not make a device erase its data."""
    if await is_account_deleted(database, user_id):
        return ApiError("account_deleted", "the account was deleted")
    return ApiError("unauthorized", "the sign-in has expired or was revoked")


async def lock_user(session: AsyncSession, user_id: UUID) -> User:
    """Serialises one user's writes, and keeps the account until the transaction ends."""
    user = await session.scalar(select(User).where(User.id == user_id).with_for_update())
    if user is None:
        raise await build_authentication_error(session, user_id)
    return user


async def erase_account(session: AsyncSession, user_id: UUID) -> None:
    user = await lock_user(session, user_id)
    await session.execute(delete(SignInCode).where(SignInCode.email == user.email))
    await session.execute(delete(SignInEvent).where(SignInEvent.email == user.email))
    # Every other row of the user goes through its foreign key's cascade.
    await session.delete(user)
    session.add(DeletedAccount(id=user_id))
    await session.commit()


async def set_role(session: AsyncSession, email: str, role: Role) -> None:
    await session.execute(
        insert(User)
        .values(email=email, role=role)
        .on_conflict_do_update(index_elements=[User.email], set_={"role": role})
    )
    await session.commit()


async def rotate_sync_epochs(session: AsyncSession) -> int:
    connection = await session.connection()
    result = await connection.execute(update(User).values(sync_epoch=func.gen_random_uuid()))
    await session.commit()
    return result.rowcount
