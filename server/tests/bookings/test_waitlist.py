from datetime import timedelta

import pytest
from django.utils import timezone

from fairday.models.bookings import WaitlistEntry
from tests.bookings.helpers import (
    count_held_bookings,
    create_later_bookings,
    create_other_employer_slot,
    create_waiting_student,
    get_state,
    post_booking,
    post_cancellation,
    post_reschedule,
    post_slots,
    update_record,
)
from tests.clients import create_client
from tests.factories import BookingFactory, FairEmployerFactory, UserFactory
from tests.fairs.helpers import get_notified_user_ids
from tests.responses import get_outcome


@pytest.fixture
def entry_url(fair, employer):
    return f"/fairs/{fair.id}/employers/{employer.id}/waitlist"


@pytest.fixture
def waiting_student(fair_employer):
    return create_waiting_student(fair_employer)


def get_waitlist(client, fair):
    return client.get(f"/fairs/{fair.id}/waitlist").json()


def test_joining_twice_lists_the_employer_once(student_client, entry_url, fair, employer):
    statuses = [student_client.put(entry_url).status_code for _ in range(2)]

    assert statuses == [204, 204]
    assert get_waitlist(student_client, fair) == [{"employerId": str(employer.id)}]


def test_leaving_removes_only_the_callers_entry(student_client, entry_url, waiting_student):
    student_client.put(entry_url)

    response = student_client.delete(entry_url)

    assert (response.status_code, WaitlistEntry.objects.get().student) == (204, waiting_student)


def test_list_omits_other_students_and_fairs(student_client, student, waiting_student, fair):
    WaitlistEntry.objects.create(student=student, fair_employer=FairEmployerFactory())

    assert get_waitlist(student_client, fair) == []


def test_joining_requires_a_resume(entry_url):
    assert get_outcome(create_client(UserFactory()).put(entry_url)) == (403, "resume_required")


def test_student_booked_with_the_employer_cannot_join(student_client, entry_url, booking):
    assert get_outcome(student_client.put(entry_url)) == (409, "employer_already_booked")


def test_withdrawn_employer_has_no_waitlist(student_client, entry_url, fair_employer):
    update_record(fair_employer, deleted_at=timezone.now())

    assert student_client.put(entry_url).status_code == 404


def test_booking_with_the_employer_removes_the_entry(waiting_student, slot):
    post_booking(create_client(waiting_student), slot)

    assert not waiting_student.waitlist_entries.exists()


def test_booking_with_another_employer_keeps_the_entry(waiting_student, fair):
    post_booking(create_client(waiting_student), create_other_employer_slot(fair, 0))

    assert waiting_student.waitlist_entries.exists()


def test_cancellation_notifies_only_that_employers_waitlist(
    student_client, booking, waiting_student, fair
):
    create_waiting_student(FairEmployerFactory(fair=fair))

    post_cancellation(student_client, booking)

    assert get_notified_user_ids(kind="waitlist_opening") == [waiting_student.id]


def test_opening_books_nothing(student_client, booking, waiting_student):
    post_cancellation(student_client, booking)

    assert count_held_bookings() == 0


def test_reschedule_notifies_the_waitlist(student_client, booking, later_slot, waiting_student):
    post_reschedule(student_client, booking, later_slot)

    assert get_notified_user_ids(kind="waitlist_opening") == [waiting_student.id]


def test_refused_reschedule_notifies_nobody(student_client, booking, later_slot, waiting_student):
    BookingFactory(slot=later_slot)

    post_reschedule(student_client, booking, later_slot)

    assert get_notified_user_ids(kind="waitlist_opening") == []


def test_series_of_new_slots_sends_one_notice(recruiter_client, fair, waiting_student):
    post_slots(recruiter_client, fair, slotCount=5)

    assert get_notified_user_ids(kind="waitlist_opening") == [waiting_student.id]


def test_closed_slot_notifies_nobody(student_client, booking, waiting_student, time_machine):
    time_machine.move_to(booking.starts_at - timedelta(minutes=10))

    post_cancellation(student_client, booking)

    assert (get_state(booking), get_notified_user_ids(kind="waitlist_opening")) == ("cancelled", [])


def test_disabled_booking_notifies_nobody(student_client, booking, waiting_student, fair):
    update_record(fair, booking_enabled=False)

    post_cancellation(student_client, booking)

    assert (get_state(booking), get_notified_user_ids(kind="waitlist_opening")) == ("cancelled", [])


def create_overlapping_booking(student, fair):
    BookingFactory(slot=create_other_employer_slot(fair, 10), student=student)


def reach_booking_limit(student, fair):
    create_later_bookings(student, fair, 8)


def delete_resume(student, fair):
    student.resume.delete()


@pytest.mark.parametrize(
    "make_ineligible", [create_overlapping_booking, reach_booking_limit, delete_resume]
)
def test_student_who_could_not_book_the_time_is_skipped(
    student_client, booking, waiting_student, fair, make_ineligible
):
    make_ineligible(create_waiting_student(booking.fair_employer), fair)

    post_cancellation(student_client, booking)

    assert get_notified_user_ids(kind="waitlist_opening") == [waiting_student.id]


@pytest.mark.parametrize("student_count", [1, 10])
def test_cancellation_query_count_is_constant(
    student_client, booking, student_count, django_assert_num_queries
):
    students = [create_waiting_student(booking.fair_employer) for _ in range(student_count)]

    with django_assert_num_queries(13):
        post_cancellation(student_client, booking)

    assert get_notified_user_ids(kind="waitlist_opening") == sorted(
        student.id for student in students
    )


@pytest.mark.parametrize("entry_count", [1, 10])
def test_list_query_count_is_constant(
    student_client, student, fair, entry_count, django_assert_num_queries
):
    for fair_employer in FairEmployerFactory.create_batch(entry_count, fair=fair):
        WaitlistEntry.objects.create(student=student, fair_employer=fair_employer)

    with django_assert_num_queries(3):
        assert len(get_waitlist(student_client, fair)) == entry_count
