from functools import partial
from unittest.mock import patch

import pytest
from django.utils import timezone
from kombu.exceptions import OperationalError

from adapters.models import AdapterLink
from autocharge.links import fetch_driver_token
from autocharge.models import Evse, NetworkLink, StartRequest
from autocharge.tasks import process_start_request
from autocharge.tests.factories import (
    COMMAND_PATH,
    DRIVER_TOKEN,
    create_evse,
    create_network_link,
    post_start,
)
from autocharge.tests.stub_network import StubResponse, build_ocpi_response
from tests.clients import create_signed_in_client, run_concurrently

pytestmark = [pytest.mark.django_db(transaction=True), pytest.mark.usefixtures("network_link")]


def expire_access_token(stub_network):
    def respond(request):
        if request.headers["Authorization"] == "Bearer access-1":
            return StubResponse(status=401)
        return build_ocpi_response(DRIVER_TOKEN)

    stub_network.responses["/driver-token"] = respond


def test_command_names_the_evse_and_the_driver_token(account_client, evse, stub_network):
    post_start(account_client, evse)

    [request] = stub_network.list_requests(COMMAND_PATH)
    callback_id = StartRequest.objects.get().callback_id
    assert request.headers["Authorization"] == "Token b3V0Z29pbmctc2VjcmV0"
    assert request.read_json() == {
        "response_url": f"http://testserver/ocpi/2.2.1/commands/START_SESSION/{callback_id}",
        "token": DRIVER_TOKEN,
        "location_id": "LOC1",
        "evse_uid": evse.uid,
        "connector_id": "1",
    }


def test_repeated_plug_in_returns_the_first_request(account_client, evse, network, stub_network):
    first_start = post_start(account_client, evse).json()

    second_start = post_start(account_client, create_evse(network, label="A2")).json()

    assert (second_start["id"], second_start["evseLabel"]) == (first_start["id"], "A1")
    assert len(stub_network.list_requests(COMMAND_PATH)) == 1


def test_concurrent_requests_send_one_command(account, evse, stub_network):
    clients = [create_signed_in_client(account) for _ in range(4)]

    responses = run_concurrently([partial(post_start, client, evse) for client in clients])

    assert len({response.json()["id"] for response in responses}) == 1
    assert len(stub_network.list_requests(COMMAND_PATH)) == 1


def test_next_session_sends_its_own_command(account_client, evse, stub_network):
    post_start(account_client, evse)
    post_start(account_client, evse, sessionNumber=43)

    assert len(stub_network.list_requests(COMMAND_PATH)) == 2


def test_redelivered_task_does_not_resend_a_failed_command(account_client, evse, stub_network):
    stub_network.responses[COMMAND_PATH] = StubResponse(status=503)
    start_id = post_start(account_client, evse).json()["id"]

    process_start_request(start_id)

    assert len(stub_network.list_requests(COMMAND_PATH)) == 1


def test_client_retry_after_a_broker_outage_sends_the_command(account_client, evse, stub_network):
    account_client.raise_request_exception = False
    with patch.object(process_start_request, "delay", side_effect=OperationalError):
        post_start(account_client, evse)

    post_start(account_client, evse)

    assert len(stub_network.list_requests(COMMAND_PATH)) == 1


def test_new_adapter_owner_cannot_repeat_the_start(
    account_client, other_account, other_account_client, evse, network
):
    post_start(account_client, evse)
    AdapterLink.objects.update(account=other_account)
    create_network_link(other_account, network)

    assert post_start(other_account_client, evse).json()["code"] == "alreadyStarted"


def test_disabled_link_sends_nothing(account_client, evse, stub_network):
    NetworkLink.objects.update(is_enabled=False)

    assert post_start(account_client, evse).json()["code"] == "linkDisabled"
    assert stub_network.requests == []


def test_unlinked_adapter_sends_nothing(account_client, evse, stub_network):
    AdapterLink.objects.all().delete()

    assert post_start(account_client, evse).json()["code"] == "adapterNotLinked"
    assert stub_network.requests == []


@pytest.mark.parametrize(
    ("change_rows", "expected_status"),
    [
        (lambda: StartRequest.objects.update(deadline=timezone.now()), "timedOut"),
        (lambda: NetworkLink.objects.update(is_enabled=False), "linkDisabled"),
        (lambda: Evse.objects.all().delete(), "unsupported"),
    ],
)
def test_request_invalidated_in_the_queue_is_not_sent(
    account_client, evse, stub_network, get_start_status, change_rows, expected_status
):
    with patch.object(process_start_request, "delay"):
        start_id = post_start(account_client, evse).json()["id"]
    change_rows()

    process_start_request(start_id)

    assert get_start_status() == expected_status
    assert stub_network.list_requests(COMMAND_PATH) == []


def test_invalid_driver_token_is_not_sent(account_client, evse, stub_network, get_start_status):
    stub_network.responses["/driver-token"] = build_ocpi_response({**DRIVER_TOKEN, "valid": False})

    post_start(account_client, evse)

    assert get_start_status() == "rejected"
    assert stub_network.list_requests(COMMAND_PATH) == []


def test_expired_token_is_refreshed(account_client, evse, stub_network, get_start_status):
    expire_access_token(stub_network)

    post_start(account_client, evse)

    assert stub_network.list_requests("/token")[0].read_form()["refresh_token"] == "refresh-1"
    assert NetworkLink.objects.get().refresh_token == "refresh-2"
    assert get_start_status() == "forwarded"


def test_concurrent_tasks_refresh_the_token_once(network_link, stub_network):
    expire_access_token(stub_network)

    run_concurrently([partial(fetch_driver_token, network_link)] * 2)

    assert len(stub_network.list_requests("/token")) == 1


@pytest.mark.parametrize("fields", [{}, {"refresh_token": None}])
def test_refresh_without_rotation_keeps_the_refresh_token(
    account_client, evse, stub_network, fields
):
    expire_access_token(stub_network)
    stub_network.responses["/token"] = StubResponse({"access_token": "access-2", **fields})

    post_start(account_client, evse)

    link = NetworkLink.objects.get()
    assert (link.access_token, link.refresh_token) == ("access-2", "refresh-1")


@pytest.mark.parametrize(
    ("token_response", "expected_status", "needs_relinking"),
    [
        (StubResponse({"error": "invalid_grant"}, 400), "relinkRequired", True),
        (StubResponse(status=503), "networkError", False),
    ],
)
def test_only_a_rejected_refresh_token_needs_relinking(
    account_client, evse, stub_network, token_response, expected_status, needs_relinking
):
    expire_access_token(stub_network)
    stub_network.responses["/token"] = token_response

    post_start(account_client, evse)

    assert StartRequest.objects.get().status == expected_status
    assert NetworkLink.objects.get().needs_relinking is needs_relinking
