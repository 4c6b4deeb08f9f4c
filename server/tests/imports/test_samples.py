import pytest

from fairday.models.employers import Employer
from tests.clients import create_client
from tests.factories import CounselorFactory, FairFactory
from tests.imports.files import read_fixture
from tests.imports.reports import get_counts, get_rows_and_codes

CLEAN = read_fixture("clean.csv")
EUROPEAN = read_fixture("european-excel.csv")
REGISTRATION_FORM = read_fixture("registration-form.csv")
HANDSHAKE = read_fixture("handshake.xlsx")
BUSINESS_DAY = "Business Day - Tuesday, Feb 9, 10:00 am - 3:00 pm EST"
TECHNICAL_DAY = "Technical Day - Wednesday, Feb 10, 10:00 am - 3:00 pm EST"

CLEAN_ENTRIES = {
    "Lumière Capital": {
        "boothCode": "A01",
        "description": "Private credit for small manufacturers.",
        "industries": ["Finance"],
        "positionTypes": ["fulltime", "internship"],
        "majors": ["Economics", "Mathematics"],
        "sponsorsVisa": True,
        "website": "https://lumiere.example",
        "bookingEnabled": True,
        "x": 100,
        "y": 80,
        "w": 60.5,
        "h": 40,
    },
    "Halcyon Robotics": {
        "description": 'Warehouse arms, grippers and "soft" sensors.',
        "industries": ["Robotics", "Manufacturing"],
        "positionTypes": ["coop"],
        "sponsorsVisa": False,
    },
    "Müller & Söhne": {"boothCode": "007", "positionTypes": ["parttime"], "majors": [], "x": None},
}
REGISTRATION_FORM_ENTRIES = {
    "Corvane Aerospace": {
        "boothCode": "D1-HALL-13, D1-HALL-14",
        "description": "We build small launch vehicles.\nWe’re hiring in two states.",
        "positionTypes": ["fulltime", "internship", "coop"],
        "majors": [],
        "sponsorsVisa": False,
    },
    "Alderline Energy": {"majors": ["Electrical Engineering", "Chemistry"], "sponsorsVisa": False},
}
HANDSHAKE_ENTRIES = {
    "Lumière Capital": {
        "boothCode": "12",
        "positionTypes": ["fulltime", "internship"],
        "description": "We’re a private credit firm.",
        "majors": ["Economics", "Finance"],
        "jobTitles": ["Analyst", "Summer Analyst"],
        "sponsorsVisa": True,
    },
    "Harbor County – Public Works": {
        "boothCode": "13",
        "positionTypes": ["coop"],
        "industries": ["Government - Local, State & Federal"],
        "jobTitles": [],
        "acceptsOptCpt": True,
        "sponsorsVisa": False,
    },
    "Harbor County – Treasury": {
        "boothCode": "14",
        "positionTypes": ["fulltime", "parttime"],
        "majors": [],
    },
    "Northpeak Semiconductor": {"boothCode": "", "positionTypes": ["internship"]},
}


@pytest.mark.parametrize(
    ("content", "expected_entries"),
    [
        pytest.param(CLEAN, CLEAN_ENTRIES, id="clean"),
        pytest.param(REGISTRATION_FORM, REGISTRATION_FORM_ENTRIES, id="registration-form"),
        pytest.param(HANDSHAKE, HANDSHAKE_ENTRIES, id="handshake"),
    ],
)
def test_sample_fills_the_directory(import_file, get_directory, content, expected_entries):
    import_file(content)

    actual_entries = {
        name: {field_name: entry[field_name] for field_name in expected_entries[name]}
        for name, entry in get_directory().items()
    }
    assert actual_entries == expected_entries


def test_european_excel_file_equals_the_clean_file(import_file, get_directory):
    other_fair = FairFactory()
    other_client = create_client(CounselorFactory(school=other_fair.school))

    import_file(CLEAN)
    import_file(EUROPEAN, client=other_client, fair=other_fair)

    clean_entries = [entry | {"id": None} for entry in get_directory().values()]
    european_entries = [entry | {"id": None} for entry in get_directory(other_fair).values()]
    assert european_entries == clean_entries


@pytest.mark.parametrize("file_name", ["clean.csv", "european-excel.csv", "registration-form.csv"])
def test_csv_sample_has_no_problem(import_file, file_name):
    report = import_file(read_fixture(file_name))

    assert report["errors"] + report["warnings"] == []


def test_cancelled_registration_is_skipped(import_file):
    assert get_counts(import_file(REGISTRATION_FORM)) == {"created": 2, "skipped": 1}


def test_pending_registration_is_skipped(import_file):
    assert get_counts(import_file(HANDSHAKE)) == {"created": 4, "skipped": 1}


def test_contact_and_payment_columns_are_not_stored(import_file):
    import_file(REGISTRATION_FORM)
    import_file(HANDSHAKE)

    stored_text = str(list(Employer.objects.values()))
    assert [text for text in ("@", "Contact", "paid", "Gold") if text in stored_text] == []


def test_handshake_sample_warns_of_a_position_type_and_a_missing_booth(import_file):
    warnings = import_file(HANDSHAKE)["warnings"]

    assert get_rows_and_codes(warnings) == [(6, "unknown_position_type"), (6, "missing_booth")]
    assert (warnings[0]["column"], warnings[0]["value"]) == ("Job Types", "Fellowship")


def test_handshake_sessions_are_not_split_on_commas(import_file):
    assert import_file(HANDSHAKE, dryRun=True)["dayLabels"] == [BUSINESS_DAY, TECHNICAL_DAY]


def test_business_day_has_three_employers(import_file):
    assert get_counts(import_file(HANDSHAKE, dayLabel=BUSINESS_DAY)) == {"created": 3, "skipped": 2}


def test_names_are_derived_before_the_day_filter(import_file, get_directory):
    import_file(HANDSHAKE, dayLabel=TECHNICAL_DAY)

    assert set(get_directory()) == {"Harbor County – Public Works", "Northpeak Semiconductor"}
