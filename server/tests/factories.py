from datetime import timedelta
from io import BytesIO

import factory
from django.contrib.auth.hashers import make_password
from django.utils import timezone as django_timezone
from factory.django import DjangoModelFactory
from pypdf import PdfWriter

from fairday.models.accounts import Recruiter, Role, School, User
from fairday.models.bookings import Booking, BookingState, Slot
from fairday.models.employers import Employer
from fairday.models.fairs import Fair, FairEmployer
from fairday.models.planning import Favorite, Note
from fairday.models.resumes import Resume

PASSWORD = "factory-password-1"


def build_pdf(page_count=1):
    writer = PdfWriter()
    for _ in range(page_count):
        writer.add_blank_page(width=612, height=792)
    output = BytesIO()
    writer.write(output)
    return output.getvalue()


PDF_BYTES = build_pdf()


def get_default_fair_start():
    return django_timezone.now().replace(minute=0, second=0, microsecond=0) + timedelta(days=7)


class SchoolFactory(DjangoModelFactory):
    class Meta:
        model = School

    name = factory.Sequence(lambda index: f"School {index}")


class UserFactory(DjangoModelFactory):
    """A student without a résumé."""

    class Meta:
        model = User
        skip_postgeneration_save = True

    email = factory.Sequence(lambda index: f"user{index}@example.com")
    password = factory.LazyFunction(lambda: make_password(PASSWORD))
    display_name = factory.Sequence(lambda index: f"User {index}")
    role = Role.STUDENT
    school = factory.SubFactory(SchoolFactory)


class ResumeFactory(DjangoModelFactory):
    class Meta:
        model = Resume

    user = factory.SubFactory(UserFactory)
    file = factory.django.FileField(data=PDF_BYTES, filename="resume.pdf")
    file_name = "resume.pdf"
    size_bytes = len(PDF_BYTES)


class StudentFactory(UserFactory):
    """A student with a résumé."""

    resume = factory.RelatedFactory(ResumeFactory, factory_related_name="user")


class CounselorFactory(UserFactory):
    role = Role.COUNSELOR


class EmployerFactory(DjangoModelFactory):
    class Meta:
        model = Employer

    school = factory.SubFactory(SchoolFactory)
    name = factory.Sequence(lambda index: f"Employer {index}")


class RecruiterFactory(DjangoModelFactory):
    class Meta:
        model = Recruiter

    user = factory.SubFactory(UserFactory, role=Role.RECRUITER, school=None)
    employer = factory.SubFactory(EmployerFactory)
    title = "University recruiter"


class FairFactory(DjangoModelFactory):
    class Meta:
        model = Fair

    school = factory.SubFactory(SchoolFactory)
    name = factory.Sequence(lambda index: f"Fair {index}")
    venue = "Field House"
    starts_at = factory.LazyFunction(get_default_fair_start)
    ends_at = factory.LazyAttribute(lambda fair: fair.starts_at + timedelta(hours=6))
    timezone = "America/Detroit"
    booking_enabled = True


class FairEmployerFactory(DjangoModelFactory):
    class Meta:
        model = FairEmployer

    fair = factory.SubFactory(FairFactory)
    employer = factory.SubFactory(EmployerFactory, school=factory.SelfAttribute("..fair.school"))
    booth_code = factory.Sequence(lambda index: f"A{index:02}")


class SlotFactory(DjangoModelFactory):
    class Meta:
        model = Slot

    fair_employer = factory.SubFactory(FairEmployerFactory)
    recruiter = factory.SubFactory(
        RecruiterFactory, employer=factory.SelfAttribute("..fair_employer.employer")
    )
    starts_at = factory.SelfAttribute("fair_employer.fair.starts_at")
    minutes = 15
    capacity = 1


class BookingFactory(DjangoModelFactory):
    class Meta:
        model = Booking
        skip_postgeneration_save = True

    slot = factory.SubFactory(SlotFactory)
    student = factory.SubFactory(StudentFactory)
    resume = factory.SelfAttribute("student.resume")
    fair_employer = factory.SelfAttribute("slot.fair_employer")
    starts_at = factory.SelfAttribute("slot.starts_at")
    ends_at = factory.SelfAttribute("slot.ends_at")

    @factory.post_generation
    def increment_booked_count(self, create, extracted, **kwargs):
        if self.state != BookingState.CANCELLED:
            self.slot.booked_count += 1
            self.slot.save(update_fields=["booked_count"])


class FavoriteFactory(DjangoModelFactory):
    class Meta:
        model = Favorite

    user = factory.SubFactory(UserFactory)
    fair_employer = factory.SubFactory(FairEmployerFactory)
    updated_at = factory.LazyFunction(django_timezone.now)


class NoteFactory(FavoriteFactory):
    class Meta:
        model = Note

    text = "Send the portfolio link."
