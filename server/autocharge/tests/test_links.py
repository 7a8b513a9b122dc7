from urllib.parse import parse_qsl, urlsplit

import pytest
from authlib.oauth2.rfc7636 import create_s256_code_challenge
from cryptography.fernet import Fernet
from django.db import connection
from django.utils import timezone

from autocharge.models import LinkAuthorization, NetworkLink, StartRequest
from autocharge.tests.factories import create_network, create_network_link, post_start
from autocharge.tests.stub_network import StubResponse

pytestmark = pytest.mark.usefixtures("network")


def begin_link(api_client):
    """Returns the query parameters of the authorization URL."""
    response = api_client.post("/autocharge/authorizations", {"networkId": "stub"})
    return dict(parse_qsl(urlsplit(response.json()["authorizationUrl"]).query))


def complete_link(api_client, state, network_id="stub"):
    body = {"networkId": network_id, "state": state, "code": "code-1"}
    return api_client.post("/autocharge/links", body)


def link_network(api_client):
    return complete_link(api_client, begin_link(api_client)["state"])


def get_link(api_client):
    return api_client.get("/autocharge/links").json()[0]["link"]


def test_network_without_a_link_is_listed(account_client):
    assert account_client.get("/autocharge/links").json() == [
        {"id": "stub", "name": "Stub Network", "link": None}
    ]


def test_completed_link_is_enabled_and_exposes_no_token(account_client):
    link = link_network(account_client).json()[0]["link"]

    assert link == {"enabled": True, "needsRelinking": False, "linkedAt": link["linkedAt"]}


def test_code_is_exchanged_with_the_verifier_of_the_challenge(account_client, stub_network):
    parameters = begin_link(account_client)

    complete_link(account_client, parameters["state"])

    form = stub_network.list_requests("/token")[0].read_form()
    assert (form["grant_type"], form["code"]) == ("authorization_code", "code-1")
    assert create_s256_code_challenge(form["code_verifier"]) == parameters["code_challenge"]
    assert form["redirect_uri"] == "com.voltspan.app://autocharge/stub"


def test_state_of_another_account_is_refused(account_client, other_account_client):
    state = begin_link(account_client)["state"]

    assert complete_link(other_account_client, state).json()["code"] == "invalidState"
    assert get_link(other_account_client) is None


def test_attempt_of_another_account_leaves_the_state_valid(account_client, other_account_client):
    state = begin_link(account_client)["state"]
    complete_link(other_account_client, state)

    assert complete_link(account_client, state).status_code == 200


def test_state_of_another_network_is_refused(account_client, stub_network):
    create_network(url=stub_network.url, id="second")

    response = complete_link(account_client, begin_link(account_client)["state"], "second")

    assert response.json()["code"] == "invalidState"
    assert stub_network.requests == []


def test_state_is_valid_once(account_client):
    state = begin_link(account_client)["state"]
    complete_link(account_client, state)

    assert complete_link(account_client, state).json()["code"] == "invalidState"


def test_expired_state_is_refused(account_client):
    state = begin_link(account_client)["state"]
    LinkAuthorization.objects.update(expires_at=timezone.now())

    assert complete_link(account_client, state).json()["code"] == "invalidState"


@pytest.mark.parametrize(
    ("token_response", "expected_code"),
    [
        (StubResponse({"error": "invalid_grant"}, 400), "invalidGrant"),
        (StubResponse({"error": "invalid_client"}, 401), "networkError"),
        (StubResponse(status=503), "networkError"),
        (StubResponse(b"<html>"), "networkError"),
        (StubResponse({}), "networkError"),
        (StubResponse({"access_token": "line\nbreak"}), "networkError"),
        (StubResponse({"access_token": "a", "expires_in": [1]}), "networkError"),
        (StubResponse(b'{"access_token": "a", "expires_in": 1e999}'), "networkError"),
        (StubResponse(b"[" * 100_000), "networkError"),
    ],
)
def test_failed_exchange_links_nothing(account_client, stub_network, token_response, expected_code):
    stub_network.responses["/token"] = token_response

    assert link_network(account_client).json()["code"] == expected_code
    assert get_link(account_client) is None


def test_null_refresh_token_is_accepted(account_client, stub_network):
    stub_network.responses["/token"] = StubResponse({"access_token": "a", "refresh_token": None})

    assert link_network(account_client).status_code == 200


def test_database_holds_no_secret_in_plain_text(account_client):
    link_network(account_client)

    with connection.cursor() as cursor:
        cursor.execute("SELECT * FROM autocharge_networklink, autocharge_network")
        stored_text = str(cursor.fetchall())

    assert "Stub Network" in stored_text
    assert [text for text in ["access-2", "refresh-2", "-secret"] if text in stored_text] == []


def test_previous_key_still_decrypts(network_link, settings):
    settings.NETWORK_SECRET_KEYS = [Fernet.generate_key(), *settings.NETWORK_SECRET_KEYS]

    assert NetworkLink.objects.get().access_token == "access-1"


def test_relinking_replaces_a_revoked_link(account, account_client, network):
    create_network_link(account, network, needs_relinking=True)

    link_network(account_client)

    assert get_link(account_client)["needsRelinking"] is False


def test_link_can_be_disabled(account_client, network_link):
    account_client.put("/autocharge/links", {"networkId": "stub", "enabled": False})

    assert get_link(account_client)["enabled"] is False


def test_unlinking_deletes_the_tokens(account_client, network_link):
    assert account_client.delete("/autocharge/links/stub").json()[0]["link"] is None
    assert not NetworkLink.objects.exists()


def test_another_account_cannot_disable_the_link(
    account_client, other_account_client, network_link
):
    other_account_client.put("/autocharge/links", {"networkId": "stub", "enabled": False})

    assert get_link(account_client)["enabled"] is True


def test_another_account_cannot_unlink(account_client, other_account_client, network_link):
    other_account_client.delete("/autocharge/links/stub")

    assert get_link(account_client) is not None


def test_account_deletion_removes_its_rows(account_client, network_link, evse):
    begin_link(account_client)
    assert post_start(account_client, evse).status_code == 200

    account_client.delete("/account")

    models = [LinkAuthorization, NetworkLink, StartRequest]
    assert [model for model in models if model.objects.exists()] == []


def test_list_query_count_is_constant(account, account_client, django_assert_num_queries):
    for index in range(5):
        create_network_link(account, create_network(id=f"network-{index}"))

    with django_assert_num_queries(3):
        account_client.get("/autocharge/links")
