import uuid

from django.conf import settings
from django.core.validators import RegexValidator
from django.db import models

from core.models import ExpiringModel

SERIAL_LENGTH = 11

validate_serial = RegexValidator(
    rf"^[!-~]{{{SERIAL_LENGTH}}}$", f"Expected {SERIAL_LENGTH} printable ASCII characters."
)


class AdapterLink(models.Model):
    """Records that `account` was the last to prove possession of the adapter `serial`."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    account = models.ForeignKey(
        settings.AUTH_USER_MODEL, models.CASCADE, related_name="adapter_links"
    )
    serial = models.CharField(max_length=SERIAL_LENGTH, unique=True)
    linked_at = models.DateTimeField(auto_now=True)

    def __str__(self) -> str:
        return self.serial


class LinkChallenge(ExpiringModel):
    account = models.ForeignKey(settings.AUTH_USER_MODEL, models.CASCADE, related_name="+")
    nonce = models.BinaryField(unique=True)

    def __str__(self) -> str:
        return f"Link challenge {self.pk}"
