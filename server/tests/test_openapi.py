import hypothesis
import pytest
import schemathesis
from django.conf import settings
from django.core.management import call_command
from django.core.wsgi import get_wsgi_application
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from accounts.services import get_or_create_account, issue_device_token
from core.models import RateLimitCounter

SCHEMA_PATH = settings.BASE_DIR / "openapi.yaml"
CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]

schema = schemathesis.openapi.from_path(SCHEMA_PATH)


def test_openapi_file_is_current(capsys):
    call_command("spectacular", validate=True, fail_on_warn=True)

    assert capsys.readouterr().out == SCHEMA_PATH.read_text(), "Run `npm run generate:api`"


@pytest.mark.django_db(transaction=True)
@schema.parametrize()
@hypothesis.settings(
    max_examples=50,
    derandomize=True,
    deadline=None,
    suppress_health_check=list(hypothesis.HealthCheck),
)
def test_generated_request_gets_a_documented_response(case):
    # An earlier example may have signed out, deleted the account or reached a rate limit.
    token = issue_device_token(account=get_or_create_account(email="driver@example.com"))
    RateLimitCounter.objects.all().delete()

    response = case.call(app=get_wsgi_application(), headers={"Authorization": f"Bearer {token}"})

    case.validate_response(response, checks=CHECKS)
