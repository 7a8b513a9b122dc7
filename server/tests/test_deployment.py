import os
import runpy
import secrets
import subprocess
import sys

import pytest
from channels_redis.core import RedisChannelLayer
from django.conf import settings
from django.core.management import call_command

from tests.environment import TEST_ENVIRONMENT

PRODUCTION_ENVIRONMENT = {
    **os.environ,
    **TEST_ENVIRONMENT,
    "DJANGO_SETTINGS_MODULE": "config.settings",
    "DJANGO_DEBUG": None,
    "SECRET_KEY": secrets.token_urlsafe(50),
    "REDIS_URL": "redis://redis.invalid",
}


def run_deployment_check(**overrides):
    """Runs `check --deploy`, which opens no connection. A value of None unsets the variable."""
    environment = {**PRODUCTION_ENVIRONMENT, **overrides}
    return subprocess.run(
        [sys.executable, "manage.py", "check", "--deploy", "--fail-level", "WARNING"],
        cwd=settings.BASE_DIR,
        env={name: value for name, value in environment.items() if value is not None},
        capture_output=True,
        text=True,
    )


def test_default_settings_pass_the_deployment_check():
    result = run_deployment_check()

    assert result.returncode == 0, result.stderr


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("SECRET_KEY", None),
        ("REDIS_URL", None),
        ("REDIS_URL", ""),
        ("ADAPTER_ROOT_PUBLIC_KEYS", ""),
        ("ADAPTER_ROOT_PUBLIC_KEYS", "abcd"),
        ("NETWORK_SECRET_KEYS", "abcd"),
    ],
)
def test_production_refuses_to_start_and_names_the_invalid_variable(name, value):
    result = run_deployment_check(**{name: value})

    assert result.returncode != 0
    assert name in result.stderr.splitlines()[-1]


def test_redis_socket_timeout_exceeds_the_blocking_read_of_an_idle_websocket(monkeypatch):
    monkeypatch.setenv("REDIS_URL", "redis://redis.invalid")

    redis_settings = runpy.run_path(settings.BASE_DIR / "config/settings.py")

    [host] = redis_settings["CHANNEL_LAYERS"]["default"]["CONFIG"]["hosts"]
    assert host["socket_timeout"] > RedisChannelLayer.brpop_timeout


def test_no_migration_is_missing(db, capsys):
    call_command("makemigrations", dry_run=True, interactive=False)

    assert capsys.readouterr().out == "No changes detected\n"
