import pytest

from backups.tests.factories import build_upload_body, create_snapshot


@pytest.fixture(params=[1, 5], ids=["1 snapshot", "5 snapshots"])
def snapshots(request, user):
    return [create_snapshot(user, str(index)) for index in range(request.param)]


def test_upload_query_count(authenticated_client, snapshots, django_assert_num_queries):
    eviction_count = 1 if len(snapshots) == 5 else 0

    with django_assert_num_queries(6 + eviction_count):
        authenticated_client.post("/snapshots", build_upload_body())


def test_list_query_count(authenticated_client, snapshots, django_assert_num_queries):
    with django_assert_num_queries(2):
        authenticated_client.get("/snapshots")


def test_download_query_count(authenticated_client, snapshots, django_assert_num_queries):
    with django_assert_num_queries(2):
        authenticated_client.get(f"/snapshots/{snapshots[0].id}")


def test_account_deletion_query_count(authenticated_client, snapshots, django_assert_num_queries):
    with django_assert_num_queries(14):
        authenticated_client.delete("/account")
