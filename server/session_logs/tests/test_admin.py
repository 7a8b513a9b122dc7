"""Each test runs against the admin pages of reports and of diagnostics."""

import pytest

from accounts.models import Account
from tests.factories import LOG_BYTES, SERIAL, build_upload_body


@pytest.fixture
def list_path(model):
    return f"/admin/{model._meta.app_label}/{model._meta.model_name}/"


@pytest.fixture
def upload(account_client, path, model):
    account_client.post(path, build_upload_body())
    return model.objects.get()


@pytest.mark.parametrize(
    ("query", "expected_count"),
    [(SERIAL.lower(), 1), ("LTESTV1N000000042", 1), ("insulation", 1), ("VS24A009999", 0)],
)
def test_support_searches_uploads(support_client, list_path, upload, query, expected_count):
    response = support_client.get(list_path, {"q": query})

    assert response.context["cl"].result_count == expected_count


def test_detail_page_links_to_the_log(support_client, list_path, upload):
    response = support_client.get(f"{list_path}{upload.pk}/change/")

    assert f'href="{list_path}{upload.pk}/log/"' in response.text


def test_support_downloads_the_log(support_client, list_path, upload):
    response = support_client.get(f"{list_path}{upload.pk}/log/")

    assert response.content == LOG_BYTES
    assert response["Content-Disposition"] == f'attachment; filename="{SERIAL}-42.cbor"'


@pytest.mark.parametrize("action", ["change", "delete"])
def test_support_has_read_only_access(support_client, list_path, upload, action):
    response = support_client.post(f"{list_path}{upload.pk}/{action}/", {"post": "yes"})

    assert response.status_code == 403


def test_support_cannot_list_accounts(support_client):
    assert support_client.get("/admin/accounts/account/").status_code == 403


def test_other_staff_cannot_download_the_log(client, list_path, upload):
    client.force_login(Account.objects.create_user("staff@example.com", is_staff=True))

    assert client.get(f"{list_path}{upload.pk}/log/").status_code == 403


def test_log_download_requires_an_admin_login(account_client, list_path, upload):
    assert account_client.get(f"{list_path}{upload.pk}/log/").url.startswith("/admin/login/")


def test_storage_url_of_the_log_is_not_served(client, upload):
    assert client.get(upload.log.url).status_code == 404
