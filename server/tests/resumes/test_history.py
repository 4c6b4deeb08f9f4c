from datetime import datetime

from fairday.models.resumes import ResumeAccess
from fairday.services.resume_access import record_resume_access
from tests.accounts.helpers import download_resume
from tests.factories import CounselorFactory, RecruiterFactory, StudentFactory


def get_history(client):
    return client.get("/me/resume/access").json()["history"]


def test_download_is_logged_with_reader_and_time(
    student_client, recruiter, recruiter_client, booking, time_machine
):
    time_machine.move_to(booking.starts_at, tick=False)

    download_resume(recruiter_client, booking.resume_id)

    [entry] = get_history(student_client)
    assert (entry["displayName"], entry["role"]) == (recruiter.user.display_name, "recruiter")
    assert entry["organizationName"] == recruiter.employer.name
    assert datetime.fromisoformat(entry["openedAt"]) == booking.starts_at


def test_latest_download_comes_first(student_client, recruiter_client, counselor_client, booking):
    download_resume(recruiter_client, booking.resume_id)
    download_resume(counselor_client, booking.resume_id)

    assert [entry["role"] for entry in get_history(student_client)] == ["counselor", "recruiter"]


def test_own_download_is_not_logged(student, student_client):
    download_resume(student_client, student.resume.id)

    assert get_history(student_client) == []


def test_refused_download_is_not_logged(student, student_client, recruiter_client):
    download_resume(recruiter_client, student.resume.id)

    assert get_history(student_client) == []


def test_history_omits_other_students(student_client, counselor_client, school):
    download_resume(counselor_client, StudentFactory(school=school).resume.id)

    assert get_history(student_client) == []


def test_entry_of_a_deleted_reader_keeps_only_the_organization(
    student, student_client, counselor_client, school
):
    download_resume(counselor_client, student.resume.id)

    counselor_client.delete("/me")

    [entry] = get_history(student_client)
    assert (entry["displayName"], entry["organizationName"]) == (None, school.name)


def test_history_outlives_the_resume(student, student_client, counselor_client):
    download_resume(counselor_client, student.resume.id)

    student_client.delete("/me/resume")

    assert len(get_history(student_client)) == 1


def test_bulk_logging_skips_a_student_deleted_meanwhile(student, student_client, counselor):
    other_student = StudentFactory()
    resumes = [student.resume, other_student.resume]
    student_client.delete("/me")

    record_resume_access(reader=counselor, resumes=resumes)

    assert ResumeAccess.objects.get().student == other_student


def test_query_count_is_constant(
    student_client, booking, employer, school, django_assert_num_queries
):
    for _ in range(4):
        for reader in (RecruiterFactory(employer=employer).user, CounselorFactory(school=school)):
            record_resume_access(reader=reader, resumes=[booking.resume])

    with django_assert_num_queries(5):
        assert len(get_history(student_client)) == 8
