from unittest.mock import patch

from django.db import OperationalError, connection


def test_health_is_ok_with_a_database(anonymous_client):
    assert anonymous_client.get("/health").json() == {"status": "ok"}


def test_health_is_503_without_a_database(anonymous_client):
    with patch.object(connection, "cursor", side_effect=OperationalError):
        assert anonymous_client.get("/health").status_code == 503
