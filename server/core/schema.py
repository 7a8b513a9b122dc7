from typing import Any

from drf_spectacular.openapi import AutoSchema
from drf_spectacular.utils import OpenApiResponse

from core.serializers import ErrorSerializer


class ErrorResponseSchema(AutoSchema):
    """Adds the error response that any operation can return."""

    def get_operation(self, *args: Any, **kwargs: Any) -> dict[str, Any] | None:
        operation = super().get_operation(*args, **kwargs)
        if operation:
            component = self.resolve_serializer(ErrorSerializer, "response")
            operation["responses"]["default"] = {
                "description": "Any other error.",
                "content": {"application/json": {"schema": component.ref}},
            }
        return operation


def describe_error(description: str) -> OpenApiResponse:
    """Documents, in `extend_schema(responses=...)`, error codes specific to one operation."""
    return OpenApiResponse(ErrorSerializer, description)


THROTTLED_RESPONSE = describe_error("`throttled`; the Retry-After header is in seconds")
