"""Each test runs against POST /reports and POST /diagnostics."""

from datetime import UTC, datetime
from unittest.mock import patch
from uuid import uuid4

import pytest
from django.core.files.storage import FileSystemStorage
from rest_framework.exceptions import AuthenticationFailed

from accounts.models import Account
from session_logs.serializers import MAX_LOG_BYTES
from session_logs.services import store_upload
from tests.clients import run_concurrently
from tests.factories import (
    LOG_BYTES,
    SERIAL,
    build_session,
    build_upload_body,
    encode_base64,
    list_stored_files,
)


def read_stored_logs(storage_directory):
    return [path.read_bytes() for path in list_stored_files(storage_directory)]


@pytest.mark.parametrize("log_bytes", [b"", LOG_BYTES, bytes(MAX_LOG_BYTES)], ids=len)
def test_log_is_stored_unchanged(account_client, path, storage_directory, log_bytes):
    response = account_client.post(path, build_upload_body(log=encode_base64(log_bytes)))

    assert response.status_code == 201
    assert read_stored_logs(storage_directory) == [log_bytes]


def test_session_summary_is_stored(account_client, path, model):
    account_client.post(path, build_upload_body())

    upload = model.objects.get()
    assert (upload.serial, upload.session_number, upload.firmware_version) == (SERIAL, 42, "1.4.0")
    assert (upload.lat, upload.energy_kwh, upload.car_max_v) == (52.52, 14.48, 450)
    assert upload.started_at == datetime(2026, 10, 25, 0, 50, tzinfo=UTC)


def test_unknown_session_values_may_be_null(account_client, path):
    session = {**dict.fromkeys(build_session()), "serial": SERIAL, "sessionNumber": 1}

    assert account_client.post(path, build_upload_body(session=session)).status_code == 201


def test_unknown_session_values_may_be_omitted(account_client, path):
    session = {"serial": SERIAL, "sessionNumber": 1}

    assert account_client.post(path, build_upload_body(session=session)).status_code == 201


def test_repeated_id_returns_the_first_upload(account_client, path, storage_directory):
    body = build_upload_body()
    first_response = account_client.post(path, body)

    response = account_client.post(path, {**body, "log": encode_base64(b"changed")})

    assert (response.status_code, response.json()) == (200, first_response.json())
    assert read_stored_logs(storage_directory) == [LOG_BYTES]


@pytest.mark.django_db(transaction=True)
def test_concurrent_retries_store_one_upload(account_client, path, storage_directory):
    body = build_upload_body()

    responses = run_concurrently([lambda: account_client.post(path, body)] * 6)

    assert sorted(response.status_code for response in responses) == [200] * 5 + [201]
    assert read_stored_logs(storage_directory) == [LOG_BYTES]


def test_id_is_scoped_to_the_account(account_client, other_account_client, path):
    body = build_upload_body()
    account_client.post(path, body)

    assert other_account_client.post(path, body).status_code == 201


@pytest.mark.parametrize(
    ("overrides", "expected_field"),
    [
        ({"id": "not-a-uuid"}, "id"),
        ({"log": "not base64!"}, "log"),
        ({"log": 7}, "log"),
        ({"log": encode_base64(bytes(MAX_LOG_BYTES + 1))}, "log"),
        ({"session": None}, "session"),
        ({"session": []}, "session"),
        ({"session": build_session(serial="short")}, "session.serial"),
        ({"session": build_session(lat=91)}, "session.lat"),
        ({"session": build_session(energyKwh="Infinity")}, "session.energyKwh"),
        ({"session": build_session(endedAt="9999-12-31T23:59:59-10:00")}, "session.endedAt"),
        ({"session": build_session(startSoc=101)}, "session.startSoc"),
        ({"session": build_session(carVin="nul\0")}, "session.carVin"),
        ({"session": build_session(startedAt=1792889400000)}, "session.startedAt"),
    ],
)
def test_invalid_field_stores_nothing(account_client, path, model, overrides, expected_field):
    response = account_client.post(path, build_upload_body(**overrides))

    assert [error["field"] for error in response.json()["fieldErrors"]] == [expected_field]
    assert not model.objects.exists()


def test_upload_requires_sign_in(anonymous_client, path):
    assert anonymous_client.post(path, build_upload_body()).status_code == 401


@pytest.fixture
def exhausted_rate_limit(account_client, path, set_rate_limit):
    set_rate_limit("report", 1)
    set_rate_limit("diagnostics", 1)
    account_client.post(path, build_upload_body())


def test_uploads_are_rate_limited(account_client, path, exhausted_rate_limit):
    assert account_client.post(path, build_upload_body()).status_code == 429


def test_rate_limit_is_per_account(other_account_client, path, exhausted_rate_limit):
    assert other_account_client.post(path, build_upload_body()).status_code == 201


def test_storage_failure_leaves_no_row(account_client, path, model):
    account_client.raise_request_exception = False

    with patch.object(FileSystemStorage, "save", side_effect=OSError):
        response = account_client.post(path, build_upload_body())

    assert response.json()["code"] == "serverError"
    assert not model.objects.exists()


def test_upload_is_refused_when_the_account_was_just_deleted(account, model):
    Account.objects.all().delete()

    with pytest.raises(AuthenticationFailed):
        store_upload(model, account=account, client_id=uuid4(), log_bytes=LOG_BYTES)
