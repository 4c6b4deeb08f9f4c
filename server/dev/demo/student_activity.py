"""The favorites, notes, inbox and résumé log of the login with the key `student`."""

from datetime import timedelta

from fairday.models.accounts import Recruiter, User
from fairday.models.fairs import Fair
from fairday.models.notifications import Announcement, Notification, NotificationKind
from fairday.models.planning import Favorite, Note
from fairday.services.directory_notices import build_booths_moved_notification
from fairday.services.resume_access import record_resume_access

FAVORITE_EMPLOYER_NAMES = [
    "Halcyon Robotics",
    "Brightwater Analytics",
    "Corvane Aerospace",
    "Northpeak Semiconductor",
    "Tidewell Infrastructure",
]
# Employer name, text, `follow_up_done`, and minutes from the fair's start to the last edit.
NoteRow = tuple[str, str, bool, int]
CURRENT_FAIR_NOTES: list[NoteRow] = [
    ("Halcyon Robotics", "Ask which teams take second-year students.", True, -780),
    ("Corvane Aerospace", "Apply online tonight and mention the propulsion talk.", False, 72),
    (
        "Halcyon Robotics",
        "Email Dana my gripper project video. Controls co-op closes next Friday.",
        False,
        85,
    ),
]
PAST_FAIR_NOTES: list[NoteRow] = [
    ("Bluestem Agritech", "They said to write again once I've finished Mechatronics.", False, 95),
]


def create_student_activity(
    student: User, recruiter: Recruiter, *, current_fair: Fair, past_fair: Fair
) -> None:
    create_favorites(student, current_fair)
    create_notes(student, current_fair, CURRENT_FAIR_NOTES)
    create_notes(student, past_fair, PAST_FAIR_NOTES)
    create_inbox(student, current_fair)
    record_resume_access(reader=recruiter.user, resumes=[student.resume])
    student.resume_accesses.update(opened_at=current_fair.starts_at + timedelta(minutes=12))


def create_favorites(student: User, fair: Fair) -> None:
    for visit_order, employer_name in enumerate(FAVORITE_EMPLOYER_NAMES):
        Favorite.objects.create(
            user=student,
            fair_employer=fair.fair_employers.get(employer__name=employer_name),
            visit_order=visit_order,
            updated_at=fair.starts_at - timedelta(days=2),
        )


def create_notes(student: User, fair: Fair, rows: list[NoteRow]) -> None:
    for employer_name, text, follow_up_done, minutes in rows:
        Note.objects.create(
            user=student,
            fair_employer=fair.fair_employers.get(employer__name=employer_name),
            text=text,
            follow_up_done=follow_up_done,
            updated_at=fair.starts_at + timedelta(minutes=minutes),
        )


def create_inbox(student: User, fair: Fair) -> None:
    """Save the entries directly, because the services would also queue mail to every booker."""
    moved_fair_employer = fair.fair_employers.get(employer__name=FAVORITE_EMPLOYER_NAMES[-1])
    read_notification = build_booths_moved_notification(fair, student.id, [moved_fair_employer])
    read_notification.created_at = fair.starts_at - timedelta(hours=18)
    read_notification.read_at = fair.starts_at - timedelta(hours=13)
    read_notification.save()

    announcement_fields = {
        "fair": fair,
        "title": "Free headshots until 2 PM",
        "body": "A photographer is set up at the back of the hall, beside the student lounge. "
        "You don't need an appointment.",
        "created_at": fair.starts_at + timedelta(minutes=40),
    }
    Announcement.objects.create(**announcement_fields)
    Notification.objects.create(
        user=student, kind=NotificationKind.ANNOUNCEMENT, **announcement_fields
    )
