from uuid import uuid4

import pytest

from jalon.reports import service
from jalon.reports.screenshots import MAX_SCREENSHOT_BYTES
from tests.support.clients import get_error, receive_signal, run_in_parallel
from tests.support.reports import PNG_CONTENT, submit_report


@pytest.fixture
def report(student):
    return submit_report(student, PNG_CONTENT).raise_for_status().json()


def load_inbox(maintainer, status, **parameters):
    return maintainer.get("/reports", params={"status": status, **parameters}).json()


def answer_report(client, report, answer="Corrigé, merci."):
    return client.post(f"/reports/{report['id']}/answer", json={"answer": answer})


def test_report_reaches_the_inbox_with_its_context(report, maintainer):
    assert load_inbox(maintainer, "open")["reports"] == [report]
    assert (report["screen"], report["ruleSetVersion"]) == ("Explanation", 1)


def test_screenshot_is_optional(student):
    report = submit_report(student).json()

    assert report["hasScreenshot"] is False
    assert student.get(f"/reports/{report['id']}/screenshot").status_code == 404


def test_retries_create_one_report(student):
    report_id = str(uuid4())

    responses = run_in_parallel(lambda _: submit_report(student, id=report_id), 5)

    assert {response.status_code for response in responses} == {200}
    assert len(student.get("/reports/mine").json()) == 1


def test_another_users_report_id_is_409(report, other_student):
    assert get_error(submit_report(other_student, id=report["id"])) == (409, "conflict")


def test_student_lists_only_their_own_reports(report, other_student):
    assert other_student.get("/reports/mine").json() == []


@pytest.mark.parametrize("text", ["", "  \n", "a" * 4001, "a\x00"], ids=range(4))
def test_invalid_text_is_422_naming_the_field(student, text):
    response = submit_report(student, text=text)

    assert (response.status_code, response.json()["fields"][0]["path"]) == (422, "text")


def test_multipart_line_breaks_count_as_one_character(student):
    assert submit_report(student, text="a\r\n" * 2000).json()["text"] == ("a\n" * 2000).strip()


@pytest.mark.parametrize("reader", ["student", "maintainer"])
def test_author_and_maintainer_read_the_screenshot(request, report, reader):
    response = request.getfixturevalue(reader).get(f"/reports/{report['id']}/screenshot")

    assert (response.headers["Content-Type"], response.content) == ("image/png", PNG_CONTENT)


def test_another_student_cannot_read_the_screenshot(report, other_student):
    response = other_student.get(f"/reports/{report['id']}/screenshot")

    assert get_error(response) == (404, "not_found")


def test_screenshot_type_comes_from_its_content(student):
    report = submit_report(student, b"\xff\xd8\xff\xe0jpeg").json()

    response = student.get(f"/reports/{report['id']}/screenshot")

    assert response.headers["Content-Type"] == "image/jpeg"


def test_screenshot_that_is_no_image_is_422(student):
    assert get_error(submit_report(student, b"<svg></svg>")) == (422, "validation_failed")


@pytest.mark.parametrize(("excess_bytes", "expected_status"), [(0, 200), (1, 413)])
def test_screenshot_holds_five_megabytes(student, excess_bytes, expected_status):
    content = PNG_CONTENT.ljust(MAX_SCREENSHOT_BYTES + excess_bytes)

    assert submit_report(student, content).status_code == expected_status


def test_daily_limit_refuses_a_new_report_but_not_a_retry(student, report, monkeypatch):
    monkeypatch.setattr(service, "MAX_DAILY_REPORT_COUNT", 1)

    assert get_error(submit_report(student)) == (429, "rate_limited")
    assert submit_report(student, id=report["id"]).status_code == 200


def test_student_gets_403_on_maintainer_routes(student, report):
    responses = [
        student.get("/reports", params={"status": "open"}),
        answer_report(student, report),
        student.post(f"/reports/{report['id']}/close"),
    ]

    assert [get_error(response) for response in responses] == [(403, "forbidden")] * 3


def test_student_sees_the_answer(student, report, maintainer):
    answer_report(maintainer, report)

    [own_report] = student.get("/reports/mine").json()
    assert (own_report["status"], own_report["answer"]) == ("answered", "Corrigé, merci.")


def test_answer_signals_the_authors_open_app(student, report, maintainer):
    with student.open_live_socket() as websocket:
        answer_report(maintainer, report)

        assert receive_signal(websocket) == "reports_changed"


def test_closing_keeps_the_answer(report, maintainer):
    answer_report(maintainer, report)

    closed_report = maintainer.post(f"/reports/{report['id']}/close").json()

    assert (closed_report["status"], closed_report["answer"]) == ("closed", "Corrigé, merci.")


def test_answering_an_unknown_report_is_404(maintainer):
    assert get_error(answer_report(maintainer, {"id": uuid4()})) == (404, "not_found")


def test_inbox_filters_and_counts_by_status(student, report, maintainer):
    submit_report(student)
    answer_report(maintainer, report)

    page = load_inbox(maintainer, "answered")

    assert [each["id"] for each in page["reports"]] == [report["id"]]
    assert page["counts"] == {"open": 1, "answered": 1, "closed": 0}


def test_inbox_pages_newest_first(student, maintainer, monkeypatch):
    monkeypatch.setattr(service, "PAGE_SIZE", 2)
    reports = [submit_report(student).json() for _ in range(4)]

    first_page = load_inbox(maintainer, "open")
    second_page = load_inbox(maintainer, "open", cursor=first_page["nextCursor"])

    assert first_page["reports"] + second_page["reports"] == reports[::-1]
    assert second_page["nextCursor"] is None
