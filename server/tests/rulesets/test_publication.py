from uuid import uuid4

import pytest

from jalon.rulesets.schemas import RuleSetContent
from tests.support.clients import get_error, receive_signal, run_in_parallel
from tests.support.rules import CHANGE_NOTE, create_draft, load_content, publish_draft

MAINTAINER_ROUTES = [
    ("POST", "/rulesets"),
    ("GET", "/rulesets/versions/1"),
    ("POST", "/rulesets/previews"),
    ("GET", f"/rulesets/previews/{uuid4()}"),
]


def get_active(client):
    return client.get("/rulesets/active").raise_for_status().json()


def test_active_rule_set_holds_the_content_of_the_file(student):
    content = RuleSetContent.model_validate(load_content()).model_dump(mode="json")
    rule_set = get_active(student)
    assert {key: rule_set[key] for key in content} == content


@pytest.mark.parametrize(("method", "path"), MAINTAINER_ROUTES)
def test_student_gets_403(student, method, path):
    assert get_error(student.request(method, path, json={})) == (403, "forbidden")


@pytest.mark.parametrize(("method", "path"), [*MAINTAINER_ROUTES, ("GET", "/rulesets/active")])
def test_anonymous_client_gets_401(client, method, path):
    assert get_error(client.request(method, path, json={})) == (401, "unauthorized")


def test_publication_becomes_the_active_version(maintainer, student):
    draft = create_draft(40)
    response = publish_draft(maintainer, draft)

    rule_set = get_active(student)
    assert (response.status_code, response.json()) == (201, rule_set)
    assert (rule_set["version"], rule_set["changeNote"]) == (2, CHANGE_NOTE)
    assert rule_set["milestones"] == draft["content"]["milestones"]


def test_publication_leaves_the_earlier_version_unchanged(maintainer):
    first_version = get_active(maintainer)
    publish_draft(maintainer, create_draft(40))
    assert maintainer.get("/rulesets/versions/1").json() == first_version


def test_earlier_versions_are_listed_newest_first(maintainer):
    publish_draft(maintainer, create_draft(40))
    publish_draft(maintainer, create_draft(45, base_version=2))
    assert [entry["version"] for entry in get_active(maintainer)["earlierVersions"]] == [2, 1]


def test_unknown_version_gets_404(maintainer):
    assert get_error(maintainer.get("/rulesets/versions/2")) == (404, "not_found")


@pytest.mark.parametrize("base_version", [-1, 1, 3, 10**30])
def test_base_version_other_than_the_active_one_gets_409(maintainer, base_version):
    publish_draft(maintainer, create_draft(40))
    response = publish_draft(maintainer, create_draft(45, base_version))
    assert get_error(response) == (409, "conflict")
    assert get_active(maintainer)["version"] == 2


def test_only_one_of_concurrent_publications_succeeds(maintainer):
    responses = run_in_parallel(lambda index: publish_draft(maintainer, create_draft(index)), 6)
    assert sorted(response.status_code for response in responses) == [201] + [409] * 5


def test_publication_requires_a_change_note(maintainer):
    response = publish_draft(maintainer, create_draft(), {"fr": "", "en": "Note"})
    assert [field["path"] for field in response.json()["fields"]] == ["changeNote.fr"]


def test_publication_signals_open_apps(maintainer, student):
    with student.open_live_socket() as websocket:
        publish_draft(maintainer, create_draft(40))
        assert receive_signal(websocket) == "rule_set_published"


@pytest.mark.parametrize("route", ["/rulesets", "/rulesets/previews"])
@pytest.mark.parametrize(
    ("section", "index", "values", "expected_path", "expected_code"),
    [
        ("milestones", 3, {"sourceId": "absent"}, "milestones.3.sourceId", "unknown_source"),
        ("milestones", 3, {"code": "master_60_bridging"}, "milestones.15.code", "duplicate_code"),
        (
            "milestones",
            -1,
            {"cycle": "master"},
            "milestones.agregation.30",
            "size_without_milestones",
        ),
        ("sources", 0, {"url": "http://example.org"}, "sources.0.url", "url_not_https"),
        ("deadlines", 0, {"month": 2, "day": 30}, "deadlines.0.day", "day_not_in_month"),
    ],
)
def test_validation_names_the_field(
    maintainer, route, section, index, values, expected_path, expected_code
):
    body = create_draft() | ({"changeNote": CHANGE_NOTE} if route == "/rulesets" else {})
    body["content"][section][index] |= values

    response = maintainer.post(route, json=body)

    assert response.json()["fields"] == [
        {"path": f"content.{expected_path}", "code": expected_code}
    ]
    assert get_active(maintainer)["version"] == 1
