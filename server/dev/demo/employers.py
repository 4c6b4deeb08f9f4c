import csv
from dataclasses import dataclass
from pathlib import Path

from dev.demo.fair_templates import ALL_FAIRS, CURRENT_FAIR, FairTemplate
from dev.demo.images import save_image
from dev.demo.logos import draw_logo
from fairday.models.accounts import School
from fairday.models.employers import Employer

EMPLOYERS_PATH = Path(__file__).parent / "data" / "employers.csv"
LIST_COLUMNS = ["industries", "position_types", "majors", "job_titles"]
EMPLOYERS_PER_LOGO = 3


@dataclass(frozen=True)
class DemoEmployer:
    employer: Employer
    # The booth at the fair in progress; blank for an employer that attends only other fairs.
    booth_code: str
    booking_enabled: bool
    has_slots: bool
    is_startup: bool

    def attends_fair(self, template: FairTemplate) -> bool:
        if template is CURRENT_FAIR:
            return bool(self.booth_code)
        if template.startups_only:
            return self.is_startup
        return any(industry in template.industries for industry in self.employer.industries)


def create_employers(school: School) -> list[DemoEmployer]:
    """Create the school's record of each employer that attends one of its fairs."""
    templates = [template for template in ALL_FAIRS if template.school_name == school.name]
    with EMPLOYERS_PATH.open(encoding="utf-8", newline="") as file:
        candidates = [parse_employer_row(row, school) for row in csv.DictReader(file)]
    attendees = [item for item in candidates if any(map(item.attends_fair, templates))]
    for logo_index, attendee in enumerate(attendees[::EMPLOYERS_PER_LOGO]):
        attendee.employer.logo = save_image(draw_logo(logo_index))
    Employer.objects.bulk_create(attendee.employer for attendee in attendees)
    return attendees


def parse_employer_row(row: dict[str, str], school: School) -> DemoEmployer:
    employer = Employer(
        school=school,
        name=row["name"],
        description=row["description"],
        website=row["website"],
        sponsors_visa=row["sponsors_visa"] == "yes",
        accepts_opt_cpt=row["accepts_opt_cpt"] == "yes",
        **{column: row[column].split("|") for column in LIST_COLUMNS if row[column]},
    )
    return DemoEmployer(
        employer=employer,
        booth_code=row["booth_code"],
        booking_enabled=row["booking"] != "off",
        has_slots=row["booking"] == "slots",
        is_startup=row["startup"] == "yes",
    )
