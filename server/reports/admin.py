from django.contrib import admin
from django.db.models import QuerySet
from django.http import HttpRequest
from django.utils.text import Truncator

from accounts.models import Account
from reports.models import ProblemReport
from session_logs.admin import SESSION_FIELDS, SessionUploadAdmin


@admin.register(ProblemReport)
class ProblemReportAdmin(SessionUploadAdmin):
    list_display = [*SessionUploadAdmin.list_display, "contact_back", "get_description_excerpt"]
    list_filter = [*SessionUploadAdmin.list_filter, "contact_back"]
    search_fields = [*SessionUploadAdmin.search_fields, "description"]
    fieldsets = [
        (None, {"fields": ["received_at", "description", "get_contact_email"]}),
        ("Session", {"fields": SESSION_FIELDS}),
        ("Processing", {"fields": ["client_id", "log_sha256", "processed_at"]}),
    ]

    def get_search_results(
        self, request: HttpRequest, queryset: QuerySet, search_term: str
    ) -> tuple[QuerySet, bool]:
        """Not in `search_fields`, where an email would identify reports without `contact_back`."""
        matches, may_have_duplicates = super().get_search_results(request, queryset, search_term)
        if email := Account.objects.normalize_email(search_term):
            matches |= queryset.filter(contact_back=True, account__email=email)
        return matches, may_have_duplicates

    @admin.display(description="description")
    def get_description_excerpt(self, report: ProblemReport) -> str:
        return Truncator(report.description).chars(80)

    @admin.display(description="contact")
    def get_contact_email(self, report: ProblemReport) -> str:
        return report.account.email if report.contact_back else "No reply requested"
