"""Requests to a network's OCPI 2.2.1 endpoints. Each is sent once, or raises `NetworkError`."""

import base64
from collections.abc import Iterator
from typing import Any
from uuid import uuid4

import httpx2
from rest_framework import serializers, status

from autocharge.errors import NetworkError, NetworkUnauthorizedError, OcpiClientError
from autocharge.models import Evse, Network
from autocharge.ocpi.serializers import (
    CommandResponseSerializer,
    EnvelopeSerializer,
    TokenSerializer,
)
from autocharge.transport import BoundedTransport

SUCCESS = 1000
CLIENT_ERROR = 2000
INVALID_PARAMETERS = 2001
SERVER_ERROR = 3000

PAGE_SIZE = 100
MAX_PAGE_COUNT = 5_000


def format_authorization(credentials_token: str) -> str:
    return f"Token {base64.b64encode(credentials_token.encode()).decode()}"


def fetch_token(network: Network, access_token: str) -> dict[str, Any]:
    response = send_request("GET", network.driver_token_url, f"Bearer {access_token}")
    return parse_data(response, TokenSerializer())


def send_start_session(*, evse: Evse, token: dict[str, Any], response_url: str) -> dict[str, Any]:
    """Returns the CommandResponse. The network posts the CommandResult to `response_url`."""
    command = {
        "response_url": response_url,
        "token": token,
        "location_id": evse.location_id,
        "evse_uid": evse.uid,
    }
    if evse.connector_id:
        command["connector_id"] = evse.connector_id
    url = f"{evse.network.commands_url.rstrip('/')}/START_SESSION"
    response = send_request("POST", url, format_authorization(evse.network.outgoing_token), command)
    return parse_data(response, CommandResponseSerializer())


def fetch_location_pages(network: Network) -> Iterator[list[Any]]:
    """Yields the unvalidated Locations of each page."""
    url = httpx2.URL(network.locations_url).copy_set_param("limit", PAGE_SIZE)
    visited_urls: set[httpx2.URL] = set()
    while url not in visited_urls and len(visited_urls) < MAX_PAGE_COUNT:
        visited_urls.add(url)
        response = send_request("GET", url, format_authorization(network.outgoing_token))
        yield parse_data(response, serializers.ListField())
        if "next" not in response.links:
            return
        url = resolve_next_url(url, response.links["next"]["url"])
    raise NetworkError(f"The Link header repeats a page or exceeds {MAX_PAGE_COUNT} pages.")


def resolve_next_url(page_url: httpx2.URL, link: str) -> httpx2.URL:
    """The next request carries the credentials token, so it must stay on the same origin."""
    try:
        url = page_url.join(link)
    except (httpx2.InvalidURL, ValueError) as error:
        raise NetworkError("The Link header holds an invalid URL.") from error
    if (url.scheme, url.netloc) != (page_url.scheme, page_url.netloc):
        raise NetworkError("The Link header points to another origin and was not followed.")
    return url


def send_request(
    method: str, url: httpx2.URL | str, authorization: str, body: Any = None
) -> httpx2.Response:
    headers = {
        "Authorization": authorization,
        "X-Request-ID": str(uuid4()),
        "X-Correlation-ID": str(uuid4()),
    }
    with httpx2.Client(transport=BoundedTransport()) as client:
        response = client.request(method, url, headers=headers, json=body)
    if response.status_code == status.HTTP_401_UNAUTHORIZED:
        raise NetworkUnauthorizedError("HTTP status 401: the network rejected the token.")
    if not response.is_success:
        raise NetworkError(f"HTTP status {response.status_code}.")
    return response


def parse_data(response: httpx2.Response, data_field: serializers.Field) -> Any:
    """Returns the `data` of a successful response envelope, validated by `data_field`."""
    try:
        envelope = response.json()
        status_code = EnvelopeSerializer().run_validation(envelope)["status_code"]
        if SUCCESS <= status_code < CLIENT_ERROR:
            return data_field.run_validation(envelope.get("data"))
    except (RecursionError, ValueError, serializers.ValidationError) as error:
        raise NetworkError("The response is not a valid OCPI response.") from error
    is_client_error = CLIENT_ERROR <= status_code < SERVER_ERROR
    error_class = OcpiClientError if is_client_error else NetworkError
    raise error_class(f"OCPI status_code {status_code}.")
