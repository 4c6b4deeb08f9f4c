"""Renders JSON with camelCase keys.

The renderer of djangorestframework-camel-case runs a regular expression on every key of every
record, which takes about as long as serializing the records.
"""

from functools import lru_cache
from typing import Any

from djangorestframework_camel_case.util import camelize
from rest_framework.renderers import JSONRenderer


class CamelCaseRenderer(JSONRenderer):
    def render(self, data: Any, *args: Any, **kwargs: Any) -> bytes:
        return bytes(super().render(camelize_keys(data), *args, **kwargs))


def camelize_keys(data: Any) -> Any:
    if isinstance(data, dict):
        return {camelize_key(key): camelize_keys(value) for key, value in data.items()}
    if isinstance(data, (list, tuple)):
        return [camelize_keys(item) for item in data]
    return data


@lru_cache(maxsize=1024)
def camelize_key(key: str) -> str:
    [camel_case_key] = camelize({key: None})
    return str(camel_case_key)
