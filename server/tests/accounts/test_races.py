"""Concurrent requests, each on its own thread and PostgreSQL connection."""

from collections import Counter
from functools import partial

import pytest

from fairday.models.bookings import Booking
from fairday.models.credentials import DeviceToken
from fairday.models.resumes import Resume
from fairday.services.invite_codes import create_invite_code
from tests.accounts.helpers import (
    confirm_reset,
    list_stored_files,
    obtain_reset_code,
    sign_in,
    sign_up,
    upload_resume,
)
from tests.clients import create_client
from tests.concurrency import run_concurrently
from tests.factories import SlotFactory, StudentFactory, UserFactory

pytestmark = pytest.mark.django_db(transaction=True)

# A race between only two requests is repeated, so that both orders occur.
ROUND_COUNT = 12


def count_status_codes(requests):
    return Counter(response.status_code for response in run_concurrently(requests))


def race_booking_with_deletion(deletion_client, deletion_path, booking_client, slot):
    book = partial(booking_client.post, "/bookings", {"slotId": slot.id})
    responses = run_concurrently([book, partial(deletion_client.delete, deletion_path)])
    return tuple(response.status_code for response in responses)


def test_invite_code_admits_one_of_many_sign_ups(school, employer):
    code = create_invite_code(school=school, employer=employer).code
    requests = [
        partial(sign_up, role="recruiter", inviteCode=code, email=f"new{index}@example.com")
        for index in range(10)
    ]

    assert count_status_codes(requests) == {201: 1, 400: 9}
    assert employer.recruiters.count() == 1


def test_email_admits_one_of_many_sign_ups(school):
    requests = [partial(sign_up, role="student", schoolId=school.id)] * 10

    assert count_status_codes(requests) == {201: 1, 409: 9}


def test_parallel_password_guesses_cannot_exceed_the_limit(student):
    requests = [partial(sign_in, student.email, "wrong-password")] * 16

    assert count_status_codes(requests) == {401: 10, 429: 6}


def test_parallel_sign_ins_with_the_right_password_all_succeed(student):
    assert count_status_codes([partial(sign_in, student.email)] * 16) == {200: 16}


def test_parallel_code_guesses_cannot_exceed_the_limit(student):
    obtain_reset_code(student)
    requests = [partial(confirm_reset, student.email, "wrong-code")] * 16

    assert count_status_codes(requests) == {400: 5, 429: 11}


def test_reset_code_admits_one_of_many_confirmations(student):
    requests = [partial(confirm_reset, student.email, obtain_reset_code(student))] * 5

    assert count_status_codes(requests) == {204: 1, 400: 4}


def test_push_token_ends_on_one_of_many_devices(student):
    requests = [
        partial(create_client(student).put, "/me/push-token", {"pushToken": "phone"})
        for _ in range(8)
    ]

    assert count_status_codes(requests).keys() <= {204, 409}
    assert DeviceToken.objects.filter(push_token="phone").count() == 1


def test_parallel_uploads_leave_one_resume_and_its_file(media_root):
    student = UserFactory()
    requests = [partial(upload_resume, create_client(student)) for _ in range(8)]

    assert count_status_codes(requests) == {201: 8}
    assert list_stored_files(media_root) == [media_root / Resume.objects.get().file.name]


def test_booking_and_resume_deletion_never_both_succeed():
    outcomes = {
        race_booking_with_deletion(
            create_client(student), "/me/resume", create_client(student), SlotFactory()
        )
        for student in StudentFactory.create_batch(ROUND_COUNT)
    }

    assert outcomes <= {(201, 409), (403, 204)}


def test_no_booking_outlives_the_deletion_of_its_student():
    for student in StudentFactory.create_batch(ROUND_COUNT):
        race_booking_with_deletion(
            create_client(student), "/me", create_client(student), SlotFactory()
        )

    assert not Booking.objects.filter(state="booked").exists()


def test_no_booking_outlives_the_deletion_of_its_recruiter(student_client):
    for slot in SlotFactory.create_batch(ROUND_COUNT):
        race_booking_with_deletion(create_client(slot.recruiter.user), "/me", student_client, slot)

    assert not Booking.objects.filter(state="booked").exists()
