from django.urls import path

from accounts import views

urlpatterns = [
    path("auth/code", views.CodeView.as_view()),
    path("auth/verify", views.VerificationView.as_view()),
    path("auth/sign-out", views.SignOutView.as_view()),
    path("account", views.AccountView.as_view()),
]
