from io import BytesIO
from zipfile import ZipFile

import pytest

from fairday.models.bookings import BookingState
from fairday.models.resumes import Resume, ResumeAccess
from tests.factories import BookingFactory
from tests.queries import count_queries


@pytest.fixture
def download_entries(recruiter_client, fair):
    def read_archive_entries():
        response = recruiter_client.get(f"/fairs/{fair.id}/resumes.zip")
        with ZipFile(BytesIO(response.getvalue())) as archive:
            return {name: archive.read(name) for name in archive.namelist()}

    return read_archive_entries


@pytest.fixture
def create_booking(fair_employer):
    def create_named_booking(student_name, **fields):
        return BookingFactory(
            slot__fair_employer=fair_employer, student__display_name=student_name, **fields
        )

    return create_named_booking


def test_archive_holds_each_resume_under_its_student_name(create_booking, download_entries):
    create_booking("Sofía Álvarez", student__resume__file__data=b"%PDF- first")
    create_booking("Wei Zhang", student__resume__file__data=b"%PDF- second")

    assert download_entries() == {
        "Sofía Álvarez - resume.pdf": b"%PDF- first",
        "Wei Zhang - resume.pdf": b"%PDF- second",
    }


@pytest.mark.parametrize("state", BookingState.values)
def test_archive_follows_the_access_rule_of_a_single_resume(
    recruiter_client, create_booking, download_entries, state
):
    booking = create_booking("Wei Zhang", state=state)

    is_readable = recruiter_client.get(f"/resumes/{booking.resume_id}/file").status_code == 200

    assert bool(download_entries()) == is_readable == (state != BookingState.CANCELLED)


def test_archive_omits_bookers_of_another_employer_or_fair(download_entries, fair, employer):
    BookingFactory(slot__fair_employer__fair=fair)
    BookingFactory(slot__fair_employer__employer=employer)

    assert download_entries() == {}


def test_student_with_two_bookings_appears_once(download_entries, booking, student):
    BookingFactory(
        slot__fair_employer=booking.fair_employer, student=student, state=BookingState.NO_SHOW
    )

    assert len(download_entries()) == 1


def test_booking_whose_resume_was_deleted_adds_no_entry(download_entries, booking):
    booking.resume.delete()

    assert download_entries() == {}


def test_download_is_logged_for_each_included_student(create_booking, download_entries, recruiter):
    booking = create_booking("Wei Zhang")
    create_booking("Amir Nasser", state=BookingState.CANCELLED)

    download_entries()

    accesses = ResumeAccess.objects.values_list("student", "reader")
    assert list(accesses) == [(booking.student_id, recruiter.user_id)]


@pytest.mark.parametrize(
    ("student_name", "expected_name"),
    [
        ("../x", "x - resume.pdf"),
        ("C:\\Users\\x", "C Users x - resume.pdf"),
        ('a<b>|"c"?*\n\u202ed', "a b c d - resume.pdf"),
        ("Con. O'Neil-Ray", "Con O'Neil-Ray - resume.pdf"),
        ("प्रिया", "प्रिया - resume.pdf"),
        ("--help", "help - resume.pdf"),
        ("...", "Student - resume.pdf"),
        pytest.param("𠮷" * 200, "𠮷" * 55 + " - resume.pdf", id="longest"),
    ],
)
def test_entry_name_is_plain(create_booking, download_entries, student_name, expected_name):
    create_booking(student_name)
    Resume.objects.update(file_name="../x.pdf")

    assert list(download_entries()) == [expected_name]


def test_entry_names_differ_beyond_case_and_normalization(create_booking, download_entries):
    for student_name in ["José", "JOSÉ", "Jose\u0301", "José (2)"]:
        create_booking(student_name)

    assert {name.lower() for name in download_entries()} == {
        "josé - resume.pdf",
        "josé - resume (2).pdf",
        "josé - resume (3).pdf",
        "josé 2 - resume.pdf",
    }


def test_file_missing_from_storage_is_listed_and_blocks_no_other(create_booking, download_entries):
    create_booking("Amir Nasser").resume.file.delete(save=False)
    create_booking("Wei Zhang")

    entries = download_entries()

    assert list(entries) == ["Wei Zhang - resume.pdf", "Missing resumes.txt"]
    assert b"Amir Nasser" in entries["Missing resumes.txt"]


def test_query_count_is_constant(download_entries, booking):
    expected_count = count_queries(download_entries)
    BookingFactory.create_batch(5, slot__fair_employer=booking.fair_employer)

    assert count_queries(download_entries) == expected_count
