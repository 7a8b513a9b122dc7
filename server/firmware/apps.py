from django.apps import AppConfig
from django.db.models.signals import post_delete


class FirmwareConfig(AppConfig):
    name = "firmware"

    def ready(self) -> None:
        from core.files import delete_files_on_commit

        post_delete.connect(delete_files_on_commit, sender=self.get_model("FirmwareRelease"))
