from collections import Counter


def get_error(response):
    """Returns (status, code) after checking that the body has the API's error form."""
    body = response.json()
    assert set(body) == {"code", "message"}
    return response.status_code, body["code"]


def count_statuses(responses):
    return Counter(response.status_code for response in responses)
