import base64
import uuid

from django.core.files.base import ContentFile

from adapters.models import AdapterLink
from firmware.models import FirmwareRelease

SERIAL = "VS24A001234"
LOG_BYTES = bytes(range(256))


def encode_base64(data):
    return base64.b64encode(data).decode()


def create_adapter_link(account, serial=SERIAL):
    return AdapterLink.objects.create(account=account, serial=serial)


def create_release(version="1.5.0", image_bytes=b"image"):
    return FirmwareRelease.objects.create(
        version=version, notes="Faster start.", image=ContentFile(image_bytes, "image.bin")
    )


def build_session(**overrides):
    return {
        "serial": SERIAL,
        "sessionNumber": 42,
        "firmwareVersion": "1.4.0",
        "startedAt": "2026-10-25T00:50:00Z",
        "endedAt": "2026-10-25T01:20:00Z",
        "chargerId": "DE*ABC*E123*1",
        "carVin": "LTESTV1N000000042",
        "lat": 52.52,
        "lon": 13.405,
        "startSoc": 20,
        "endSoc": 43,
        "energyKwh": 14.48,
        "peakPowerKw": 95.5,
        "carMaxV": 450,
        "carMaxA": 250,
        "chargerMaxV": 920,
        "chargerMaxA": 500,
        "chargerMaxKw": 350,
        "endReason": "fault",
        "faultCode": "insulation",
        **overrides,
    }


def build_upload_body(**overrides):
    """A valid body for POST /reports, and for POST /diagnostics, which ignores `description`."""
    return {
        "id": str(uuid.uuid4()),
        "description": "Charging stopped at 43%.",
        "session": build_session(),
        "log": encode_base64(LOG_BYTES),
        **overrides,
    }


def list_stored_files(storage_directory):
    return [path for path in storage_directory.rglob("*") if path.is_file()]
