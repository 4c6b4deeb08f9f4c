import math
from collections.abc import Sequence
from datetime import datetime, timedelta

from dev.demo.employers import DemoEmployer
from dev.demo.fair_templates import CURRENT_FAIR, FairTemplate
from dev.demo.floor_plan import draw_floor_plan
from dev.demo.hall_layout import (
    BOOTHS_PER_BLOCK,
    MAX_BLOCK_COUNT,
    compute_booth_rectangles,
    format_booth_code,
)
from dev.demo.images import save_image
from dev.demo.schedule import choose_late_morning_timezone
from fairday.models.accounts import School
from fairday.models.fairs import Fair, FairEmployer


def create_fair(template: FairTemplate, school: School, now: datetime) -> Fair:
    timezone_name = choose_late_morning_timezone(now)
    starts_at = template.compute_start(now, timezone_name)
    return Fair.objects.create(
        id=template.derive_fair_id(school.id),
        school=school,
        name=template.name,
        venue=template.venue,
        starts_at=starts_at,
        ends_at=starts_at + timedelta(hours=template.hour_count),
        timezone=timezone_name,
        booking_enabled=template.booking_enabled,
    )


def create_directory(
    template: FairTemplate, fair: Fair, demo_employers: Sequence[DemoEmployer]
) -> list[FairEmployer]:
    attendees = [item for item in demo_employers if item.attends_fair(template)]
    fair_employers = [
        FairEmployer(
            fair=fair,
            employer=item.employer,
            booth_code=item.booth_code if template is CURRENT_FAIR else format_booth_code(index),
            booking_enabled=item.booking_enabled,
        )
        for index, item in enumerate(attendees)
    ]
    if template.has_floor_plan:
        add_floor_plan(fair, fair_employers)
    return FairEmployer.objects.bulk_create(fair_employers)


def add_floor_plan(fair: Fair, fair_employers: Sequence[FairEmployer]) -> None:
    """Draw the hall and set the booths' rectangles. A code that the hall lacks stays unplaced."""
    block_count = min(math.ceil(len(fair_employers) / BOOTHS_PER_BLOCK), MAX_BLOCK_COUNT)
    image = draw_floor_plan(block_count)
    fair.floor_plan = save_image(image)
    fair.plan_width, fair.plan_height = image.size
    fair.save()

    rectangles = compute_booth_rectangles(block_count)
    for fair_employer in fair_employers:
        if rectangle := rectangles.get(fair_employer.booth_code):
            fair_employer.x, fair_employer.y, fair_employer.w, fair_employer.h = rectangle
