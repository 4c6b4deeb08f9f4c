from django.urls import path

from fairday.api.accounts import views

urlpatterns = [
    path("auth/signup", views.SignUpView.as_view()),
    path("auth/signin", views.SignInView.as_view()),
    path("auth/signout", views.SignOutView.as_view()),
    path("auth/password-reset", views.PasswordResetView.as_view()),
    path("auth/password-reset/confirm", views.PasswordResetConfirmationView.as_view()),
    path("me", views.OwnAccountView.as_view()),
    path("me/push-token", views.PushTokenView.as_view()),
]
