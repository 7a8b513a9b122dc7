from django.db import DatabaseError, connection
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.exceptions import APIException
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from core.schema import describe_error
from core.serializers import HealthSerializer


class PublicAPIView(APIView):
    authentication_classes = []
    permission_classes = []


class DatabaseUnavailableError(APIException):
    status_code = status.HTTP_503_SERVICE_UNAVAILABLE
    default_code = "database_unavailable"
    default_detail = "The database is unreachable."


class HealthView(PublicAPIView):
    @extend_schema(
        operation_id="getHealth",
        responses={200: HealthSerializer, 503: describe_error("`databaseUnavailable`")},
    )
    def get(self, request: Request) -> Response:
        """Checks that this process can query the database."""
        try:
            with connection.cursor() as cursor:
                cursor.execute("SELECT 1")
        except DatabaseError as error:
            raise DatabaseUnavailableError from error
        return Response({"status": "ok"})
