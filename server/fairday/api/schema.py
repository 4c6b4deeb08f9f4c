"""OpenAPI generation."""

from typing import Any

from drf_spectacular.openapi import AutoSchema
from rest_framework import serializers

ERROR_DESCRIPTIONS = {
    "4XX": "The request was refused.",
    "503": "The database or the file storage is unavailable.",
}


class FieldErrorSerializer(serializers.Serializer[Any]):
    code = serializers.CharField()
    message = serializers.CharField()


class ErrorSerializer(FieldErrorSerializer):
    def get_fields(self) -> dict[str, Any]:
        # `fields` is an attribute of every serializer, so it cannot be declared on the class.
        field_errors = serializers.DictField(child=FieldErrorSerializer(many=True), required=False)
        return {**super().get_fields(), "fields": field_errors}


class ErrorAwareSchema(AutoSchema):
    """Adds the error body to every operation."""

    def get_operation(self, *args: Any, **kwargs: Any) -> dict[str, Any] | None:
        operation = super().get_operation(*args, **kwargs)
        if operation is not None:
            error_component = self.resolve_serializer(ErrorSerializer, "response")
            for status, description in ERROR_DESCRIPTIONS.items():
                operation["responses"][status] = {
                    "description": description,
                    "content": {"application/json": {"schema": error_component.ref}},
                }
        return operation
