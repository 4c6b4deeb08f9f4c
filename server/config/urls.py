from django.urls import include, path

urlpatterns = [path("", include("fairday.api.urls"))]

handler400 = "fairday.api.error_responses.handle_bad_request"
handler404 = "fairday.api.error_responses.handle_unknown_path"
handler500 = "fairday.api.error_responses.handle_server_error"
