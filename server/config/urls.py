from django.urls import include, path

from common.health import HealthView

urlpatterns = [
    path("", include("community.urls")),
    path("", include("addresses.urls")),
    path("", include("accounts.urls")),
    path("", include("backups.urls")),
    path("health", HealthView.as_view()),
]

handler400 = "common.error_handlers.handle_bad_request"
handler404 = "common.error_handlers.handle_not_found"
handler500 = "common.error_handlers.handle_server_error"
