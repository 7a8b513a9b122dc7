import math
from typing import Any

from django import forms
from django.contrib.admin.forms import AdminAuthenticationForm
from django.http import HttpRequest
from rest_framework.exceptions import Throttled

from accounts.models import Account
from accounts.services import parse_code
from core.rate_limits import enforce_rate_limit, get_client_address


def format_throttled_message(error: Throttled) -> str:
    wait_minutes = math.ceil(error.wait / 60)  # type: ignore[attr-defined]
    return f"Too many attempts. Try again in {wait_minutes} min."


class EmailForm(forms.Form):
    email = forms.EmailField(
        label="Email address",
        max_length=254,
        widget=forms.EmailInput({"autocomplete": "email"}),
    )

    def clean_email(self) -> str:
        return Account.objects.normalize_email(self.cleaned_data["email"])


class CodeForm(EmailForm):
    code = forms.CharField(
        label="6-digit code",
        max_length=64,
        widget=forms.TextInput({"autocomplete": "one-time-code", "inputmode": "numeric"}),
    )

    def clean_code(self) -> str:
        return parse_code(self.cleaned_data["code"])


class RateLimitedAdminLoginForm(AdminAuthenticationForm):
    request: HttpRequest

    def clean(self) -> dict[str, Any]:
        try:
            enforce_rate_limit(
                scope="admin_login_per_address", identity=get_client_address(self.request)
            )
        except Throttled as error:
            raise forms.ValidationError(format_throttled_message(error)) from error
        return super().clean()
