"""Sends the START_SESSION command of a StartRequest and records what the network reports."""

import logging
from datetime import datetime, timedelta
from typing import Any
from uuid import UUID

from asgiref.sync import async_to_sync
from channels.layers import get_channel_layer
from django.conf import settings
from django.urls import reverse
from django.utils import timezone

from autocharge.errors import InvalidGrantError, NetworkError, NetworkTimeoutError, OcpiClientError
from autocharge.links import fetch_driver_token
from autocharge.models import NetworkLink, StartRequest, StartStatus
from autocharge.ocpi.client import send_start_session

logger = logging.getLogger(__name__)

MIN_RESULT_TIMEOUT_SECONDS = 5
MAX_RESULT_TIMEOUT_SECONDS = 90

# Any other CommandResponseType or CommandResultType is a rejection.
STATUS_BY_RESPONSE = {"ACCEPTED": StartStatus.FORWARDED, "NOT_SUPPORTED": StartStatus.UNSUPPORTED}
STATUS_BY_RESULT = {
    "ACCEPTED": StartStatus.ACCEPTED,
    "EVSE_OCCUPIED": StartStatus.OCCUPIED,
    "EVSE_INOPERATIVE": StartStatus.INOPERATIVE,
    "FAILED": StartStatus.INOPERATIVE,
    "NOT_SUPPORTED": StartStatus.UNSUPPORTED,
    "TIMEOUT": StartStatus.TIMED_OUT,
}
STATUS_BY_ERROR = {
    InvalidGrantError: StartStatus.RELINK_REQUIRED,
    NetworkTimeoutError: StartStatus.TIMED_OUT,
    OcpiClientError: StartStatus.REJECTED,
}


def send_command_once(start_request_id: UUID) -> None:
    """The claim is committed before sending, so a redelivered task sends nothing."""
    stored_requests = StartRequest.objects.filter(pk=start_request_id)
    if stored_requests.filter(is_claimed=False).update(is_claimed=True) == 0:
        return
    start_request = stored_requests.get()
    try:
        send_command(start_request)
    except (InvalidGrantError, NetworkError) as error:
        logger.warning("Start request %s failed: %s", start_request.pk, error)
        update_status(start_request, STATUS_BY_ERROR.get(type(error), StartStatus.NETWORK_ERROR))


def send_command(start_request: StartRequest) -> None:
    link = NetworkLink.objects.filter(
        account_id=start_request.account_id, network_id=start_request.network_id, is_enabled=True
    ).first()
    if link is None:
        return update_status(start_request, StartStatus.LINK_DISABLED)
    if start_request.evse is None:
        return update_status(start_request, StartStatus.UNSUPPORTED)
    token = fetch_driver_token(link)
    if not token["valid"]:
        return update_status(start_request, StartStatus.REJECTED)
    # After a delay in the queue, another car may be plugged into the EVSE.
    if start_request.remaining_seconds == 0:
        return update_status(start_request, StartStatus.TIMED_OUT)

    callback_path = reverse("ocpi-command-result", args=[start_request.callback_id])
    response = send_start_session(
        evse=start_request.evse, token=token, response_url=settings.PUBLIC_URL + callback_path
    )
    status = STATUS_BY_RESPONSE.get(response["result"], StartStatus.REJECTED)
    update_status(start_request, status, deadline=compute_result_deadline(response["timeout"]))


def compute_result_deadline(timeout_seconds: int) -> datetime:
    seconds = min(max(timeout_seconds, MIN_RESULT_TIMEOUT_SECONDS), MAX_RESULT_TIMEOUT_SECONDS)
    return timezone.now() + timedelta(seconds=seconds)


def record_result(start_request: StartRequest, result: str) -> None:
    """The first result is final, whether it precedes the response or follows the deadline."""
    status = STATUS_BY_RESULT.get(result, StartStatus.REJECTED)
    update_status(start_request, status, has_result=True)


def update_status(start_request: StartRequest, status: StartStatus, **fields: Any) -> None:
    open_requests = StartRequest.objects.filter(pk=start_request.pk, has_result=False)
    if open_requests.update(reported_status=status, **fields):
        send_to_group = async_to_sync(get_channel_layer().group_send)
        send_to_group(start_request.group_name, {"type": "send.status"})
