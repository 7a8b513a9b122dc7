from rest_framework import serializers

from adapters.serializers import SessionIdentitySerializer
from autocharge.models import Evse, StartRequest, StartStatus


class NetworkLinkSerializer(serializers.Serializer):
    enabled = serializers.BooleanField(source="is_enabled")
    needs_relinking = serializers.BooleanField(help_text="The network revoked the link's tokens.")
    linked_at = serializers.DateTimeField()


class NetworkSerializer(serializers.Serializer):
    id = serializers.SlugField()
    name = serializers.CharField()
    link = NetworkLinkSerializer(allow_null=True)


class NetworkSelectionSerializer(serializers.Serializer):
    network_id = serializers.SlugField(max_length=50)


class AuthorizationSerializer(serializers.Serializer):
    authorization_url = serializers.URLField()


class LinkCompletionSerializer(NetworkSelectionSerializer):
    state = serializers.CharField(max_length=64)
    code = serializers.CharField(max_length=4096)


class LinkUpdateSerializer(NetworkSelectionSerializer):
    enabled = serializers.BooleanField()


class PhoneLocationSerializer(serializers.Serializer):
    lat = serializers.FloatField(min_value=-90, max_value=90)
    lon = serializers.FloatField(min_value=-180, max_value=180)
    accuracy_meters = serializers.FloatField(min_value=0)


class EvseSearchSerializer(SessionIdentitySerializer):
    charger_id = serializers.CharField(max_length=128, allow_null=True)
    location = PhoneLocationSerializer(allow_null=True)


class StartSerializer(SessionIdentitySerializer):
    evse_id = serializers.IntegerField(min_value=1, help_text="The `id` of an Evse.")


class EvseSerializer(serializers.ModelSerializer):
    network_name = serializers.CharField()

    class Meta:
        model = Evse
        fields = ["id", "label", "charger_id", "site_name", "max_power_kw", "network_name"]
        read_only_fields = fields


class StartStateSerializer(serializers.ModelSerializer):
    status = serializers.ChoiceField(
        StartStatus.choices,
        help_text="`pending`, `forwarded` (by the network to the charger), then an outcome. "
        "`accepted` does not guarantee that charging starts.",
    )
    network_name = serializers.CharField(source="network.name")
    remaining_seconds = serializers.FloatField(
        help_text="Until `pending` or `forwarded` becomes `timedOut`. No message reports that."
    )

    class Meta:
        model = StartRequest
        fields = ["id", "status", "network_name", "evse_label", "remaining_seconds"]
        read_only_fields = fields


class EvseSearchResultSerializer(serializers.Serializer):
    match = EvseSerializer(allow_null=True, help_text="The EVSE to start without asking.")
    candidates = EvseSerializer(many=True, help_text="For the driver to choose; nearest first.")
    start = StartStateSerializer(allow_null=True, help_text="This plug-in's existing request.")
