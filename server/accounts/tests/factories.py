import factory
from rest_framework.test import APIClient

from accounts.models import User
from accounts.sessions import start_session


class UserFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = User

    email = factory.Sequence(lambda index: f"driver{index}@example.com")


def create_token_client(token):
    return APIClient(headers={"Authorization": f"Bearer {token}"})


def create_authenticated_client(user=None):
    return create_token_client(start_session(user or UserFactory()))
