from django.contrib import admin
from django.utils.text import Truncator

from reports.models import ProblemReport
from session_logs.admin import SESSION_FIELDS, SessionUploadAdmin


@admin.register(ProblemReport)
class ProblemReportAdmin(SessionUploadAdmin):
    list_display = [*SessionUploadAdmin.list_display, "contact_back", "get_description_excerpt"]
    list_filter = [*SessionUploadAdmin.list_filter, "contact_back"]
    search_fields = [*SessionUploadAdmin.search_fields, "description", "=account__email"]
    fieldsets = [
        (None, {"fields": ["received_at", "description", "get_contact_email"]}),
        ("Session", {"fields": SESSION_FIELDS}),
        ("Processing", {"fields": ["client_id", "log_sha256", "processed_at"]}),
    ]

    @admin.display(description="description")
    def get_description_excerpt(self, report: ProblemReport) -> str:
        return Truncator(report.description).chars(80)

    @admin.display(description="contact")
    def get_contact_email(self, report: ProblemReport) -> str:
        return report.account.email if report.contact_back else "No reply requested"
