import pytest
from cryptography.hazmat.primitives.asymmetric.ed25519 import Ed25519PrivateKey
from django.utils import timezone

from adapters.models import AdapterLink, LinkChallenge
from adapters.tests.proofs import CERTIFICATE, build_certificate, create_proof
from tests.clients import run_concurrently
from tests.factories import SERIAL, create_adapter_link

UNRELATED_KEY = Ed25519PrivateKey.generate()


def link_adapter(api_client, **proof_options):
    return api_client.post("/adapters/link", create_proof(api_client, **proof_options))


def list_serials(api_client):
    return [link["serial"] for link in api_client.get("/adapters").json()]


def test_valid_proof_links_the_certified_serial(account_client):
    assert link_adapter(account_client).status_code == 200

    assert list_serials(account_client) == [SERIAL]


def test_any_configured_root_key_is_trusted(account_client, settings):
    second_root_key = UNRELATED_KEY.public_key().public_bytes_raw()
    settings.ADAPTER_ROOT_PUBLIC_KEYS = [*settings.ADAPTER_ROOT_PUBLIC_KEYS, second_root_key]

    response = link_adapter(account_client, certificate=build_certificate(UNRELATED_KEY))

    assert response.status_code == 200


def test_new_proof_moves_the_link_to_the_new_account(account_client, other_account_client):
    link_adapter(account_client)

    link_adapter(other_account_client)

    assert list_serials(account_client) == []
    assert list_serials(other_account_client) == [SERIAL]


@pytest.mark.parametrize(
    "certificate",
    [
        pytest.param(build_certificate(UNRELATED_KEY), id="untrusted root"),
        pytest.param(build_certificate(version=2), id="unknown version"),
        pytest.param(CERTIFICATE.replace(SERIAL.encode(), b"VS24A009999"), id="altered serial"),
        pytest.param(CERTIFICATE[:-1], id="truncated"),
    ],
)
def test_invalid_certificate_is_rejected(account_client, certificate):
    response = link_adapter(account_client, certificate=certificate)

    assert response.json()["code"] == "invalidCertificate"
    assert not AdapterLink.objects.exists()


def test_signature_by_an_uncertified_key_is_rejected(account_client):
    response = link_adapter(account_client, signing_key=UNRELATED_KEY)

    assert response.json()["code"] == "invalidSignature"


def test_signature_over_another_nonce_is_rejected(account_client):
    proof = {**create_proof(account_client), "nonce": create_proof(account_client)["nonce"]}

    assert account_client.post("/adapters/link", proof).json()["code"] == "invalidSignature"


@pytest.mark.django_db(transaction=True)
def test_concurrent_requests_use_a_nonce_once(account_client):
    proof = create_proof(account_client)

    responses = run_concurrently([lambda: account_client.post("/adapters/link", proof)] * 4)

    assert sorted(response.status_code for response in responses) == [200, 400, 400, 400]


def test_expired_nonce_is_rejected(account_client):
    proof = create_proof(account_client)
    LinkChallenge.objects.update(expires_at=timezone.now())

    assert account_client.post("/adapters/link", proof).json()["code"] == "challengeExpired"


def test_nonce_of_another_account_is_rejected(account_client, other_account_client):
    response = other_account_client.post("/adapters/link", create_proof(account_client))

    assert response.json()["code"] == "challengeExpired"


def test_challenges_are_rate_limited(account_client, set_rate_limit):
    set_rate_limit("link_challenge", 1)
    account_client.post("/adapters/link-challenge")

    assert account_client.post("/adapters/link-challenge").status_code == 429


def test_unlink_removes_the_link(account, account_client):
    link = create_adapter_link(account)

    assert account_client.delete(f"/adapters/{link.pk}/link").status_code == 204
    assert list_serials(account_client) == []


def test_another_account_cannot_unlink(account, other_account_client):
    link = create_adapter_link(account)

    assert other_account_client.delete(f"/adapters/{link.pk}/link").status_code == 404
    assert AdapterLink.objects.exists()
