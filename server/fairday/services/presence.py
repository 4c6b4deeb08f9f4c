"""The directory lists the recruiters who are marked present or have active slots at the fair."""

from collections.abc import Iterator
from contextlib import contextmanager

from django.db import transaction

from fairday.models.accounts import Recruiter
from fairday.models.fairs import FairEmployer
from fairday.selectors.directory import get_attending_recruiters, get_directory_entries
from fairday.services.locks import lock_fair_employer, lock_user
from fairday.services.revisions import increment_fair_revisions


@transaction.atomic
def set_presence(*, fair_employer: FairEmployer, recruiter: Recruiter, is_present: bool) -> None:
    fair_employer = lock_fair_employer(fair_employer)
    lock_user(recruiter.user_id)
    with track_directory_recruiters(fair_employer):
        if is_present:
            fair_employer.present_recruiters.add(recruiter)
        else:
            fair_employer.present_recruiters.remove(recruiter)


@contextmanager
def track_directory_recruiters(fair_employer: FairEmployer) -> Iterator[None]:
    """Increment the locked fair's revision only if the block changes the listed recruiters.

    Each increment makes every connected device download the whole directory again.
    """
    entries = get_directory_entries(fair_employer.fair_id)
    previous_recruiters = get_attending_recruiters(entries.get(id=fair_employer.id))
    yield
    if get_attending_recruiters(entries.get(id=fair_employer.id)) != previous_recruiters:
        increment_fair_revisions([fair_employer.fair_id])
