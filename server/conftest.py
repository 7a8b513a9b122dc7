import pytest
from django.contrib.auth.models import Group
from django.test import Client
from rest_framework.test import APIClient

from accounts.models import Account
from tests.clients import create_signed_in_client


@pytest.fixture(autouse=True)
def storage_directory(settings, tmp_path):
    settings.MEDIA_ROOT = tmp_path / "storage"
    return settings.MEDIA_ROOT


@pytest.fixture
def account(db):
    return Account.objects.create_user("driver@example.com")


@pytest.fixture
def other_account(db):
    return Account.objects.create_user("other@example.com")


@pytest.fixture
def anonymous_client(db):
    return APIClient()


@pytest.fixture
def account_client(account):
    return create_signed_in_client(account)


@pytest.fixture
def other_account_client(other_account):
    return create_signed_in_client(other_account)


@pytest.fixture
def support_client(db):
    engineer = Account.objects.create_user("engineer@example.com", is_staff=True)
    engineer.groups.add(Group.objects.get(name="Support"))
    client = Client()
    client.force_login(engineer)
    return client


@pytest.fixture
def set_rate_limit(settings):
    def set_limit(scope, max_request_count):
        _, window = settings.RATE_LIMITS[scope]
        settings.RATE_LIMITS = {**settings.RATE_LIMITS, scope: (max_request_count, window)}

    return set_limit
