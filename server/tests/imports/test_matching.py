import pytest

from fairday.models.employers import Employer, normalize_employer_name
from tests.factories import EmployerFactory, FairEmployerFactory, FairFactory
from tests.imports.reports import get_counts, get_rows_and_codes

ONE_DIVISION = b"Name,Division\nHarbor County,Public Works\n"
TWO_DIVISIONS = b"Name,Division\nHarbor County,Treasury\nHarbor County,Public Works\n"
NO_DIVISION = b"Name,Booth\nHarbor County,A1\n"


@pytest.mark.parametrize(
    ("first_name", "second_name"),
    [
        ("Lumière Capital", " LUMIERE  capital"),
        ("Acme, Inc.", "Acme Inc"),
        ("Müller & Söhne", "Muller and Sohne"),
        ("L’Oréal", "L'Oreal"),
    ],
)
def test_spellings_of_a_name_normalize_alike(first_name, second_name):
    assert normalize_employer_name(first_name) == normalize_employer_name(second_name)


@pytest.mark.parametrize(
    ("first_name", "second_name"),
    [("Acme", "Acme Labs"), ("C# Guild", "C++ Guild"), ("ガス", "カス"), ("???", "!!!")],
)
def test_different_names_normalize_differently(first_name, second_name):
    assert normalize_employer_name(first_name) != normalize_employer_name(second_name)


def test_repeated_rows_merge_into_one_employer(import_file, get_directory):
    report = import_file(
        b"Name,Booth,Description,Industry,Sponsors visa\n"
        b"Acme,B13,Tools,Retail,no\n"
        b"ACME,B14,Toys,Energy;retail,yes\n"
    )

    [entry] = get_directory().values()
    assert (entry["name"], entry["boothCode"], entry["description"]) == (
        "Acme",
        "B13, B14",
        "Tools",
    )
    assert (entry["industries"], entry["sponsorsVisa"]) == (["Retail", "Energy"], True)
    assert get_rows_and_codes(report["warnings"]) == [(3, "merged_row")]


def test_all_majors_wins_a_merge(import_file, get_directory):
    import_file(b"Name,Majors\nAcme,Physics\nAcme,All majors\nAcme,Music\n")

    assert get_directory()["Acme"]["majors"] == []


def test_merge_that_overflows_the_booth_code_is_an_error(import_file):
    report = import_file(b"Name,Booth\nAcme,%s\nAcme,%s\n" % (b"A" * 40, b"B" * 40))

    assert get_rows_and_codes(report["errors"]) == [(3, "too_long")]


def test_single_division_does_not_join_the_name(import_file, get_directory):
    import_file(ONE_DIVISION + b"Harbor County,public works\n")

    assert list(get_directory()) == ["Harbor County"]


def test_division_that_repeats_the_name_is_no_division(import_file, get_directory):
    import_file(b"Name,Division\nAcme,ACME\nAcme,\n")

    assert list(get_directory()) == ["Acme"]


def test_row_without_a_division_stays_apart_from_a_division(import_file, get_directory):
    import_file(ONE_DIVISION + b"Harbor County,\n")

    assert set(get_directory()) == {"Harbor County", "Harbor County – Public Works"}


def test_later_file_with_a_second_division_duplicates_nothing(import_file, get_directory):
    import_file(ONE_DIVISION)
    employer_id = get_directory()["Harbor County"]["id"]

    report = import_file(TWO_DIVISIONS)

    assert get_counts(report) == {"created": 1, "updated": 1}
    assert get_directory()["Harbor County – Public Works"]["id"] == employer_id


def test_file_with_only_the_second_division_renames_the_first(import_file, get_directory):
    import_file(ONE_DIVISION)

    import_file(b"Name,Division\nHarbor County,Treasury\n")

    assert set(get_directory()) == {"Harbor County – Public Works", "Harbor County – Treasury"}


def test_division_of_another_day_does_not_share_a_new_employers_name(import_file, get_directory):
    import_file(ONE_DIVISION)
    content = b"Name,Division,Day\nHarbor County,,Monday\nHarbor County,Public Works,Friday\n"

    import_file(content, dayLabel="Monday")

    assert set(get_directory()) == {"Harbor County", "Harbor County – Public Works"}


def test_file_without_divisions_keeps_the_stored_division(import_file):
    import_file(ONE_DIVISION)

    import_file(NO_DIVISION)

    assert Employer.objects.get().imported_division == "Public Works"


def test_row_without_a_division_matches_the_only_one_at_the_fair(import_file, fair):
    import_file(TWO_DIVISIONS, fair=FairFactory(school=fair.school))
    import_file(ONE_DIVISION)

    assert get_counts(import_file(NO_DIVISION)) == {"updated": 1}


def test_row_without_a_division_is_ambiguous_among_several(import_file):
    import_file(TWO_DIVISIONS)

    assert get_rows_and_codes(import_file(NO_DIVISION)["errors"]) == [(2, "ambiguous_employer")]


@pytest.mark.parametrize("stored_name", ["harbor county", "Harbor County - Public Works"])
def test_employer_added_by_hand_is_matched(import_file, fair, stored_name):
    FairEmployerFactory(fair=fair, employer__name=stored_name)

    assert get_counts(import_file(ONE_DIVISION)) == {"unchanged": 1}


@pytest.mark.parametrize("content", [b"Name\nAcme Comunications\n", b"Name\nAcme Telecom\n"])
def test_renamed_employer_is_matched_by_either_name(import_file, get_directory, content):
    import_file(b"Name\nAcme Comunications\n")
    Employer.objects.update(name="Acme Telecom")

    import_file(content)

    assert list(get_directory()) == ["Acme Telecom"]


def test_employer_of_an_earlier_fair_is_reused(import_file, get_directory, school):
    employer = EmployerFactory(school=school, name="Acme")

    report = import_file(b"Name\nACME\n")

    assert get_counts(report) == {"created": 1}
    assert get_directory()["Acme"]["id"] == str(employer.id)


def test_employer_of_another_school_is_not_reused(import_file, get_directory):
    employer = EmployerFactory(name="Acme")

    import_file(b"Name\nAcme\n")

    assert get_directory()["Acme"]["id"] != str(employer.id)


def test_spellings_in_a_file_become_one_filter_option(import_file, get_directory):
    import_file(b"Name,Industry\nAcme,oil and gas\nBolt,Oil & Gas\nCore,OIL & GAS\n")

    assert [entry["industries"] for entry in get_directory().values()] == [["Oil & Gas"]] * 3


def test_stored_spelling_wins_over_the_spelling_in_the_file(import_file, get_directory, fair):
    FairEmployerFactory(fair=fair, employer__industries=["Health care"])

    import_file(b"Name,Industry\nAcme,Healthcare\n")

    assert get_directory()["Acme"]["industries"] == ["Health care"]
