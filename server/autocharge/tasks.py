from uuid import UUID

from celery import shared_task

from autocharge.locations import synchronize_locations
from autocharge.models import Network
from autocharge.start_commands import send_command_once


@shared_task
def process_start_request(start_request_id: UUID) -> None:
    send_command_once(start_request_id)


@shared_task
def synchronize_all_networks() -> None:
    for network_id in Network.objects.values_list("pk", flat=True):
        synchronize_network.delay(network_id)


@shared_task
def synchronize_network(network_id: str) -> None:
    if network := Network.objects.filter(pk=network_id).first():
        synchronize_locations(network)
