import pytest

from tests.support.clients import get_error


@pytest.mark.parametrize("method", ["GET", "HEAD"])
def test_health_needs_no_token(client, method):
    assert client.request(method, "/health").status_code == 204


def test_unknown_route_has_the_common_error_body(client):
    assert get_error(client.get("/unknown")) == (404, "not_found")


def test_production_app_allows_no_cross_origin_request(client):
    response = client.get("/health", headers={"Origin": "https://example.org"})

    assert "Access-Control-Allow-Origin" not in response.headers


@pytest.mark.parametrize("path", ["/sync", "/reports/mine", "/unknown"])
def test_response_forbids_caching(student, path):
    assert student.get(path).headers["Cache-Control"] == "no-store"
