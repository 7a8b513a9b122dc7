from rest_framework import serializers

from accounts.models import Account
from accounts.services import parse_code


class CodeSerializer(serializers.Serializer):
    email = serializers.EmailField(max_length=254)

    def validate_email(self, email: str) -> str:
        return Account.objects.normalize_email(email)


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
