"""Cleans the text of a cell."""

import html
import re

import ftfy

# Only the entities that web forms leave: "Media&PR; Finance" is a list, though "&PR;" is one too.
HTML_ENTITY = re.compile(r"&(amp|nbsp|quot|apos|#[0-9]{1,6});")
REPAIR_CONFIG = ftfy.TextFixerConfig(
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
    text = HTML_ENTITY.sub(lambda match: html.unescape(match[0]), cell)
    if not (text.isascii() and text.isprintable()):
        # `ftfy.fix_text` starts over for each line, which is slow for a cell of many lines.
        text = ftfy.fix_and_explain(text, REPAIR_CONFIG).text
    lines = INVISIBLE_CHARACTERS.sub("", text).split("\n")
    return "\n".join(map(collapse_whitespace, lines)).strip()


def collapse_whitespace(text: str) -> str:
    return " ".join(text.split())


def is_blank(text: str) -> bool:
    """Tell whether `text` is empty or a placeholder for no value, such as "N/A"."""
    return BLANK_MARKER.fullmatch(text) is not None
