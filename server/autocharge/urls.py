from django.urls import path

from autocharge import link_views, start_views
from autocharge.ocpi.views import receive_command_result

urlpatterns = [
    path("autocharge/authorizations", link_views.AuthorizationView.as_view()),
    path("autocharge/links", link_views.LinksView.as_view()),
    path("autocharge/links/<slug:pk>", link_views.UnlinkView.as_view()),
    path("autocharge/evse-search", start_views.EvseSearchView.as_view()),
    path("autocharge/starts", start_views.StartView.as_view()),
    path(
        "ocpi/2.2.1/commands/START_SESSION/<uuid:callback_id>",
        receive_command_result,
        name="ocpi-command-result",
    ),
]
