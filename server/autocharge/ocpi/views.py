"""The endpoint that networks call. It responds with OCPI's envelope, not the API's error shape."""

import json
from uuid import UUID

from django.http import HttpRequest, JsonResponse
from django.utils import timezone
from django.utils.crypto import constant_time_compare
from django.views.decorators.csrf import csrf_exempt
from django.views.decorators.http import require_POST
from rest_framework.exceptions import ValidationError

from autocharge.models import StartRequest
from autocharge.ocpi.client import CLIENT_ERROR, INVALID_PARAMETERS, SUCCESS, format_authorization
from autocharge.ocpi.serializers import CommandResultSerializer
from autocharge.start_commands import record_result

ECHOED_HEADERS = ["X-Request-ID", "X-Correlation-ID"]


@csrf_exempt
@require_POST
def receive_command_result(request: HttpRequest, callback_id: UUID) -> JsonResponse:
    start_request = StartRequest.objects.filter(callback_id=callback_id).first()
    if start_request is None or not constant_time_compare(
        request.headers.get("Authorization", ""),
        format_authorization(start_request.network.incoming_token),
    ):
        return build_response(request, 401, CLIENT_ERROR, "Unknown token or command.")
    try:
        command_result = CommandResultSerializer().run_validation(json.loads(request.body))
    except (RecursionError, ValueError, ValidationError):
        return build_response(request, 400, INVALID_PARAMETERS, "Expected a CommandResult.")
    record_result(start_request, command_result["result"])
    return build_response(request, 200, SUCCESS, "Success")


def build_response(
    request: HttpRequest, http_status: int, status_code: int, status_message: str
) -> JsonResponse:
    envelope = {
        "status_code": status_code,
        "status_message": status_message,
        "timestamp": timezone.now(),
    }
    headers = {name: request.headers[name] for name in ECHOED_HEADERS if name in request.headers}
    return JsonResponse(envelope, status=http_status, headers=headers)
