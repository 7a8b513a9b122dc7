from typing import Any

from cryptography.fernet import Fernet, MultiFernet
from django.conf import settings
from django.db import models


class EncryptedTextField(models.TextField):
    """Text that the database holds only as a Fernet token. It cannot be filtered by value."""

    def get_prep_value(self, value: str) -> str:
        return create_cipher().encrypt(value.encode()).decode()

    def from_db_value(self, value: str, expression: Any, connection: Any) -> str:
        return create_cipher().decrypt(value).decode()


def create_cipher() -> MultiFernet:
    return MultiFernet(Fernet(key) for key in settings.NETWORK_SECRET_KEYS)
