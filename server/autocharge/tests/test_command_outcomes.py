import gzip

import pytest
from django.db import connection
from django.utils import timezone

from autocharge.models import StartRequest
from autocharge.tests.factories import COMMAND_PATH, post_start
from autocharge.tests.stub_network import StubResponse, build_ocpi_response
from autocharge.transport import MAX_RESPONSE_BYTES

pytestmark = [pytest.mark.django_db(transaction=True), pytest.mark.usefixtures("network_link")]

ACCEPTED_BODY = b'{"status_code": 1000, "data": {"result": "ACCEPTED", "timeout": 30}}'
INVALID_RESPONSES = {
    "empty": StubResponse(),
    "not JSON": StubResponse(b"<html>\xff"),
    "not an object": StubResponse([]),
    "deeply nested": StubResponse(b"[" * 100_000),
    "no data": build_ocpi_response(None),
    "unknown result": build_ocpi_response({"result": "MAYBE", "timeout": 30}),
    "OCPI server error": build_ocpi_response(None, status_code=3000),
    "HTTP 401": StubResponse(status=401),
    "HTTP 500": StubResponse(status=500),
    "redirect": StubResponse(status=307, headers={"Location": COMMAND_PATH}),
    "oversized": StubResponse(b" " * MAX_RESPONSE_BYTES + ACCEPTED_BODY),
    "compressed": StubResponse(gzip.compress(ACCEPTED_BODY), headers={"Content-Encoding": "gzip"}),
}


@pytest.fixture
def start_with_response(account_client, evse, stub_network):
    def request_start(response):
        stub_network.responses[COMMAND_PATH] = response
        post_start(account_client, evse)

    return request_start


@pytest.fixture
def forwarded_start(account_client, evse):
    post_start(account_client, evse)


@pytest.mark.parametrize("name", INVALID_RESPONSES)
def test_invalid_response_is_a_network_error(
    start_with_response, get_start_status, stub_network, name
):
    start_with_response(INVALID_RESPONSES[name])

    assert get_start_status() == "networkError"
    assert len(stub_network.list_requests(COMMAND_PATH)) == 1


@pytest.mark.parametrize(
    ("response", "expected_status"),
    [
        (build_ocpi_response({"result": "REJECTED", "timeout": 0}), "rejected"),
        (build_ocpi_response({"result": "NOT_SUPPORTED", "timeout": 0}), "unsupported"),
        (build_ocpi_response(None, status_code=2004), "rejected"),
    ],
)
def test_refusal_is_reported(start_with_response, get_start_status, response, expected_status):
    start_with_response(response)

    assert get_start_status() == expected_status


def test_response_that_never_ends_times_out(start_with_response, get_start_status, settings):
    settings.NETWORK_TIMEOUT_SECONDS = 1

    start_with_response(StubResponse(byte_interval_seconds=0.05))

    assert get_start_status() == "timedOut"


def test_result_timeout_is_limited(start_with_response):
    start_with_response(build_ocpi_response({"result": "ACCEPTED", "timeout": 10**30}))

    assert 60 < StartRequest.objects.get().remaining_seconds <= 90


@pytest.mark.parametrize(
    ("result", "expected_status"),
    [
        ("ACCEPTED", "accepted"),
        ("EVSE_OCCUPIED", "occupied"),
        ("EVSE_INOPERATIVE", "inoperative"),
        ("REJECTED", "rejected"),
        ("TIMEOUT", "timedOut"),
    ],
)
def test_result_after_the_response_is_recorded(
    forwarded_start, post_result, get_start_status, result, expected_status
):
    assert post_result(result).json()["status_code"] == 1000
    assert get_start_status() == expected_status


@pytest.mark.parametrize("response", [StubResponse(ACCEPTED_BODY), StubResponse(status=500)])
def test_result_before_the_response_is_kept(
    start_with_response, post_result, get_start_status, response
):
    def respond_after_result(request):
        post_result("EVSE_OCCUPIED")
        connection.close()
        return response

    start_with_response(respond_after_result)

    assert get_start_status() == "occupied"


def test_missing_result_times_out(forwarded_start, get_start_status):
    StartRequest.objects.update(deadline=timezone.now())

    assert get_start_status() == "timedOut"


def test_result_after_the_deadline_is_recorded(forwarded_start, post_result, get_start_status):
    StartRequest.objects.update(deadline=timezone.now())

    post_result("ACCEPTED")

    assert get_start_status() == "accepted"


def test_second_result_is_ignored(forwarded_start, post_result, get_start_status):
    post_result("ACCEPTED")
    post_result("FAILED")

    assert get_start_status() == "accepted"


@pytest.mark.parametrize("authorization", ["", "Token b3V0Z29pbmctc2VjcmV0", "Token é"])
def test_unauthenticated_result_is_refused(
    forwarded_start, post_result, get_start_status, authorization
):
    assert post_result("ACCEPTED", authorization).status_code == 401
    assert get_start_status() == "forwarded"


def test_malformed_result_is_refused(forwarded_start, post_result, get_start_status):
    assert post_result(None).json()["status_code"] == 2001
    assert get_start_status() == "forwarded"
