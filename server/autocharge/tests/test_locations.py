import pytest

from autocharge.models import Evse, Network
from autocharge.tasks import process_start_request, synchronize_all_networks, synchronize_network
from autocharge.tests.factories import CHARGER_ID
from autocharge.tests.stub_network import StubResponse, build_ocpi_response, run_stub_network
from config import celery_app

pytestmark = pytest.mark.usefixtures("network")

CONNECTOR = {"id": "1", "standard": "IEC_62196_T2_COMBO", "max_voltage": 920, "max_amperage": 250}


def build_location(label="A1", **evse_overrides):
    evse = {
        "uid": label,
        "evse_id": "DEABCE1042*1",
        "physical_reference": label,
        "status": "AVAILABLE",
        "capabilities": ["REMOTE_START_STOP_CAPABLE", "START_SESSION_CONNECTOR_REQUIRED"],
        "connectors": [CONNECTOR],
        **evse_overrides,
    }
    return {
        "id": "LOC1",
        "publish": True,
        "address": "Autobahn 9",
        "coordinates": {"latitude": "52.07120", "longitude": "12.74610"},
        "evses": [evse],
    }


def build_page(locations, next_url=None):
    headers = {"Link": f'<{next_url}>; rel="next"'} if next_url else {}
    return build_ocpi_response(locations, headers=headers)


@pytest.fixture
def synchronize_page(stub_network):
    def synchronize_locations(locations, next_url=None):
        stub_network.responses["/locations"] = build_page(locations, next_url)
        synchronize_all_networks()
        return Network.objects.get().synchronization_result

    return synchronize_locations


def list_labels():
    return list(Evse.objects.order_by("label").values_list("label", flat=True))


def test_evse_is_stored_with_its_normalized_id(synchronize_page):
    synchronize_page([build_location()])

    fields = Evse.objects.values_list("charger_id", "site_name", "lat", "lon", "max_power_kw").get()
    assert fields == (CHARGER_ID, "Autobahn 9", 52.0712, 12.7461, 230)


def test_every_page_is_read(synchronize_page, stub_network):
    stub_network.responses["/page-2"] = build_page([build_location("A2")])

    synchronize_page([build_location("A1")], f"{stub_network.url}/page-2")

    assert list_labels() == ["A1", "A2"]


def test_link_to_another_host_is_not_followed(synchronize_page):
    with run_stub_network() as other_server:
        result = synchronize_page([], f"{other_server.url}/locations")

    assert other_server.requests == []
    assert "another origin" in result


def test_link_cycle_ends_the_synchronization(synchronize_page):
    assert "repeats a page" in synchronize_page([], "/locations")


def test_invalid_link_is_reported(synchronize_page):
    assert "invalid URL" in synchronize_page([], "http://network.invalid:port")


def test_updated_evse_keeps_its_primary_key(synchronize_page):
    synchronize_page([build_location()])
    primary_key = Evse.objects.get().pk

    synchronize_page([build_location(), build_location(physical_reference="Left")])

    assert Evse.objects.values_list("pk", "label").get() == (primary_key, "Left")


def test_empty_list_removes_the_evses(synchronize_page, evse):
    assert synchronize_page([]) == "Usable EVSEs: 0. Invalid Locations: 0."


def test_failed_page_removes_nothing(synchronize_page, stub_network, evse):
    stub_network.responses["/page-2"] = StubResponse(status=503)

    assert synchronize_page([], "/page-2") == "Failed: HTTP status 503."
    assert list_labels() == ["A1"]


def test_invalid_locations_are_skipped_and_counted(synchronize_page):
    invalid_coordinates = {"latitude": "NaN", "longitude": "0"}
    locations = [None, {}, build_location("A2", coordinates=invalid_coordinates), build_location()]

    assert synchronize_page(locations) == "Usable EVSEs: 1. Invalid Locations: 3."


@pytest.mark.parametrize(
    "location",
    [
        pytest.param({**build_location(), "publish": False}, id="unpublished"),
        pytest.param({**build_location(), "evses": None}, id="no EVSEs"),
        pytest.param(build_location(status="REMOVED"), id="removed"),
        pytest.param(build_location(capabilities=None), id="no remote start"),
        pytest.param(
            build_location(connectors=[{**CONNECTOR, "standard": "CHADEMO"}]), id="no CCS"
        ),
        pytest.param(build_location(connectors=[CONNECTOR] * 2), id="ambiguous connector"),
        pytest.param(build_location(physical_reference="", evse_id=None), id="no label"),
    ],
)
def test_unusable_evse_is_not_stored(synchronize_page, location):
    assert synchronize_page([location]) == "Usable EVSEs: 0. Invalid Locations: 0."


@pytest.mark.parametrize(
    ("task", "expected_queue"),
    [(synchronize_network, "voltspan-locations"), (process_start_request, "voltspan")],
)
def test_synchronization_and_starts_use_separate_queues(task, expected_queue):
    assert celery_app.amqp.router.route({}, task.name)["queue"].name == expected_queue
