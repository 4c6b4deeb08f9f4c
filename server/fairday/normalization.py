"""Comparison keys for text that people spell in more than one way."""

import re
import unicodedata

# Only this block is dropped: combining marks of other scripts, such as kana voicing, form letters.
DIACRITICS = re.compile("[\u0300-\u036f]")
# Unicode's punctuation, separator and control categories.
IGNORED_CATEGORIES = ("P", "Z", "C")


def normalize_spelling(text: str) -> str:
    """Return `text` without letter case, diacritics, spaces and punctuation; "&" equals "and"."""
    decomposed = unicodedata.normalize("NFKD", text).casefold().replace("&", "and")
    return "".join(
        character
        for character in DIACRITICS.sub("", decomposed)
        # "#" is punctuation, but it tells "C#" from "C".
        if character == "#" or not unicodedata.category(character).startswith(IGNORED_CATEGORIES)
    )
