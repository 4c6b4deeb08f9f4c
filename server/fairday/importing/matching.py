"""Finds the stored employer of each row, and the name that it is listed under."""

from collections import defaultdict
from collections.abc import Collection, Iterable, Sequence
from uuid import UUID

from fairday.importing.employer_rows import EmployerRow
from fairday.importing.names import EmployerKey, build_employer_key, join_division
from fairday.models.employers import Employer, normalize_employer_name


def get_stored_key(employer: Employer) -> EmployerKey:
    return build_employer_key(employer.imported_name or employer.name, employer.imported_division)


def has_hidden_division(employer: Employer) -> bool:
    """Tell whether `employer` was imported with a division that its name does not show."""
    return bool(employer.imported_division) and (
        normalize_employer_name(employer.name) == get_stored_key(employer).normalized_name
    )


class EmployerMatcher:
    """Pairs the keys of a file with the employers of a school, each at most once.

    `listed_ids` are the employers that the importing fair already has.
    """

    def __init__(
        self,
        keys: Sequence[EmployerKey],
        stored_employers: Sequence[Employer],
        listed_ids: Collection[UUID],
    ) -> None:
        self.employers_by_key: dict[EmployerKey, list[Employer]] = defaultdict(list)
        self.employers_by_display_name: dict[str, list[Employer]] = defaultdict(list)
        self.listed_employers_by_name: dict[str, list[Employer]] = defaultdict(list)
        for employer in sorted(stored_employers, key=lambda stored: stored.id not in listed_ids):
            key = get_stored_key(employer)
            self.employers_by_key[key].append(employer)
            self.employers_by_display_name[normalize_employer_name(employer.name)].append(employer)
            if employer.id in listed_ids:
                self.listed_employers_by_name[key.normalized_name].append(employer)

        self.matches: dict[EmployerKey, Employer] = {}
        self.matched_ids: set[UUID] = set()
        self.match_keys(keys)

        self.divisions_by_name: dict[str, set[str]] = defaultdict(set)
        # A matched employer without a division takes its row's, so its stored key does not count.
        stored_keys = [
            key
            for key, employers in self.employers_by_key.items()
            if key.normalized_division or self.exclude_matched(employers)
        ]
        for name, division in [*keys, *stored_keys]:
            self.divisions_by_name[name].add(division)

    def match_keys(self, keys: Sequence[EmployerKey]) -> None:
        # Every key gets its turn at a stricter rule before any key may use a looser one.
        for find_employers in (
            self.find_by_key,
            self.find_by_display_name,
            self.find_without_division,
            self.find_only_listed_division,
        ):
            for key in keys:
                candidates = self.exclude_matched(find_employers(key))
                if candidates and key not in self.matches:
                    self.matches[key] = candidates[0]
                    self.matched_ids.add(candidates[0].id)

    def exclude_matched(self, employers: Iterable[Employer]) -> list[Employer]:
        return [employer for employer in employers if employer.id not in self.matched_ids]

    def find_by_key(self, key: EmployerKey) -> list[Employer]:
        return self.employers_by_key[key]

    def find_by_display_name(self, key: EmployerKey) -> list[Employer]:
        return self.employers_by_display_name[key.normalized_name + key.normalized_division]

    def find_without_division(self, key: EmployerKey) -> list[Employer]:
        return self.employers_by_key[EmployerKey(key.normalized_name, "")]

    def find_only_listed_division(self, key: EmployerKey) -> list[Employer]:
        return [] if self.is_ambiguous(key) else self.find_listed_divisions(key)

    def find_listed_divisions(self, key: EmployerKey) -> list[Employer]:
        """Return the fair's employers that a key without a division could mean."""
        if key.normalized_division:
            return []
        return self.exclude_matched(self.listed_employers_by_name[key.normalized_name])

    def is_ambiguous(self, key: EmployerKey) -> bool:
        return key not in self.matches and len(self.find_listed_divisions(key)) > 1

    def get_display_name(self, row: EmployerRow) -> str:
        """Keep a stored name, which may be a counselor's edit, unless it now needs its division."""
        has_several_divisions = len(self.divisions_by_name[row.key.normalized_name]) > 1
        division = row.division if has_several_divisions else ""
        employer = self.matches.get(row.key)
        if employer is None or (
            division and normalize_employer_name(employer.name) == row.key.normalized_name
        ):
            return join_division(row.name, division)
        return employer.name
