import pytest
from pydantic import ValidationError

from jalon.settings import Settings

pytestmark = pytest.mark.usefixtures("settings")


def test_short_secret_key_is_refused_without_being_printed():
    with pytest.raises(ValidationError, match="secret_key") as failure:
        Settings(secret_key="hunter2")

    assert "hunter2" not in str(failure.value)


def test_smtp_credentials_without_tls_are_refused_without_being_printed():
    with pytest.raises(ValidationError, match="SMTP_SECURITY") as failure:
        Settings(smtp_security="none", smtp_username="jalon", smtp_password="hunter2")

    assert "hunter2" not in str(failure.value)


@pytest.mark.parametrize("name", ["smtp_username", "smtp_password"])
def test_incomplete_smtp_credentials_are_refused(name):
    with pytest.raises(ValidationError, match="SMTP_USERNAME and SMTP_PASSWORD"):
        Settings(smtp_security="starttls", **{name: "jalon"})


def test_empty_variable_is_unset(monkeypatch):
    monkeypatch.setenv("SMTP_USERNAME", "")

    assert Settings().smtp_username is None


def test_sender_without_an_address_is_refused():
    with pytest.raises(ValidationError, match="mail_from"):
        Settings(mail_from="Jalon")
