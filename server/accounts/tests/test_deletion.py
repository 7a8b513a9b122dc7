import pytest
from django.test import Client

from accounts.models import Account, DeviceToken
from accounts.tests.codes import build_wrong_code, read_mailed_code
from adapters.models import AdapterLink, LinkChallenge
from diagnostics.models import DiagnosticsUpload
from reports.models import ProblemReport
from tests.factories import build_upload_body, create_adapter_link, list_stored_files

pytestmark = pytest.mark.django_db


def send_uploads(api_client):
    for path in ["/reports", "/diagnostics"]:
        assert api_client.post(path, build_upload_body()).status_code == 201


def request_deletion(email):
    return Client().post("/account/delete", {"email": email})


def confirm_deletion(email, code):
    return Client().post("/account/delete/confirm", {"email": email, "code": code})


def test_deletion_removes_the_rows_of_the_account(account, account_client):
    send_uploads(account_client)
    create_adapter_link(account)
    account_client.post("/adapters/link-challenge")

    assert account_client.delete("/account").status_code == 204

    models = [Account, DeviceToken, AdapterLink, LinkChallenge, ProblemReport, DiagnosticsUpload]
    assert [model for model in models if model.objects.exists()] == []


@pytest.mark.django_db(transaction=True)
def test_deletion_removes_only_the_files_of_the_account(
    account_client, other_account, other_account_client, storage_directory
):
    send_uploads(account_client)
    send_uploads(other_account_client)

    account_client.delete("/account")

    owner_ids = [path.parent.name for path in list_stored_files(storage_directory)]
    assert owner_ids == [str(other_account.pk)] * 2


def test_page_deletes_the_account_with_the_mailed_code(account):
    request_deletion(" Driver@Example.com ")

    response = confirm_deletion(account.email, read_mailed_code())

    assert "Account deleted" in response.text
    assert not Account.objects.exists()


def test_page_keeps_the_account_after_a_wrong_code(account):
    request_deletion(account.email)

    response = confirm_deletion(account.email, build_wrong_code(read_mailed_code()))

    assert "Check the latest email" in response.text
    assert Account.objects.exists()


def test_page_reports_a_missing_code_as_expired(account):
    assert "has expired" in confirm_deletion(account.email, "123456").text


def test_code_request_does_not_reveal_a_missing_account():
    assert "We sent a code" in request_deletion("unknown@example.com").text


def test_page_reports_a_missing_account_to_the_mailbox_owner():
    request_deletion("unknown@example.com")

    assert "No account found" in confirm_deletion("unknown@example.com", read_mailed_code()).text


def test_sign_in_code_does_not_delete_the_account(account, anonymous_client):
    anonymous_client.post("/auth/code", {"email": account.email})

    confirm_deletion(account.email, read_mailed_code())

    assert Account.objects.exists()


def test_page_shows_the_rate_limit(account, set_rate_limit):
    set_rate_limit("code_request_per_email", 1)
    request_deletion(account.email)

    assert "Try again in 60 min" in request_deletion(account.email).text
