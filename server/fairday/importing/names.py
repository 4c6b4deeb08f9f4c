"""How a name and a division identify an employer, and how they are shown."""

from typing import NamedTuple

from fairday.models.employers import normalize_employer_name


class EmployerKey(NamedTuple):
    normalized_name: str
    normalized_division: str


def build_employer_key(name: str, division: str) -> EmployerKey:
    return EmployerKey(normalize_employer_name(name), normalize_employer_name(division))


def join_division(name: str, division: str) -> str:
    return f"{name} – {division}" if division else name
