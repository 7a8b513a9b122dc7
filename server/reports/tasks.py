import hashlib

from celery import shared_task
from django.conf import settings
from django.core.mail import send_mail
from django.db import transaction
from django.template.loader import render_to_string
from django.urls import reverse
from django.utils import timezone

from reports.models import ProblemReport


# Any exception retries, because SMTP, the database and each storage backend have their own types.
@shared_task(autoretry_for=(Exception,), retry_backoff=10, max_retries=20, acks_late=True)
@transaction.atomic
def process_report(report_id: int) -> None:
    """Records the checksum of the stored log and notifies support, once per report."""
    report = (
        ProblemReport.objects.select_for_update().filter(pk=report_id, processed_at=None).first()
    )
    if report is None:
        return
    with report.log.open("rb"):
        report.log_sha256 = hashlib.sha256(report.log.read()).hexdigest()
    report.processed_at = timezone.now()
    report.save(update_fields=["log_sha256", "processed_at"])
    notify_support(report)


def notify_support(report: ProblemReport) -> None:
    """The mail omits description, email, VIN and location: account deletion cannot reach it."""
    admin_path = reverse("admin:reports_problemreport_change", args=[report.pk])
    context = {"report": report, "admin_url": settings.PUBLIC_URL + admin_path}
    send_mail(
        subject=f"Problem report {report.pk} for adapter {report.serial}",
        message=render_to_string("reports/support_mail.txt", context),
        from_email=None,
        recipient_list=[settings.SUPPORT_EMAIL],
    )
