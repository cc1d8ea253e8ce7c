"""Sign-in by mailed code. No connection is held while a code is hashed or a mail is sent."""

from uuid import UUID

from sqlalchemy import delete, func, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from jalon.accounts.models import User
from jalon.accounts.schemas import Account
from jalon.accounts.service import is_account_deleted
from jalon.auth import codes, rate_limits
from jalon.auth.models import AuthSession, SignInCode, SignInEvent
from jalon.auth.schemas import CodeRequest, VerifyRequest, VerifyResponse
from jalon.auth.tokens import SESSION_IDLE_LIFETIME, issue_token
from jalon.errors import ApiError
from jalon.mail import MailError
from jalon.resources import Resources
from jalon.schemas import Language
from jalon.settings import Settings


async def send_sign_in_code(
    session: AsyncSession, resources: Resources, request: CodeRequest, ip_address: str
) -> None:
    email, language = request.email, request.language
    await rate_limits.enforce_rate_limits(session, "code_sent", email, ip_address)
    event_id = await rate_limits.record_event(session, "code_sent", email, ip_address)
    await session.commit()

    code = codes.generate_code()
    code_hash = await codes.hash_code(resources.settings, email, code)
    try:
        await resources.mailer.send(
            email, codes.MAIL_SUBJECTS[language], codes.format_mail_text(code, language)
        )
    except MailError:
        await rate_limits.refund_event(session, event_id)
        await session.commit()
        raise ApiError("mail_unavailable", "the code could not be mailed") from None

    # Stored after the send, so that a failed resend leaves the previous code valid.
    values = {
        "code_hash": code_hash,
        "language": language,
        "attempt_count": 0,
        "expires_at": func.now() + codes.CODE_LIFETIME,
    }
    await session.execute(
        insert(SignInCode)
        .values(email=email, **values)
        .on_conflict_do_update(index_elements=[SignInCode.email], set_=values)
    )
    await session.commit()


async def verify_sign_in_code(
    session: AsyncSession, settings: Settings, request: VerifyRequest, ip_address: str
) -> VerifyResponse:
    email = request.email
    invalid_code_error = ApiError("invalid_code", "the code is wrong, expired or used")

    # The attempt and its failure are committed before the comparison, and the failure is
    # refunded on a match: parallel guesses cannot exceed either budget.
    await rate_limits.enforce_rate_limits(session, "failure", email, ip_address)
    code_hash = await _count_attempt(session, email)
    if code_hash is None:
        raise invalid_code_error
    event_id = await rate_limits.record_event(session, "failure", email, ip_address)
    await session.commit()

    if not await codes.compare_code(settings, email, request.code, code_hash):
        raise invalid_code_error
    language = await session.scalar(
        delete(SignInCode)
        .where(SignInCode.email == email, SignInCode.code_hash == code_hash)
        .returning(SignInCode.language)
    )
    if language is None:
        raise invalid_code_error
    await rate_limits.refund_event(session, event_id)
    await rate_limits.refund_sent_codes(session, email)
    return await start_auth_session(session, settings, email, language, request.previous_user_id)


async def _count_attempt(session: AsyncSession, email: str) -> str | None:
    """Returns the code's hash, or None if no attempt is left on a current code."""
    return await session.scalar(
        update(SignInCode)
        .where(
            SignInCode.email == email,
            SignInCode.attempt_count < codes.MAX_ATTEMPT_COUNT,
            SignInCode.expires_at > func.now(),
        )
        .values(attempt_count=SignInCode.attempt_count + 1)
        .returning(SignInCode.code_hash)
    )


async def start_auth_session(
    session: AsyncSession,
    settings: Settings,
    email: str,
    language: Language,
    previous_user_id: UUID | None = None,
) -> VerifyResponse:
    """Creates the user if absent."""
    users = await session.scalars(
        insert(User)
        .values(email=email, language=language)
        .on_conflict_do_update(index_elements=[User.email], set_={"language": language})
        .returning(User)
    )
    user = users.one()
    is_previous_account_deleted = previous_user_id is not None and await is_account_deleted(
        session, previous_user_id
    )
    auth_session = AuthSession(user_id=user.id)
    session.add(auth_session)
    await session.commit()
    return VerifyResponse(
        token=issue_token(settings, user.id, auth_session.id),
        user=Account(id=user.id, email=user.email, role=user.role),
        is_previous_account_deleted=is_previous_account_deleted,
    )


async def purge_expired_sign_ins(session: AsyncSession) -> None:
    now = func.now()
    await session.execute(delete(SignInCode).where(SignInCode.expires_at < now))
    await session.execute(
        delete(SignInEvent).where(SignInEvent.created_at < now - rate_limits.LONGEST_WINDOW)
    )
    await session.execute(
        delete(AuthSession).where(AuthSession.last_used_at < now - SESSION_IDLE_LIFETIME)
    )
    await session.commit()
