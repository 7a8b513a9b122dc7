from rest_framework import serializers


class FieldErrorSerializer(serializers.Serializer):
    field = serializers.CharField(help_text="Dotted path, such as `session.serial`.")
    message = serializers.CharField()


class ErrorSerializer(serializers.Serializer):
    code = serializers.CharField(help_text="Stable identifier, such as `invalidCode`.")
    message = serializers.CharField(help_text="For developers; not shown to drivers.")
    field_errors = FieldErrorSerializer(
        many=True, help_text="Empty unless `code` is `validationFailed`."
    )


class HealthSerializer(serializers.Serializer):
    status = serializers.ChoiceField(["ok"])
