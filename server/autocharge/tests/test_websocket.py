import pytest
from channels.db import database_sync_to_async
from channels.testing import WebsocketCommunicator

from accounts.models import DeviceToken
from accounts.services import issue_device_token
from autocharge.tests.factories import post_start
from config.asgi import application

pytestmark = pytest.mark.django_db(transaction=True)


@pytest.fixture
def create_socket(account_client, network_link, evse):
    path = f"/autocharge/starts/{post_start(account_client, evse).json()['id']}"
    return lambda subprotocols: WebsocketCommunicator(application, path, subprotocols=subprotocols)


@pytest.fixture
def owner_token(account):
    return issue_device_token(account=account)


@pytest.fixture
def other_token(other_account):
    return issue_device_token(account=other_account)


@pytest.fixture
async def owner_socket(create_socket, owner_token):
    """Connected, and past its first message."""
    socket = create_socket(["bearer", owner_token])
    assert await socket.connect(timeout=10) == (True, "bearer")
    await socket.receive_json_from(timeout=10)
    yield socket
    await socket.disconnect()


async def test_owner_receives_each_change(owner_socket, post_result):
    await database_sync_to_async(post_result)("EVSE_OCCUPIED")

    message = await owner_socket.receive_json_from(timeout=10)

    assert (message["status"], message["evseLabel"]) == ("occupied", "A1")


async def test_new_connection_receives_the_current_state(create_socket, owner_token, post_result):
    await database_sync_to_async(post_result)("ACCEPTED")
    socket = create_socket(["bearer", owner_token])

    await socket.connect(timeout=10)

    assert (await socket.receive_json_from(timeout=10))["status"] == "accepted"
    await socket.disconnect()


async def test_another_account_is_refused(create_socket, other_token):
    is_connected, _ = await create_socket(["bearer", other_token]).connect(timeout=10)

    assert not is_connected


@pytest.mark.parametrize("subprotocols", [[], ["bearer"], ["bearer", "unknown"]])
async def test_missing_or_unknown_token_is_refused(create_socket, subprotocols):
    is_connected, _ = await create_socket(subprotocols).connect(timeout=10)

    assert not is_connected


async def test_revoked_token_receives_no_further_status(owner_socket, post_result):
    await database_sync_to_async(DeviceToken.objects.all().delete)()

    await database_sync_to_async(post_result)("ACCEPTED")

    assert (await owner_socket.receive_output(timeout=10))["type"] == "websocket.close"


async def test_unknown_path_is_refused():
    socket = WebsocketCommunicator(application, "/autocharge/starts/not-a-uuid")

    is_connected, _ = await socket.connect(timeout=10)

    assert not is_connected
