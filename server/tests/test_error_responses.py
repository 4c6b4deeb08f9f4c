from rest_framework.exceptions import ValidationError

from fairday.api.error_responses import handle_api_exception


def test_unknown_path_answers_a_json_error(guest_client):
    response = guest_client.get("/missing")

    assert (response.status_code, response.json()["code"]) == (404, "not_found")


def test_unsupported_method_answers_a_json_error(guest_client):
    response = guest_client.post("/health")

    assert (response.status_code, response.json()["code"]) == (405, "method_not_allowed")


def test_nested_validation_errors_are_keyed_by_dotted_path():
    error = ValidationError([{}, {"x": ["must be a number"]}])

    response = handle_api_exception(error, {})

    assert response.data["fields"] == {"1.x": [{"code": "invalid", "message": "must be a number"}]}
