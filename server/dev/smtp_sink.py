"""An SMTP server that delivers nothing and prints each mail: `python -m dev.smtp_sink PORT`."""

import asyncio
import re
from collections.abc import Callable
from dataclasses import dataclass
from email import message_from_bytes, policy

import typer
from aiosmtpd.smtp import SMTP, Envelope, Session


@dataclass(frozen=True)
class ReceivedMail:
    message_id: str
    recipient: str
    subject: str
    text: str

    @property
    def code(self) -> str | None:
        match = re.search(r"\b[0-9]{6}\b", self.text)
        return match[0] if match else None


class SinkHandler:
    def __init__(self, on_mail: Callable[[ReceivedMail], None]) -> None:
        self._on_mail = on_mail

    async def handle_DATA(self, _server: SMTP, _session: Session, envelope: Envelope) -> str:
        message = message_from_bytes(envelope.original_content or b"", policy=policy.default)
        mail = ReceivedMail(
            message["Message-ID"], envelope.rcpt_tos[0], message["Subject"], message.get_content()
        )
        self._on_mail(mail)
        return "250 OK"


def print_mail(mail: ReceivedMail) -> None:
    code_suffix = f" code={mail.code}" if mail.code else ""
    typer.echo(f'mail to={mail.recipient} subject="{mail.subject}"{code_suffix}')


def run_sink(port: int) -> None:
    async def serve_smtp() -> None:
        server = await asyncio.get_running_loop().create_server(
            lambda: SMTP(SinkHandler(print_mail), hostname="localhost", enable_SMTPUTF8=True),
            "127.0.0.1",
            port,
        )
        typer.echo(f"SMTP sink listening on 127.0.0.1:{port}")
        await server.serve_forever()

    asyncio.run(serve_smtp())


if __name__ == "__main__":
    typer.run(run_sink)
