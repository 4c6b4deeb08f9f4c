"""A fair's bookings as a CSV file for spreadsheet programs."""

import csv
import re
from collections.abc import Mapping
from io import StringIO
from typing import Any

from django.db.models import QuerySet

from fairday.formatting import to_local_time
from fairday.models.bookings import Booking, BookingState

BOOKING_COLUMNS = [
    "Date",
    "Start",
    "End",
    "Time zone",
    "Student",
    "Employer",
    "Booth",
    "Recruiter",
    "Status",
]
EVALUATION_COLUMNS = ["Rating", "Note"]
QUERIED_FIELDS = [
    "starts_at",
    "ends_at",
    "state",
    "student__display_name",
    "fair_employer__employer__name",
    "fair_employer__booth_code",
    "slot__recruiter__user__display_name",
    "evaluation__rating",
    "evaluation__text",
]
STATE_LABELS = {
    BookingState.BOOKED: "Booked",
    BookingState.CANCELLED: "Cancelled",
    BookingState.ATTENDED: "Attended",
    BookingState.NO_SHOW: "No-show",
}
# Excel in East Asian locales also starts a formula at the full-width form of each character.
FORMULA_START = re.compile(r"\s*[=+\-@＝＋－＠]")


def render_bookings_csv(
    bookings: QuerySet[Booking], *, timezone_name: str, include_evaluations: bool
) -> bytes:
    columns = BOOKING_COLUMNS + EVALUATION_COLUMNS if include_evaluations else BOOKING_COLUMNS
    ordered_bookings = bookings.order_by(
        "starts_at", "fair_employer__employer__name", "student__display_name", "id"
    )
    output = StringIO()
    writer = csv.writer(output, quoting=csv.QUOTE_ALL)
    writer.writerow(columns)
    for booking in ordered_bookings.values(*QUERIED_FIELDS):
        cells = build_cells(booking, timezone_name)
        writer.writerow(escape_formula(cells[column]) for column in columns)
    # Excel decodes a CSV file as UTF-8 only if it starts with a byte order mark.
    return output.getvalue().encode("utf-8-sig")


def build_cells(booking: Mapping[str, Any], timezone_name: str) -> dict[str, str]:
    local_start = to_local_time(booking["starts_at"], timezone_name)
    local_end = to_local_time(booking["ends_at"], timezone_name)
    return {
        "Date": local_start.date().isoformat(),
        "Start": f"{local_start:%H:%M}",
        "End": f"{local_end:%H:%M}",
        "Time zone": timezone_name,
        "Student": booking["student__display_name"] or "Deleted account",
        "Employer": booking["fair_employer__employer__name"],
        "Booth": booking["fair_employer__booth_code"],
        "Recruiter": booking["slot__recruiter__user__display_name"] or "",
        "Status": STATE_LABELS[booking["state"]],
        "Rating": str(booking["evaluation__rating"] or ""),
        "Note": booking["evaluation__text"] or "",
    }


def escape_formula(cell: str) -> str:
    """Prefix an apostrophe where a spreadsheet program would evaluate `cell`."""
    return f"'{cell}" if FORMULA_START.match(cell) else cell
