"""Usage: seed.py IMAGE_PATH NETWORK_URL. Stores the development data; safe to repeat."""

import json
import sys
from pathlib import Path

import django
from django.apps import apps
from django.contrib.auth import get_user_model
from django.core.management import call_command
from django.utils.module_loading import import_string

SEED_DATA = json.loads(Path(__file__).with_name("seedData.json").read_text())
NETWORK_DATA = json.loads((Path(__file__).parents[1] / "network/networkData.json").read_text())


def create_staff_logins() -> None:
    accounts = get_user_model().objects
    if not accounts.filter(email=SEED_DATA["adminLogin"]["email"]).exists():
        accounts.create_superuser(**SEED_DATA["adminLogin"])
    if not accounts.filter(email=SEED_DATA["supportLogin"]["email"]).exists():
        account = accounts.create_user(**SEED_DATA["supportLogin"], is_staff=True)
        account.groups.add(apps.get_model("auth.Group").objects.get(name="Support"))


def publish_firmware(image_path: str) -> None:
    firmware = SEED_DATA["firmware"]
    # Replaced each time, because the database may outlive the checkout that holds the image file.
    apps.get_model("firmware.FirmwareRelease").objects.filter(version=firmware["version"]).delete()
    call_command("publish_firmware", firmware["version"], image_path, notes=firmware["notes"])


def configure_test_network(url: str) -> None:
    network, _ = apps.get_model("autocharge.Network").objects.update_or_create(
        id=NETWORK_DATA["id"],
        defaults={
            "name": NETWORK_DATA["name"],
            "authorization_url": f"{url}/oauth/authorize",
            "token_url": f"{url}/oauth/token",
            "client_id": NETWORK_DATA["clientId"],
            "client_secret": NETWORK_DATA["clientSecret"],
            "driver_token_url": f"{url}/driver-token",
            "locations_url": f"{url}/ocpi/2.2.1/locations",
            "commands_url": f"{url}/ocpi/2.2.1/commands",
            "outgoing_token": NETWORK_DATA["serverToken"],
            "incoming_token": NETWORK_DATA["networkToken"],
        },
    )
    import_string("autocharge.locations.synchronize_locations")(network)


if __name__ == "__main__":
    django.setup()
    create_staff_logins()
    publish_firmware(sys.argv[1])
    configure_test_network(sys.argv[2])
