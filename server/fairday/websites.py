from urllib.parse import urlsplit

from django.core.exceptions import ValidationError
from django.core.validators import URLValidator

validate_http_url = URLValidator(schemes=["http", "https"])


def parse_website(text: str) -> str | None:
    """Return `text` as an http or https URL, or None. A bare "example.com" gets https."""
    url = text if "://" in text else f"https://{text}"
    try:
        validate_http_url(url)
    except ValidationError:
        return None
    url_parts = urlsplit(url)
    # With the scheme prepended, an email address would pass as a URL with a user name.
    return None if "@" in url_parts.netloc else url_parts.geturl()
