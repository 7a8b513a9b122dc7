from uuid import uuid4

from autocharge.models import Evse, Network
from tests.factories import SERIAL

CHARGER_ID = "DE*ABC*E1042*1"
SITE_LOCATION = {"lat": 52.0712, "lon": 12.7461}
COMMAND_PATH = "/commands/START_SESSION"

DRIVER_TOKEN = {
    "country_code": "DE",
    "party_id": "ABC",
    "uid": "driver-1",
    "type": "APP_USER",
    "contract_id": "DE-ABC-C00000001",
    "issuer": "Stub Network",
    "valid": True,
    "whitelist": "NEVER",
    "last_updated": "2027-01-01T00:00:00Z",
}


def build_network_fields(url="https://network.invalid", **overrides):
    return {
        "id": "stub",
        "name": "Stub Network",
        "authorization_url": f"{url}/authorize",
        "token_url": f"{url}/token",
        "client_id": "voltspan",
        "client_secret": "client-secret",
        "scope": "charging",
        "driver_token_url": f"{url}/driver-token",
        "locations_url": f"{url}/locations",
        "commands_url": f"{url}/commands",
        "outgoing_token": "outgoing-secret",
        "incoming_token": "incoming-secret",
        **overrides,
    }


def create_network(**overrides):
    return Network.objects.create(**build_network_fields(**overrides))


def create_network_link(account, network, **overrides):
    return account.network_links.create(
        network=network, access_token="access-1", refresh_token="refresh-1", **overrides
    )


def build_evse(network, **overrides):
    fields = {
        "location_id": "LOC1",
        "uid": str(uuid4()),
        "connector_id": "1",
        "charger_id": CHARGER_ID,
        "label": "A1",
        "site_name": "A9 Fläming East",
        "max_power_kw": 300,
        **SITE_LOCATION,
        **overrides,
    }
    return Evse(network=network, **fields)


def create_evse(network, **overrides):
    evse = build_evse(network, **overrides)
    evse.save()
    return evse


def post_start(api_client, evse, **overrides):
    body = {"serial": SERIAL, "sessionNumber": 42, "evseId": evse.pk, **overrides}
    return api_client.post("/autocharge/starts", body)


def post_search(api_client, **overrides):
    body = {"serial": SERIAL, "sessionNumber": 42, "chargerId": None, "location": None, **overrides}
    return api_client.post("/autocharge/evse-search", body)
