"""The fields that a column can fill, and the headers that name them."""

from django.db import models

from fairday.normalization import normalize_spelling


class ImportField(models.TextChoices):
    NAME = "name"
    DIVISION = "division"
    BOOTH_CODE = "boothCode"
    DESCRIPTION = "description"
    INDUSTRIES = "industries"
    POSITION_TYPES = "positionTypes"
    EMPLOYMENT_TYPES = "employmentTypes"
    JOB_TITLES = "jobTitles"
    MAJORS = "majors"
    ALL_MAJORS = "allMajors"
    SPONSORS_VISA = "sponsorsVisa"
    ACCEPTS_OPT_CPT = "acceptsOptCpt"
    WEBSITE = "website"
    X = "x"
    Y = "y"
    WIDTH = "w"
    HEIGHT = "h"
    DAY = "day"
    STATUS = "status"
    APPROVED = "approved"
    CANCELLED = "cancelled"


# Several columns may fill one of these fields; their values are combined.
LIST_FIELDS = {
    ImportField.INDUSTRIES,
    ImportField.POSITION_TYPES,
    ImportField.EMPLOYMENT_TYPES,
    ImportField.JOB_TITLES,
    ImportField.MAJORS,
}
# These only decide whether a row is imported, and are never stored.
FILTER_FIELDS = {ImportField.DAY, ImportField.STATUS, ImportField.APPROVED, ImportField.CANCELLED}

# Most specific first: beside "Company", a "Name" column holds the contact person.
# "Sponsor" and "Location" are left out: they usually mean a sponsorship tier and a city.
HEADERS_BY_FIELD = {
    ImportField.NAME: (
        "Employer name, Company name, Organization name, Organisation name, Exhibitor name, "
        "Business name, Company/organization name, Organization/company name, Name of employer, "
        "Name of company, Name of organization, Employer, Company, Organization, Organisation, "
        "Company/organization, Exhibitor, Employers, Companies, Firm, Name"
    ),
    ImportField.DIVISION: "Division, Employer division, Company division, Business unit",
    ImportField.BOOTH_CODE: (
        "Assigned booth numbers, Assigned booth number, Assigned booths, Assigned booth, "
        "Booth code, Booth number, Booth numbers, Booth #, Booth no, Booth ID, Booth assignment, "
        "Booth, Table number, Table #, Table no, Table assignment, Table, Stand number, Stand, "
        "Booths, Booth location, Building"
    ),
    ImportField.DESCRIPTION: (
        "Employer description, Company description, Organization description, Description, "
        "Company profile, Company overview, Profile, Overview, About, About us"
    ),
    ImportField.INDUSTRIES: (
        "Industries, Industry, Employer industry, Company industry, Sector, Sectors"
    ),
    ImportField.POSITION_TYPES: (
        "Position types, Position type, Job types, Job type, Positions, Opportunity types, "
        "Opportunity type, Types of positions"
    ),
    ImportField.EMPLOYMENT_TYPES: "Employment types, Employment type",
    ImportField.JOB_TITLES: "Job titles, Position titles, Open positions, Open roles, Roles, Jobs",
    ImportField.MAJORS: (
        "Majors, Major, Major groups, Combined majors, Majors sought, Majors recruited, "
        "Desired majors, Preferred majors, Target majors, Hiring majors, Fields of study"
    ),
    ImportField.ALL_MAJORS: "Accept all majors, Accepts all majors, Open to all majors, All majors",
    ImportField.SPONSORS_VISA: (
        "Sponsors visa, Sponsors visas, Willing to sponsor candidate, "
        "Willing to sponsor candidates, Willing to sponsor, Visa sponsorship, Visa sponsor, "
        "H-1B sponsorship"
    ),
    ImportField.ACCEPTS_OPT_CPT: (
        "Accepts OPT/CPT, Accepts OPT/CPT candidates, Accepts CPT/OPT, OPT/CPT, CPT/OPT"
    ),
    ImportField.WEBSITE: (
        "Employer website, Company website, Organization website, Website, Website URL, "
        "Company URL, Homepage, Web, URL"
    ),
    ImportField.X: "Booth X, X",
    ImportField.Y: "Booth Y, Y",
    ImportField.WIDTH: "Width, W",
    ImportField.HEIGHT: "Height, H",
    ImportField.DAY: (
        "Sessions, Session, Attendance date, Attendance dates, Days attending, Day attending, "
        "Dates attending, Fair day, Fair date, Event date, Day, Days, Date"
    ),
    ImportField.STATUS: "Registration status, Approval status, Status",
    ImportField.APPROVED: "Approved, Confirmed",
    ImportField.CANCELLED: "Cancelled, Canceled, Withdrawn",
}
FIELDS_BY_HEADER_KEY = {
    normalize_spelling(header): field
    for field, headers in HEADERS_BY_FIELD.items()
    for header in headers.split(",")
}
HEADER_RANKS = {header_key: rank for rank, header_key in enumerate(FIELDS_BY_HEADER_KEY)}


def recognize_fields(headers: list[str]) -> dict[str, ImportField]:
    """Map each known header to its field. Only a list field gets more than one header."""
    keys = {header: normalize_spelling(header) for header in headers}
    known_headers = [header for header in keys if keys[header] in FIELDS_BY_HEADER_KEY]
    fields: dict[str, ImportField] = {}
    for header in sorted(known_headers, key=lambda header: HEADER_RANKS[keys[header]]):
        field = FIELDS_BY_HEADER_KEY[keys[header]]
        if field in LIST_FIELDS or field not in fields.values():
            fields[header] = field
    return fields
