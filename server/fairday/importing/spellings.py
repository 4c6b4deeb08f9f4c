"""Gives each list value one spelling, so that it is one filter option."""

from collections.abc import Iterable, Sequence

from fairday.importing.employer_rows import EmployerRow
from fairday.models.employers import Employer
from fairday.normalization import normalize_spelling

FREE_TEXT_LIST_FIELD_NAMES = ("industries", "majors", "job_titles")


def rank_spelling(spelling: str) -> tuple[bool, bool, int, str]:
    """Sort "Finance" before "Finance.", "FINANCE" and "finance"."""
    return spelling.islower(), spelling.isupper(), len(spelling), spelling


def choose_spellings(values: Iterable[str]) -> dict[str, str]:
    """Map each normalized value to its best spelling, whatever the order of `values`."""
    spellings: dict[str, str] = {}
    for spelling in sorted(set(values), key=rank_spelling):
        spellings.setdefault(normalize_spelling(spelling), spelling)
    return spellings


def unify_spellings(rows: Sequence[EmployerRow], stored_employers: Sequence[Employer]) -> None:
    """Rewrite the lists of `rows`. A stored spelling wins, since other employers keep it."""
    for field_name in FREE_TEXT_LIST_FIELD_NAMES:
        filled_rows = [row for row in rows if field_name in row.values]
        values = {value for row in filled_rows for value in row.values[field_name]}
        stored_values = (
            value for employer in stored_employers for value in getattr(employer, field_name)
        )
        spellings = choose_spellings(values) | choose_spellings(stored_values)
        replacements = {value: spellings[normalize_spelling(value)] for value in values}
        for row in filled_rows:
            unified_values = (replacements[value] for value in row.values[field_name])
            row.values[field_name] = list(dict.fromkeys(unified_values))
