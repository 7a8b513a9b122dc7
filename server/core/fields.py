import base64
from typing import Any

from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers
from rest_framework.fields import empty


@extend_schema_field(OpenApiTypes.BYTE)
class Base64Field(serializers.Field):
    """At most `max_bytes` bytes, represented as base64 text."""

    default_error_messages = {
        "invalid": "Expected a base64 string.",
        "max_bytes": "The decoded size {size_bytes} exceeds {max_bytes} bytes.",
    }

    def __init__(self, *, max_bytes: int, **kwargs: Any) -> None:
        self.max_bytes = max_bytes
        super().__init__(**kwargs)

    def to_internal_value(self, data: Any) -> bytes:
        try:
            decoded = base64.b64decode(data, validate=True)
        except (TypeError, ValueError):
            self.fail("invalid")
        if len(decoded) > self.max_bytes:
            self.fail("max_bytes", size_bytes=len(decoded), max_bytes=self.max_bytes)
        return decoded

    def to_representation(self, value: bytes) -> str:
        return base64.b64encode(value).decode()


class OptionalTextField(serializers.CharField):
    """Validates null or an omitted value to "", which is how text columns store an absent one."""

    def __init__(self, *, max_length: int = 255, **kwargs: Any) -> None:
        super().__init__(
            max_length=max_length, required=False, allow_null=True, allow_blank=True, **kwargs
        )

    def run_validation(self, data: Any = empty) -> str:
        return super().run_validation(data) or ""
