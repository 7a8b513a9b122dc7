from django.contrib import admin

from diagnostics.models import DiagnosticsUpload
from session_logs.admin import SESSION_FIELDS, SessionUploadAdmin


@admin.register(DiagnosticsUpload)
class DiagnosticsUploadAdmin(SessionUploadAdmin):
    fields = ["received_at", *SESSION_FIELDS]
