from typing import Any, TypeVar
from uuid import UUID

from django.core.files.base import ContentFile
from django.db import transaction

from accounts.models import Account
from accounts.services import lock_account
from session_logs.models import SessionUpload

Upload = TypeVar("Upload", bound=SessionUpload)


@transaction.atomic
def store_upload(
    model: type[Upload], *, account: Account, client_id: UUID, log_bytes: bytes, **fields: Any
) -> tuple[Upload, bool]:
    """Returns `(upload, is_created)`. A repeated `client_id` returns the first upload unchanged."""
    lock_account(account)
    upload, is_created = model._default_manager.get_or_create(
        account=account, client_id=client_id, defaults={**fields, "log_size_bytes": len(log_bytes)}
    )
    # The file follows the row: a storage error rolls the row back, and a failed insert writes none.
    if is_created:
        upload.log.save(f"{client_id}.cbor", ContentFile(log_bytes))
    return upload, is_created
