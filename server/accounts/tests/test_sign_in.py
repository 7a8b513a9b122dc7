from datetime import timedelta
from smtplib import SMTPServerDisconnected
from unittest.mock import patch

import pytest
from django.utils import timezone
from rest_framework.test import APIClient

from accounts.models import Account, SignInCode
from accounts.tests.codes import build_wrong_code, read_mailed_code
from tests.clients import run_concurrently

pytestmark = pytest.mark.django_db

EMAIL = "driver@example.com"


def request_code(email=EMAIL, **request_options):
    return APIClient().post("/auth/code", {"email": email}, **request_options)


def verify_code(code, email=EMAIL):
    return APIClient().post("/auth/verify", {"email": email, "code": code})


def advance_clock(**duration):
    return patch("django.utils.timezone.now", return_value=timezone.now() + timedelta(**duration))


@pytest.fixture
def code():
    request_code()
    return read_mailed_code()


def test_mailed_code_returns_a_working_token(code):
    token = verify_code(code).json()["token"]

    response = APIClient().get("/adapters", headers={"Authorization": f"Bearer {token}"})
    assert response.status_code == 200


def test_first_sign_in_creates_an_account_without_a_password(code):
    response = verify_code(code)

    account = Account.objects.get()
    assert response.json()["account"] == {"id": str(account.pk), "email": EMAIL}
    assert not account.has_usable_password()


def test_code_request_creates_no_account(code):
    assert not Account.objects.exists()


def test_code_request_does_not_reveal_an_account(account):
    known, unknown = request_code(account.email), request_code("unknown@example.com")

    assert (known.status_code, known.content) == (202, unknown.content)


def test_email_case_and_spaces_are_ignored(account):
    request_code("  Driver@Example.COM ")

    response = verify_code(read_mailed_code(), email="DRIVER@example.com\u00a0")

    assert response.json()["account"]["id"] == str(account.pk)


@pytest.mark.parametrize("typed_code", ["000123", " 000 123\n", "000-123", "\u200e000\uff1123"])
def test_code_is_accepted_as_typed_or_pasted(typed_code):
    with patch("accounts.services.get_random_string", return_value="000123"):
        request_code()

    assert verify_code(typed_code).status_code == 200


@pytest.mark.parametrize(
    "email",
    [
        None,
        "",
        "driver",
        pytest.param("a@example.com\nBcc: b@example.com", id="second header"),
        pytest.param(f"a@{('İ' * 30 + '.') * 5}com", id="too long in lowercase"),
        pytest.param(f"a@{'ü' * 63}.de", id="no IDNA encoding"),
    ],
)
def test_invalid_email_gets_no_mail(email, mailoutbox):
    assert request_code(email).json()["code"] == "validationFailed"
    assert mailoutbox == []


def test_code_hash_is_keyed_with_the_secret_key(code, settings):
    settings.SECRET_KEY = "another-secret-key"

    assert verify_code(code).json()["code"] == "invalidCode"


def test_wrong_code_is_rejected(code):
    response = verify_code(build_wrong_code(code))

    assert (response.status_code, response.json()["code"]) == (400, "invalidCode")


def test_code_of_another_email_is_rejected(code):
    assert verify_code(code, email="other@example.com").status_code == 400


def test_code_works_once(code):
    verify_code(code)

    assert verify_code(code).json()["code"] == "codeExpired"


def test_new_code_replaces_the_previous_one():
    with patch("accounts.services.get_random_string", side_effect=["111111", "222222"]):
        request_code()
        request_code()

    assert verify_code("111111").json()["code"] == "invalidCode"


@pytest.mark.parametrize(("age_seconds", "expected_status"), [(540, 200), (600, 400)])
def test_code_expires_after_10_minutes(code, age_seconds, expected_status):
    with advance_clock(seconds=age_seconds):
        assert verify_code(code).status_code == expected_status


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 200), (5, 400)])
def test_code_allows_5_attempts(code, failure_count, expected_status):
    for _ in range(failure_count):
        verify_code(build_wrong_code(code))

    assert verify_code(code).status_code == expected_status


@pytest.mark.django_db(transaction=True)
def test_concurrent_requests_redeem_a_code_once(code):
    responses = run_concurrently([lambda: verify_code(code)] * 8)

    assert sorted(response.status_code for response in responses) == [200] + [400] * 7


@pytest.mark.django_db(transaction=True)
def test_concurrent_requests_share_the_5_attempts(code):
    responses = run_concurrently([lambda: verify_code(build_wrong_code(code))] * 8)

    assert [response.json()["code"] for response in responses].count("invalidCode") == 5


def test_deactivated_account_cannot_sign_in(account, code):
    Account.objects.update(is_active=False)

    assert verify_code(code).json()["code"] == "accountDisabled"


def test_code_requests_are_limited_per_email():
    responses = [request_code(REMOTE_ADDR=f"192.0.2.{index}") for index in range(6)]

    assert [response.status_code for response in responses] == [202] * 5 + [429]


def test_code_requests_have_a_daily_limit_per_email():
    for hour_index in range(3):
        with advance_clock(hours=2 * hour_index):
            for _ in range(5):
                request_code()

    with advance_clock(hours=6):
        assert request_code().status_code == 429


def test_code_requests_are_limited_per_client_address(set_rate_limit):
    set_rate_limit("code_request_per_address", 1)
    request_code("first@example.com")

    response = request_code("second@example.com", HTTP_X_FORWARDED_FOR="192.0.2.1")

    assert response.status_code == 429
    assert SignInCode.objects.get().email == "first@example.com"


def test_code_attempts_are_limited_per_client_address(code, set_rate_limit):
    set_rate_limit("code_attempt_per_address", 1)
    verify_code("000000", email="other@example.com")

    assert verify_code(code).status_code == 429


def test_mail_is_retried_after_an_smtp_failure():
    with patch("accounts.tasks.send_mail", side_effect=[SMTPServerDisconnected, 1]) as send_mail:
        request_code()

    assert send_mail.call_count == 2
