from django.http import HttpResponse
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework.exceptions import NotFound
from rest_framework.generics import get_object_or_404
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_account
from adapters.errors import AdapterNotLinkedError
from adapters.serializers import SerialSerializer
from adapters.services import require_linked_adapter
from core.files import build_download_response
from core.negotiation import IgnoreAcceptNegotiation
from core.schema import describe_error
from firmware.models import FirmwareRelease
from firmware.serializers import FirmwareReleaseSerializer


class LatestReleaseView(APIView):
    @extend_schema(
        operation_id="getLatestFirmware",
        parameters=[SerialSerializer],
        responses={
            200: FirmwareReleaseSerializer,
            403: describe_error("`adapterNotLinked`"),
            404: describe_error("`noFirmwareRelease`"),
        },
    )
    def get(self, request: Request) -> Response:
        """Returns the release with the highest version, for an adapter linked to the account."""
        query = SerialSerializer(data=request.query_params)
        query.is_valid(raise_exception=True)
        require_linked_adapter(account=get_account(request), **query.validated_data)
        release = FirmwareRelease.objects.order_by("version_parts").last()
        if release is None:
            raise NotFound("No firmware release is published.", code="no_firmware_release")
        return Response(FirmwareReleaseSerializer(release).data)


class ReleaseFileView(APIView):
    content_negotiation_class = IgnoreAcceptNegotiation

    @extend_schema(
        operation_id="downloadFirmware",
        responses={
            (200, "application/octet-stream"): OpenApiTypes.BINARY,
            403: describe_error("`adapterNotLinked`"),
            404: describe_error("`notFound`"),
        },
    )
    def get(self, request: Request, version: str) -> HttpResponse:
        """Returns a release's image to an account that has a linked adapter."""
        if not get_account(request).adapter_links.exists():
            raise AdapterNotLinkedError
        release = get_object_or_404(FirmwareRelease, version=version)
        return build_download_response(release.image, f"voltspan-{release.version}.bin")
