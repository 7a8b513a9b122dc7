from django.urls import path

from accounts import views
from accounts.deletion_views import DeletionConfirmationView, DeletionRequestView

urlpatterns = [
    path("auth/code", views.CodeView.as_view()),
    path("auth/verify", views.VerificationView.as_view()),
    path("auth/sign-out", views.SignOutView.as_view()),
    path("account", views.AccountView.as_view()),
    path("account/delete", DeletionRequestView.as_view(), name="deletion-request"),
    path(
        "account/delete/confirm", DeletionConfirmationView.as_view(), name="deletion-confirmation"
    ),
]
