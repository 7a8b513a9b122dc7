from concurrent.futures import ThreadPoolExecutor
from contextlib import suppress
from unittest.mock import patch

import pytest
from django.core.files.base import ContentFile
from django.core.files.storage import FileSystemStorage, default_storage
from django.db import DatabaseError
from kombu.exceptions import OperationalError

from core.files import open_file_transaction
from core.tasks import delete_orphaned_file, delete_orphaned_files
from tests.clients import run_concurrently
from tests.factories import build_upload_body, list_stored_files

pytestmark = pytest.mark.django_db(transaction=True)

FILE_NAME = "log.cbor"


@pytest.mark.parametrize(
    "outage",
    [
        patch.object(delete_orphaned_file, "delay", side_effect=OperationalError),
        patch.object(FileSystemStorage, "delete", side_effect=OSError),
    ],
    ids=["broker", "storage"],
)
def test_logs_of_an_account_deleted_during_an_outage_are_deleted_later(
    account_client, storage_directory, outage
):
    account_client.post("/diagnostics", build_upload_body())
    with outage:
        assert account_client.delete("/account").status_code == 204
    assert len(list_stored_files(storage_directory)) == 1

    delete_orphaned_files()

    assert list_stored_files(storage_directory) == []


def test_file_of_a_rolled_back_transaction_is_deleted():
    with suppress(DatabaseError), open_file_transaction(FILE_NAME):
        default_storage.save(FILE_NAME, ContentFile(b"log"))
        raise DatabaseError

    delete_orphaned_files()

    assert not default_storage.exists(FILE_NAME)


def test_deletion_during_a_transaction_that_commits_keeps_the_file():
    with ThreadPoolExecutor() as executor, open_file_transaction(FILE_NAME):
        default_storage.save(FILE_NAME, ContentFile(b"log"))
        deletion = executor.submit(run_concurrently, [delete_orphaned_files])
        with pytest.raises(TimeoutError):
            deletion.result(timeout=0.5)

    deletion.result()
    assert default_storage.exists(FILE_NAME)
