import pytest

from autocharge.charger_ids import normalize_charger_id
from autocharge.models import NetworkLink
from autocharge.tests.factories import (
    CHARGER_ID,
    SITE_LOCATION,
    create_evse,
    create_network,
    create_network_link,
    post_search,
)

pytestmark = pytest.mark.usefixtures("network_link", "evse")

AT_SITE = {**SITE_LOCATION, "accuracyMeters": 10}
ONE_KM_EAST = {**AT_SITE, "lon": 12.7607}


def search_labels(api_client, **fields):
    """Returns the label of the match, and the labels of the candidates."""
    result = post_search(api_client, **fields).json()
    candidate_labels = [evse["label"] for evse in result["candidates"]]
    return result["match"] and result["match"]["label"], candidate_labels


@pytest.mark.parametrize(
    ("text", "expected_id"),
    [
        (" de*abc*e1042*1 ", CHARGER_ID),
        ("DEABCE1042*1", CHARGER_ID),
        ("DE*ABC*E104*21", "DE*ABC*E104*21"),
        ("+49*89*6360", "49*89*6360"),
        *[(text, "") for text in [None, "", "00", "ZZ00000", "1230", "DC44271F0001"]],
    ],
)
def test_charger_id_is_normalized(text, expected_id):
    assert normalize_charger_id(text) == expected_id


@pytest.mark.parametrize("location", [None, AT_SITE, {**ONE_KM_EAST, "accuracyMeters": 900}])
def test_unique_id_matches_unless_the_location_disagrees(account_client, location):
    assert search_labels(account_client, chargerId=CHARGER_ID, location=location) == ("A1", [])


def test_distant_id_gives_only_the_nearby_candidates(account_client, network):
    create_evse(network, charger_id="", label="B1", lon=ONE_KM_EAST["lon"])

    labels = search_labels(account_client, chargerId=CHARGER_ID, location=ONE_KM_EAST)

    assert labels == (None, ["B1"])


def test_placeholder_id_with_two_evses_has_no_match(account_client, network):
    create_evse(network, charger_id="", label="A0", lat=52.0715)

    assert search_labels(account_client, chargerId="00", location=AT_SITE) == (None, ["A1", "A0"])


def test_only_nearby_evse_is_not_a_match(account_client):
    assert search_labels(account_client, location=AT_SITE) == (None, ["A1"])


def test_placeholder_id_does_not_match_an_evse_without_an_id(account_client, network):
    create_evse(network, charger_id="")

    assert search_labels(account_client, chargerId="00") == (None, [])


def test_id_listed_by_two_networks_has_no_match(account, account_client):
    second_network = create_network(id="second")
    create_network_link(account, second_network)
    create_evse(second_network)

    assert search_labels(account_client, chargerId=CHARGER_ID) == (None, ["A1", "A1"])


def test_disabled_link_hides_its_evses(account_client, other_account, network):
    NetworkLink.objects.update(is_enabled=False)
    create_network_link(other_account, network)

    assert search_labels(account_client, chargerId=CHARGER_ID, location=AT_SITE) == (None, [])


@pytest.mark.parametrize(("lat", "lon"), [(90, 180), (-90, -180), (5e-324, 5e-324)])
def test_extreme_location_finds_its_evse(account_client, network, lat, lon):
    create_evse(network, label="X1", lat=round(lat), lon=round(lon))

    labels = search_labels(account_client, location={**AT_SITE, "lat": lat, "lon": lon})

    assert labels == (None, ["X1"])


def test_search_needs_a_linked_adapter(other_account_client):
    assert post_search(other_account_client).json()["code"] == "adapterNotLinked"


def test_search_query_count_is_constant(account_client, network, django_assert_max_num_queries):
    for index in range(30):
        create_evse(network, charger_id="", label=f"B{index}")
    post_search(account_client)

    with django_assert_max_num_queries(8):
        post_search(account_client, location=AT_SITE)
