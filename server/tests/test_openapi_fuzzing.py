"""Schemathesis sends valid and invalid requests to every route, as a maintainer."""

import pytest
import schemathesis
from hypothesis import HealthCheck, settings
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import response_schema_conformance

from jalon.main import create_app

schema = schemathesis.openapi.from_dict(create_app().openapi())


@schema.parametrize()
@settings(max_examples=50, derandomize=True, deadline=None, suppress_health_check=list(HealthCheck))
@pytest.mark.usefixtures("enqueued_jobs")
def test_route_never_answers_500(case, api_url, maintainer):
    case.call_and_validate(
        base_url=api_url,
        headers={"Authorization": f"Bearer {maintainer.token}"},
        checks=[not_a_server_error, response_schema_conformance],
    )
