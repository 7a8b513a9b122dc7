from django.urls import reverse
from rest_framework import serializers

from firmware.models import FirmwareRelease


class FirmwareReleaseSerializer(serializers.ModelSerializer):
    url = serializers.SerializerMethodField()

    class Meta:
        model = FirmwareRelease
        fields = ["version", "notes", "size_bytes", "sha256", "url"]

    def get_url(self, release: FirmwareRelease) -> str:
        """Path to append to the API's base URL. The download requires the bearer token."""
        return reverse("firmware-file", args=[release.version])
