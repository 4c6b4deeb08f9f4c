import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext

from fairday.models.employers import Employer
from fairday.models.fairs import Fair, FairEmployer
from fairday.models.notifications import Notification
from tests.factories import BookingFactory, FairEmployerFactory, FairFactory, FavoriteFactory
from tests.fairs.helpers import get_revision
from tests.imports.files import build_csv, read_fixture
from tests.imports.reports import get_counts, get_rows_and_codes
from tests.queries import count_queries

CLEAN = read_fixture("clean.csv")
CLEAN_HEADER = CLEAN.splitlines(keepends=True)[0]
HALCYON = "Halcyon Robotics"


@pytest.fixture
def halcyon(import_file):
    """The fair employer that clean.csv places at booth A02."""
    import_file(CLEAN)
    return FairEmployer.objects.get(employer__name=HALCYON)


@pytest.mark.parametrize(
    "file_name", ["clean.csv", "european-excel.csv", "registration-form.csv", "handshake.xlsx"]
)
def test_second_import_writes_nothing(import_file, file_name):
    first_report = import_file(read_fixture(file_name))

    with CaptureQueriesContext(connection) as queries:
        second_report = import_file(read_fixture(file_name))

    assert second_report["unchangedCount"] == first_report["createdCount"]
    assert [query for query in queries if query["sql"].startswith(("INSERT", "UPDATE"))] == []


def test_update_changes_only_the_cells_of_the_file(import_file, get_directory, halcyon):
    Employer.objects.update(logo="images/logo.webp")
    FairEmployer.objects.update(booking_enabled=False)
    expected_directory = get_directory()
    expected_directory[HALCYON]["description"] = "Grippers."

    report = import_file(b"Name,Description\nHalcyon Robotics,Grippers.\n")

    assert get_counts(report) == {"updated": 1}
    assert get_directory() == expected_directory


def test_update_keeps_bookings_and_favorites(import_file, halcyon):
    booking = BookingFactory(slot__fair_employer=halcyon)
    favorite = FavoriteFactory(fair_employer=halcyon)

    import_file(b"Name,Booth\nHalcyon Robotics,C07\n")

    moved_entry = FairEmployer.objects.get(booth_code="C07")
    assert moved_entry.bookings.get(state="booked") == booking
    assert moved_entry.favorites.get(deleted=False) == favorite


def test_blank_cells_erase_nothing(import_file, halcyon):
    report = import_file(CLEAN_HEADER + "Lumière Capital,,,N/A,,None,,,,,,".encode())

    assert (get_counts(report), report["warnings"]) == ({"unchanged": 1}, [])


def test_explicit_values_clear_majors_and_sponsorship(import_file, get_directory, halcyon):
    import_file("Name,Majors,Sponsors visa\nLumière Capital,All majors,No\n".encode())

    entry = get_directory()["Lumière Capital"]
    assert (entry["majors"], entry["sponsorsVisa"]) == ([], False)


def test_withdrawn_employer_stays_withdrawn(import_file, get_directory, counselor_client, halcyon):
    counselor_client.delete(f"/fairs/{halcyon.fair_id}/employers/{halcyon.employer_id}")

    report = import_file(CLEAN)

    assert get_counts(report) == {"unchanged": 2, "skipped": 1}
    assert get_rows_and_codes(report["warnings"]) == [(3, "withdrawn_employer")]
    assert HALCYON not in get_directory()


def test_new_booth_code_keeps_the_rectangle_with_a_warning(import_file, get_directory, halcyon):
    report = import_file(b"Name,Booth\nHalcyon Robotics,C07\n")

    assert get_rows_and_codes(report["warnings"]) == [(2, "stale_rectangle")]
    assert get_directory()[HALCYON]["x"] == 170


def test_rectangle_outside_the_plan_is_not_stored(import_file, get_directory, halcyon):
    Fair.objects.update(plan_width=800, plan_height=600)

    report = import_file(b"Name,X,Y,Width,Height\nHalcyon Robotics,790,0,20,20\n")

    assert get_rows_and_codes(report["warnings"]) == [(2, "rectangle_outside_plan")]
    assert get_directory()[HALCYON]["x"] == 170


@pytest.mark.parametrize(
    ("header", "expected_increments"), [("Description", [1, 1, 0]), ("Booth", [1, 0, 0])]
)
def test_revision_grows_in_each_fair_that_shows_the_change(
    import_file, fair, halcyon, header, expected_increments
):
    listing_fair, unrelated_fair = FairFactory.create_batch(2, school=fair.school)
    FairEmployerFactory(fair=listing_fair, employer=halcyon.employer)
    revisions = {each: get_revision(each) for each in (fair, listing_fair, unrelated_fair)}

    import_file(build_csv(["Name", header], [HALCYON, "Changed"]))

    increments = [get_revision(each) - revision for each, revision in revisions.items()]
    assert increments == expected_increments


def test_thirty_moved_booths_send_one_notice_to_a_student_who_starred_one(import_file, fair):
    entries = FairEmployerFactory.create_batch(30, fair=fair)
    favorite = FavoriteFactory(fair_employer=entries[0])
    rows = [[entry.employer.name, f"Z{index}"] for index, entry in enumerate(entries)]

    import_file(build_csv(["Name", "Booth"], *rows))

    notification = Notification.objects.get()
    assert notification.user == favorite.user
    assert "booth Z0" in notification.body


@pytest.mark.parametrize("stored_booth_code", ["", "a1"])
def test_first_or_respelled_booth_code_sends_no_notice(import_file, fair, stored_booth_code):
    entry = FairEmployerFactory(fair=fair, employer__name="Acme", booth_code=stored_booth_code)
    FavoriteFactory(fair_employer=entry)

    import_file(b"Name,Booth\nAcme,A1\n")

    assert not Notification.objects.exists()


def test_query_count_does_not_grow_with_the_rows(import_file, fair):
    def count_import_queries(row_count):
        entries = FairEmployerFactory.create_batch(row_count, fair=fair)
        rows = [["Name", "Booth", "Description"]]
        for entry in entries:
            FavoriteFactory(fair_employer=entry)
            rows.append([entry.employer.name, "Z1", "Updated"])
            rows.append([f"{entry.employer.name} Labs", "Z2", "Created"])
        return count_queries(lambda: import_file(build_csv(*rows)))

    assert count_import_queries(40) == count_import_queries(2)
