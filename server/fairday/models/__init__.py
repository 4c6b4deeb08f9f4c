"""Importing each module registers its models with Django."""

from fairday.models import (  # noqa: F401
    accounts,
    bookings,
    credentials,
    employers,
    fairs,
    notifications,
    planning,
    resumes,
    stored_files,
)
