from datetime import datetime, timedelta

from django.contrib.postgres.constraints import ExclusionConstraint
from django.contrib.postgres.fields import DateTimeRangeField, RangeOperators
from django.db import models
from django.utils import timezone

from fairday.limits import MAX_NOTE_LENGTH, MAX_SLOT_CAPACITY, MAX_SLOT_MINUTES, MIN_SLOT_MINUTES
from fairday.models.accounts import Recruiter, User
from fairday.models.base import UUIDModel
from fairday.models.fairs import FairEmployer
from fairday.models.resumes import Resume


class BookingState(models.TextChoices):
    BOOKED = "booked"
    CANCELLED = "cancelled"
    ATTENDED = "attended"
    NO_SHOW = "noShow"


class Slot(UUIDModel):
    fair_employer = models.ForeignKey(FairEmployer, models.PROTECT, related_name="slots")
    # Null after the recruiter's account is deleted.
    recruiter = models.ForeignKey(Recruiter, models.SET_NULL, null=True, related_name="slots")
    starts_at = models.DateTimeField()
    minutes = models.PositiveSmallIntegerField()
    capacity = models.PositiveSmallIntegerField()
    booked_count = models.PositiveSmallIntegerField(default=0)
    deleted_at = models.DateTimeField(null=True)

    class Meta:
        constraints = [
            models.CheckConstraint(
                condition=models.Q(minutes__range=(MIN_SLOT_MINUTES, MAX_SLOT_MINUTES)),
                name="slot_minutes_in_range",
            ),
            models.CheckConstraint(
                condition=models.Q(capacity__range=(1, MAX_SLOT_CAPACITY)),
                name="slot_capacity_in_range",
            ),
            models.CheckConstraint(
                condition=models.Q(booked_count__lte=models.F("capacity")),
                name="slot_booked_count_within_capacity",
            ),
        ]

    @property
    def ends_at(self) -> datetime:
        return self.starts_at + timedelta(minutes=self.minutes)

    @property
    def has_started(self) -> bool:
        return timezone.now() >= self.starts_at


class Booking(UUIDModel):
    slot = models.ForeignKey(Slot, models.PROTECT, related_name="bookings")
    # Null after the student's account is deleted.
    student = models.ForeignKey(User, models.SET_NULL, null=True, related_name="bookings")
    resume = models.ForeignKey(Resume, models.SET_NULL, null=True, related_name="bookings")
    # Copies of immutable slot values, because a constraint cannot reference another table.
    fair_employer = models.ForeignKey(FairEmployer, models.PROTECT, related_name="bookings")
    starts_at = models.DateTimeField()
    ends_at = models.DateTimeField()

    state = models.CharField(
        max_length=16, choices=BookingState.choices, default=BookingState.BOOKED
    )
    created_at = models.DateTimeField(default=timezone.now)
    cancelled_at = models.DateTimeField(null=True)
    reminder_sent_at = models.DateTimeField(null=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["student", "fair_employer"],
                condition=models.Q(state=BookingState.BOOKED),
                name="booking_unique_per_student_and_fair_employer",
            ),
            ExclusionConstraint(
                expressions=[
                    ("student", RangeOperators.EQUAL),
                    (
                        models.Func(
                            "starts_at",
                            "ends_at",
                            function="TSTZRANGE",
                            output_field=DateTimeRangeField(),
                        ),
                        RangeOperators.OVERLAPS,
                    ),
                ],
                condition=models.Q(state=BookingState.BOOKED),
                name="booking_no_overlap_per_student",
            ),
        ]
        indexes = [
            models.Index(
                fields=["starts_at"],
                condition=models.Q(state=BookingState.BOOKED, reminder_sent_at=None),
                name="booking_pending_reminder",
            ),
            models.Index(fields=["starts_at", "id"], name="booking_list_order"),
        ]


class Evaluation(UUIDModel):
    """A rating and note that only the booked employer's recruiters can read."""

    booking = models.OneToOneField(Booking, models.CASCADE, related_name="evaluation")
    rating = models.PositiveSmallIntegerField(null=True)
    text = models.TextField(max_length=MAX_NOTE_LENGTH, blank=True)


class WaitlistEntry(UUIDModel):
    student = models.ForeignKey(User, models.CASCADE, related_name="waitlist_entries")
    fair_employer = models.ForeignKey(FairEmployer, models.PROTECT, related_name="waitlist_entries")

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["student", "fair_employer"], name="waitlist_entry_unique"
            )
        ]
