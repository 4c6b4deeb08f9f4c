from collections import Counter
from io import BytesIO

import pytest
from django.db.models import Count, F, Q
from django.utils import timezone
from PIL import Image
from pypdf import PdfReader

from fairday.limits import MAX_BOOKINGS_PER_FAIR
from fairday.models.accounts import User
from fairday.models.bookings import Booking, BookingState, Slot
from tests.clients import create_client

pytestmark = pytest.mark.usefixtures("demo_data")


@pytest.fixture
def directory(guest_client, current_fair):
    return guest_client.get(f"/fairs/{current_fair.id}/employers").json()


@pytest.fixture
def student_client(users_by_key):
    return create_client(users_by_key["student"])


def test_each_login_signs_in_with_its_role(guest_client, logins):
    for account in logins["accounts"]:
        credentials = {"email": account["email"], "password": logins["password"]}

        user = guest_client.post("/auth/signin", credentials).json()["user"]

        assert (user["role"], user["displayName"]) == (account["role"], account["displayName"])


def test_only_the_logins_have_a_usable_password(users_by_key):
    users_with_password = {user for user in User.objects.all() if user.has_usable_password()}

    assert users_with_password == set(users_by_key.values())


def test_fair_list_covers_booking_off_no_plan_and_a_second_school(guest_client):
    summaries = [
        (fair["name"], fair["schoolName"], fair["bookingEnabled"], bool(fair["floorPlanUrl"]))
        for fair in guest_client.get("/fairs").json()
    ]

    assert summaries == [
        ("Spring Engineering Fair", "Alder State University", True, True),
        ("Business & Finance Expo", "Alder State University", True, True),
        ("Health Careers Day", "Alder State University", False, True),
        ("Startup Night", "Alder State University", True, False),
        ("Green Careers Forum", "Birchfield College", True, True),
    ]


@pytest.mark.parametrize("field_name", ["name", "description", "website"])
def test_employers_are_distinct(directory, field_name):
    assert len({employer[field_name] for employer in directory}) == len(directory) == 124


def test_websites_use_the_reserved_example_domain(directory):
    assert {employer["website"].rpartition(".")[2] for employer in directory} == {"example"}


def test_one_booth_is_shared_and_three_are_unplaced(directory):
    employer_counts = Counter((employer["x"], employer["y"]) for employer in directory)

    assert employer_counts.pop((None, None)) == 3
    assert [count for count in employer_counts.values() if count > 1] == [2]


def test_a_third_of_the_employers_have_distinct_logos(guest_client, directory):
    logo_urls = [employer["logoUrl"] for employer in directory if employer["logoUrl"]]

    logos = {guest_client.get(url).getvalue() for url in logo_urls}

    assert len(logos) == len(logo_urls) == pytest.approx(len(directory) / 3, abs=3)


def test_floor_plan_is_served_at_its_stated_size(guest_client, current_fair):
    fair = guest_client.get(f"/fairs/{current_fair.id}").json()

    image = Image.open(BytesIO(guest_client.get(fair["floorPlanUrl"]).getvalue()))

    assert image.size == (fair["planWidth"], fair["planHeight"]) == (1600, 2000)


def test_booked_counts_match_the_bookings():
    active_count = Count("bookings", filter=~Q(bookings__state=BookingState.CANCELLED))

    slots = Slot.objects.annotate(active_count=active_count)

    assert not slots.exclude(booked_count=F("active_count")).exists()


def test_slots_are_bookable_within_fair_hours():
    for slot in Slot.objects.select_related("fair_employer__fair"):
        fair = slot.fair_employer.fair
        assert fair.starts_at <= slot.starts_at < slot.ends_at <= fair.ends_at
        assert (fair.booking_enabled, slot.fair_employer.booking_enabled) == (True, True)


def test_no_student_exceeds_the_booking_limit():
    booking_counts = Counter(Booking.objects.values_list("student", "fair_employer__fair"))

    assert max(booking_counts.values()) <= MAX_BOOKINGS_PER_FAIR


def test_recruiter_has_bookings_in_every_state_and_a_colleague(users_by_key, current_fair):
    client = create_client(users_by_key["recruiter"])

    bookings = client.get(f"/bookings?fairId={current_fair.id}").json()["results"]

    assert {booking["state"] for booking in bookings} == set(BookingState.values)
    assert {item["recruiterName"] for item in bookings} == {"Dana Whitlock", "Marcus Lindqvist"}


def test_new_student_has_no_resume(users_by_key):
    assert create_client(users_by_key["newStudent"]).get("/me").json()["resume"] is None


def test_recruiter_has_open_slots_left(users_by_key, current_fair):
    slots = users_by_key["recruiter"].recruiter.slots.filter(fair_employer__fair=current_fair)

    assert slots.filter(starts_at__gt=timezone.now(), booked_count=0).count() >= 3


def test_student_has_one_upcoming_booking(users_by_key):
    booking = users_by_key["student"].bookings.get()

    assert booking.slot.recruiter == users_by_key["recruiter"].recruiter
    assert (booking.state, booking.fair_employer.booth_code) == (BookingState.BOOKED, "B12")
    assert booking.starts_at > timezone.now()


def test_student_resume_is_one_page_of_text(student_client, users_by_key):
    response = student_client.get(f"/resumes/{users_by_key['student'].resume.id}/file")

    [page] = PdfReader(BytesIO(response.getvalue()), strict=True).pages

    assert page.extract_text().startswith("Maya Okafor")


def test_student_has_notes_at_the_current_and_the_past_fair(student_client):
    notes = student_client.put("/notes", []).json()["records"]

    fairs = student_client.get("/fairs?scope=mine").json()

    assert {fair["name"] for fair in fairs} == {"Spring Engineering Fair", "Fall Technology Fair"}
    assert {note["fairId"] for note in notes} == {fair["id"] for fair in fairs}


def test_student_inbox_has_an_unread_and_a_read_entry(student_client):
    entries = student_client.get("/me/notifications").json()["results"]

    summaries = [(entry["kind"], bool(entry["readAt"])) for entry in entries]

    assert summaries == [("announcement", False), ("booth_moved", True)]
