"""Request bodies of the sync endpoints, and times relative to the tests' fixed clock."""

NOTE_ID = "6f1d3c1e-8a55-4c0b-9a57-2f0f4f1f7a01"

EARLIER = "2027-02-09T10:00:00.000Z"
LATER = "2027-02-09T11:00:00.000Z"
NOW = "2027-02-09T12:00:00.000Z"
FUTURE = "2027-02-10T12:00:00.000Z"


def build_favorite(fair_employer, **overrides):
    return {**build_record(fair_employer), "visitOrder": None, **overrides}


def build_note(fair_employer, **overrides):
    note_fields = {"id": NOTE_ID, "text": "Send the portfolio.", "followUpDone": False}
    return {**build_record(fair_employer), **note_fields, **overrides}


def build_record(fair_employer):
    return {
        "fairId": str(fair_employer.fair_id),
        "employerId": str(fair_employer.employer_id),
        "deleted": False,
        "updatedAt": EARLIER,
    }


def get_values(response, field_name):
    return [record[field_name] for record in response.json()["records"]]


def get_rejections(response):
    return [(record["index"], record["code"]) for record in response.json()["rejectedRecords"]]
