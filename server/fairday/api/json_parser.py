from typing import IO, Any

from djangorestframework_camel_case.parser import CamelCaseJSONParser
from rest_framework.exceptions import ParseError


class Utf8JSONParser(CamelCaseJSONParser):  # type: ignore[misc]
    def parse(self, stream: IO[bytes], *args: Any, **kwargs: Any) -> Any:
        try:
            # JSON is always UTF-8, so the parser context with the request's charset is left out.
            return super().parse(stream)
        except RecursionError:
            raise ParseError("JSON body is nested too deeply") from None
