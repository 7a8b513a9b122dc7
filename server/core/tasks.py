from celery import shared_task
from django.apps import apps
from django.core.files.storage import default_storage
from django.core.management import call_command
from django.db import transaction
from django.utils import timezone

from core.models import ExpiringModel, OrphanedFile


@shared_task
def delete_expired_rows() -> None:
    for model in apps.get_models():
        if issubclass(model, ExpiringModel):
            model._default_manager.filter(expires_at__lte=timezone.now()).delete()
    call_command("clearsessions")


@shared_task
def delete_orphaned_files() -> None:
    """Periodic, for files that a rollback or an outage of the broker or storage left behind."""
    for name in OrphanedFile.objects.values_list("name", flat=True):
        delete_orphaned_file.delay(name)


@shared_task
@transaction.atomic
def delete_orphaned_file(name: str) -> None:
    # Blocks while an `open_file_transaction` for `name` runs, and deletes no row if it commits.
    deleted_count, _ = OrphanedFile.objects.filter(name=name).delete()
    if deleted_count:
        default_storage.delete(name)
