from django.urls import path

from firmware import views

urlpatterns = [
    path("firmware/latest", views.LatestReleaseView.as_view()),
    path("firmware/<str:version>/file", views.ReleaseFileView.as_view(), name="firmware-file"),
]
