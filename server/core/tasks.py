from celery import shared_task
from django.apps import apps
from django.core.files.storage import default_storage
from django.utils import timezone

from core.models import ExpiringModel


@shared_task
def delete_expired_rows() -> None:
    for model in apps.get_models():
        if issubclass(model, ExpiringModel):
            model._default_manager.filter(expires_at__lte=timezone.now()).delete()


# Each storage backend raises its own exception types.
@shared_task(autoretry_for=(Exception,), retry_backoff=10, max_retries=20, acks_late=True)
def delete_stored_file(name: str) -> None:
    default_storage.delete(name)
