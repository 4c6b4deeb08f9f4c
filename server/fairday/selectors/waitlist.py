from django.db.models import QuerySet

from fairday.models.accounts import User
from fairday.models.fairs import Fair, FairEmployer
from fairday.selectors.fairs import get_active_fair_employers


def get_waitlisted_fair_employers(student: User, fair: Fair) -> QuerySet[FairEmployer]:
    return get_active_fair_employers().filter(fair=fair, waitlist_entries__student=student)
