from collections.abc import Mapping
from typing import Any

from django.db.models import Model


def assign_fields(instance: Model, values: Mapping[str, Any]) -> None:
    """Set each field named in `values` on `instance`, without saving."""
    for field_name, value in values.items():
        setattr(instance, field_name, value)
