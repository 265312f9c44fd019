from rest_framework.routers import SimpleRouter

from backups.views import SnapshotViewSet

router = SimpleRouter(trailing_slash=False)
router.register("snapshots", SnapshotViewSet, basename="snapshot")

urlpatterns = router.urls
