"""Mail, inbox entries and calendar files of a fair that starts at 10:00 in America/Detroit."""

from datetime import UTC, datetime, timedelta

import pytest
from icalendar import Calendar

from fairday.models.notifications import Notification, OutboxMessage
from fairday.services.outbox import send_outbox_messages
from tests.bookings.helpers import (
    create_later_bookings,
    create_other_employer_slot,
    create_waiting_student,
    post_booking,
    post_cancellation,
    post_reschedule,
    post_slots,
    update_record,
)
from tests.factories import (
    BookingFactory,
    FairEmployerFactory,
    FairFactory,
)

FAIR_START = datetime(2030, 2, 12, 15, tzinfo=UTC)


@pytest.fixture(autouse=True)
def set_clock(time_machine):
    time_machine.move_to(FAIR_START - timedelta(days=7))


@pytest.fixture
def fair(school):
    return FairFactory(school=school, name="Winter Fair", starts_at=FAIR_START)


@pytest.fixture
def fair_employer(fair):
    return FairEmployerFactory(fair=fair, employer__name="Lumière", booth_code="C07")


def get_calendar(client, fair):
    return client.get(f"/fairs/{fair.id}/calendar.ics", headers={"Accept": "text/calendar"})


def get_calendar_events(client, fair):
    return Calendar.from_ical(get_calendar(client, fair).content).events


def test_confirmation_mail_names_the_local_time_and_booth(
    student_client, student, slot, mailoutbox
):
    post_booking(student_client, slot)
    send_outbox_messages()

    [mail] = mailoutbox
    assert (mail.to, mail.subject) == (
        [student.email],
        "You're booked with Lumière at 10:00 AM EST",
    )
    assert "When: Tuesday, February 12 at 10:00 AM EST\nWhere: Booth C07, Field House" in mail.body


def test_confirmation_mail_attaches_the_calendar_event(student_client, slot, fair, mailoutbox):
    post_booking(student_client, slot)
    send_outbox_messages()

    [attachment] = mailoutbox[0].attachments
    assert attachment.content == get_calendar(student_client, fair).text


def test_retried_booking_queues_one_confirmation(student_client, slot):
    post_booking(student_client, slot)
    post_booking(student_client, slot)

    assert OutboxMessage.objects.count() == 1


def test_reschedule_confirms_the_new_time(student_client, booking, later_slot):
    post_reschedule(student_client, booking, later_slot)

    assert OutboxMessage.objects.get().title == "You're booked with Lumière at 11:00 AM EST"


def test_employer_cancellation_reaches_inbox_and_mail(
    recruiter_client, booking, student, mailoutbox
):
    post_cancellation(recruiter_client, booking)
    send_outbox_messages()

    notification = student.notifications.get(kind="booking_cancelled")
    assert notification.title == "Lumière cancelled your booking"
    assert "Tuesday, February 12 at 10:00 AM EST" in notification.body
    assert [(mail.to, mail.body) for mail in mailoutbox] == [([student.email], notification.body)]


def test_repeated_employer_cancellation_sends_one_notice(recruiter_client, booking):
    post_cancellation(recruiter_client, booking)
    post_cancellation(recruiter_client, booking)

    assert Notification.objects.count() == 1


def test_own_cancellation_sends_no_notice(student_client, booking):
    post_cancellation(student_client, booking)

    assert (Notification.objects.count(), OutboxMessage.objects.count()) == (0, 0)


def test_waitlist_mail_names_the_first_time_that_the_student_can_book(
    recruiter_client, fair_employer, fair, mailoutbox
):
    student = create_waiting_student(fair_employer)
    BookingFactory(slot=create_other_employer_slot(fair, 0), student=student)

    post_slots(recruiter_client, fair, slotCount=3)
    send_outbox_messages()

    [mail] = mailoutbox
    assert (mail.to, mail.subject) == ([student.email], "A time opened with Lumière")
    assert "10:15 AM EST" in mail.body


def test_braces_in_a_name_stay_text(recruiter_client, booking, employer):
    update_record(employer, name="{fair} {0}")

    post_cancellation(recruiter_client, booking)

    assert Notification.objects.get().title == "{fair} {0} cancelled your booking"


def test_calendar_is_a_private_download(student_client, fair):
    response = get_calendar(student_client, fair)

    assert response["Content-Type"] == "text/calendar; charset=utf-8"
    assert response["Content-Disposition"] == 'attachment; filename="Winter Fair.ics"'
    assert response["Cache-Control"] == "private, no-store"


@pytest.mark.parametrize(
    ("timezone_name", "expected_start", "expected_end", "expected_offset"),
    [
        ("America/Detroit", "20300212T100000", "20300212T101500", "-0500"),
        ("Pacific/Auckland", "20300213T040000", "20300213T041500", "+1300"),
    ],
)
def test_calendar_uses_and_defines_the_fairs_time_zone(
    student_client, booking, fair, timezone_name, expected_start, expected_end, expected_offset
):
    update_record(fair, timezone=timezone_name)

    lines = get_calendar(student_client, fair).text.split("\r\n")

    assert f"DTSTART;TZID={timezone_name}:{expected_start}" in lines
    assert f"DTEND;TZID={timezone_name}:{expected_end}" in lines
    assert {f"TZID:{timezone_name}", f"TZOFFSETTO:{expected_offset}"} <= set(lines)


def test_calendar_holds_only_the_callers_bookings_at_this_fair(
    student_client, booking, later_slot, fair
):
    BookingFactory(slot=later_slot)
    create_later_bookings(booking.student, FairFactory(), 1)

    assert [event.uid for event in get_calendar_events(student_client, fair)] == [str(booking.id)]


def test_calendar_has_no_event_for_a_cancelled_booking(student_client, booking, fair):
    post_cancellation(student_client, booking)

    assert get_calendar_events(student_client, fair) == []


def test_location_without_a_booth_is_the_venue(student_client, booking, fair):
    update_record(booking.fair_employer, booth_code="")

    assert get_calendar_events(student_client, fair)[0]["location"] == "Field House"


def test_calendar_syntax_in_a_name_stays_text(student_client, booking, fair, employer):
    update_record(employer, name="Ørsted; A, B\nEND:VEVENT\nBEGIN:VEVENT")

    [event] = get_calendar_events(student_client, fair)

    assert event["summary"] == f"{employer.name} at Winter Fair"
