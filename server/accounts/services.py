import hashlib
import secrets
import string
from datetime import timedelta

from django.contrib.admin.models import LogEntry
from django.contrib.auth.hashers import make_password
from django.db import transaction
from django.utils import timezone
from django.utils.crypto import constant_time_compare, get_random_string, salted_hmac
from rest_framework.exceptions import AuthenticationFailed

from accounts.constants import CODE_DIGIT_COUNT, CODE_LIFETIME_SECONDS, MAX_CODE_ATTEMPT_COUNT
from accounts.errors import CodeExpiredError, InvalidCodeError
from accounts.models import Account, DeviceToken, SignInCode
from accounts.tasks import CodePurpose, send_code_mail
from core.rate_limits import enforce_rate_limit


def issue_code(*, email: str, purpose: CodePurpose, client_address: str) -> None:
    """Mails a new code, which replaces the previous one. Never reads the account table."""
    enforce_rate_limit(scope="code_request_per_address", identity=client_address)
    enforce_rate_limit(scope="code_request_per_email", identity=email)
    enforce_rate_limit(scope="code_request_per_email_daily", identity=email)
    code = get_random_string(CODE_DIGIT_COUNT, string.digits)
    SignInCode.objects.update_or_create(
        email=email,
        defaults={
            "code_hash": hash_code(email=email, code=code, purpose=purpose),
            "failed_attempt_count": 0,
            "expires_at": timezone.now() + timedelta(seconds=CODE_LIFETIME_SECONDS),
        },
    )
    send_code_mail.apply_async((email, code, purpose), expires=CODE_LIFETIME_SECONDS)


def consume_code(*, email: str, code: str, purpose: CodePurpose, client_address: str) -> None:
    """Deletes the matching code, or raises `InvalidCodeError` or `CodeExpiredError`."""
    enforce_rate_limit(scope="code_attempt_per_address", identity=client_address)
    code_hash = hash_code(email=email, code=code, purpose=purpose)
    # durable: an enclosing transaction would roll back failed_attempt_count on InvalidCodeError.
    with transaction.atomic(durable=True):
        stored_code = (
            SignInCode.objects.select_for_update()
            .filter(email=email, failed_attempt_count__lt=MAX_CODE_ATTEMPT_COUNT)
            .first()
        )
        if stored_code is None or stored_code.is_expired:
            raise CodeExpiredError
        if constant_time_compare(stored_code.code_hash, code_hash):
            stored_code.delete()
            return
        stored_code.failed_attempt_count += 1
        stored_code.save(update_fields=["failed_attempt_count"])
    raise InvalidCodeError


def hash_code(*, email: str, code: str, purpose: CodePurpose) -> str:
    # Keyed with SECRET_KEY, because an unkeyed hash of 6 digits is reversible by enumeration.
    return salted_hmac(f"accounts.{purpose}", f"{email}:{code}", algorithm="sha256").hexdigest()


def get_or_create_account(*, email: str) -> Account:
    account, _ = Account.objects.get_or_create(
        email=email, defaults={"password": make_password(None)}
    )
    return account


def issue_device_token(*, account: Account) -> str:
    token = secrets.token_urlsafe(32)
    DeviceToken.objects.create(account=account, token_hash=hash_token(token))
    return token


def hash_token(token: str) -> str:
    return hashlib.sha256(token.encode()).hexdigest()


def lock_account(account: Account) -> None:
    """Serializes the current transaction with the account's other writes and its deletion."""
    if not Account.objects.select_for_update().filter(pk=account.pk).exists():
        raise AuthenticationFailed("The account was deleted.")


@transaction.atomic
def delete_account(*, account: Account) -> None:
    """Deletes the account and, by cascade, its rows and stored files."""
    lock_account(account)
    SignInCode.objects.filter(email=account.email).delete()
    # Django admin's history names an account by its email.
    LogEntry.objects.filter(object_id=str(account.pk)).update(object_repr="Deleted account")
    account.delete()
