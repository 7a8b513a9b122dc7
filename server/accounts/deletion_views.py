"""The web page on which a driver deletes an account without the app."""

from typing import Any

from django.http import HttpRequest, HttpResponse
from django.shortcuts import redirect, render
from django.views.generic import FormView
from rest_framework.exceptions import Throttled

from accounts import services
from accounts.errors import CodeExpiredError, InvalidCodeError
from accounts.forms import CodeForm, EmailForm, format_throttled_message
from accounts.models import Account
from core.rate_limits import get_client_address


class DeletionRequestView(FormView):
    form_class = EmailForm
    template_name = "accounts/deletion_request.html"

    def form_valid(self, form: EmailForm) -> HttpResponse:
        client_address = get_client_address(self.request)
        try:
            services.issue_code(
                **form.cleaned_data, purpose="deletion", client_address=client_address
            )
        except Throttled as error:
            form.add_error("email", format_throttled_message(error))
            return self.form_invalid(form)
        code_form = CodeForm(initial=form.cleaned_data)
        return render(self.request, DeletionConfirmationView.template_name, {"form": code_form})


class DeletionConfirmationView(FormView):
    form_class = CodeForm
    template_name = "accounts/deletion_confirmation.html"

    def get(self, request: HttpRequest, *args: Any, **kwargs: Any) -> HttpResponse:
        return redirect("deletion-request")

    def form_valid(self, form: CodeForm) -> HttpResponse:
        client_address = get_client_address(self.request)
        try:
            services.consume_code(
                **form.cleaned_data, purpose="deletion", client_address=client_address
            )
        except InvalidCodeError:
            form.add_error("code", "That code didn't match. Check the latest email and try again.")
        except CodeExpiredError:
            form.add_error("code", "That code has expired. Ask for a new one.")
        except Throttled as error:
            form.add_error("code", format_throttled_message(error))
        if form.errors:
            return self.form_invalid(form)

        if account := Account.objects.filter(email=form.cleaned_data["email"]).first():
            services.delete_account(account=account)
        context = {"email": form.cleaned_data["email"], "is_deleted": account is not None}
        return render(self.request, "accounts/deletion_result.html", context)
