"""File names that are safe in a header, in an archive and on a phone's file system."""

import re

# Control characters, line separators, and the direction overrides that can disguise a suffix.
INVISIBLE_CHARACTERS = re.compile(r"[\x00-\x1f\x7f-\x9f\u2028-\u202e\u2066-\u2069]")
PATH_SEPARATORS = re.compile(r"[/\\]")


def sanitize_file_name(file_name: str) -> str:
    """Return `file_name` as one path segment, such as "Fall-Winter.csv" for "Fall/Winter.csv"."""
    visible_name = INVISIBLE_CHARACTERS.sub("", file_name)
    return PATH_SEPARATORS.sub("-", visible_name.lstrip("./\\ "))
