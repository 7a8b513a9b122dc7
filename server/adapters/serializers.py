from rest_framework import serializers

from adapters.models import AdapterLink, validate_serial
from adapters.proofs import CERTIFICATE_FORMAT, NONCE_BYTES, SIGNATURE_BYTES
from core.fields import Base64Field


class SerialSerializer(serializers.Serializer):
    serial = serializers.CharField(validators=[validate_serial])


class SessionIdentitySerializer(SerialSerializer):
    session_number = serializers.IntegerField(min_value=0, max_value=2**32 - 1)


class LinkChallengeSerializer(serializers.Serializer):
    nonce = Base64Field(max_bytes=NONCE_BYTES)


class LinkProofSerializer(LinkChallengeSerializer):
    certificate = Base64Field(max_bytes=CERTIFICATE_FORMAT.size)
    signature = Base64Field(max_bytes=SIGNATURE_BYTES)


class AdapterLinkSerializer(serializers.ModelSerializer):
    class Meta:
        model = AdapterLink
        fields = ["id", "serial", "linked_at"]
