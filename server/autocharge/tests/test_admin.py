from django.contrib.auth.models import Permission

from accounts.models import Account
from autocharge.models import Network
from autocharge.tests.factories import build_network_fields, create_network

ADD_PATH = "/admin/autocharge/network/add/"
CHANGE_PATH = "/admin/autocharge/network/stub/change/"


def test_saving_a_network_queues_its_synchronization(
    admin_client, django_capture_on_commit_callbacks
):
    with django_capture_on_commit_callbacks() as callbacks:
        admin_client.post(ADD_PATH, build_network_fields())

    assert Network.objects.get().client_secret == "client-secret"
    assert len(callbacks) == 1


def test_endpoint_requires_https(admin_client):
    response = admin_client.post(ADD_PATH, build_network_fields(url="http://network.invalid"))

    assert "Enter an https:// URL." in response.text
    assert not Network.objects.exists()


def test_form_displays_no_secret(admin_client):
    create_network()

    page_text = admin_client.get(CHANGE_PATH).text

    assert "Stub Network" in page_text
    assert "-secret" not in page_text


def test_empty_secret_field_keeps_the_secret(admin_client):
    create_network()

    admin_client.post(CHANGE_PATH, build_network_fields(name="Renamed", client_secret=""))

    assert Network.objects.values_list("name", "client_secret").get() == (
        "Renamed",
        "client-secret",
    )


def test_view_permission_does_not_open_a_network(support_client):
    create_network()
    Account.objects.get().user_permissions.add(Permission.objects.get(codename="view_network"))

    assert support_client.get(CHANGE_PATH).status_code == 403
