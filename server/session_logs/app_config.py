from typing import Any

from django.apps import AppConfig
from django.db.models.signals import post_delete, post_migrate

SUPPORT_GROUP_NAME = "Support"


class SessionUploadConfig(AppConfig):
    """Deletes log files with their rows, and lets the Support group view the app's models."""

    def ready(self) -> None:
        from core.files import delete_files_on_commit

        for model in self.get_models():
            post_delete.connect(delete_files_on_commit, sender=model)
        post_migrate.connect(grant_support_access, sender=self)


# Not a data migration, because Django creates permissions only after the last migration.
def grant_support_access(sender: AppConfig, **kwargs: Any) -> None:
    from django.contrib.auth.models import Group, Permission

    group, _ = Group.objects.get_or_create(name=SUPPORT_GROUP_NAME)
    permissions = Permission.objects.filter(
        content_type__app_label=sender.label, codename__startswith="view_"
    )
    group.permissions.add(*permissions)
