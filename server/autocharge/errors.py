from rest_framework import status
from rest_framework.exceptions import APIException


class NetworkError(APIException):
    """A network was unreachable, refused a request or sent an invalid response."""

    status_code = status.HTTP_502_BAD_GATEWAY
    default_code = "network_error"


class NetworkTimeoutError(NetworkError):
    pass


class NetworkUnauthorizedError(NetworkError):
    """HTTP status 401."""


class OcpiClientError(NetworkError):
    """An OCPI status_code from 2000 to 2999: the network understood the request and refused it."""


class InvalidGrantError(APIException):
    status_code = status.HTTP_400_BAD_REQUEST
    default_code = "invalid_grant"
    default_detail = "The network rejected the authorization code or refresh token."


class InvalidStateError(APIException):
    status_code = status.HTTP_400_BAD_REQUEST
    default_code = "invalid_state"
    default_detail = "state expired, was used or was not issued to this account for this network."


class LinkDisabledError(APIException):
    status_code = status.HTTP_403_FORBIDDEN
    default_code = "link_disabled"
    default_detail = "evseId is not an EVSE of a network with an enabled link."


class AlreadyStartedError(APIException):
    status_code = status.HTTP_409_CONFLICT
    default_code = "already_started"
    default_detail = "Another account requested a start for this serial and sessionNumber."
