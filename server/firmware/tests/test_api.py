import hashlib

import pytest

from tests.factories import SERIAL, create_adapter_link, create_release

LATEST_PATH = f"/firmware/latest?serial={SERIAL}"


@pytest.fixture(autouse=True)
def adapter_link(account):
    return create_adapter_link(account)


def test_latest_release_has_size_checksum_and_url(account_client):
    create_release("1.5.0", b"image bytes")

    assert account_client.get(LATEST_PATH).json() == {
        "version": "1.5.0",
        "notes": "Faster start.",
        "sizeBytes": 11,
        "sha256": hashlib.sha256(b"image bytes").hexdigest(),
        "url": "/firmware/1.5.0/file",
    }


def test_latest_release_follows_version_order(account_client):
    for version in ["1.2.30", "1.10.0", "1.9.0"]:
        create_release(version)

    assert account_client.get(LATEST_PATH).json()["version"] == "1.10.0"


def test_latest_release_is_404_before_the_first_release(account_client):
    response = account_client.get(LATEST_PATH)

    assert (response.status_code, response.json()["code"]) == (404, "noFirmwareRelease")


def test_latest_release_requires_a_serial(account_client):
    [field_error] = account_client.get("/firmware/latest").json()["fieldErrors"]

    assert field_error["field"] == "serial"


@pytest.mark.parametrize("path", [LATEST_PATH, "/firmware/1.5.0/file"])
def test_firmware_requires_a_linked_adapter(other_account_client, path):
    create_release("1.5.0")

    response = other_account_client.get(path)

    assert (response.status_code, response.json()["code"]) == (403, "adapterNotLinked")


@pytest.mark.parametrize("media_type", ["*/*", "application/octet-stream"])
def test_download_returns_the_image(account_client, media_type):
    create_release("1.5.0", bytes(range(256)))

    response = account_client.get("/firmware/1.5.0/file", headers={"Accept": media_type})

    assert response.content == bytes(range(256))
    assert response["Content-Length"] == "256"


@pytest.mark.parametrize("version", ["9.9.9", "%00"])
def test_download_of_an_unknown_version_is_404(account_client, version):
    assert account_client.get(f"/firmware/{version}/file").status_code == 404
