"""Fixed-window rate limits. Counters are locked database rows, so they hold across processes."""

from ipaddress import IPv6Address, IPv6Network
from typing import TYPE_CHECKING

from django.conf import settings
from django.db import transaction
from django.http import HttpRequest
from django.utils import timezone
from django.utils.crypto import salted_hmac
from rest_framework.exceptions import Throttled
from rest_framework.request import Request
from rest_framework.throttling import BaseThrottle

from core.models import RateLimitCounter

if TYPE_CHECKING:
    from rest_framework.views import APIView


@transaction.atomic
def enforce_rate_limit(*, scope: str, identity: str) -> None:
    """Counts one request, or raises `Throttled` when `settings.RATE_LIMITS[scope]` is reached."""
    max_request_count, window = settings.RATE_LIMITS[scope]
    now = timezone.now()
    counter, _ = RateLimitCounter.objects.select_for_update().get_or_create(
        key=salted_hmac(scope, identity, algorithm="sha256").hexdigest(),
        defaults={"expires_at": now + window},
    )
    if counter.is_expired:
        counter.request_count = 0
        counter.expires_at = now + window
    if counter.request_count >= max_request_count:
        raise Throttled(wait=(counter.expires_at - now).total_seconds())
    counter.request_count += 1
    counter.save()


def get_client_address(request: HttpRequest) -> str:
    """Returns the IPv4 address, or the IPv6 /64 prefix, which one subscriber controls entirely."""
    remote_address = request.META.get("REMOTE_ADDR", "")
    try:
        address = IPv6Address(remote_address)
    except ValueError:
        return remote_address
    return str(address.ipv4_mapped or IPv6Network((address, 64), strict=False))


class AccountThrottle(BaseThrottle):
    """Limits each account's requests to a view that declares a `throttle_scope`."""

    def allow_request(self, request: Request, view: "APIView") -> bool:
        if scope := getattr(view, "throttle_scope", None):
            enforce_rate_limit(scope=scope, identity=str(request.user.pk))
        return True
