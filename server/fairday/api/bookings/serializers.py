from collections.abc import Sequence
from typing import Any

from rest_framework import serializers

from fairday.formatting import format_utc_offset
from fairday.limits import MAX_NAME_LENGTH, MAX_NOTE_LENGTH, MAX_RATING
from fairday.models.accounts import Role, User
from fairday.models.bookings import Booking, BookingState
from fairday.selectors.resumes import get_readable_resumes


class EvaluationSerializer(serializers.Serializer[Any]):
    rating = serializers.IntegerField(min_value=1, max_value=MAX_RATING, allow_null=True)
    text = serializers.CharField(max_length=MAX_NOTE_LENGTH, allow_blank=True)


class EvaluationInputSerializer(EvaluationSerializer):
    expected_evaluation = EvaluationSerializer(
        required=False,
        help_text=(
            "The version that the caller edited; a null rating and an empty text for none. "
            "If another version is stored, the answer is 409 evaluation_changed."
        ),
    )


class BookingSerializer(serializers.Serializer[Booking]):
    """The fields of a deleted student, résumé or recruiter are null."""

    id = serializers.UUIDField()
    slot_id = serializers.UUIDField()
    student_id = serializers.UUIDField(allow_null=True)
    student_name = serializers.CharField(source="student.display_name", allow_null=True)
    resume_id = serializers.UUIDField(allow_null=True)
    resume_file_name = serializers.CharField(source="resume.file_name", allow_null=True)
    state = serializers.ChoiceField(BookingState.choices)
    created_at = serializers.DateTimeField()
    cancelled_at = serializers.DateTimeField(allow_null=True)
    fair_id = serializers.UUIDField(source="slot.fair_employer.fair_id")
    fair_name = serializers.CharField(source="slot.fair_employer.fair.name")
    timezone = serializers.CharField(source="slot.fair_employer.fair.timezone")
    utc_offset = serializers.SerializerMethodField(help_text="The offset of timezone at startsAt.")
    employer_id = serializers.UUIDField(source="slot.fair_employer.employer_id")
    employer_name = serializers.CharField(source="slot.fair_employer.employer.name")
    booth_code = serializers.CharField(source="slot.fair_employer.booth_code")
    recruiter_id = serializers.UUIDField(source="slot.recruiter_id", allow_null=True)
    recruiter_name = serializers.CharField(
        source="slot.recruiter.user.display_name", allow_null=True
    )
    starts_at = serializers.DateTimeField()
    minutes = serializers.IntegerField(source="slot.minutes")

    def get_utc_offset(self, booking: Booking) -> str:
        return format_utc_offset(booking.starts_at, booking.slot.fair_employer.fair.timezone)


class BookingWithEvaluationSerializer(BookingSerializer):
    """The résumé's fields are also null when the caller may not open it."""

    evaluation = EvaluationSerializer(
        required=False, allow_null=True, help_text="Present only for recruiters."
    )

    def to_representation(self, instance: Booking) -> dict[str, Any]:
        data = super().to_representation(instance)
        if instance.resume_id not in self.context["readable_resume_ids"]:
            data.update(resume_id=None, resume_file_name=None)
        return data


class BookingFilterSerializer(serializers.Serializer[Any]):
    fair_id = serializers.UUIDField(required=False)
    student_id = serializers.UUIDField(required=False)
    search = serializers.CharField(
        required=False,
        allow_blank=True,
        max_length=MAX_NAME_LENGTH,
        help_text="Words that must each occur in the student's or the employer's name.",
    )


class SlotChoiceSerializer(serializers.Serializer[Any]):
    slot_id = serializers.UUIDField()


class AttendanceSerializer(serializers.Serializer[Any]):
    state = serializers.ChoiceField([BookingState.ATTENDED.value, BookingState.NO_SHOW.value])


class WaitlistEntrySerializer(serializers.Serializer[Any]):
    employer_id = serializers.UUIDField()


# Shared between requests, because copying its fields costs more than serializing a booking.
BOOKING_SERIALIZER = BookingSerializer()


def serialize_bookings(bookings: Sequence[Booking], reader: User) -> list[dict[str, Any]]:
    """A student or counselor who may see a booking may always open its résumé."""
    serializer = BOOKING_SERIALIZER
    if reader.role == Role.RECRUITER:
        resumes = get_readable_resumes(reader).filter(bookings__in=bookings)
        context = {"readable_resume_ids": set(resumes.values_list("id", flat=True))}
        serializer = BookingWithEvaluationSerializer(context=context)
    return [serializer.to_representation(booking) for booking in bookings]


def serialize_booking(booking: Booking, reader: User) -> dict[str, Any]:
    return serialize_bookings([booking], reader)[0]
