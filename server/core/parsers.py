from collections.abc import Mapping
from io import BytesIO
from typing import IO, Any

from django.conf import settings
from djangorestframework_camel_case.util import underscoreize
from rest_framework import status
from rest_framework.exceptions import APIException, ParseError
from rest_framework.parsers import JSONParser


class PayloadTooLargeError(APIException):
    status_code = status.HTTP_413_REQUEST_ENTITY_TOO_LARGE
    default_code = "payload_too_large"

    def __init__(self, max_body_bytes: int) -> None:
        super().__init__(f"The request body exceeds {max_body_bytes} bytes.")


class CamelCaseParser(JSONParser):
    """Parses at most `max_body_bytes` of JSON and converts its keys to snake_case."""

    max_body_bytes = 64 * 1024

    def parse(
        self,
        stream: IO[Any],
        media_type: str | None = None,
        parser_context: Mapping[str, Any] | None = None,
    ) -> Any:
        body = stream.read(self.max_body_bytes + 1)
        if len(body) > self.max_body_bytes:
            raise PayloadTooLargeError(self.max_body_bytes)
        try:
            return underscoreize(super().parse(BytesIO(body)), no_underscore_before_number=True)
        except RecursionError as error:
            raise ParseError("The JSON body is nested too deeply.") from error


class UploadParser(CamelCaseParser):
    max_body_bytes = settings.DATA_UPLOAD_MAX_MEMORY_SIZE
