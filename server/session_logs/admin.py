from django.contrib import admin
from django.core.exceptions import PermissionDenied
from django.http import HttpRequest, HttpResponse
from django.shortcuts import get_object_or_404
from django.template.defaultfilters import filesizeformat
from django.urls import URLPattern, path, reverse
from django.utils.html import format_html
from django.utils.text import get_valid_filename

from core.files import build_download_response
from session_logs.models import SessionUpload
from session_logs.serializers import SessionSummarySerializer

SESSION_FIELDS = ["render_log_link", *SessionSummarySerializer().fields]


class SessionUploadAdmin(admin.ModelAdmin):
    """Search and log download. Nobody can add or edit an upload."""

    list_display = ["received_at", "serial", "firmware_version", "end_reason", "fault_code"]
    list_filter = ["received_at"]
    search_fields = ["serial", "car_vin", "charger_id", "fault_code", "=firmware_version"]
    show_full_result_count = False

    def has_add_permission(self, request: HttpRequest) -> bool:
        return False

    def has_change_permission(self, request: HttpRequest, obj: SessionUpload | None = None) -> bool:
        return False

    def get_urls(self) -> list[URLPattern]:
        view = self.admin_site.admin_view(self.download_log)
        log_route = path("<int:pk>/log/", view, name=f"{self.opts.app_label}_log")
        return [log_route, *super().get_urls()]

    def download_log(self, request: HttpRequest, pk: int) -> HttpResponse:
        if not self.has_view_permission(request):
            raise PermissionDenied
        upload = get_object_or_404(self.model, pk=pk)
        filename = get_valid_filename(f"{upload.serial}-{upload.session_number}.cbor")
        return build_download_response(upload.log, filename)

    @admin.display(description="log")
    def render_log_link(self, upload: SessionUpload) -> str:
        url = reverse(f"admin:{self.opts.app_label}_log", args=[upload.pk])
        size = filesizeformat(upload.log_size_bytes)
        return format_html('<a href="{}">Download ({})</a>', url, size)
