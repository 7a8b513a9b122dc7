from django.contrib import admin
from django.contrib.auth.admin import UserAdmin

from accounts.forms import RateLimitedAdminLoginForm
from accounts.models import Account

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
