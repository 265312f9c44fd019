from django.urls import path

from community.views import ContributionViewSet, PinViewSet

urlpatterns = [
    path("pins", PinViewSet.as_view({"get": "retrieve"})),
    path("contributions", ContributionViewSet.as_view({"post": "create"})),
]
