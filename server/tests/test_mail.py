import asyncio

from dev.stack import find_free_port
from jalon.mail import Mailer
from tests.support.servers import run_smtp_sink


def test_international_domain_needs_no_smtputf8(settings):
    port = find_free_port()
    mailer = Mailer(settings.model_copy(update={"smtp_port": port}))

    with run_smtp_sink(port, enable_SMTPUTF8=False) as mails:
        asyncio.run(mailer.send("lea@école.example.org", "Subject", "Text"))

    assert mails[0].recipient == "lea@xn--cole-9oa.example.org"
