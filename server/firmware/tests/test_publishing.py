import hashlib

import pytest
from django.core.management import CommandError, call_command

from core.tasks import delete_orphaned_files
from firmware.models import MAX_IMAGE_BYTES, FirmwareRelease
from tests.factories import create_release, list_stored_files

pytestmark = pytest.mark.django_db

ADMIN_PATH = "/admin/firmware/firmwarerelease"
IMAGE_BYTES = bytes(range(256)) * 1024


@pytest.fixture
def image_path(tmp_path):
    path = tmp_path / "image.bin"
    path.write_bytes(IMAGE_BYTES)
    return path


def publish_firmware(version, image_path):
    call_command("publish_firmware", version, str(image_path), notes="Faster start.")


def assert_image_is_published():
    release = FirmwareRelease.objects.get()
    assert release.size_bytes == len(IMAGE_BYTES)
    assert release.sha256 == hashlib.sha256(IMAGE_BYTES).hexdigest()
    with release.image.open() as image:
        assert image.read() == IMAGE_BYTES


def test_command_computes_size_and_checksum(image_path):
    publish_firmware("1.5.0", image_path)

    assert_image_is_published()


def test_admin_computes_size_and_checksum(admin_client, image_path):
    with image_path.open("rb") as image:
        admin_client.post(f"{ADMIN_PATH}/add/", {"version": "1.5.0", "notes": "x", "image": image})

    assert_image_is_published()


def test_admin_changes_only_the_notes_of_a_release(admin_client):
    release = create_release("1.5.0")

    admin_client.post(f"{ADMIN_PATH}/{release.pk}/change/", {"version": "2.0.0", "notes": "New"})

    release.refresh_from_db()
    assert (release.version, release.notes) == ("1.5.0", "New")


@pytest.mark.parametrize("version", ["1.5", "v1.5.0", "1.05.0", "1.5.0-beta"])
def test_malformed_version_is_rejected(version, image_path):
    with pytest.raises(CommandError, match="Expected MAJOR"):
        publish_firmware(version, image_path)


def test_published_version_cannot_be_replaced(image_path):
    create_release("1.5.0")

    with pytest.raises(CommandError, match="already exists"):
        publish_firmware("1.5.0", image_path)


@pytest.mark.parametrize(
    ("size_bytes", "message"), [(0, "empty"), (MAX_IMAGE_BYTES + 1, "exceeds")]
)
def test_image_size_is_limited(size_bytes, message, image_path):
    image_path.write_bytes(bytes(size_bytes))

    with pytest.raises(CommandError, match=message):
        publish_firmware("1.5.0", image_path)


def test_missing_image_file_is_reported(tmp_path):
    with pytest.raises(CommandError, match="Cannot read image_path"):
        publish_firmware("1.5.0", tmp_path / "missing.bin")


@pytest.mark.django_db(transaction=True)
def test_deleting_a_release_deletes_its_image(storage_directory):
    create_release().delete()

    assert list_stored_files(storage_directory) == []


def test_late_deletion_of_a_withdrawn_image_keeps_its_replacement(image_path, settings):
    # Object storage overwrites an existing name.
    storage = {**settings.STORAGES["default"], "OPTIONS": {"allow_overwrite": True}}
    settings.STORAGES = {**settings.STORAGES, "default": storage}
    create_release("1.5.0").delete()
    publish_firmware("1.5.0", image_path)

    delete_orphaned_files()

    assert_image_is_published()
