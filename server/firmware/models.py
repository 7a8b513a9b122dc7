import hashlib
from typing import Any
from uuid import uuid4

from django.contrib.postgres.fields import ArrayField
from django.core.exceptions import ValidationError
from django.core.files import File
from django.core.validators import RegexValidator
from django.db import models

MAX_IMAGE_BYTES = 4 * 1024 * 1024

VERSION_PART_PATTERN = "(0|[1-9][0-9]{0,4})"

validate_version = RegexValidator(
    rf"^{VERSION_PART_PATTERN}\.{VERSION_PART_PATTERN}\.{VERSION_PART_PATTERN}$",
    "Expected MAJOR.MINOR.PATCH without leading zeros, such as 1.10.0.",
)


def validate_image_size(image: File) -> None:
    if image.size > MAX_IMAGE_BYTES:
        raise ValidationError(f"The image size {image.size} exceeds {MAX_IMAGE_BYTES} bytes.")


def build_image_path(release: "FirmwareRelease", filename: str) -> str:
    # Unique, so that the queued deletion of a withdrawn image cannot remove its replacement.
    return f"firmware/{release.version}-{uuid4()}.bin"


class FirmwareRelease(models.Model):
    version = models.CharField(max_length=17, unique=True, validators=[validate_version])
    # PostgreSQL compares arrays element by element, which puts 1.10.0 after 1.9.0.
    version_parts = ArrayField(models.PositiveIntegerField(), unique=True, editable=False)
    notes = models.TextField(help_text="Plain text that drivers read before they update.")
    image = models.FileField(upload_to=build_image_path, validators=[validate_image_size])
    size_bytes = models.PositiveIntegerField(editable=False)
    sha256 = models.CharField(max_length=64, editable=False)
    published_at = models.DateTimeField(auto_now_add=True)

    class Meta:
        ordering = ["-version_parts"]

    def __str__(self) -> str:
        return self.version

    def save(self, *args: Any, **kwargs: Any) -> None:
        if self._state.adding:
            image_bytes = b"".join(self.image.chunks())
            self.size_bytes = len(image_bytes)
            self.sha256 = hashlib.sha256(image_bytes).hexdigest()
            self.version_parts = [int(part) for part in self.version.split(".")]
        super().save(*args, **kwargs)
