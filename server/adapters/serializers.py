from rest_framework import serializers

from adapters.models import AdapterLink
from adapters.proofs import CERTIFICATE_FORMAT, NONCE_BYTES, SIGNATURE_BYTES
from core.fields import Base64Field


class LinkChallengeSerializer(serializers.Serializer):
    nonce = Base64Field(max_bytes=NONCE_BYTES)


class LinkProofSerializer(LinkChallengeSerializer):
    certificate = Base64Field(max_bytes=CERTIFICATE_FORMAT.size)
    signature = Base64Field(max_bytes=SIGNATURE_BYTES)


class AdapterLinkSerializer(serializers.ModelSerializer):
    class Meta:
        model = AdapterLink
        fields = ["id", "serial", "linked_at"]
