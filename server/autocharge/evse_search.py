import math
from dataclasses import dataclass

from django.db.models import F, QuerySet
from django.db.models.functions import ACos, Cos, Least, Radians, Sin

from accounts.models import Account
from autocharge.charger_ids import normalize_charger_id
from autocharge.models import Evse

EARTH_RADIUS_METERS = 6_371_000
NEARBY_RADIUS_METERS = 300
MAX_ACCURACY_METERS = 5_000
MAX_CANDIDATE_COUNT = 100


@dataclass
class SearchResult:
    match: Evse | None
    candidates: list[Evse]


def search_evses(
    *, account: Account, charger_id: str | None, location: dict[str, float] | None
) -> SearchResult:
    """`match` is the only EVSE with `charger_id`, unless `location` is too far from it.

    Proximity alone never gives a match, even with a single candidate: the car may be plugged into
    a neighboring charger of another network.
    """
    evses = filter_enabled_evses(account).annotate(network_name=F("network__name"))
    normalized_id = normalize_charger_id(charger_id)
    identified_evses = evses.filter(charger_id=normalized_id) if normalized_id else evses.none()
    candidates = list(identified_evses[:MAX_CANDIDATE_COUNT])

    if len(candidates) == 1 and (not location or filter_nearby(identified_evses, location)):
        return SearchResult(match=candidates[0], candidates=[])
    if location:
        candidates = list(filter_nearby(evses, location)[:MAX_CANDIDATE_COUNT])
    return SearchResult(match=None, candidates=candidates)


def filter_enabled_evses(account: Account) -> QuerySet:
    return Evse.objects.filter(network__links__account=account, network__links__is_enabled=True)


def filter_nearby(evses: QuerySet, location: dict[str, float]) -> QuerySet:
    """Nearest first. The indexed latitude range limits the rows whose distance is computed."""
    radius_meters = NEARBY_RADIUS_METERS + min(location["accuracy_meters"], MAX_ACCURACY_METERS)
    radius_degrees = math.degrees(radius_meters / EARTH_RADIUS_METERS)
    # PostgreSQL raises an underflow error for subnormal values.
    lat, lon = round(location["lat"], 7), round(location["lon"], 7)
    # The spherical law of cosines.
    sine_term = math.sin(math.radians(lat)) * Sin(Radians("lat"))
    cosine_term = math.cos(math.radians(lat)) * Cos(Radians("lat")) * Cos(Radians(F("lon") - lon))
    return (
        evses.filter(lat__range=(lat - radius_degrees, lat + radius_degrees))
        .alias(distance_meters=EARTH_RADIUS_METERS * ACos(Least(sine_term + cosine_term, 1.0)))
        .filter(distance_meters__lte=radius_meters)
        .order_by("distance_meters", "label")
    )
