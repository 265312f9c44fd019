from accounts.tests.factories import create_authenticated_client, create_token_client


def test_sign_out_revokes_every_token_of_the_session(authenticated_client):
    renewed_client = create_token_client(authenticated_client.post("/auth/refresh").json()["token"])

    response = renewed_client.post("/auth/sign-out")

    assert response.status_code == 204
    assert renewed_client.post("/auth/refresh").status_code == 401
    assert authenticated_client.post("/auth/refresh").status_code == 401


def test_sign_out_keeps_other_sessions(user, authenticated_client):
    other_client = create_authenticated_client(user)

    authenticated_client.post("/auth/sign-out")

    assert other_client.post("/auth/refresh").status_code == 200


def test_sign_out_requires_a_token(api_client):
    assert api_client.post("/auth/sign-out").status_code == 401


def test_sign_out_has_a_fixed_query_count(authenticated_client, django_assert_num_queries):
    with django_assert_num_queries(2):
        authenticated_client.post("/auth/sign-out")
