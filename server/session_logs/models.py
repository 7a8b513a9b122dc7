from django.conf import settings
from django.db import models

from adapters.models import SERIAL_LENGTH


class SessionUpload(models.Model):
    """One session's log and summary. NULL or empty text is a value that the adapter lacked."""

    account = models.ForeignKey(settings.AUTH_USER_MODEL, models.CASCADE, related_name="+")
    client_id = models.UUIDField("client ID")
    received_at = models.DateTimeField(auto_now_add=True)
    log = models.FileField(max_length=200)
    log_size_bytes = models.PositiveIntegerField()

    serial = models.CharField(max_length=SERIAL_LENGTH, db_index=True)
    session_number = models.PositiveBigIntegerField()
    firmware_version = models.CharField(blank=True)
    started_at = models.DateTimeField(null=True)
    ended_at = models.DateTimeField(null=True)
    charger_id = models.CharField("charger ID", blank=True)
    car_vin = models.CharField("car VIN", blank=True)
    lat = models.FloatField("latitude", null=True)
    lon = models.FloatField("longitude", null=True)
    start_soc = models.PositiveSmallIntegerField("start SoC (%)", null=True)
    end_soc = models.PositiveSmallIntegerField("end SoC (%)", null=True)
    energy_kwh = models.FloatField("energy (kWh)", null=True)
    peak_power_kw = models.FloatField("peak power (kW)", null=True)
    car_max_v = models.FloatField("car maximum (V)", null=True)
    car_max_a = models.FloatField("car maximum (A)", null=True)
    charger_max_v = models.FloatField("charger maximum (V)", null=True)
    charger_max_a = models.FloatField("charger maximum (A)", null=True)
    charger_max_kw = models.FloatField("charger maximum (kW)", null=True)
    end_reason = models.CharField(blank=True)
    fault_code = models.CharField(blank=True)

    class Meta:
        abstract = True
        constraints = [
            models.UniqueConstraint(
                name="%(class)s_unique_client_id", fields=["account", "client_id"]
            ),
        ]

    def __str__(self) -> str:
        return f"{self.serial}, session {self.session_number}"
