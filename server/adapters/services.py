import secrets
from datetime import timedelta

from django.db import transaction
from django.utils import timezone

from accounts.models import Account
from accounts.services import lock_account
from adapters.errors import AdapterNotLinkedError, ChallengeExpiredError
from adapters.models import AdapterLink, LinkChallenge
from adapters.proofs import NONCE_BYTES, verify_link_proof

CHALLENGE_LIFETIME = timedelta(minutes=5)


@transaction.atomic
def issue_link_challenge(*, account: Account) -> bytes:
    lock_account(account)
    nonce = secrets.token_bytes(NONCE_BYTES)
    LinkChallenge.objects.create(
        account=account, nonce=nonce, expires_at=timezone.now() + CHALLENGE_LIFETIME
    )
    return nonce


@transaction.atomic
def link_adapter(
    *, account: Account, certificate: bytes, nonce: bytes, signature: bytes
) -> AdapterLink:
    """Consumes `nonce` and links the adapter, moving it from any previous account."""
    serial = verify_link_proof(certificate=certificate, nonce=nonce, signature=signature)
    lock_account(account)
    deleted_count, _ = LinkChallenge.objects.filter(
        account=account, nonce=nonce, expires_at__gt=timezone.now()
    ).delete()
    if deleted_count == 0:
        raise ChallengeExpiredError
    link, _ = AdapterLink.objects.update_or_create(serial=serial, defaults={"account": account})
    return link


def require_linked_adapter(*, account: Account, serial: str) -> None:
    if not account.adapter_links.filter(serial=serial).exists():
        raise AdapterNotLinkedError
