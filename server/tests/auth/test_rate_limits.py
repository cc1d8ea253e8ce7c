import pytest

from tests.support.clients import get_error, run_in_parallel
from tests.support.sign_in import (
    EMAIL,
    age_sign_in_events,
    derive_wrong_code,
    request_code,
    verify_code,
)


@pytest.fixture
def insert_events(run_sql):
    def insert_rows(count, kind, email, ip_address):
        run_sql(
            "INSERT INTO sign_in_events (kind, email, ip_address)"
            " SELECT :kind, :email, :ip_address FROM generate_series(1, :count)",
            count=count,
            kind=kind,
            email=email,
            ip_address=ip_address,
        )

    return insert_rows


@pytest.fixture
def code_after_ten_failures(client, outbox, run_sql):
    for _ in range(2):
        request_code(client)
        for _ in range(5):
            verify_code(client, derive_wrong_code(outbox[-1].code))
        age_sign_in_events(run_sql, seconds=61)
    request_code(client)
    return outbox[-1].code


def test_resend_within_a_minute_is_429_with_retry_after(client):
    request_code(client)

    response = request_code(client)

    assert get_error(response) == (429, "rate_limited")
    assert 0 < int(response.headers["Retry-After"]) <= 60


def test_parallel_requests_send_one_mail(client, outbox):
    run_in_parallel(lambda _: request_code(client), 10)

    assert len(outbox) == 1


def test_sixth_code_in_an_hour_is_refused(client, run_sql):
    statuses = []
    for _ in range(6):
        statuses.append(request_code(client).status_code)
        age_sign_in_events(run_sql, seconds=61)

    assert statuses == [200] * 5 + [429]


def test_successful_sign_in_allows_a_second_device_at_once(client, outbox):
    request_code(client)
    verify_code(client, outbox[0].code)

    assert request_code(client).status_code == 200


@pytest.mark.parametrize(("sent_count", "expected_status"), [(999, 200), (1000, 429)])
def test_ip_address_gets_a_thousand_codes_an_hour(
    client, insert_events, sent_count, expected_status
):
    insert_events(sent_count, "code_sent", "other@example.org", "192.0.2.1")

    assert request_code(client).status_code == expected_status


def test_new_code_does_not_restore_the_failure_budget(client, code_after_ten_failures):
    assert get_error(verify_code(client, code_after_ten_failures)) == (429, "rate_limited")


def test_failures_from_one_ip_address_do_not_lock_out_another(client, code_after_ten_failures):
    assert verify_code(client, code_after_ten_failures, ip_address="192.0.2.2").status_code == 200


def test_failure_budget_returns_after_a_day(client, code_after_ten_failures, run_sql):
    age_sign_in_events(run_sql, seconds=86_400)

    assert verify_code(client, code_after_ten_failures).status_code == 200


@pytest.mark.parametrize(("failure_count", "expected_status"), [(49, 200), (50, 429)])
def test_address_gets_fifty_failures_a_day_from_anywhere(
    client, outbox, insert_events, failure_count, expected_status
):
    insert_events(failure_count, "failure", EMAIL, "192.0.2.9")
    request_code(client)

    assert verify_code(client, outbox[0].code).status_code == expected_status
