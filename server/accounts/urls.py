from django.urls import path
from rest_framework.routers import SimpleRouter

from accounts.views import AccountViewSet, SessionViewSet, SignInViewSet

router = SimpleRouter(trailing_slash=False)
router.register("auth", SignInViewSet, basename="sign-in")
router.register("auth", SessionViewSet, basename="session")

urlpatterns = [*router.urls, path("account", AccountViewSet.as_view({"delete": "destroy"}))]
