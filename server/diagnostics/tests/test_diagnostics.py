import pytest

from diagnostics.models import DiagnosticsUpload
from tests.factories import SERIAL, build_upload_body


@pytest.mark.django_db(transaction=True)
def test_upload_does_not_notify_support(account_client, mailoutbox):
    assert account_client.post("/diagnostics", build_upload_body()).status_code == 201

    assert mailoutbox == []


def test_admin_shows_the_session_without_the_email(account, account_client, support_client):
    account_client.post("/diagnostics", build_upload_body())
    upload = DiagnosticsUpload.objects.get()

    response = support_client.get(f"/admin/diagnostics/diagnosticsupload/{upload.pk}/change/")

    assert SERIAL in response.text
    assert account.email not in response.text
