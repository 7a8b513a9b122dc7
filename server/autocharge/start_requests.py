from datetime import timedelta

from django.db import transaction
from django.utils import timezone

from accounts.models import Account
from accounts.services import lock_account
from adapters.services import require_linked_adapter
from autocharge.errors import AlreadyStartedError, LinkDisabledError
from autocharge.evse_search import filter_enabled_evses
from autocharge.models import StartRequest
from autocharge.tasks import process_start_request

SEND_TIMEOUT = timedelta(seconds=30)
RETENTION_PERIOD = timedelta(days=1)


@transaction.atomic
def request_start(
    *, account: Account, serial: str, session_number: int, evse_id: int
) -> StartRequest:
    """Queues the command of this plug-in. A repeated call returns the first call's request."""
    lock_account(account)
    require_linked_adapter(account=account, serial=serial)
    evse = filter_enabled_evses(account).filter(pk=evse_id).first()
    if evse is None:
        raise LinkDisabledError
    start_request, _ = StartRequest.objects.get_or_create(
        serial=serial,
        session_number=session_number,
        defaults={
            "account": account,
            "network_id": evse.network_id,
            "evse": evse,
            "evse_label": evse.label,
            "deadline": timezone.now() + SEND_TIMEOUT,
            "expires_at": timezone.now() + RETENTION_PERIOD,
        },
    )
    if start_request.account_id != account.pk:
        raise AlreadyStartedError
    # Also on a repeated call: the first may have stored the request and then lost the broker.
    if not start_request.is_claimed:
        transaction.on_commit(lambda: process_start_request.delay(start_request.pk))
    return start_request
