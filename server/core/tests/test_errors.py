import pytest


def test_validation_error_lists_each_field(anonymous_client):
    response = anonymous_client.post("/auth/verify", {"email": "driver", "code": "12345"})

    assert response.json() == {
        "code": "validationFailed",
        "message": "The request has invalid fields.",
        "fieldErrors": [
            {"field": "email", "message": "Enter a valid email address."},
            {"field": "code", "message": "Enter the 6 digits of the code."},
        ],
    }


@pytest.mark.parametrize(
    ("path", "expected_status", "expected_code"),
    [
        ("/adapters", 401, "notAuthenticated"),
        ("/unknown", 404, "notFound"),
        ("/auth/code", 405, "methodNotAllowed"),
    ],
)
def test_routing_errors_have_the_same_shape(anonymous_client, path, expected_status, expected_code):
    response = anonymous_client.get(path)

    assert (response.status_code, response.json()["code"]) == (expected_status, expected_code)
    assert response.json().keys() == {"code", "message", "fieldErrors"}


def test_unknown_host_is_a_bad_request(anonymous_client):
    response = anonymous_client.get("/health", headers={"Host": "unknown.invalid"})

    assert (response.status_code, response.json()["code"]) == (400, "badRequest")


@pytest.mark.parametrize(
    ("body", "expected_code"),
    [
        pytest.param(b'{"email": ', "parseError", id="truncated"),
        pytest.param(b'{"email": NaN}', "parseError", id="NaN"),
        pytest.param(b'{"email": "\xff"}', "parseError", id="invalid UTF-8"),
        pytest.param(b"[" * 5000 + b"]" * 5000, "parseError", id="deep nesting"),
        pytest.param(b"[]", "validationFailed", id="array"),
        pytest.param(b"null", "validationFailed", id="null"),
        pytest.param(b" " * (64 * 1024 + 1), "payloadTooLarge", id="over 64 KiB"),
    ],
)
def test_malformed_body_is_a_client_error(anonymous_client, body, expected_code):
    response = anonymous_client.post("/auth/code", body, content_type="application/json")

    assert response.json()["code"] == expected_code
