import re

from django.core import mail
from rest_framework.test import APIClient

EMAIL = "dana@example.com"


def post_code_request(email=EMAIL, **request_options):
    return APIClient().post("/auth/request", {"email": email}, **request_options)


def post_verification(code, email=EMAIL):
    return APIClient().post("/auth/verify", {"email": email, "code": code})


def obtain_code(email=EMAIL):
    assert post_code_request(email).status_code == 202
    return re.search(r"\b\d{6}\b", mail.outbox[-1].body).group()


def build_wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06d}"


def fail_verification(code, attempt_count):
    for _ in range(attempt_count):
        assert post_verification(build_wrong_code(code)).json()["code"] == "incorrect_code"
