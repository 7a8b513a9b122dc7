import pytest

from diagnostics.models import DiagnosticsUpload
from reports.models import ProblemReport


@pytest.fixture(params=[ProblemReport, DiagnosticsUpload])
def model(request):
    return request.param


@pytest.fixture
def path(model):
    return f"/{model._meta.app_label}"
