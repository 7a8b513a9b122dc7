"""Usage: seed.py IMAGE_PATH. Stores seedData.json in the database; safe to repeat."""

import json
import sys
from pathlib import Path

import django
from django.apps import apps
from django.contrib.auth import get_user_model
from django.core.management import call_command

SEED_DATA = json.loads(Path(__file__).with_name("seedData.json").read_text())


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


if __name__ == "__main__":
    django.setup()
    create_staff_logins()
    publish_firmware(sys.argv[1])
