import pytest
from django.contrib.auth.hashers import MD5PasswordHasher
from django.db import connection

from tests.accounts.helpers import confirm_reset, obtain_reset_code, sign_in, sign_up

pytestmark = pytest.mark.django_db(transaction=True)


class RecordingHasher(MD5PasswordHasher):
    """Records for each computed hash whether a transaction was open."""

    transaction_states = []

    def encode(self, password, salt):
        self.transaction_states.append(connection.in_atomic_block)
        return super().encode(password, salt)


@pytest.fixture(autouse=True)
def recording_hasher(settings, student):
    settings.PASSWORD_HASHERS = [f"{__name__}.RecordingHasher"]
    RecordingHasher.transaction_states.clear()


def test_sign_up_hashes_outside_a_transaction(school):
    sign_up(role="student", schoolId=school.id)

    assert RecordingHasher.transaction_states == [False]


def test_sign_in_hashes_outside_a_transaction(student):
    sign_in(student.email)

    assert RecordingHasher.transaction_states == [False]


def test_password_reset_hashes_outside_a_transaction(student):
    confirm_reset(student.email, obtain_reset_code(student))

    assert RecordingHasher.transaction_states == [False]


def test_sign_in_computes_one_hash_for_an_unknown_email_too():
    sign_in("nobody@example.com")

    assert len(RecordingHasher.transaction_states) == 1
