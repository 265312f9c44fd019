from django.http import HttpResponse
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import OpenApiParameter, extend_schema
from rest_framework.generics import get_object_or_404
from rest_framework.renderers import JSONRenderer
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.viewsets import ViewSet

from accounts.authentication import get_request_user
from backups.serializers import (
    SnapshotSerializer,
    SnapshotSummarySerializer,
    SnapshotUploadSerializer,
)
from backups.snapshots import read_payload_json, store_snapshot
from common.openapi import describe_errors
from common.serializers import validate_body


class SnapshotViewSet(ViewSet):
    lookup_field = "id"
    # deploy/nginx/doormark.conf has the same limit.
    max_body_size_bytes = 32 * 1024 * 1024

    @extend_schema(
        operation_id="createSnapshot",
        request=SnapshotUploadSerializer,
        responses={201: SnapshotSummarySerializer, **describe_errors(400, 401, 413, 415, 503)},
    )
    def create(self, request: Request) -> Response:
        """Stores a snapshot of at most 32 MiB, and evicts the oldest beyond five.

        The same content as the newest snapshot renews that one, which keeps its `id`.
        """
        body = validate_body(SnapshotUploadSerializer, request)
        user = get_request_user(request)
        snapshot = store_snapshot(user, body["installationId"], body["payload"])
        return Response(SnapshotSummarySerializer(snapshot).data, status=201)

    @extend_schema(
        operation_id="listSnapshots",
        responses={200: SnapshotSummarySerializer(many=True), **describe_errors(401, 503)},
    )
    def list(self, request: Request) -> Response:
        """Lists the account's snapshots, newest first."""
        snapshots = get_request_user(request).snapshots.all()
        return Response(SnapshotSummarySerializer(snapshots, many=True).data)

    @extend_schema(
        operation_id="getSnapshot",
        parameters=[OpenApiParameter("id", OpenApiTypes.UUID, OpenApiParameter.PATH)],
        responses={200: SnapshotSerializer, **describe_errors(401, 404, 503)},
    )
    def retrieve(self, request: Request, id: str) -> HttpResponse:
        """Returns a snapshot with its payload, and a Content-Length for showing progress."""
        snapshot = get_object_or_404(get_request_user(request).snapshots, id=id)
        summary_json = JSONRenderer().render(SnapshotSummarySerializer(snapshot).data)
        # The stored JSON is spliced in, which saves parsing and rendering up to 32 MiB.
        body = b'%b,"payload":%b}' % (summary_json.removesuffix(b"}"), read_payload_json(snapshot))
        return HttpResponse(
            body, content_type="application/json", headers={"Content-Length": str(len(body))}
        )
