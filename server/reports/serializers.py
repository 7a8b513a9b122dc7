from rest_framework import serializers

from session_logs.serializers import UploadSerializer


class ReportSerializer(UploadSerializer):
    description = serializers.CharField(
        min_length=10, max_length=2000, help_text="Length in code points, after trimming."
    )
    contact_back = serializers.BooleanField(default=False)
