import hashlib

import pytest

from accounts.models import Account, DeviceToken
from accounts.services import issue_device_token
from tests.clients import create_signed_in_client


def test_token_is_stored_as_a_hash(account):
    token = issue_device_token(account=account)

    assert DeviceToken.objects.get().token_hash == hashlib.sha256(token.encode()).hexdigest()


@pytest.mark.parametrize("header", ["", "Bearer", "Bearer unknown", "Bearer a b", "Bearer \xff"])
def test_invalid_authorization_header_gets_401(anonymous_client, header):
    response = anonymous_client.get("/adapters", headers={"Authorization": header})

    assert (response.status_code, response["WWW-Authenticate"]) == (401, "Bearer")


def test_sign_out_revokes_the_token(account_client):
    assert account_client.post("/auth/sign-out").status_code == 204

    assert account_client.get("/adapters").status_code == 401


def test_sign_out_keeps_other_devices_signed_in(account, account_client):
    create_signed_in_client(account).post("/auth/sign-out")

    assert account_client.get("/adapters").status_code == 200


def test_token_of_a_deactivated_account_is_rejected(account_client):
    Account.objects.update(is_active=False)

    assert account_client.get("/adapters").status_code == 401


def test_admin_session_does_not_authenticate_api_requests(admin_client):
    assert admin_client.get("/adapters").status_code == 401
