from rest_framework import serializers

from accounts.constants import MAX_EMAIL_LENGTH
from accounts.models import Account
from accounts.parsing import parse_code, parse_email


class CodeSerializer(serializers.Serializer):
    email = serializers.EmailField(max_length=MAX_EMAIL_LENGTH)

    def validate_email(self, email: str) -> str:
        return parse_email(email)


class VerificationSerializer(CodeSerializer):
    code = serializers.CharField(max_length=64, help_text="6 digits; separators are ignored.")

    def validate_code(self, code: str) -> str:
        return parse_code(code)


class IssuedCodeSerializer(serializers.Serializer):
    expires_in_seconds = serializers.IntegerField()


class AccountSerializer(serializers.ModelSerializer):
    class Meta:
        model = Account
        fields = ["id", "email"]


class SignInSerializer(serializers.Serializer):
    token = serializers.CharField()
    account = AccountSerializer()
