"""A column that a selector leaves out but a service or serializer reads would add a query.

A write's count includes the savepoint and release that replace BEGIN and COMMIT.
"""

from fairday.models.notifications import OutboxMessage
from fairday.services.outbox_transports import build_email
from tests.bookings.helpers import (
    create_later_bookings,
    post_attendance,
    post_booking,
    post_cancellation,
    post_reschedule,
)


def test_cancellation_query_count(student_client, booking, django_assert_num_queries):
    with django_assert_num_queries(9):
        assert post_cancellation(student_client, booking).status_code == 200


def test_reschedule_query_count(student_client, booking, later_slot, django_assert_num_queries):
    with django_assert_num_queries(15):
        assert post_reschedule(student_client, booking, later_slot).status_code == 201


def test_attendance_query_count(recruiter_client, started_booking, django_assert_num_queries):
    # One query extends the token, because `started_booking` moves the clock.
    with django_assert_num_queries(9):
        assert post_attendance(recruiter_client, started_booking).status_code == 200


def test_calendar_query_count(student_client, student, fair, django_assert_num_queries):
    create_later_bookings(student, fair, 5)

    with django_assert_num_queries(3):
        assert student_client.get(f"/fairs/{fair.id}/calendar.ics").status_code == 200


def test_confirmation_attachment_takes_one_query(student_client, slot, django_assert_num_queries):
    post_booking(student_client, slot)
    message = OutboxMessage.objects.select_related("user").get()

    with django_assert_num_queries(1):
        assert len(build_email(message).attachments) == 1
