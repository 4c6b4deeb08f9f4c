from datetime import timedelta

from fairday.models.bookings import Booking, BookingState, Slot, WaitlistEntry
from tests.factories import BookingFactory, FairEmployerFactory, SlotFactory, StudentFactory


def create_slot(fair_employer, offset_minutes, **values):
    """Create a slot that starts `offset_minutes` after its fair does."""
    starts_at = fair_employer.fair.starts_at + timedelta(minutes=offset_minutes)
    return SlotFactory(fair_employer=fair_employer, starts_at=starts_at, **values)


def create_other_employer_slot(fair, offset_minutes, **values):
    return create_slot(FairEmployerFactory(fair=fair), offset_minutes, **values)


def create_later_bookings(student, fair, booking_count, **values):
    """Book `booking_count` other employers back to back, from two hours into `fair`."""
    slots = [create_other_employer_slot(fair, 120 + 15 * index) for index in range(booking_count)]
    return [BookingFactory(slot=slot, student=student, **values) for slot in slots]


def create_waiting_student(fair_employer):
    return WaitlistEntry.objects.create(
        student=StudentFactory(), fair_employer=fair_employer
    ).student


def update_record(record, **values):
    type(record).objects.filter(id=record.id).update(**values)
    record.refresh_from_db()


def post_booking(client, slot):
    return client.post("/bookings", {"slotId": slot.id})


def post_cancellation(client, booking):
    return client.post(f"/bookings/{booking.id}/cancel")


def post_reschedule(client, booking, slot):
    return client.post(f"/bookings/{booking.id}/reschedule", {"slotId": slot.id})


def post_attendance(client, booking, state="attended"):
    return client.post(f"/bookings/{booking.id}/attendance", {"state": state})


def put_evaluation(client, booking, **values):
    body = {"rating": 4, "text": "Strong portfolio", **values}
    return client.put(f"/bookings/{booking.id}/evaluation", body)


def post_slots(client, fair, offset_minutes=0, **values):
    starts_at = fair.starts_at + timedelta(minutes=offset_minutes)
    body = {"startsAt": starts_at, "minutes": 15, "slotCount": 1, "capacity": 1, **values}
    return client.post(f"/fairs/{fair.id}/slots", body)


def get_booked_count(slot):
    return Slot.objects.get(id=slot.id).booked_count


def get_state(booking):
    return Booking.objects.get(id=booking.id).state


def count_held_bookings(**filters):
    return Booking.objects.filter(state=BookingState.BOOKED, **filters).count()
