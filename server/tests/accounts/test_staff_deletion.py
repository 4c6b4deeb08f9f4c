import pytest

from fairday.models.accounts import User
from tests.clients import create_client
from tests.factories import CounselorFactory, SlotFactory


@pytest.fixture(params=["by_the_recruiter", "by_a_counselor"])
def delete_recruiter(request, recruiter, recruiter_client, counselor_client):
    if request.param == "by_the_recruiter":
        return lambda: recruiter_client.delete("/me")
    return lambda: counselor_client.delete(f"/recruiters/{recruiter.id}")


def test_recruiter_account_is_deleted(delete_recruiter, recruiter, recruiter_client):
    response = delete_recruiter()

    assert response.status_code == 204
    assert not User.objects.filter(id=recruiter.user_id).exists()
    assert recruiter_client.get("/me").status_code == 401


def test_only_that_recruiters_future_slots_are_deleted(delete_recruiter, guest_client, fair, slot):
    colleague_slot = SlotFactory(fair_employer=slot.fair_employer)

    delete_recruiter()

    slots = guest_client.get(f"/fairs/{fair.id}/slots").json()
    assert [record["id"] for record in slots] == [str(colleague_slot.id)]


def test_future_booking_is_cancelled_with_a_notice(delete_recruiter, booking, student):
    delete_recruiter()

    booking.refresh_from_db()
    assert booking.state == "cancelled"
    assert student.notifications.get().kind == "booking_cancelled"


def test_past_booking_remains_without_the_recruiter(
    delete_recruiter, student_client, booking, time_machine
):
    time_machine.move_to(booking.ends_at)

    delete_recruiter()

    [record] = student_client.get("/bookings").json()["results"]
    assert (record["state"], record["recruiterId"]) == ("booked", None)


def test_recruiter_leaves_the_cached_directory(
    delete_recruiter, guest_client, recruiter, fair_employer
):
    fair_employer.present_recruiters.add(recruiter)
    directory_path = f"/fairs/{fair_employer.fair_id}/employers"
    assert len(guest_client.get(directory_path).json()[0]["recruiters"]) == 1

    delete_recruiter()

    assert guest_client.get(directory_path).json()[0]["recruiters"] == []


def test_counselor_of_another_school_cannot_remove_a_recruiter(recruiter, recruiter_client):
    response = create_client(CounselorFactory()).delete(f"/recruiters/{recruiter.id}")

    assert response.status_code == 404
    assert recruiter_client.get("/me").status_code == 200


def test_fairs_outlive_the_counselor_account(counselor_client, guest_client, fair):
    counselor_client.delete("/me")

    assert counselor_client.get("/me").status_code == 401
    assert guest_client.get(f"/fairs/{fair.id}").status_code == 200
