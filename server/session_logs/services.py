from typing import Any, TypeVar
from uuid import UUID, uuid4

from django.core.files.base import ContentFile
from django.core.files.storage import default_storage

from accounts.models import Account
from accounts.services import lock_account
from core.files import open_file_transaction
from session_logs.models import SessionUpload

Upload = TypeVar("Upload", bound=SessionUpload)


def store_upload(
    model: type[Upload], *, account: Account, client_id: UUID, log_bytes: bytes, **fields: Any
) -> tuple[Upload, bool]:
    """Returns `(upload, is_created)`. A repeated `client_id` returns the first upload unchanged."""
    log_name = f"{model._meta.app_label}/{account.pk}/{uuid4()}.cbor"
    with open_file_transaction(log_name):
        lock_account(account)
        upload, is_created = model._default_manager.get_or_create(
            account=account,
            client_id=client_id,
            defaults={**fields, "log": log_name, "log_size_bytes": len(log_bytes)},
        )
        if is_created:
            default_storage.save(log_name, ContentFile(log_bytes))
    return upload, is_created
