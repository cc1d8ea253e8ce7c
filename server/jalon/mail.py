import asyncio
import logging
from email.headerregistry import Address
from email.message import EmailMessage
from email.utils import formatdate
from uuid import UUID, uuid4

import aiosmtplib
from email_validator import validate_email

from jalon.settings import Settings

logger = logging.getLogger(__name__)

SEND_TIMEOUT_SECONDS = 10


class MailError(Exception):
    pass


class Mailer:
    def __init__(self, settings: Settings) -> None:
        self._settings = settings

    async def send(self, to: str, subject: str, text: str, message_id: UUID | None = None) -> None:
        """`message_id` lets the recipient's mail system recognise a repeated send."""
        settings = self._settings
        sender = Address(settings.mail_from.name, addr_spec=settings.mail_from.email)
        message = EmailMessage()
        message["From"] = sender
        # An international domain is encoded in ASCII, so that the relay needs no SMTPUTF8.
        message["To"] = validate_email(to, check_deliverability=False).ascii_email or to
        message["Subject"] = subject
        message["Date"] = formatdate()
        message["Message-ID"] = f"<{message_id or uuid4()}@{sender.domain}>"
        message.set_content(text, cte="quoted-printable")
        password = settings.smtp_password
        try:
            # aiosmtplib's own timeout applies to each command, not to the whole exchange.
            async with asyncio.timeout(SEND_TIMEOUT_SECONDS):
                await aiosmtplib.send(
                    message,
                    hostname=settings.smtp_host,
                    port=settings.smtp_port,
                    username=settings.smtp_username,
                    password=password.get_secret_value() if password else None,
                    use_tls=settings.smtp_security == "tls",
                    start_tls=settings.smtp_security == "starttls",
                )
        except (aiosmtplib.SMTPException, OSError) as error:
            # Only the class is logged: a server's reply can quote the message.
            cause_name = type(error.__cause__ or error).__name__
            logger.error("SMTP send failed: %s", cause_name)
            raise MailError(cause_name) from None
