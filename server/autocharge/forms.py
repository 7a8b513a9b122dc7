from typing import Any

from django import forms
from django.conf import settings
from django.core.validators import URLValidator

SECRET_FIELDS = ["client_secret", "outgoing_token", "incoming_token"]


class EndpointField(forms.URLField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(assume_scheme="https", **kwargs)
        if not settings.DEBUG:
            self.validators.append(URLValidator(["https"]))
            self.error_messages["invalid"] = "Enter an https:// URL."


class NetworkForm(forms.ModelForm):
    """Never displays a stored secret. Leaving its field empty keeps it."""

    def __init__(self, *args: Any, **kwargs: Any) -> None:
        super().__init__(*args, **kwargs)
        for name in SECRET_FIELDS:
            field = self.fields[name]
            field.widget = forms.PasswordInput({"autocomplete": "new-password"})
            if self.instance.pk:
                field.required = False
                field.widget.attrs["placeholder"] = "Unchanged"

    def clean(self) -> dict[str, Any]:
        super().clean()
        for name in SECRET_FIELDS:
            self.cleaned_data[name] = self.cleaned_data.get(name) or getattr(self.instance, name)
        return self.cleaned_data
