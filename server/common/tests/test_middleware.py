import pytest


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("GET", "/search?state=OH&q=100+Ma"),
        ("GET", "/pins?placeKey=key"),
        ("POST", "/auth/refresh"),
    ],
)
def test_response_forbids_caching(authenticated_client, method, path):
    response = authenticated_client.generic(method, path)

    assert (response.status_code, response["Cache-Control"]) == (200, "no-store")
