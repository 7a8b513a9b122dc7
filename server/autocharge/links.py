"""Links between accounts and networks, and the tokens that they hold."""

import secrets
from datetime import timedelta
from typing import Any

from django.db import transaction
from django.utils import timezone

from accounts.models import Account
from accounts.services import lock_account
from autocharge import oauth
from autocharge.errors import InvalidGrantError, InvalidStateError, NetworkUnauthorizedError
from autocharge.models import LinkAuthorization, Network, NetworkLink
from autocharge.ocpi import client as ocpi_client

AUTHORIZATION_LIFETIME = timedelta(minutes=15)


def list_networks(*, account: Account) -> list[dict[str, Any]]:
    """Returns every network with the account's `link` to it, or None."""
    links = {link.network_id: link for link in account.network_links.all()}
    networks = Network.objects.order_by("name").values("id", "name")
    return [{**network, "link": links.get(network["id"])} for network in networks]


@transaction.atomic
def begin_link(*, account: Account, network: Network) -> str:
    """Returns the URL of the network's sign-in page."""
    lock_account(account)
    authorization = LinkAuthorization.objects.create(
        account=account,
        network=network,
        state=secrets.token_urlsafe(32),
        code_verifier=secrets.token_urlsafe(48),
        expires_at=timezone.now() + AUTHORIZATION_LIFETIME,
    )
    return oauth.build_authorization_url(authorization)


def complete_link(*, account: Account, network_id: str, state: str, code: str) -> None:
    """Stores an enabled link, which replaces the account's previous link to the network."""
    authorization = consume_authorization(account=account, network_id=network_id, state=state)
    tokens = oauth.exchange_code(authorization, code)
    with transaction.atomic():
        lock_account(account)
        account.network_links.filter(network_id=network_id).delete()
        account.network_links.create(network_id=network_id, **tokens)


@transaction.atomic
def consume_authorization(*, account: Account, network_id: str, state: str) -> LinkAuthorization:
    authorization = (
        LinkAuthorization.objects.select_for_update()
        .filter(account=account, network_id=network_id, state=state)
        .first()
    )
    if authorization is None or authorization.is_expired:
        raise InvalidStateError
    authorization.delete()
    return authorization


def fetch_driver_token(link: NetworkLink) -> dict[str, Any]:
    """Returns the driver's OCPI Token. Raises `InvalidGrantError` if the link needs relinking."""
    if link.needs_relinking:
        raise InvalidGrantError
    try:
        return ocpi_client.fetch_token(link.network, link.access_token)
    except NetworkUnauthorizedError:
        return ocpi_client.fetch_token(link.network, refresh_access_token(link))


def refresh_access_token(link: NetworkLink) -> str:
    stored_links = NetworkLink.objects.filter(pk=link.pk)
    try:
        # The row lock keeps concurrent tasks from sending a single-use refresh token twice.
        with transaction.atomic():
            locked_link = stored_links.select_for_update().first()
            if locked_link is None or locked_link.needs_relinking:
                raise InvalidGrantError
            # A second refresh could revoke the access token that the other task is using.
            if locked_link.access_token != link.access_token:
                return locked_link.access_token
            tokens = oauth.exchange_refresh_token(locked_link)
            stored_links.update(**tokens)
    except InvalidGrantError:
        stored_links.update(needs_relinking=True, access_token="", refresh_token="")
        raise
    return tokens["access_token"]
