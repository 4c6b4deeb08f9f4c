"""Parsers of one cell's clean, non-blank text. Each raises `CellValueError` for bad input."""

import re
import unicodedata

from fairday.importing.problems import CellValueError, ImportErrorCode, ImportWarningCode
from fairday.importing.text import collapse_whitespace, is_blank
from fairday.limits import (
    MAX_BOOTH_CODE_LENGTH,
    MAX_DESCRIPTION_LENGTH,
    MAX_NAME_LENGTH,
    MAX_URL_LENGTH,
)
from fairday.normalization import normalize_spelling
from fairday.websites import parse_website

MAX_LIST_LENGTH = 300
TRUE_WORDS = {"yes", "y", "true", "t", "1", "x", "checked", "✓", "✔", "✅"}
FALSE_WORDS = {"no", "n", "false", "f", "0", "unchecked"}
LIST_SEPARATOR = re.compile(r"[;|\n]")


def validate_length(text: str, max_length: int) -> str:
    if len(text) > max_length:
        reason = f"text must be at most {max_length} characters, got {len(text)}"
        raise CellValueError(ImportErrorCode.TOO_LONG, reason)
    return text


def validate_list_length(items: list[str]) -> list[str]:
    if len(items) > MAX_LIST_LENGTH:
        reason = f"list must have at most {MAX_LIST_LENGTH} values, got {len(items)}"
        raise CellValueError(ImportErrorCode.TOO_MANY_VALUES, reason)
    return items


def parse_name(text: str) -> str:
    return validate_length(collapse_whitespace(text), MAX_NAME_LENGTH)


def parse_description(text: str) -> str:
    return validate_length(text, MAX_DESCRIPTION_LENGTH)


def parse_booth_code(text: str) -> str:
    """Return the booths of `text`, each once, as in "B13, B14"."""
    booth_codes = parse_list(unicodedata.normalize("NFKC", text))
    return validate_length(", ".join(dict.fromkeys(booth_codes)), MAX_BOOTH_CODE_LENGTH)


def parse_list(text: str) -> list[str]:
    """Split on semicolons, pipes or line breaks if `text` has any, otherwise on commas."""
    return parse_list_keeping_commas(
        text if LIST_SEPARATOR.search(text) else text.replace(",", ";")
    )


def parse_list_keeping_commas(text: str) -> list[str]:
    items = validate_list_length(LIST_SEPARATOR.split(text))
    return [item for item in map(parse_name, items) if not is_blank(item)]


def parse_boolean(text: str) -> bool:
    word = normalize_spelling(text)
    if word not in TRUE_WORDS and word not in FALSE_WORDS:
        raise CellValueError(ImportWarningCode.INVALID_BOOLEAN, "value must be yes or no")
    return word in TRUE_WORDS


def parse_website_cell(text: str) -> str:
    website = parse_website(text)
    if website is None or len(website) > MAX_URL_LENGTH:
        reason = f"website must be an http or https URL of at most {MAX_URL_LENGTH} characters"
        raise CellValueError(ImportWarningCode.INVALID_WEBSITE, reason)
    return website
