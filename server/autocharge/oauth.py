"""The OAuth 2 client: authorization code with PKCE, and refresh."""

from collections.abc import Callable
from typing import Any

import httpx2
from authlib.integrations.httpx_client import OAuth2Client, OAuthError
from rest_framework import serializers

from autocharge.errors import InvalidGrantError, NetworkError
from autocharge.models import LinkAuthorization, Network, NetworkLink
from autocharge.transport import BoundedTransport
from core.fields import OptionalTextField

MAX_TOKEN_LENGTH = 8192
# Authlib does not validate a token response; a malformed one raises built-in errors.
INVALID_RESPONSE_ERRORS = (
    httpx2.HTTPStatusError,
    serializers.ValidationError,
    OverflowError,
    RecursionError,
    TypeError,
    ValueError,
)


class TokenResponseSerializer(serializers.Serializer):
    access_token = serializers.RegexField(r"^[!-~]+$", max_length=MAX_TOKEN_LENGTH)
    refresh_token = OptionalTextField(max_length=MAX_TOKEN_LENGTH)


def build_authorization_url(authorization: LinkAuthorization) -> str:
    network = authorization.network
    url, _ = create_client(network).create_authorization_url(
        network.authorization_url, authorization.state, authorization.code_verifier
    )
    return url


def exchange_code(authorization: LinkAuthorization, code: str) -> dict[str, str]:
    client = create_client(authorization.network)
    return request_tokens(client.fetch_token, code=code, code_verifier=authorization.code_verifier)


def exchange_refresh_token(link: NetworkLink) -> dict[str, str]:
    if not link.refresh_token:
        raise InvalidGrantError
    client = create_client(link.network)
    tokens = request_tokens(client.refresh_token, refresh_token=link.refresh_token)
    return {**tokens, "refresh_token": tokens["refresh_token"] or link.refresh_token}


def create_client(network: Network) -> OAuth2Client:
    return OAuth2Client(
        network.client_id,
        network.client_secret,
        scope=network.scope,
        redirect_uri=network.redirect_uri,
        token_endpoint=network.token_url,
        code_challenge_method="S256",
        transport=BoundedTransport(),
    )


def request_tokens(send_request: Callable[..., Any], **parameters: str) -> dict[str, str]:
    """Returns `access_token` and `refresh_token`. Raises `InvalidGrantError` or `NetworkError`."""
    try:
        return TokenResponseSerializer().run_validation(send_request(**parameters))
    except OAuthError as error:
        if error.error == "invalid_grant":
            raise InvalidGrantError from error
        raise NetworkError(f"The token endpoint returned error {error.error!r:.60}.") from error
    except INVALID_RESPONSE_ERRORS as error:
        raise NetworkError("The token endpoint returned an invalid response.") from error
