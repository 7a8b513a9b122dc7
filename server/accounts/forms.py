import math
from typing import Any

from django import forms
from django.contrib.admin.forms import AdminAuthenticationForm
from django.http import HttpRequest
from rest_framework.exceptions import Throttled

from accounts.constants import MAX_EMAIL_LENGTH
from accounts.parsing import parse_code, parse_email
from core.rate_limits import enforce_rate_limit, get_client_address


def format_throttled_message(error: Throttled) -> str:
    wait_minutes = math.ceil(error.wait / 60)  # type: ignore[attr-defined]
    return f"Too many attempts. Try again in {wait_minutes} min."


class EmailForm(forms.Form):
    email = forms.EmailField(
        label="Email address",
        max_length=MAX_EMAIL_LENGTH,
        widget=forms.EmailInput({"autocomplete": "email"}),
    )

    def clean_email(self) -> str:
        return parse_email(self.cleaned_data["email"])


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
