from django.urls import path

from diagnostics.views import DiagnosticsView

urlpatterns = [path("diagnostics", DiagnosticsView.as_view())]
