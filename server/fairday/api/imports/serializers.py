import json
from typing import Any

from rest_framework import serializers

from fairday.importing.columns import Column, ColumnMapping
from fairday.importing.fields import ImportField
from fairday.importing.problems import ImportErrorCode, ImportWarningCode, Problem
from fairday.services.employer_import import ImportReport


class EmployerImportSerializer(serializers.Serializer[Any]):
    file = serializers.FileField(allow_empty_file=True, help_text="A CSV, TSV or XLSX file.")
    dry_run = serializers.BooleanField(default=False)
    day_label = serializers.CharField(
        required=False, allow_blank=True, help_text="One of `dayLabels`. Without it, all days."
    )
    skip_invalid_rows = serializers.BooleanField(default=False)
    column_mapping = serializers.CharField(
        required=False,
        help_text="A JSON object from a header of `detectedColumns` to an ImportField or null.",
    )

    def validate_column_mapping(self, text: str) -> ColumnMapping:
        try:
            return {
                header: None if field_name is None else ImportField(field_name)
                for header, field_name in json.loads(text).items()
            }
        except (AttributeError, RecursionError, ValueError):
            message = f"must be a JSON object whose values are null or one of {ImportField.values}"
            raise serializers.ValidationError(message, code="invalid_mapping") from None


class ImportProblemSerializer(serializers.Serializer[Problem]):
    row = serializers.IntegerField(allow_null=True, help_text="The spreadsheet's row number.")
    column = serializers.CharField(allow_null=True, help_text="A header of `detectedColumns`.")
    value = serializers.CharField(
        allow_null=True, help_text="The cell's text, or without `column` usually the employer."
    )
    message = serializers.CharField()


class ImportErrorSerializer(ImportProblemSerializer):
    code = serializers.ChoiceField(ImportErrorCode.choices)


class ImportWarningSerializer(ImportProblemSerializer):
    code = serializers.ChoiceField(ImportWarningCode.choices)


class DetectedColumnSerializer(serializers.Serializer[Column]):
    header = serializers.CharField()
    field = serializers.ChoiceField(ImportField.choices, allow_null=True)


class ImportReportSerializer(serializers.Serializer[ImportReport]):
    applied = serializers.BooleanField(help_text="False for a dry run, or if errors stopped it.")
    row_count = serializers.IntegerField(help_text="Rows with a value below the header.")
    created_count = serializers.IntegerField(help_text="Employers that are new to this fair.")
    updated_count = serializers.IntegerField()
    unchanged_count = serializers.IntegerField()
    skipped_count = serializers.IntegerField(
        help_text="Rows left out. It includes `invalidCount` only with `skipInvalidRows`."
    )
    invalid_count = serializers.IntegerField(help_text="Rows with an error.")
    warnings = ImportWarningSerializer(many=True)
    detected_columns = DetectedColumnSerializer(many=True)
    day_labels = serializers.ListField(child=serializers.CharField())

    def get_fields(self) -> dict[str, Any]:
        # `errors` is an attribute of every serializer, so it cannot be declared on the class.
        return {**super().get_fields(), "errors": ImportErrorSerializer(many=True)}
