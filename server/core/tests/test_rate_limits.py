import pytest
from django.utils import timezone

from core.models import RateLimitCounter
from core.rate_limits import get_client_address
from tests.clients import run_concurrently


@pytest.fixture
def send_request(account_client, set_rate_limit):
    set_rate_limit("link_challenge", 2)
    return lambda: account_client.post("/adapters/link-challenge")


def test_throttled_response_has_retry_after(send_request):
    *_, response = [send_request() for _ in range(3)]

    assert (response.status_code, response.json()["code"]) == (429, "throttled")
    assert 3500 < int(response["Retry-After"]) <= 3600


def test_limit_resets_when_the_window_ends(send_request):
    send_request()
    send_request()
    RateLimitCounter.objects.update(expires_at=timezone.now())

    assert [send_request().status_code for _ in range(3)] == [201, 201, 429]


@pytest.mark.django_db(transaction=True)
def test_limit_holds_across_database_connections(send_request):
    responses = run_concurrently([send_request] * 8)

    assert sorted(response.status_code for response in responses) == [201] * 2 + [429] * 6


@pytest.mark.parametrize(
    ("remote_address", "expected_address"),
    [
        ("192.0.2.7", "192.0.2.7"),
        ("::ffff:192.0.2.7", "192.0.2.7"),
        ("2001:db8:1:2:3:4:5:6", "2001:db8:1:2::/64"),
    ],
)
def test_client_address_identifies_one_subscriber(rf, remote_address, expected_address):
    assert get_client_address(rf.get("/", REMOTE_ADDR=remote_address)) == expected_address
