"""The production settings with a fixed environment, for pytest and mypy."""

import os
import secrets

from tests.environment import TEST_ENVIRONMENT

os.environ.update(TEST_ENVIRONMENT)

from config.settings import *  # noqa: F403
from config.settings import DATABASES

# A random name lets several checkouts run their tests on one PostgreSQL server.
DATABASES["default"]["TEST"] = {"NAME": f"voltspan_test_{secrets.token_hex(4)}"}
PASSWORD_HASHERS = ["django.contrib.auth.hashers.MD5PasswordHasher"]
