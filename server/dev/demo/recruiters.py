"""The demo recruiters and their slots."""

from collections.abc import Iterable, Iterator, Sequence
from dataclasses import dataclass
from datetime import timedelta
from random import Random

from dev.demo.employers import DemoEmployer
from dev.demo.fair_templates import CURRENT_FAIR
from dev.demo.users import build_email, build_user
from fairday.models.accounts import Recruiter, Role, User
from fairday.models.bookings import Slot
from fairday.models.fairs import FairEmployer


@dataclass(frozen=True)
class SlotPattern:
    minutes: int
    capacity: int
    # The hours that are filled with slots, counted from the fair's start.
    hour_offsets: Sequence[int]


WALK_UP_ONLY = SlotPattern(15, 1, hour_offsets=[])
LOGIN_RECRUITER_PATTERN = SlotPattern(15, 1, hour_offsets=[0, 1, 2, 3, 5, 6])
# Name, title and slots of the recruiters that are not generated, keyed by employer name.
FIXED_TEAMS = {
    "Halcyon Robotics": [("Marcus Lindqvist", "Controls lead", SlotPattern(20, 2, [0, 2, 4, 6]))],
    "Brightwater Analytics": [
        ("Priya Raman", "University recruiter", SlotPattern(10, 3, [1, 3, 5])),
        ("Tomás Keller", "Engineering manager", SlotPattern(15, 1, [4, 5, 6])),
    ],
}
TITLES = [
    "University recruiter",
    "Talent partner",
    "Hiring manager",
    "Early careers lead",
    "Team lead",
    "Internship coordinator",
]


def create_background_recruiters(
    demo_employers: Iterable[DemoEmployer], names: Iterator[str], random: Random
) -> dict[Recruiter, SlotPattern]:
    slot_patterns = {}
    for demo_employer in demo_employers:
        employer = demo_employer.employer
        team = FIXED_TEAMS.get(employer.name) or generate_team(demo_employer, names, random)
        for name, title, slot_pattern in team:
            email = build_email(name, employer.name)
            user = build_user(email=email, role=Role.RECRUITER, display_name=name)
            slot_patterns[Recruiter(user=user, employer=employer, title=title)] = slot_pattern
    User.objects.bulk_create(recruiter.user for recruiter in slot_patterns)
    Recruiter.objects.bulk_create(slot_patterns.keys())
    return slot_patterns


def generate_team(
    demo_employer: DemoEmployer, names: Iterator[str], random: Random
) -> Iterator[tuple[str, str, SlotPattern]]:
    for title in random.sample(TITLES, random.choice([1, 1, 2])):
        slot_pattern = SlotPattern(
            minutes=random.choice([10, 15, 20, 30]),
            capacity=random.choice([1, 1, 2, 3]),
            hour_offsets=sorted(random.sample(range(CURRENT_FAIR.hour_count), 3)),
        )
        yield next(names), title, slot_pattern if demo_employer.has_slots else WALK_UP_ONLY


def assign_recruiters(
    fair_employers: Iterable[FairEmployer], slot_patterns: dict[Recruiter, SlotPattern]
) -> list[Slot]:
    """Mark each employer's recruiters present, and return their slots unsaved."""
    fair_employers_by_employer_id = {item.employer_id: item for item in fair_employers}
    presence_model = FairEmployer.present_recruiters.through
    presences = []
    slots: list[Slot] = []
    for recruiter, slot_pattern in slot_patterns.items():
        if fair_employer := fair_employers_by_employer_id.get(recruiter.employer_id):
            presences.append(presence_model(fairemployer=fair_employer, recruiter=recruiter))
            slots += build_slots(fair_employer, recruiter, slot_pattern)
    presence_model.objects.bulk_create(presences)
    return slots


def build_slots(
    fair_employer: FairEmployer, recruiter: Recruiter, slot_pattern: SlotPattern
) -> Iterator[Slot]:
    fair = fair_employer.fair
    for hour_offset in slot_pattern.hour_offsets:
        for minute in range(0, 60, slot_pattern.minutes):
            starts_at = fair.starts_at + timedelta(hours=hour_offset, minutes=minute)
            if fair.booking_enabled and starts_at < fair.ends_at:
                yield Slot(
                    fair_employer=fair_employer,
                    recruiter=recruiter,
                    starts_at=starts_at,
                    minutes=slot_pattern.minutes,
                    capacity=slot_pattern.capacity,
                )
