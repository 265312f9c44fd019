from django.urls import path

from addresses.views import SearchViewSet

urlpatterns = [path("search", SearchViewSet.as_view({"get": "search"}))]
