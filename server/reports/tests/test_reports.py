import hashlib
from smtplib import SMTPServerDisconnected
from unittest.mock import patch

import pytest
from kombu.exceptions import OperationalError

from reports.models import ProblemReport
from reports.tasks import process_report
from tests.factories import LOG_BYTES, build_upload_body

# process_report is enqueued on commit, which a test inside a transaction never reaches.
pytestmark = pytest.mark.django_db(transaction=True)


def send_report(api_client, **overrides):
    api_client.post("/reports", build_upload_body(**overrides))
    return ProblemReport.objects.get()


def get_admin_path(report):
    return f"/admin/reports/problemreport/{report.pk}/change/"


@pytest.mark.parametrize(
    ("description", "expected_status"),
    [("x" * 9 + " ", 400), ("x" * 10, 201), ("🔌" * 2000, 201), ("x" * 2001, 400)],
    ids=["9 after trimming", "10", "2000", "2001"],
)
def test_description_has_10_to_2000_characters(account_client, description, expected_status):
    response = account_client.post("/reports", build_upload_body(description=description))

    assert response.status_code == expected_status


def test_processing_records_the_log_checksum(account_client):
    assert send_report(account_client).log_sha256 == hashlib.sha256(LOG_BYTES).hexdigest()


def test_support_is_mailed_a_link_to_the_report(account_client, mailoutbox):
    report = send_report(account_client)

    [message] = mailoutbox
    assert message.to == ["support@voltspan.test"]
    assert f"http://testserver{get_admin_path(report)}" in message.body


def test_support_mail_omits_personal_data(account, account_client, mailoutbox):
    report = send_report(account_client, contactBack=True)

    for value in [account.email, report.description, report.car_vin, str(report.lat)]:
        assert value not in mailoutbox[0].body


def test_redelivered_task_sends_no_second_mail(account_client, mailoutbox):
    process_report(send_report(account_client).pk)

    assert len(mailoutbox) == 1


def test_processing_is_retried_after_an_smtp_failure(account_client):
    with patch("reports.tasks.send_mail", side_effect=[SMTPServerDisconnected, 1]) as send_mail:
        send_report(account_client)

    assert send_mail.call_count == 2


def test_client_retry_after_a_broker_outage_notifies_support(account_client, mailoutbox):
    account_client.raise_request_exception = False
    body = build_upload_body()
    with patch.object(process_report, "delay", side_effect=OperationalError):
        assert account_client.post("/reports", body).status_code == 500

    account_client.post("/reports", body)

    assert len(mailoutbox) == 1


@pytest.mark.parametrize("contact_back", [True, False])
def test_admin_shows_the_email_only_when_a_reply_is_requested(
    account, account_client, support_client, contact_back
):
    report = send_report(account_client, contactBack=contact_back)

    assert (account.email in support_client.get(get_admin_path(report)).text) is contact_back


def test_admin_shows_the_description_as_text(account_client, support_client):
    report = send_report(account_client, description="<b>Stopped</b> at 43%")

    assert "&lt;b&gt;Stopped&lt;/b&gt;" in support_client.get(get_admin_path(report)).text


@pytest.mark.parametrize(("contact_back", "expected_count"), [(True, 1), (False, 0)])
def test_admin_search_finds_an_email_only_when_a_reply_is_requested(
    account_client, support_client, contact_back, expected_count
):
    send_report(account_client, contactBack=contact_back)

    response = support_client.get("/admin/reports/problemreport/", {"q": "Driver@example.com "})

    assert response.context["cl"].result_count == expected_count
