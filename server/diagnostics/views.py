from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_account
from core.parsers import UploadParser
from diagnostics.models import DiagnosticsUpload
from session_logs.serializers import UploadSerializer
from session_logs.services import store_upload
from session_logs.views import UPLOAD_RESPONSES, build_receipt_response


class DiagnosticsView(APIView):
    parser_classes = [UploadParser]
    throttle_scope = "diagnostics"

    @extend_schema(
        operation_id="sendDiagnostics", request=UploadSerializer, responses=UPLOAD_RESPONSES
    )
    def post(self, request: Request) -> Response:
        """Stores a session for the diagnostics program. Idempotent by `id`."""
        serializer = UploadSerializer(data=request.data)
        serializer.is_valid(raise_exception=True)
        upload, is_created = store_upload(
            DiagnosticsUpload, account=get_account(request), **serializer.validated_data
        )
        return build_receipt_response(upload, is_created)
