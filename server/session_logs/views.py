from drf_spectacular.utils import OpenApiResponse
from rest_framework import status
from rest_framework.response import Response

from core.schema import THROTTLED_RESPONSE, describe_error
from session_logs.models import SessionUpload
from session_logs.serializers import UploadReceiptSerializer

UPLOAD_RESPONSES = {
    200: OpenApiResponse(UploadReceiptSerializer, "This `id` was already stored."),
    201: OpenApiResponse(UploadReceiptSerializer, "Stored."),
    400: describe_error("`validationFailed`"),
    413: describe_error("`payloadTooLarge`"),
    429: THROTTLED_RESPONSE,
}


def build_receipt_response(upload: SessionUpload, is_created: bool) -> Response:
    status_code = status.HTTP_201_CREATED if is_created else status.HTTP_200_OK
    return Response(UploadReceiptSerializer(upload).data, status_code)
