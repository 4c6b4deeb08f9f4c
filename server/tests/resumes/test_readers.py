"""Who can open a résumé. Each case checks the download and the student's list of readers."""

from datetime import timedelta

import pytest
from django.utils import timezone

from tests.accounts.helpers import download_resume
from tests.clients import create_client
from tests.factories import (
    PDF_BYTES,
    BookingFactory,
    CounselorFactory,
    RecruiterFactory,
    SchoolFactory,
    StudentFactory,
)

GRANTED = {"status_code": 200, "is_listed": True}
REFUSED = {"status_code": 404, "is_listed": False}


def list_readers(client):
    return client.get("/me/resume/access").json()["readers"]


def check_access(reader, student):
    reader_ids = [record["id"] for record in list_readers(create_client(student))]
    response = download_resume(create_client(reader), student.resume.id)
    return {"status_code": response.status_code, "is_listed": str(reader.id) in reader_ids}


def test_acceptance_check_9_recruiter_opens_only_the_resumes_of_own_bookers(
    recruiter_client, booking, fair
):
    other_employer_booking = BookingFactory(slot__fair_employer__fair=fair)

    [record] = recruiter_client.get("/bookings", {"fairId": fair.id}).json()["results"]

    assert record["resumeId"] == str(booking.resume_id)
    assert download_resume(recruiter_client, record["resumeId"]).content == PDF_BYTES
    assert download_resume(recruiter_client, other_employer_booking.resume_id).status_code == 404


def test_download_is_a_pdf_that_no_cache_stores(student, student_client):
    response = student_client.get(
        f"/resumes/{student.resume.id}/file", headers={"Accept": "application/pdf"}
    )

    assert response["Content-Type"] == "application/pdf"
    assert response["Cache-Control"] == "private, no-store"


def test_guest_cannot_download(guest_client, student):
    assert download_resume(guest_client, student.resume.id).status_code == 401


@pytest.mark.parametrize("prefix", ["/", "/media/", "/images/../"])
def test_storage_path_is_not_served(student, student_client, prefix):
    assert student_client.get(prefix + student.resume.file.name).status_code == 404


def test_another_student_has_no_access(student, school):
    assert check_access(StudentFactory(school=school), student) == REFUSED


@pytest.mark.parametrize(
    ("state", "expected_access"),
    [("booked", GRANTED), ("attended", GRANTED), ("noShow", GRANTED), ("cancelled", REFUSED)],
)
def test_booking_grants_access_unless_cancelled(student, recruiter, slot, state, expected_access):
    BookingFactory(student=student, slot=slot, state=state)

    assert check_access(recruiter.user, student) == expected_access


def test_colleague_of_the_booked_recruiter_has_access(student, booking, employer):
    assert check_access(RecruiterFactory(employer=employer).user, student) == GRANTED


def test_recruiter_who_signed_up_after_the_fair_has_no_access(student, booking, employer, fair):
    late_recruiter = RecruiterFactory(
        employer=employer, user__created_at=fair.ends_at + timedelta(seconds=1)
    )

    assert check_access(late_recruiter.user, student) == REFUSED


def test_recruiter_of_a_withdrawn_employer_has_no_access(student, recruiter, booking):
    booking.fair_employer.deleted_at = timezone.now()
    booking.fair_employer.save()

    assert check_access(recruiter.user, student) == REFUSED


def test_counselor_of_the_same_school_has_access(student, counselor):
    assert check_access(counselor, student) == GRANTED


def test_counselor_hosting_the_booked_fair_of_another_school_has_no_access(student):
    host_school = BookingFactory(student=student).fair_employer.fair.school

    assert check_access(CounselorFactory(school=host_school), student) == REFUSED


def test_turning_sharing_off_ends_access_for_counselors_only(
    student, student_client, counselor, recruiter, booking
):
    student_client.patch("/me", {"counselorSharingEnabled": False})

    assert check_access(counselor, student) == REFUSED
    assert check_access(recruiter.user, student) == GRANTED


def test_changing_school_ends_access_for_its_counselors(student, student_client, counselor):
    student_client.patch("/me", {"schoolId": SchoolFactory().id})

    assert check_access(counselor, student) == REFUSED


def test_readers_are_named_with_their_organization(student_client, recruiter, counselor, booking):
    readers = list_readers(student_client)

    assert [(item["displayName"], item["role"], item["organizationName"]) for item in readers] == [
        (recruiter.user.display_name, "recruiter", recruiter.employer.name),
        (counselor.display_name, "counselor", counselor.school.name),
    ]


def test_nobody_is_listed_without_a_resume(student_client, counselor):
    student_client.delete("/me/resume")

    assert list_readers(student_client) == []
