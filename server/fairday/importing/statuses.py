"""Decides whether a registration is one of an attending employer."""

from fairday.importing.fields import ImportField
from fairday.importing.problems import CellValueError, ImportErrorCode
from fairday.importing.row_reader import RowReader
from fairday.importing.values import FALSE_WORDS, TRUE_WORDS
from fairday.normalization import normalize_spelling

# Prefixes, so that "Approved - payment pending" attends and "Pending approval" does not.
ATTENDING_PREFIXES = (
    *("approved", "confirmed", "registered", "accepted", "attending", "active", "complete"),
    *("checkedin", "paid", "unpaid"),
)
ABSENT_PREFIXES = (
    *("pending", "declined", "cancel", "rejected", "denied", "withdr", "waitlist", "inactive"),
    *("notattending", "notapproved", "notconfirmed", "unconfirmed", "incomplete", "inprogress"),
)


def parse_status(text: str) -> bool:
    """Return True if the status `text` means that the employer attends."""
    status = normalize_spelling(text)
    if status in TRUE_WORDS or status.startswith(ATTENDING_PREFIXES):
        return True
    if status in FALSE_WORDS or status.startswith(ABSENT_PREFIXES):
        return False
    reason = "status must say whether the employer attends, such as approved, pending or cancelled"
    raise CellValueError(ImportErrorCode.UNKNOWN_STATUS, reason)


def parse_cancellation(text: str) -> bool:
    """Return True if `text`, in a "Cancelled" column, means that the employer cancelled."""
    is_yes_or_no = normalize_spelling(text) in TRUE_WORDS | FALSE_WORDS
    return parse_status(text) if is_yes_or_no else not parse_status(text)


def is_absent(reader: RowReader) -> bool:
    """Tell whether any column marks the registration as pending, declined or cancelled."""
    # An "Approved" column is a check box, so its blank cell is a pending registration.
    is_unchecked = reader.has_column(ImportField.APPROVED) and not reader.read_value(
        ImportField.APPROVED, str
    )
    return (
        is_unchecked
        or reader.read_value(ImportField.APPROVED, parse_status) is False
        or reader.read_value(ImportField.STATUS, parse_status) is False
        or reader.read_value(ImportField.CANCELLED, parse_cancellation) is True
    )
