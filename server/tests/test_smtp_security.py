"""Sign-in through a relay that requires TLS and a password."""

import logging
import ssl
from contextlib import ExitStack
from types import SimpleNamespace

import pytest
import trustme
from aiosmtpd.smtp import AuthResult

from dev.stack import find_free_port
from jalon.auth import codes
from jalon.settings import Settings
from tests.support.clients import get_error
from tests.support.servers import run_api_thread, run_smtp_sink
from tests.support.sign_in import request_code, verify_code

USERNAME = "relay-user"
PASSWORD = "relay-pässword"

# aiosmtpd reads its own deprecated attribute after each successful AUTH.
pytestmark = pytest.mark.filterwarnings("ignore:Session.login_data is deprecated")

parametrize_security = pytest.mark.parametrize("security", ["starttls", "tls"])


@pytest.fixture
def trusted_authority(monkeypatch, tmp_path):
    authority = trustme.CA()
    authority.cert_pem.write_to_path(tmp_path / "authority.pem")
    monkeypatch.setenv("SSL_CERT_FILE", str(tmp_path / "authority.pem"))
    return authority


@pytest.fixture
def start_relay(trusted_authority):
    """The relay accepts AUTH with or without TLS, so that it records a login sent in clear."""
    with ExitStack() as stack:

        def start_sink(security, authority=trusted_authority, hostname="127.0.0.1"):
            context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
            authority.issue_cert(hostname).configure_cert(context)
            tls_options = {"starttls": {"tls_context": context}, "tls": {"ssl_context": context}}
            logins = []

            def authenticate(server, _session, _envelope, _mechanism, credentials):
                is_encrypted = server.transport.get_extra_info("ssl_object") is not None
                logins.append("encrypted" if is_encrypted else "clear")
                is_valid = credentials == (USERNAME.encode(), PASSWORD.encode())
                return AuthResult(success=is_valid, handled=False)

            port = find_free_port()
            sink = run_smtp_sink(
                port,
                authenticator=authenticate,
                auth_require_tls=False,
                **tls_options.get(security, {}),
            )
            return SimpleNamespace(port=port, logins=logins, mails=stack.enter_context(sink))

        yield start_sink


@pytest.fixture
def create_relay_client(create_client):
    """Creates a client of an API that sends its mail through `relay`."""
    with ExitStack() as stack:

        def open_client(relay, security, password=PASSWORD):
            settings = Settings(
                smtp_port=relay.port,
                smtp_security=security,
                smtp_username=USERNAME,
                smtp_password=password,
            )
            return create_client(url=stack.enter_context(run_api_thread(settings)))

        yield open_client


def assert_nothing_sent(response, relay):
    assert get_error(response) == (503, "mail_unavailable")
    assert (relay.logins, relay.mails) == ([], [])


@parametrize_security
def test_code_is_mailed_after_an_encrypted_login(start_relay, create_relay_client, security):
    relay = start_relay(security)
    device = create_relay_client(relay, security)

    request_code(device).raise_for_status()

    assert relay.logins == ["encrypted"]
    assert verify_code(device, relay.mails[0].code).status_code == 200


@parametrize_security
def test_wrong_password_is_503(start_relay, create_relay_client, security):
    relay = start_relay(security)

    response = request_code(create_relay_client(relay, security, password="wrong"))

    assert get_error(response) == (503, "mail_unavailable")
    assert relay.mails == []


@parametrize_security
def test_untrusted_certificate_receives_nothing(start_relay, create_relay_client, security):
    relay = start_relay(security, authority=trustme.CA())

    assert_nothing_sent(request_code(create_relay_client(relay, security)), relay)


@parametrize_security
def test_certificate_of_another_host_receives_nothing(start_relay, create_relay_client, security):
    relay = start_relay(security, hostname="smtp.example.org")

    assert_nothing_sent(request_code(create_relay_client(relay, security)), relay)


@parametrize_security
def test_relay_without_tls_receives_nothing(start_relay, create_relay_client, security):
    relay = start_relay("none")

    assert_nothing_sent(request_code(create_relay_client(relay, security)), relay)


@parametrize_security
@pytest.mark.parametrize(
    ("hostname", "cause"),
    [("127.0.0.1", "SMTPAuthenticationError"), ("smtp.example.org", "SSLCertVerificationError")],
)
def test_log_names_the_cause_without_code_or_password(
    start_relay, create_relay_client, caplog, monkeypatch, security, hostname, cause
):
    monkeypatch.setattr(codes, "generate_code", lambda: "739154")
    caplog.set_level(logging.CRITICAL, "mail.log")  # The relay's own logger.
    caplog.set_level(logging.DEBUG)
    relay = start_relay(security, hostname=hostname)

    request_code(create_relay_client(relay, security, password="hunter2"))

    assert cause in caplog.text
    assert "739154" not in caplog.text
    assert "hunter2" not in caplog.text
