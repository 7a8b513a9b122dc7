from django.urls import path, re_path

from firmware import views

urlpatterns = [
    path("firmware/latest", views.LatestReleaseView.as_view()),
    re_path(
        r"^firmware/(?P<version>[0-9.]+)/file$",
        views.ReleaseFileView.as_view(),
        name="firmware-file",
    ),
]
