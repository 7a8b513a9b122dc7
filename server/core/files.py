from functools import partial
from typing import Any

from django.db import models, transaction
from django.db.models.fields.files import FieldFile
from django.http import HttpResponse
from django.utils.http import content_disposition_header

from core.tasks import delete_stored_file


def delete_files_on_commit(instance: models.Model, **kwargs: Any) -> None:
    """A `post_delete` receiver. Django itself leaves a deleted row's files in storage."""
    for field in instance._meta.fields:
        if isinstance(field, models.FileField):
            file_name = getattr(instance, field.name).name
            transaction.on_commit(partial(delete_stored_file.delay, file_name))


def build_download_response(stored_file: FieldFile, filename: str) -> HttpResponse:
    # Not FileResponse: under ASGI it buffers the whole file too, and warns on each request.
    with stored_file.open("rb"):
        response = HttpResponse(stored_file.read(), content_type="application/octet-stream")
    response["Content-Disposition"] = str(content_disposition_header(True, filename))
    response["Cache-Control"] = "private, no-store"
    return response
