from fairday.formatting import format_local_time
from fairday.models.bookings import Booking
from fairday.models.notifications import Notification, NotificationKind

# The app recognizes a reminder push by this title, to show either it or its local reminder.
REMINDER_TITLE = "Your booking starts soon"


def build_reminder(booking: Booking) -> Notification:
    fair_employer = booking.fair_employer
    start_time = format_local_time(booking.starts_at, fair_employer.fair.timezone)
    booth_text = f", booth {fair_employer.booth_code}" if fair_employer.booth_code else ""
    return Notification(
        user_id=booking.student_id,
        kind=NotificationKind.REMINDER,
        title=REMINDER_TITLE,
        body=f"{fair_employer.employer.name} at {start_time}{booth_text}.",
        fair_id=fair_employer.fair_id,
        employer_id=fair_employer.employer_id,
        booking=booking,
    )
