from django.db import models
from django.utils import timezone


class ExpiringModel(models.Model):
    """A row that `core.tasks.delete_expired_rows` deletes after `expires_at`."""

    expires_at = models.DateTimeField(db_index=True)

    class Meta:
        abstract = True

    @property
    def is_expired(self) -> bool:
        return self.expires_at <= timezone.now()


class RateLimitCounter(ExpiringModel):
    key = models.CharField(primary_key=True, max_length=64)
    request_count = models.PositiveIntegerField(default=0)

    def __str__(self) -> str:
        return self.key


class OrphanedFile(models.Model):
    """A stored file that no row refers to. This row remains until the file is deleted."""

    name = models.CharField(primary_key=True)

    def __str__(self) -> str:
        return self.name
