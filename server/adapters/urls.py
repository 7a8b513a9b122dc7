from django.urls import path

from adapters import views

urlpatterns = [
    path("adapters", views.AdapterListView.as_view()),
    path("adapters/link-challenge", views.LinkChallengeView.as_view()),
    path("adapters/link", views.LinkView.as_view()),
    path("adapters/<uuid:pk>/link", views.UnlinkView.as_view()),
]
