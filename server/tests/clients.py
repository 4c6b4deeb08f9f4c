from rest_framework.test import APIClient

from fairday.services.tokens import issue_token


def create_client(user):
    """Return an API client that holds a new device token of `user`."""
    client = APIClient()
    client.credentials(HTTP_AUTHORIZATION=f"Bearer {issue_token(user)}")
    return client
