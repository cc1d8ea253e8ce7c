import re

from dev.sample_changes import create_change, edit_change
from dev.stack import run_api_process
from jalon.schemas import MAX_TEXT_LENGTH
from tests.support.clients import get_error
from tests.support.sign_in import request_code, verify_code

LETTER_TEXT = "Hospitalisation en mars"


def test_log_holds_no_code_token_or_letter_text(create_client, outbox, run_sql, tmp_path):
    log_path = tmp_path / "api.log"
    letter = create_change("letter", body=LETTER_TEXT)
    with log_path.open("wb") as log_file, run_api_process(log_file=log_file) as api:
        device = create_client(url=api.url)
        request_code(device)
        device.token = verify_code(device, outbox[0].code).json()["token"]
        device.headers["Authorization"] = f"Bearer {device.token}"
        with device.open_live_socket():
            device.push(letter, create_change("letter", body=f"{LETTER_TEXT}\x00"))
        # PostgreSQL's message for a violated constraint quotes the whole row.
        run_sql("ALTER TABLE letters ADD CONSTRAINT fault CHECK (false) NOT VALID")
        try:
            response = device.post_json("/sync", {"changes": [edit_change(letter)]})
        finally:
            run_sql("ALTER TABLE letters DROP CONSTRAINT fault")

    log = log_path.read_text()
    assert response.status_code == 503
    assert "CheckViolation" in log
    assert not re.search(rf"\b{outbox[0].code}\b(?!\])", log)
    assert device.token not in log
    assert LETTER_TEXT not in log


def test_log_holds_no_text_of_a_stored_letter_that_is_invalid(student, run_sql, caplog):
    student.push(create_change("letter", body=LETTER_TEXT))
    run_sql("UPDATE letters SET body = rpad(body, :length)", length=MAX_TEXT_LENGTH + 1)

    response = student.get("/sync")

    assert get_error(response) == (503, "service_unavailable")
    assert "string_too_long" in caplog.text
    assert LETTER_TEXT not in caplog.text
