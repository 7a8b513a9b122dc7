from django import forms

from firmware.models import FirmwareRelease


class FirmwareReleaseForm(forms.ModelForm):
    class Meta:
        model = FirmwareRelease
        fields = ["version", "notes", "image"]
