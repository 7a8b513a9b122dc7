"""The fields that this server reads from OCPI 2.2.1 objects. Other fields are ignored."""

from typing import Any

from rest_framework import serializers

from autocharge.models import OCPI_ID_LENGTH

# Peers send an absent optional field as null, as empty text, or not at all.
OPTIONAL: dict[str, Any] = {"default": None, "allow_null": True}


class EnvelopeSerializer(serializers.Serializer):
    status_code = serializers.IntegerField()


class GeoLocationSerializer(serializers.Serializer):
    latitude = serializers.FloatField(min_value=-90, max_value=90)
    longitude = serializers.FloatField(min_value=-180, max_value=180)


class ConnectorSerializer(serializers.Serializer):
    id = serializers.CharField(max_length=OCPI_ID_LENGTH)
    standard = serializers.CharField()
    max_voltage = serializers.IntegerField(min_value=0, max_value=10_000)
    max_amperage = serializers.IntegerField(min_value=0, max_value=10_000)
    max_electric_power = serializers.IntegerField(min_value=0, max_value=10**8, **OPTIONAL)


class EvseSerializer(serializers.Serializer):
    uid = serializers.CharField(max_length=OCPI_ID_LENGTH)
    evse_id = serializers.CharField(max_length=48, allow_blank=True, **OPTIONAL)
    physical_reference = serializers.CharField(max_length=16, allow_blank=True, **OPTIONAL)
    status = serializers.CharField()
    capabilities = serializers.ListField(child=serializers.CharField(), **OPTIONAL)
    coordinates = GeoLocationSerializer(**OPTIONAL)
    connectors = ConnectorSerializer(many=True)


class LocationSerializer(serializers.Serializer):
    id = serializers.CharField(max_length=OCPI_ID_LENGTH)
    publish = serializers.BooleanField()
    name = serializers.CharField(max_length=255, allow_blank=True, **OPTIONAL)
    address = serializers.CharField(max_length=255)
    coordinates = GeoLocationSerializer()
    evses = EvseSerializer(many=True, **OPTIONAL)


class TokenSerializer(serializers.Serializer):
    country_code = serializers.CharField(min_length=2, max_length=2)
    party_id = serializers.CharField(min_length=3, max_length=3)
    uid = serializers.CharField(max_length=OCPI_ID_LENGTH)
    type = serializers.ChoiceField(["AD_HOC_USER", "APP_USER", "OTHER", "RFID"])
    contract_id = serializers.CharField(max_length=OCPI_ID_LENGTH)
    issuer = serializers.CharField(max_length=64)
    valid = serializers.BooleanField()
    whitelist = serializers.ChoiceField(["ALWAYS", "ALLOWED", "ALLOWED_OFFLINE", "NEVER"])
    last_updated = serializers.CharField(max_length=40)


class CommandResponseSerializer(serializers.Serializer):
    result = serializers.ChoiceField(["ACCEPTED", "NOT_SUPPORTED", "REJECTED", "UNKNOWN_SESSION"])
    timeout = serializers.IntegerField(min_value=0)


class CommandResultSerializer(serializers.Serializer):
    result = serializers.CharField()
