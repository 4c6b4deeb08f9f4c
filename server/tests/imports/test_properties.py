import csv
from contextlib import contextmanager

import pytest
from django.db import transaction
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from fairday.models.employers import Employer, normalize_employer_name
from tests.imports.files import build_csv, parse_names, read_fixture

# Each example rolls its writes back, so examples can share the test's fixtures.
quick_settings = settings(
    derandomize=True,
    max_examples=25,
    deadline=None,
    suppress_health_check=[HealthCheck.function_scoped_fixture, HealthCheck.too_slow],
)

CELLS_BY_HEADER = {
    "Name": ["Acme", "ACME", "Acme.", "Bolt", ""],
    "Division": ["", "Labs", "labs", "Sales", "Acme"],
    "Booth": ["", "A1", "a1", "A1; B2", "N/A"],
    "Industry": ["", "Finance", "finance, Retail", "RETAIL"],
    "Majors": ["", "All majors", "Physics"],
    "Sponsors visa": ["", "yes", "no", "maybe"],
    "Status": ["approved", "", "pending"],
    "Day": ["Day 1", "Day 2", ""],
    "Website": ["", "acme.example", "javascript:alert(1)"],
    "X": ["", "1"],
}


def build_file_strategy(cell_strategies):
    rows = st.lists(st.tuples(*cell_strategies), min_size=1, max_size=6)
    return rows.map(lambda rows: build_csv(CELLS_BY_HEADER.keys(), *rows))


colliding_files = build_file_strategy(map(st.sampled_from, CELLS_BY_HEADER.values()))
arbitrary_text_files = build_file_strategy(
    st.sampled_from(cells) | st.text(st.characters(codec="utf-8"))
    for cells in CELLS_BY_HEADER.values()
)


@contextmanager
def rollback_afterwards():
    with transaction.atomic():
        yield
        transaction.set_rollback(True)


@quick_settings
@given(colliding_files, colliding_files | arbitrary_text_files, st.sampled_from(["", "Day 1"]))
def test_repeated_import_changes_nothing(import_file, earlier_content, content, day_label):
    with rollback_afterwards():
        import_file(earlier_content, skipInvalidRows=True)
        import_file(content, skipInvalidRows=True, dayLabel=day_label)

        report = import_file(content, skipInvalidRows=True, dayLabel=day_label)

    assert (report["createdCount"], report["updatedCount"]) == (0, 0)


@quick_settings
@given(colliding_files, colliding_files)
def test_preview_equals_the_import(import_file, earlier_content, content):
    with rollback_afterwards():
        import_file(earlier_content, skipInvalidRows=True)

        preview = import_file(content, skipInvalidRows=True, dryRun=True)
        report = import_file(content, skipInvalidRows=True)

    assert preview == report | {"applied": False}


@quick_settings
@given(st.lists(colliding_files, min_size=2, max_size=3))
def test_imports_never_store_one_name_twice(import_file, contents):
    with rollback_afterwards():
        for content in contents:
            import_file(content, skipInvalidRows=True)
        names = [normalize_employer_name(employer.name) for employer in Employer.objects.all()]

    assert len(set(names)) == len(names)


@pytest.mark.parametrize("file_name", ["european-excel.csv", "handshake.xlsx"])
@quick_settings
@given(data=st.data(), replacement=st.binary(max_size=8))
def test_corrupted_file_never_causes_a_server_error(post_file, file_name, data, replacement):
    content = read_fixture(file_name)
    offset = data.draw(st.integers(0, len(content)))

    with rollback_afterwards():
        response = post_file(content[:offset] + replacement + content[offset + 4 :])

    assert response.status_code in (200, 400, 413)


@quick_settings
@given(
    suffixes=st.lists(st.text('abé,;|" ', max_size=8), min_size=1, max_size=5),
    delimiter=st.sampled_from(",;\t|"),
    encoding=st.sampled_from(["utf-8", "utf-8-sig", "utf-16", "cp1252"]),
    quoting=st.sampled_from([csv.QUOTE_MINIMAL, csv.QUOTE_ALL]),
    title_rows=st.lists(st.sampled_from([[], ["Spring fair; hall A, B"], ["", ""]]), max_size=3),
)
def test_names_survive_any_dialect(suffixes, delimiter, encoding, quoting, title_rows):
    names = [" ".join(f"Firm {index} {suffix}".split()) for index, suffix in enumerate(suffixes)]
    rows = [*title_rows, ["Name", "Booth"], *([name, "A1"] for name in names)]

    content = build_csv(*rows, delimiter=delimiter, encoding=encoding, quoting=quoting)

    assert parse_names(content) == names
