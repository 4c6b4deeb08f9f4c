"""Cleans the text of a cell."""

import re

import ftfy

REPAIR_CONFIG = ftfy.TextFixerConfig(
    # "Media&PR; Finance" is a list of two industries, though "&PR;" is an HTML entity.
    unescape_html=False,
    # Curly quotes and full-width punctuation are the author's choice, not damage.
    uncurl_quotes=False,
    fix_character_width=False,
    explain=False,
)
INVISIBLE_CHARACTERS = re.compile("[\u00ad\u200b\u2060]")
BLANK_MARKER = re.compile(
    r"(none|n/?a|n\.a|not specified|not applicable|null|nan|tb[ad]|[-–—?]*)\.?", re.IGNORECASE
)


def clean_text(cell: str) -> str:
    """Repair mojibake, drop control characters and collapse spaces. Line breaks stay."""
    needs_repair = not (cell.isascii() and cell.isprintable())
    text = ftfy.fix_text(cell, REPAIR_CONFIG) if needs_repair else cell
    lines = INVISIBLE_CHARACTERS.sub("", text).replace("&amp;", "&").split("\n")
    return "\n".join(map(collapse_whitespace, lines)).strip()


def collapse_whitespace(text: str) -> str:
    return " ".join(text.split())


def is_blank(text: str) -> bool:
    """Tell whether `text` is empty or a placeholder for no value, such as "N/A"."""
    return BLANK_MARKER.fullmatch(text) is not None
