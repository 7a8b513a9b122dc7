from django.db import models

from session_logs.models import SessionUpload


class ProblemReport(SessionUpload):
    description = models.TextField()
    contact_back = models.BooleanField(default=False)
    log_sha256 = models.CharField("log SHA-256", max_length=64, blank=True)
    processed_at = models.DateTimeField(null=True)
