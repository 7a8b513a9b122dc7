from datetime import timedelta

from django.contrib.sessions.models import Session
from django.utils import timezone

from core.models import RateLimitCounter
from core.tasks import delete_expired_rows


def test_periodic_task_deletes_only_expired_rows(db):
    RateLimitCounter.objects.create(key="expired", expires_at=timezone.now())
    RateLimitCounter.objects.create(key="active", expires_at=timezone.now() + timedelta(hours=1))

    delete_expired_rows()

    assert RateLimitCounter.objects.get().key == "active"


def test_periodic_task_deletes_expired_admin_sessions(db):
    Session.objects.create(session_key="expired", expire_date=timezone.now() - timedelta(days=1))

    delete_expired_rows()

    assert not Session.objects.exists()
