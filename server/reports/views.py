from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_account
from core.parsers import UploadParser
from reports.serializers import ReportSerializer
from reports.services import submit_report
from session_logs.views import UPLOAD_RESPONSES, build_receipt_response


class ReportView(APIView):
    parser_classes = [UploadParser]
    throttle_scope = "report"

    @extend_schema(operation_id="sendReport", request=ReportSerializer, responses=UPLOAD_RESPONSES)
    def post(self, request: Request) -> Response:
        """Stores a problem report and notifies support. Idempotent by `id`."""
        serializer = ReportSerializer(data=request.data)
        serializer.is_valid(raise_exception=True)
        report, is_created = submit_report(
            account=get_account(request), **serializer.validated_data
        )
        return build_receipt_response(report, is_created)
