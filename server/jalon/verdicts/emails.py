"""Sends the outbox of status e-mails. Delivery is at least once."""

import logging
from typing import Literal
from uuid import uuid5

from sqlalchemy import delete, exists, func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from jalon.accounts.models import User
from jalon.clock import get_current_ms
from jalon.mail import MailError
from jalon.resources import Resources
from jalon.rulesets.models import RuleSetRow
from jalon.sync.records.profile import ProfileRow
from jalon.verdicts.email_text import SUBJECTS, format_body
from jalon.verdicts.models import StatusEmailRow

logger = logging.getLogger(__name__)

EMAILS_PER_TASK = 50
MAX_ATTEMPT_COUNT = 8
FIRST_RETRY_DELAY_MS = 15 * 60 * 1000

_EarlierEmail = aliased(StatusEmailRow)
# A user's e-mails go in version order, so that the last one received holds the current status.
_HAS_EARLIER_EMAIL = exists().where(
    _EarlierEmail.user_id == StatusEmailRow.user_id,
    _EarlierEmail.rule_set_version < StatusEmailRow.rule_set_version,
)


async def _delete_email(session: AsyncSession, row: StatusEmailRow) -> None:
    await session.execute(
        delete(StatusEmailRow).filter_by(user_id=row.user_id, rule_set_version=row.rule_set_version)
    )
    await session.commit()


async def _send_next_email(resources: Resources) -> Literal["sent", "failed", "none_due"]:
    async with resources.session_factory() as session:
        now_ms = get_current_ms()
        result = await session.execute(
            select(StatusEmailRow, User.email, func.coalesce(ProfileRow.language, User.language))
            .join(User, User.id == StatusEmailRow.user_id)
            .outerjoin(ProfileRow, ProfileRow.user_id == User.id)
            .where(StatusEmailRow.next_attempt_at <= now_ms, ~_HAS_EARLIER_EMAIL)
            .order_by(StatusEmailRow.next_attempt_at)
            .limit(1)
            .with_for_update(of=StatusEmailRow, skip_locked=True)
        )
        due_email = result.first()
        if due_email is None:
            return "none_due"
        row, address, language = due_email
        notes = await session.scalars(
            select(RuleSetRow.change_note[language].astext)
            .where(
                RuleSetRow.version.between(row.previous_rule_set_version + 1, row.rule_set_version)
            )
            .order_by(RuleSetRow.version)
        )
        body = format_body(
            language, row.rule_set_version, row.previous_status, row.status, notes.all()
        )
        # The retry time is also a lease: once it is committed, no other worker takes this row.
        row.next_attempt_at = now_ms + FIRST_RETRY_DELAY_MS * 2**row.attempt_count
        row.attempt_count += 1
        await session.commit()

        message_id = uuid5(row.user_id, f"status-email:{row.rule_set_version}")
        try:
            await resources.mailer.send(address, SUBJECTS[language], body, message_id)
        except MailError:
            logger.warning(
                "Status e-mail to user %s: attempt %d failed", row.user_id, row.attempt_count
            )
            if row.attempt_count >= MAX_ATTEMPT_COUNT:
                await _delete_email(session, row)
            return "failed"
        await _delete_email(session, row)
        return "sent"


async def send_status_emails(resources: Resources) -> None:
    """Continues in a new task after EMAILS_PER_TASK e-mails or one failure, which may have taken
    SEND_TIMEOUT_SECONDS, so that other tasks run in between."""
    for _ in range(EMAILS_PER_TASK):
        outcome = await _send_next_email(resources)
        if outcome == "none_due":
            return
        if outcome == "failed":
            break
    await resources.jobs.enqueue("verdicts.send_status_emails")
