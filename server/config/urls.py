from django.contrib import admin
from django.urls import include, path

from core.views import HealthView

admin.site.site_header = admin.site.site_title = "Voltspan"
admin.site.site_url = None

urlpatterns = [
    path("admin/", admin.site.urls),
    path("health", HealthView.as_view()),
    path("", include("accounts.urls")),
    path("", include("adapters.urls")),
    path("", include("firmware.urls")),
    path("", include("reports.urls")),
    path("", include("diagnostics.urls")),
    path("", include("autocharge.urls")),
]

handler400 = "core.errors.handle_bad_request"
handler404 = "core.errors.handle_not_found"
handler500 = "core.errors.handle_server_error"
