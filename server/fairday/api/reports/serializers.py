from typing import Any

from rest_framework import serializers


class HourlyBookingsSerializer(serializers.Serializer[Any]):
    starts_at = serializers.DateTimeField(help_text="A full hour in the fair's time zone.")
    booking_count = serializers.IntegerField()


class EmployerWithoutSlotsSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField(source="employer_id")
    name = serializers.CharField(source="employer.name")
    booth_code = serializers.CharField()


class FairReportSerializer(serializers.Serializer[Any]):
    employer_count = serializers.IntegerField()
    slot_count = serializers.IntegerField()
    slot_capacity = serializers.IntegerField(help_text="The sum of the slots' `capacity`.")
    booked_count = serializers.IntegerField(help_text="The sum of the slots' `bookedCount`.")
    booking_count = serializers.IntegerField(help_text="Bookings that are not cancelled.")
    attended_count = serializers.IntegerField()
    no_show_count = serializers.IntegerField()
    bookings_by_hour = HourlyBookingsSerializer(many=True)
    employers_without_slots = EmployerWithoutSlotsSerializer(
        many=True, help_text="Employers whose own `bookingEnabled` is true and who have no slot."
    )
    linked_student_count = serializers.IntegerField()
