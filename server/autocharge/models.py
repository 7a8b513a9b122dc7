import uuid

from django.conf import settings
from django.db import models
from django.utils import timezone

from adapters.models import SERIAL_LENGTH
from autocharge.fields import EncryptedTextField
from core.models import ExpiringModel

OCPI_ID_LENGTH = 36


class Network(models.Model):
    """One charge point operator, with the endpoints and credentials agreed with it."""

    id = models.SlugField(primary_key=True, help_text="Part of the redirect URI; cannot change.")
    name = models.CharField(max_length=60, help_text="Shown to drivers.")

    authorization_url = models.URLField()
    token_url = models.URLField()
    client_id = models.CharField(max_length=200)
    client_secret = EncryptedTextField()
    scope = models.CharField(max_length=200, blank=True)
    driver_token_url = models.URLField(help_text="Returns the OCPI Token of an access token.")

    locations_url = models.URLField()
    commands_url = models.URLField()
    outgoing_token = EncryptedTextField(help_text="The credentials token that this server sends.")
    incoming_token = EncryptedTextField(help_text="The credentials token that the network sends.")

    synchronized_at = models.DateTimeField(null=True, editable=False)
    synchronization_result = models.TextField(editable=False)

    def __str__(self) -> str:
        return self.name

    @property
    def redirect_uri(self) -> str:
        # One URI per network prevents authorization server mix-up (RFC 8252, section 8.10).
        return f"com.voltspan.app://autocharge/{self.pk}"


class LinkAuthorization(ExpiringModel):
    """An OAuth authorization request that the driver has not completed yet."""

    account = models.ForeignKey(settings.AUTH_USER_MODEL, models.CASCADE, related_name="+")
    network = models.ForeignKey(Network, models.CASCADE, related_name="+")
    state = models.CharField(max_length=64, unique=True)
    code_verifier = EncryptedTextField()

    def __str__(self) -> str:
        return f"Link authorization {self.pk}"


class NetworkLink(models.Model):
    account = models.ForeignKey(
        settings.AUTH_USER_MODEL, models.CASCADE, related_name="network_links"
    )
    network = models.ForeignKey(Network, models.CASCADE, related_name="links")
    is_enabled = models.BooleanField(default=True)
    needs_relinking = models.BooleanField(default=False)
    access_token = EncryptedTextField()
    refresh_token = EncryptedTextField(blank=True)
    linked_at = models.DateTimeField(default=timezone.now)

    class Meta:
        constraints = [
            models.UniqueConstraint(name="one_link_per_network", fields=["account", "network"]),
        ]

    def __str__(self) -> str:
        return f"Network link {self.pk}"


class Evse(models.Model):
    """A CCS outlet that its network can start remotely."""

    network = models.ForeignKey(Network, models.CASCADE, related_name="evses")
    location_id = models.CharField(max_length=OCPI_ID_LENGTH)
    uid = models.CharField(max_length=OCPI_ID_LENGTH)
    connector_id = models.CharField(max_length=OCPI_ID_LENGTH, blank=True)
    charger_id = models.TextField(blank=True, db_index=True, help_text="The normalized EVSE ID.")
    label = models.TextField(help_text="Printed on the charger.")
    site_name = models.TextField()
    lat = models.FloatField(db_index=True)
    lon = models.FloatField()
    max_power_kw = models.PositiveIntegerField()
    synchronized_at = models.DateTimeField(auto_now=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(name="unique_evse", fields=["network", "location_id", "uid"]),
        ]

    def __str__(self) -> str:
        return self.uid


class StartStatus(models.TextChoices):
    PENDING = "pending"
    FORWARDED = "forwarded"
    ACCEPTED = "accepted"
    OCCUPIED = "occupied"
    INOPERATIVE = "inoperative"
    REJECTED = "rejected"
    UNSUPPORTED = "unsupported"
    TIMED_OUT = "timedOut"
    NETWORK_ERROR = "networkError"
    RELINK_REQUIRED = "relinkRequired"
    LINK_DISABLED = "linkDisabled"


class StartRequest(ExpiringModel):
    """The only START_SESSION command of one plug-in: a `serial` and its `session_number`."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    account = models.ForeignKey(
        settings.AUTH_USER_MODEL, models.CASCADE, related_name="start_requests"
    )
    serial = models.CharField(max_length=SERIAL_LENGTH)
    session_number = models.PositiveBigIntegerField()
    network = models.ForeignKey(Network, models.CASCADE, related_name="+")
    # SET_NULL: this row prevents a second command even after its EVSE is removed.
    evse = models.ForeignKey(Evse, models.SET_NULL, null=True, related_name="+")
    evse_label = models.TextField()
    callback_id = models.UUIDField(default=uuid.uuid4, unique=True)
    is_claimed = models.BooleanField(default=False)
    has_result = models.BooleanField(default=False)
    reported_status = models.CharField(choices=StartStatus, default=StartStatus.PENDING)
    deadline = models.DateTimeField()

    class Meta:
        constraints = [
            models.UniqueConstraint(
                name="one_start_per_plug_in", fields=["serial", "session_number"]
            ),
        ]

    def __str__(self) -> str:
        return f"{self.serial}, session {self.session_number}"

    @property
    def remaining_seconds(self) -> float:
        return max(0, (self.deadline - timezone.now()).total_seconds())

    @property
    def status(self) -> str:
        is_open = self.reported_status in (StartStatus.PENDING, StartStatus.FORWARDED)
        if is_open and self.remaining_seconds == 0:
            return StartStatus.TIMED_OUT
        return self.reported_status

    @property
    def group_name(self) -> str:
        """The Channels group of the WebSockets that follow this request."""
        return f"start-request.{self.pk}"
