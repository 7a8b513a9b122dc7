from django.urls import path

from autocharge import views
from autocharge.ocpi.views import receive_command_result

urlpatterns = [
    path("autocharge/authorizations", views.AuthorizationView.as_view()),
    path("autocharge/links", views.LinksView.as_view()),
    path("autocharge/links/<slug:pk>", views.UnlinkView.as_view()),
    path("autocharge/evse-search", views.EvseSearchView.as_view()),
    path("autocharge/starts", views.StartView.as_view()),
    path(
        "ocpi/2.2.1/commands/START_SESSION/<uuid:callback_id>",
        receive_command_result,
        name="ocpi-command-result",
    ),
]
