from functools import partial
from typing import Any

from django.db import transaction

from accounts.models import Account
from reports.models import ProblemReport
from reports.tasks import process_report
from session_logs.services import store_upload


def submit_report(*, account: Account, **fields: Any) -> tuple[ProblemReport, bool]:
    report, is_created = store_upload(ProblemReport, account=account, **fields)
    # Also on a retry: the first request may have stored the report and then lost the broker.
    if report.processed_at is None:
        transaction.on_commit(partial(process_report.delay, report.pk))
    return report, is_created
