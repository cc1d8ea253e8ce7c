import pytest

from dev.sample_changes import create_change, edit_change
from jalon.clock import get_current_ms
from jalon.mail import Mailer, MailError
from jalon.verdicts import emails, tasks
from tests.support.rules import CHANGE_NOTE, create_draft, create_path, publish_draft


@pytest.fixture
def path(student, run_jobs, outbox):
    """The student is not eligible, with 45 credits of block 1."""
    changes = create_path(45)
    student.push(*changes)
    run_jobs()
    return changes


async def refuse_mail(*_):
    raise MailError


def test_changed_status_sends_one_email(path, maintainer, outbox, run_jobs, run_sweep, set_time):
    publish_draft(maintainer, create_draft(40))
    run_jobs()
    set_time("2027-01-12T12:00+01:00")
    run_sweep()

    [mail] = outbox
    assert mail.recipient == "student@example.org"
    assert "Before: Not eligible\nNow: Eligible" in mail.text.replace("\r", "")
    assert CHANGE_NOTE["en"] in mail.text


def test_email_is_in_the_language_of_the_profile(path, student, maintainer, outbox, run_jobs):
    student.push(create_change("profile", language="fr"))
    publish_draft(maintainer, create_draft(40))
    run_jobs()
    assert "Maintenant\u00a0: Finançable" in outbox[0].text
    assert CHANGE_NOTE["fr"] in outbox[0].text


def test_email_holds_the_notes_of_skipped_versions(path, maintainer, outbox, run_jobs):
    publish_draft(maintainer, create_draft(40))
    publish_draft(maintainer, create_draft(40, 2), {"fr": "Un lien", "en": "A {link} <b>"})
    run_jobs()
    [mail] = outbox
    assert f"- {CHANGE_NOTE['en']}\n- A {{link}} <b>" in mail.text.replace("\r", "")


def test_unchanged_status_sends_nothing(path, maintainer, outbox, run_jobs):
    publish_draft(maintainer, create_draft(59))
    run_jobs()
    assert outbox == []


def test_edit_during_a_publication_sends_nothing(path, student, maintainer, outbox, run_jobs):
    publish_draft(maintainer, create_draft(59))
    student.push(edit_change(path[1], creditsEarned=40))
    run_jobs()
    assert outbox == []


def test_failed_email_is_sent_by_a_later_sweep(
    path, maintainer, outbox, run_jobs, run_sweep, set_time, monkeypatch
):
    publish_draft(maintainer, create_draft(40))
    with monkeypatch.context() as patch:
        patch.setattr(Mailer, "send", refuse_mail)
        run_jobs()
    set_time("2027-01-10T12:20+01:00")
    run_sweep()
    assert len(outbox) == 1


def test_failed_send_ends_its_task_and_enqueues_another(
    path, other_student, maintainer, enqueued_jobs, run_jobs, run_sql, monkeypatch
):
    other_student.push(*create_path(45))
    run_jobs()
    monkeypatch.setattr(Mailer, "send", refuse_mail)
    publish_draft(maintainer, create_draft(40))
    run_jobs()
    run_sql("UPDATE status_emails SET attempt_count = 0, next_attempt_at = 0")

    tasks.send_status_emails()

    assert run_sql("SELECT attempt_count FROM status_emails ORDER BY 1") == [(0,), (1,)]
    assert enqueued_jobs == [("verdicts.send_status_emails",)]


def test_email_repeated_after_a_killed_worker_keeps_its_message_id(
    path, maintainer, outbox, run_jobs, run_sweep, set_time, monkeypatch
):
    send = Mailer.send

    async def send_and_exit(*arguments):
        await send(*arguments)
        raise SystemExit

    publish_draft(maintainer, create_draft(40))
    with monkeypatch.context() as patch, pytest.raises(SystemExit):
        patch.setattr(Mailer, "send", send_and_exit)
        run_jobs()
    set_time("2027-01-10T12:20+01:00")
    run_sweep()

    first_mail, repeated_mail = outbox
    assert repeated_mail.message_id == first_mail.message_id


def test_message_id_differs_between_students_and_versions(
    path, other_student, maintainer, outbox, run_jobs
):
    other_student.push(*create_path(45))
    run_jobs()
    for draft in (create_draft(40), create_draft(60, base_version=2)):
        publish_draft(maintainer, draft)
        run_jobs()
    assert len({mail.message_id for mail in outbox}) == 4


def test_retried_email_does_not_follow_that_of_a_later_version(
    path, maintainer, outbox, run_jobs, run_sweep, set_time, monkeypatch
):
    publish_draft(maintainer, create_draft(40))
    with monkeypatch.context() as patch:
        patch.setattr(Mailer, "send", refuse_mail)
        run_jobs()
    publish_draft(maintainer, create_draft(60, base_version=2))
    run_jobs()
    set_time("2027-01-10T12:20+01:00")
    run_sweep()
    assert ["Now: Not eligible" in mail.text for mail in outbox] == [False, True]


def test_path_not_yet_checked_at_a_publication_gets_its_email(
    student, maintainer, outbox, run_jobs
):
    student.push(*(change | {"updatedAt": get_current_ms()} for change in create_path(45)))
    publish_draft(maintainer, create_draft(40))
    run_jobs()
    assert len(outbox) == 1


def test_path_entered_after_a_publication_gets_no_email(student, maintainer, outbox, run_jobs):
    publish_draft(maintainer, create_draft(40))
    student.push(*(change | {"updatedAt": get_current_ms()} for change in create_path(45)))
    run_jobs()
    assert outbox == []


def test_email_is_dropped_after_its_last_attempt(path, maintainer, run_jobs, run_sql, monkeypatch):
    monkeypatch.setattr(Mailer, "send", refuse_mail)
    monkeypatch.setattr(emails, "MAX_ATTEMPT_COUNT", 1)
    publish_draft(maintainer, create_draft(40))
    run_jobs()
    assert run_sql("SELECT * FROM status_emails") == []
