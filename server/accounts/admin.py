from django.contrib import admin
from django.contrib.auth.admin import UserAdmin
from django.db.models import QuerySet
from django.http import HttpRequest

from accounts.forms import RateLimitedAdminLoginForm
from accounts.models import Account
from accounts.services import delete_account

admin.site.login_form = RateLimitedAdminLoginForm


@admin.register(Account)
class AccountAdmin(UserAdmin):
    list_display = ["email", "created_at", "is_active", "is_staff"]
    search_fields = ["email"]
    ordering = ["email"]
    fieldsets = [
        (None, {"fields": ["email", "password", "is_active"]}),
        ("Admin access", {"fields": ["is_staff", "is_superuser", "groups", "user_permissions"]}),
    ]
    add_fieldsets = [(None, {"fields": ["email", "password1", "password2", "is_staff", "groups"]})]

    def delete_model(self, request: HttpRequest, obj: Account) -> None:
        delete_account(account=obj)

    def delete_queryset(self, request: HttpRequest, queryset: QuerySet[Account]) -> None:
        for account in queryset:
            delete_account(account=account)
