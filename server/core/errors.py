"""Gives every error response one shape: `{code, message, fieldErrors}`."""

from collections.abc import Iterator
from typing import Any

from django.core.exceptions import PermissionDenied
from django.http import Http404, HttpRequest, JsonResponse
from inflection import camelize
from rest_framework import exceptions, status
from rest_framework.response import Response
from rest_framework.settings import api_settings
from rest_framework.views import exception_handler


def handle_exception(exception: Exception, context: dict[str, Any]) -> Response | None:
    """REST framework's EXCEPTION_HANDLER. `code` is the exception's code in camelCase."""
    if isinstance(exception, Http404):
        exception = exceptions.NotFound()
    elif isinstance(exception, PermissionDenied):
        exception = exceptions.PermissionDenied()

    response = exception_handler(exception, context)
    if response is None:
        return None
    if isinstance(exception, exceptions.ValidationError):
        response.data = build_error_body("validation_failed", "The request has invalid fields.")
        response.data["fieldErrors"] = list(flatten_field_errors(exception.detail))
    else:
        detail = response.data["detail"]
        response.data = build_error_body(detail.code, str(detail))
    return response


def build_error_body(code: str, message: str) -> dict[str, Any]:
    return {"code": convert_to_camel_case(code), "message": message, "fieldErrors": []}


def flatten_field_errors(detail: Any, path: tuple[str, ...] = ()) -> Iterator[dict[str, str]]:
    if isinstance(detail, dict):
        for name, child in detail.items():
            is_field = name != api_settings.NON_FIELD_ERRORS_KEY
            child_path = (*path, convert_to_camel_case(str(name))) if is_field else path
            yield from flatten_field_errors(child, child_path)
    elif isinstance(detail, list):
        for child in detail:
            yield from flatten_field_errors(child, path)
    else:
        yield {"field": ".".join(path), "message": str(detail)}


def convert_to_camel_case(name: str) -> str:
    return camelize(name, uppercase_first_letter=False)


def handle_bad_request(request: HttpRequest, exception: Exception) -> JsonResponse:
    body = build_error_body("bad_request", "The request is malformed.")
    return JsonResponse(body, status=status.HTTP_400_BAD_REQUEST)


def handle_not_found(request: HttpRequest, exception: Exception) -> JsonResponse:
    body = build_error_body("not_found", "No route matches the request path.")
    return JsonResponse(body, status=status.HTTP_404_NOT_FOUND)


def handle_server_error(request: HttpRequest) -> JsonResponse:
    body = build_error_body("server_error", "The server failed to process the request.")
    return JsonResponse(body, status=status.HTTP_500_INTERNAL_SERVER_ERROR)
