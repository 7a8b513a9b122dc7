from typing import Any

from django.contrib import admin
from django.http import HttpRequest

from firmware.forms import FirmwareReleaseForm
from firmware.models import FirmwareRelease

# Phones cache an image by its version and checksum, so only the notes of a release can change.
IMMUTABLE_FIELDS = ["version", "size_bytes", "sha256", "published_at"]


@admin.register(FirmwareRelease)
class FirmwareReleaseAdmin(admin.ModelAdmin):
    form = FirmwareReleaseForm
    list_display = [*IMMUTABLE_FIELDS]

    def get_fields(self, request: HttpRequest, obj: FirmwareRelease | None = None) -> Any:
        return [*IMMUTABLE_FIELDS, "notes"] if obj else FirmwareReleaseForm.Meta.fields

    def get_readonly_fields(
        self, request: HttpRequest, obj: FirmwareRelease | None = None
    ) -> list[str]:
        return IMMUTABLE_FIELDS if obj else []
