from collections.abc import Iterator
from contextlib import contextmanager
from typing import Any

from django.db import models, transaction
from django.db.models.fields.files import FieldFile
from django.http import HttpResponse
from django.utils.http import content_disposition_header

from core.models import OrphanedFile
from core.tasks import delete_orphaned_file


@contextmanager
def open_file_transaction(name: str) -> Iterator[None]:
    """A transaction that may store the file `name`, which is an orphan unless it commits."""
    orphaned_file = OrphanedFile.objects.create(name=name)
    with transaction.atomic(durable=True):
        orphaned_file.delete()
        yield


def delete_files_on_commit(instance: models.Model, **kwargs: Any) -> None:
    """A `post_delete` receiver. Django itself leaves a deleted row's files in storage."""
    for field in instance._meta.fields:
        if isinstance(field, models.FileField):
            schedule_file_deletion(getattr(instance, field.name).name)


def schedule_file_deletion(name: str) -> None:
    OrphanedFile.objects.create(name=name)
    # robust: after a broker failure, the periodic task finds the row.
    transaction.on_commit(lambda: delete_orphaned_file.delay(name), robust=True)


def build_download_response(stored_file: FieldFile, filename: str) -> HttpResponse:
    # Not FileResponse: under ASGI it buffers the whole file too, and warns on each request.
    with stored_file.open("rb"):
        response = HttpResponse(stored_file.read(), content_type="application/octet-stream")
    response["Content-Disposition"] = str(content_disposition_header(True, filename))
    response["Cache-Control"] = "private, no-store"
    return response
