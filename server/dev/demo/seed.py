from collections.abc import Sequence
from datetime import timedelta
from itertools import chain, islice
from random import Random

from django.db import transaction
from django.utils import timezone

from dev.demo.bookings import BookingBuilder, mark_cancelled
from dev.demo.employers import create_employers
from dev.demo.fair_templates import (
    ALL_FAIRS,
    CURRENT_FAIR,
    MAIN_SCHOOL_NAME,
    PAST_FAIR,
    SECOND_SCHOOL_NAME,
)
from dev.demo.fairs import create_directory, create_fair
from dev.demo.names import generate_names
from dev.demo.recruiters import (
    LOGIN_RECRUITER_PATTERN,
    assign_recruiters,
    create_background_recruiters,
)
from dev.demo.resumes import create_resumes
from dev.demo.student_activity import create_student_activity
from dev.demo.users import create_background_students, create_login_users
from fairday.models.accounts import Recruiter, School, User

# Apart from ids, dates and the time zone, every run creates the same records.
RANDOM_SEED = 1
# The fair in progress has been open at least this long, whenever it is seeded or rescheduled.
MIN_ELAPSED_TIME = timedelta(minutes=90)
# The recruiter's slot at noon, which is 30 to 90 minutes away.
STUDENT_SLOT_INDEX = 12


@transaction.atomic
def seed_demo_data() -> None:
    now = timezone.now()
    random = Random(RANDOM_SEED)
    names = generate_names(random)
    schools = {
        name: School.objects.create(name=name) for name in (MAIN_SCHOOL_NAME, SECOND_SCHOOL_NAME)
    }
    employers = {name: create_employers(school) for name, school in schools.items()}
    fairs = {item: create_fair(item, schools[item.school_name], now) for item in ALL_FAIRS}

    login_users = create_login_users(schools)
    student, recruiter = login_users["student"], login_users["recruiter"].recruiter
    create_resumes([student], schools[MAIN_SCHOOL_NAME], "student_resume.txt")
    slot_patterns = create_background_recruiters(chain(*employers.values()), names, random)
    slot_patterns[recruiter] = LOGIN_RECRUITER_PATTERN

    for template, fair in fairs.items():
        fair_employers = create_directory(template, fair, employers[template.school_name])
        students = create_background_students(fair.school, islice(names, template.student_count))
        builder = BookingBuilder(
            assign_recruiters(fair_employers, slot_patterns),
            attendance_marked_until=fairs[CURRENT_FAIR].starts_at + MIN_ELAPSED_TIME,
        )
        if template is CURRENT_FAIR:
            book_recruiter_day(builder, recruiter, student, students)
        builder.fill_slots(students, template.slot_fill_rate, random)
        builder.save_records()

    create_student_activity(
        student, recruiter, current_fair=fairs[CURRENT_FAIR], past_fair=fairs[PAST_FAIR]
    )


def book_recruiter_day(
    builder: BookingBuilder, recruiter: Recruiter, login_student: User, students: Sequence[User]
) -> None:
    """Fill the morning, book `login_student` at noon, and cancel a booking of the last slot."""
    slots = [slot for slot in builder.slots if slot.recruiter == recruiter]
    for index in range(STUDENT_SLOT_INDEX):
        builder.book_slot(slots[index], students[index])
    builder.book_slot(slots[STUDENT_SLOT_INDEX], login_student)
    mark_cancelled(builder.book_slot(slots[-1], students[-1]))
