import pytest
from django.test import Client

from autocharge.tests.factories import (
    COMMAND_PATH,
    create_evse,
    create_network,
    create_network_link,
    post_search,
)
from autocharge.tests.stub_network import run_stub_network
from tests.factories import create_adapter_link

# The Base64 of "incoming-secret".
CALLBACK_AUTHORIZATION = "Token aW5jb21pbmctc2VjcmV0"


@pytest.fixture
def stub_network():
    with run_stub_network() as server:
        yield server


@pytest.fixture
def network(db, stub_network):
    return create_network(url=stub_network.url)


@pytest.fixture
def network_link(account, network):
    """An enabled link of `account`, whose adapter is linked too."""
    create_adapter_link(account)
    return create_network_link(account, network)


@pytest.fixture
def evse(network):
    return create_evse(network)


@pytest.fixture
def get_start_status(account_client):
    return lambda: post_search(account_client).json()["start"]["status"]


@pytest.fixture
def post_result(stub_network):
    """Posts a CommandResult to the `response_url` of the latest command."""

    def post_command_result(result, authorization=CALLBACK_AUTHORIZATION):
        command = stub_network.list_requests(COMMAND_PATH)[-1].read_json()
        return Client(enforce_csrf_checks=True).post(
            command["response_url"],
            {"result": result},
            content_type="application/json",
            headers={"Authorization": authorization},
        )

    return post_command_result
