"""Copies a network's Locations into the Evse table, since OCPI has no look-up by id or position."""

import logging
from collections.abc import Iterator
from typing import Any

from django.utils import timezone
from rest_framework.exceptions import ValidationError

from autocharge.charger_ids import normalize_charger_id
from autocharge.errors import NetworkError
from autocharge.models import Evse, Network
from autocharge.ocpi.client import fetch_location_pages
from autocharge.ocpi.serializers import LocationSerializer

logger = logging.getLogger(__name__)

CCS2_STANDARD = "IEC_62196_T2_COMBO"
KEY_FIELDS = ["network", "location_id", "uid"]
VALUE_FIELDS = [field.name for field in Evse._meta.fields if field.name not in ["id", *KEY_FIELDS]]


def synchronize_locations(network: Network) -> None:
    """Deletes EVSEs that the network no longer lists, but only after reading every page."""
    started_at = timezone.now()
    stored_networks = Network.objects.filter(pk=network.pk)
    try:
        invalid_count = sum(store_page(network, page) for page in fetch_location_pages(network))
    except NetworkError as error:
        logger.warning("Synchronization of network %s failed: %s", network.pk, error)
        stored_networks.update(synchronization_result=f"Failed: {error}")
        return
    network.evses.filter(synchronized_at__lt=started_at).delete()
    result = f"Usable EVSEs: {network.evses.count()}. Invalid Locations: {invalid_count}."
    stored_networks.update(synchronized_at=started_at, synchronization_result=result)


def store_page(network: Network, page: list[Any]) -> int:
    """Returns the number of invalid Locations, which are skipped."""
    serializer = LocationSerializer()
    evses_by_key = {}
    invalid_count = 0
    for location in page:
        try:
            for evse in build_evses(network, serializer.run_validation(location)):
                evses_by_key[evse.location_id, evse.uid] = evse
        except ValidationError:
            invalid_count += 1
    Evse.objects.bulk_create(
        evses_by_key.values(),
        update_conflicts=True,
        unique_fields=KEY_FIELDS,
        update_fields=VALUE_FIELDS,
    )
    return invalid_count


def build_evses(network: Network, location: dict[str, Any]) -> Iterator[Evse]:
    if not location["publish"]:
        return
    for evse in location["evses"] or []:
        connectors = [entry for entry in evse["connectors"] if entry["standard"] == CCS2_STANDARD]
        if not is_usable(evse, len(connectors)):
            continue
        coordinates = evse["coordinates"] or location["coordinates"]
        yield Evse(
            network=network,
            location_id=location["id"],
            uid=evse["uid"],
            connector_id=connectors[0]["id"] if len(connectors) == 1 else "",
            charger_id=normalize_charger_id(evse["evse_id"]),
            label=evse["physical_reference"] or evse["evse_id"],
            site_name=location["name"] or location["address"],
            lat=coordinates["latitude"],
            lon=coordinates["longitude"],
            max_power_kw=max(get_power_kw(connector) for connector in connectors),
        )


def is_usable(evse: dict[str, Any], ccs_connector_count: int) -> bool:
    """Whether a driver can identify the EVSE, and a command can start it without a guess."""
    capabilities = evse["capabilities"] or []
    if ccs_connector_count > 1 and "START_SESSION_CONNECTOR_REQUIRED" in capabilities:
        return False
    return (
        ccs_connector_count > 0
        and "REMOTE_START_STOP_CAPABLE" in capabilities
        and evse["status"] not in ("PLANNED", "REMOVED")
        and bool(evse["physical_reference"] or evse["evse_id"])
    )


def get_power_kw(connector: dict[str, Any]) -> int:
    watts = connector["max_electric_power"] or connector["max_voltage"] * connector["max_amperage"]
    return round(watts / 1000)
