import codecs
import csv
from datetime import UTC, datetime, timedelta
from io import StringIO

import pytest

from fairday.models.accounts import User
from fairday.models.bookings import Booking, BookingState, Evaluation
from fairday.models.employers import Employer
from fairday.models.fairs import Fair, FairEmployer
from tests.factories import BookingFactory
from tests.queries import count_queries


def download_csv(client, fair):
    return client.get(f"/fairs/{fair.id}/bookings.csv", headers={"Accept": "text/csv"})


def download_rows(client, fair):
    response = download_csv(client, fair)
    assert response.status_code == 200
    return list(csv.DictReader(StringIO(response.content.decode("utf-8-sig"), newline="")))


def test_recruiter_gets_each_candidate_with_rating_and_note(recruiter_client, fair, booking):
    starts_at = datetime(2027, 2, 9, 16, 40, tzinfo=UTC)
    Booking.objects.update(
        state=BookingState.NO_SHOW, starts_at=starts_at, ends_at=starts_at + timedelta(minutes=15)
    )
    Evaluation.objects.create(booking=booking, rating=4, text="Strong controls project")

    assert download_rows(recruiter_client, fair) == [
        {
            "Date": "2027-02-09",
            "Start": "11:40",
            "End": "11:55",
            "Time zone": "America/Detroit",
            "Student": booking.student.display_name,
            "Employer": booking.fair_employer.employer.name,
            "Booth": booking.fair_employer.booth_code,
            "Recruiter": booking.slot.recruiter.user.display_name,
            "Status": "No-show",
            "Rating": "4",
            "Note": "Strong controls project",
        }
    ]


def test_date_is_that_of_the_fair_time_zone(recruiter_client, fair, booking):
    Fair.objects.update(timezone="Australia/Adelaide")
    starts_at = datetime(2027, 2, 9, 23, 0, tzinfo=UTC)
    Booking.objects.update(starts_at=starts_at, ends_at=starts_at + timedelta(minutes=15))

    [row] = download_rows(recruiter_client, fair)

    assert (row["Date"], row["Start"]) == ("2027-02-10", "09:30")


def test_rows_are_ordered_by_start(counselor_client, fair, fair_employer, school):
    for hour_offset, name in [(2, "Amir"), (0, "Wei"), (1, "Jonah")]:
        BookingFactory(
            slot__fair_employer=fair_employer,
            slot__starts_at=fair.starts_at + timedelta(hours=hour_offset),
            student__school=school,
            student__display_name=name,
        )

    rows = download_rows(counselor_client, fair)

    assert [row["Student"] for row in rows] == ["Wei", "Jonah", "Amir"]


def test_file_is_utf8_with_a_byte_order_mark(recruiter_client, fair, slot):
    BookingFactory(slot=slot, student__display_name="Sofía Álvarez 张伟")

    response = download_csv(recruiter_client, fair)

    assert response.content.startswith(codecs.BOM_UTF8)
    assert "Sofía Álvarez 张伟".encode() in response.content


@pytest.mark.parametrize("text", ["=1+1", "+1", "-1", "@SUM(A1)", "\t=1+1", "\r\n=1+1", "＝1+1"])
def test_formula_stays_text_in_every_column(recruiter_client, fair, booking, text):
    User.objects.update(display_name=text)
    Employer.objects.update(name=text)
    FairEmployer.objects.update(booth_code=text)
    Evaluation.objects.create(booking=booking, text=text)

    [row] = download_rows(recruiter_client, fair)

    cells = {row[column] for column in ["Student", "Employer", "Booth", "Recruiter", "Note"]}
    assert cells == {f"'{text}"}


def test_note_with_separators_stays_one_cell(recruiter_client, fair, booking):
    text = 'Said "yes", twice;\nC++ = fine'
    Evaluation.objects.create(booking=booking, text=text)

    assert [row["Note"] for row in download_rows(recruiter_client, fair)] == [text]


def test_booking_of_deleted_accounts_keeps_its_row_without_names(
    recruiter_client, fair, fair_employer
):
    booking = BookingFactory(slot__fair_employer=fair_employer)
    booking.student.delete()
    booking.slot.recruiter.user.delete()

    [row] = download_rows(recruiter_client, fair)

    assert (row["Student"], row["Recruiter"]) == ("Deleted account", "")


def test_recruiter_gets_no_cancelled_booking(recruiter_client, fair, slot):
    BookingFactory(slot=slot, state=BookingState.CANCELLED)

    assert download_rows(recruiter_client, fair) == []


def test_recruiter_gets_no_booking_of_another_employer_or_fair(recruiter_client, fair, employer):
    BookingFactory(slot__fair_employer__fair=fair)
    BookingFactory(slot__fair_employer__employer=employer)

    assert download_rows(recruiter_client, fair) == []


def test_counselor_gets_cancelled_bookings(counselor_client, fair, slot, student):
    BookingFactory(slot=slot, student=student, state=BookingState.CANCELLED)

    assert [row["Status"] for row in download_rows(counselor_client, fair)] == ["Cancelled"]


def test_counselor_gets_no_evaluation(counselor_client, fair, booking):
    Evaluation.objects.create(booking=booking, rating=2, text="Private")

    [row] = download_rows(counselor_client, fair)

    assert row.keys().isdisjoint({"Rating", "Note"})
    assert "Private" not in str(row)


def test_counselor_gets_only_linked_students(counselor_client, fair, booking, school):
    BookingFactory(slot__fair_employer__fair=fair)
    BookingFactory(
        slot__fair_employer__fair=fair,
        student__school=school,
        student__counselor_sharing_enabled=False,
    )

    rows = download_rows(counselor_client, fair)

    assert [row["Student"] for row in rows] == [booking.student.display_name]


@pytest.mark.parametrize("client_name", ["recruiter_client", "counselor_client"])
def test_query_count_is_constant(request, client_name, fair, booking, school):
    client = request.getfixturevalue(client_name)
    expected_count = count_queries(lambda: download_csv(client, fair))
    BookingFactory.create_batch(
        5, slot__fair_employer=booking.fair_employer, student__school=school
    )

    assert count_queries(lambda: download_csv(client, fair)) == expected_count
