from rest_framework import serializers

from fairday.models.accounts import School


class SchoolSerializer(serializers.ModelSerializer[School]):
    class Meta:
        model = School
        fields = ["id", "name"]
