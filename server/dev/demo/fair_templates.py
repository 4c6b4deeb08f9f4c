from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID, uuid5

from fairday.formatting import to_local_time

MAIN_SCHOOL_NAME = "Alder State University"
SECOND_SCHOOL_NAME = "Birchfield College"


@dataclass(frozen=True, kw_only=True)
class FairTemplate:
    name: str
    venue: str
    school_name: str = MAIN_SCHOOL_NAME
    days_from_today: int
    start_hour: int
    hour_count: int
    booking_enabled: bool = True
    has_floor_plan: bool = True
    industries: tuple[str, ...] = ()
    startups_only: bool = False
    # Each fair has its own students, so that rescheduling it makes no bookings overlap.
    student_count: int
    slot_fill_rate: float = 0.3

    def derive_fair_id(self, school_id: UUID) -> UUID:
        """Return an id that identifies the seeded fair even after it was edited."""
        return uuid5(school_id, self.name)

    def compute_start(self, now: datetime, timezone_name: str) -> datetime:
        local_day = to_local_time(now, timezone_name) + timedelta(days=self.days_from_today)
        return local_day.replace(hour=self.start_hour, minute=0, second=0, microsecond=0)


CURRENT_FAIR = FairTemplate(
    name="Spring Engineering Fair",
    venue="Alder Field House",
    days_from_today=0,
    start_hour=9,
    hour_count=7,
    student_count=280,
    slot_fill_rate=0.7,
)
PAST_FAIR = FairTemplate(
    name="Fall Technology Fair",
    venue="Student Union Ballroom",
    days_from_today=-96,
    start_hour=11,
    hour_count=4,
    industries=("Software", "Robotics", "Hardware"),
    student_count=40,
    slot_fill_rate=0.6,
)
UPCOMING_FAIRS = [
    FairTemplate(
        name="Business & Finance Expo",
        venue="Student Union Ballroom",
        days_from_today=8,
        start_hour=10,
        hour_count=5,
        industries=("Finance", "Consulting", "Insurance", "Logistics", "Retail", "Consumer goods"),
        student_count=50,
    ),
    FairTemplate(
        name="Health Careers Day",
        venue="Medical Sciences Atrium",
        days_from_today=22,
        start_hour=11,
        hour_count=4,
        booking_enabled=False,
        industries=("Healthcare", "Biotech", "Medical devices", "Insurance", "Government"),
        student_count=10,
    ),
    FairTemplate(
        name="Startup Night",
        venue="Innovation Hub",
        days_from_today=43,
        start_hour=17,
        hour_count=3,
        has_floor_plan=False,
        startups_only=True,
        student_count=30,
    ),
    FairTemplate(
        name="Green Careers Forum",
        venue="Birchfield Commons",
        school_name=SECOND_SCHOOL_NAME,
        days_from_today=51,
        start_hour=12,
        hour_count=4,
        industries=("Environment", "Agriculture", "Nonprofit"),
        student_count=20,
    ),
]
ALL_FAIRS = [CURRENT_FAIR, PAST_FAIR, *UPCOMING_FAIRS]
