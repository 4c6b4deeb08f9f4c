from datetime import timedelta

import pytest
from django.apps import apps
from django.db.models import F
from django.utils import timezone

from dev.demo.fair_templates import CURRENT_FAIR
from dev.demo.schedule import choose_late_morning_timezone, reschedule_expired_fairs
from fairday.models.bookings import Booking
from fairday.models.fairs import Fair
from tests.factories import BookingFactory, FairFactory

pytestmark = pytest.mark.usefixtures("demo_data")


@pytest.fixture
def weeks_later(demo_data, time_machine):
    time_machine.move_to(timezone.now() + timedelta(weeks=10, hours=5), tick=False)


def get_booking_offsets():
    fair_start = F("fair_employer__fair__starts_at")
    offsets = [F(name) - fair_start for name in ["starts_at", "ends_at", "slot__starts_at"]]
    return set(Booking.objects.values_list("id", "state", *offsets))


def count_rows_by_model():
    return {model: model.objects.count() for model in apps.get_app_config("fairday").get_models()}


def test_nothing_moves_while_the_fair_has_hours_to_go():
    assert reschedule_expired_fairs() == []


@pytest.mark.parametrize("hour_count", [4, 17, 8 * 24, 5000])
def test_fair_is_in_progress_again_after_any_delay(current_fair, time_machine, hour_count):
    time_machine.move_to(timezone.now() + timedelta(hours=hour_count))

    reschedule_expired_fairs()

    current_fair.refresh_from_db()
    assert current_fair.starts_at < timezone.now() < current_fair.ends_at - timedelta(hours=4)


def test_all_fairs_but_the_past_one_are_listed_again(weeks_later, guest_client):
    reschedule_expired_fairs()

    listed_ids = [fair["id"] for fair in guest_client.get("/fairs").json()]
    assert Fair.objects.exclude(id__in=listed_ids).get().name == "Fall Technology Fair"


def test_slots_and_bookings_move_with_their_fair(weeks_later):
    expected_offsets = get_booking_offsets()

    reschedule_expired_fairs()

    assert get_booking_offsets() == expected_offsets


def test_no_record_is_created_or_deleted(weeks_later):
    expected_counts = count_rows_by_model()

    reschedule_expired_fairs()

    assert count_rows_by_model() == expected_counts


def test_renamed_demo_fair_still_moves(weeks_later, current_fair):
    Fair.objects.filter(id=current_fair.id).update(name="Renamed")

    assert "Renamed" in reschedule_expired_fairs()


def test_fair_that_the_developer_created_keeps_its_dates(weeks_later, current_fair):
    own_fair = FairFactory(
        school=current_fair.school, name=current_fair.name, starts_at=current_fair.starts_at
    )

    reschedule_expired_fairs()

    assert Fair.objects.get(id=own_fair.id).starts_at == own_fair.starts_at


def test_fair_stays_if_a_booking_would_overlap_another(weeks_later, current_fair, users_by_key):
    student = users_by_key["student"]
    now = timezone.now()
    new_start = CURRENT_FAIR.compute_start(now, choose_late_morning_timezone(now))
    shift = new_start - current_fair.starts_at
    BookingFactory(student=student, slot__starts_at=student.bookings.get().starts_at + shift)

    reschedule_expired_fairs()

    assert Fair.objects.get(id=current_fair.id).starts_at == current_fair.starts_at
