from typing import Any

from django.contrib import admin
from django.db import models, transaction
from django.http import HttpRequest

from autocharge.forms import EndpointField, NetworkForm
from autocharge.models import Network
from autocharge.tasks import synchronize_network

OAUTH_FIELDS = ("authorization_url", "token_url", "client_id", "client_secret", "scope")
OCPI_FIELDS = ("locations_url", "commands_url", "outgoing_token", "incoming_token")


@admin.register(Network)
class NetworkAdmin(admin.ModelAdmin):
    form = NetworkForm
    formfield_overrides = {models.URLField: {"form_class": EndpointField}}
    list_display = ["name", "redirect_uri", "synchronized_at", "synchronization_result"]
    fieldsets = [
        (None, {"fields": ["id", "name"]}),
        ("OAuth 2", {"fields": [*OAUTH_FIELDS, "driver_token_url"]}),
        ("OCPI 2.2.1", {"fields": OCPI_FIELDS}),
    ]

    def get_readonly_fields(self, request: HttpRequest, obj: Network | None = None) -> list[str]:
        return ["id"] if obj else []

    def has_view_permission(self, request: HttpRequest, obj: Network | None = None) -> bool:
        # The read-only page bypasses NetworkForm and would display the secrets.
        return self.has_change_permission(request, obj)

    def save_model(self, request: HttpRequest, obj: Network, form: Any, change: bool) -> None:
        super().save_model(request, obj, form, change)
        transaction.on_commit(lambda: synchronize_network.delay(obj.pk))
