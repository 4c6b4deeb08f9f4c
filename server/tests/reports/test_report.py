import pytest
from django.utils import timezone

from fairday.models.bookings import BookingState
from tests.clients import create_client
from tests.factories import (
    BookingFactory,
    CounselorFactory,
    FairEmployerFactory,
    SlotFactory,
    UserFactory,
)
from tests.queries import count_queries


@pytest.fixture
def get_report(counselor_client, fair):
    return lambda: counselor_client.get(f"/fairs/{fair.id}/report").json()


def test_fair_without_employers_reports_zeros(get_report):
    BookingFactory()

    report = get_report()

    assert {hour["bookingCount"] for hour in report.pop("bookingsByHour")} == {0}
    assert report == {
        "employerCount": 0,
        "slotCount": 0,
        "slotCapacity": 0,
        "bookedCount": 0,
        "bookingCount": 0,
        "attendedCount": 0,
        "noShowCount": 0,
        "employersWithoutSlots": [],
        "linkedStudentCount": 0,
    }


def test_employer_count_omits_withdrawn_employers(get_report, fair):
    FairEmployerFactory.create_batch(2, fair=fair)
    FairEmployerFactory(fair=fair, deleted_at=timezone.now())

    assert get_report()["employerCount"] == 2


def test_slot_totals_omit_deleted_slots(get_report, fair_employer):
    BookingFactory.create_batch(2, slot=SlotFactory(fair_employer=fair_employer, capacity=3))
    BookingFactory(slot__fair_employer=fair_employer, slot__capacity=2)
    SlotFactory(fair_employer=fair_employer, capacity=3, deleted_at=timezone.now())

    report = get_report()

    assert (report["slotCount"], report["slotCapacity"], report["bookedCount"]) == (2, 5, 3)


def test_bookings_are_counted_by_state(get_report, fair_employer):
    for state in [*BookingState.values, BookingState.ATTENDED]:
        BookingFactory(slot__fair_employer=fair_employer, state=state)

    report = get_report()

    assert (report["bookingCount"], report["attendedCount"], report["noShowCount"]) == (4, 2, 1)


def test_employer_whose_only_slot_was_deleted_is_without_slots(get_report, fair_employer, employer):
    SlotFactory(fair_employer=fair_employer, deleted_at=timezone.now())

    assert get_report()["employersWithoutSlots"] == [
        {"id": str(employer.id), "name": employer.name, "boothCode": fair_employer.booth_code}
    ]


def test_only_bookable_employers_are_listed_without_slots(get_report, fair):
    FairEmployerFactory(fair=fair, employer__name="Tidewell")
    FairEmployerFactory(fair=fair, employer__name="Corvane")
    FairEmployerFactory(fair=fair, booking_enabled=False)
    FairEmployerFactory(fair=fair, deleted_at=timezone.now())
    SlotFactory(fair_employer__fair=fair)

    employers = get_report()["employersWithoutSlots"]

    assert [employer["name"] for employer in employers] == ["Corvane", "Tidewell"]


def test_linked_student_count_omits_other_schools_and_private_students(get_report, school):
    UserFactory.create_batch(2, school=school)
    UserFactory(school=school, counselor_sharing_enabled=False)
    UserFactory()

    assert get_report()["linkedStudentCount"] == 2


def test_query_count_is_constant(get_report, fair, booking):
    expected_count = count_queries(get_report)
    BookingFactory.create_batch(5, slot__fair_employer__fair=fair)
    FairEmployerFactory.create_batch(5, fair=fair)

    assert count_queries(get_report) == expected_count


def test_counselor_of_another_school_gets_no_report(fair):
    assert create_client(CounselorFactory()).get(f"/fairs/{fair.id}/report").status_code == 404


def test_recruiter_gets_no_report(recruiter_client, fair):
    assert recruiter_client.get(f"/fairs/{fair.id}/report").status_code == 403
