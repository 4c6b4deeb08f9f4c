from django.utils import timezone

from tests.factories import FairEmployerFactory, RecruiterFactory, SlotFactory
from tests.fairs.helpers import get_names


def get_recruiter_names(response):
    [entry] = response.json()
    return [recruiter["displayName"] for recruiter in entry["recruiters"]]


def test_acceptance_check_1_lists_three_employers_with_booth_codes(
    guest_client, fair, directory_path
):
    for name, booth_code in [("Zenith", "A1"), ("eHarbor", "B2"), ("Acme", "C3")]:
        FairEmployerFactory(fair=fair, employer__name=name, booth_code=booth_code)

    entries = guest_client.get(directory_path).json()

    rows = [(entry["name"], entry["boothCode"]) for entry in entries]
    assert rows == [("Acme", "C3"), ("eHarbor", "B2"), ("Zenith", "A1")]


def test_entry_has_every_field_and_no_email(
    guest_client, directory_path, fair_employer, recruiter, slot
):
    assert guest_client.get(directory_path).json() == [
        {
            "id": str(fair_employer.employer_id),
            "name": fair_employer.employer.name,
            "logoUrl": None,
            "description": "",
            "industries": [],
            "positionTypes": [],
            "majors": [],
            "jobTitles": [],
            "sponsorsVisa": False,
            "acceptsOptCpt": False,
            "website": "",
            "boothCode": fair_employer.booth_code,
            **dict.fromkeys("xywh"),
            "bookingEnabled": True,
            "recruiters": [
                {
                    "id": str(recruiter.id),
                    "displayName": recruiter.user.display_name,
                    "title": recruiter.title,
                }
            ],
        }
    ]


def test_directory_omits_withdrawn_employers_and_other_fairs(
    guest_client, fair, directory_path, employer
):
    FairEmployerFactory(fair=fair, deleted_at=timezone.now())
    FairEmployerFactory(fair__school=fair.school)

    assert get_names(guest_client.get(directory_path)) == [employer.name]


def test_recruiters_with_slots_or_marked_present_appear_once_by_name(
    guest_client, directory_path, fair_employer, employer
):
    with_slot, with_both, present = (
        RecruiterFactory(employer=employer, user__display_name=name) for name in ("Cy", "Al", "Bo")
    )
    fair_employer.present_recruiters.add(with_both, present)
    SlotFactory(fair_employer=fair_employer, recruiter=with_slot)
    SlotFactory.create_batch(2, fair_employer=fair_employer, recruiter=with_both)

    assert get_recruiter_names(guest_client.get(directory_path)) == ["Al", "Bo", "Cy"]


def test_recruiter_without_an_active_slot_at_this_fair_is_omitted(
    guest_client, directory_path, fair_employer, employer, recruiter
):
    SlotFactory(fair_employer=fair_employer, recruiter=recruiter, deleted_at=timezone.now())
    SlotFactory(fair_employer__employer=employer, recruiter=recruiter)
    SlotFactory(fair_employer=fair_employer, recruiter=None)

    assert get_recruiter_names(guest_client.get(directory_path)) == []


def test_marking_presence_updates_a_cached_directory(
    recruiter_client, fair, directory_path, recruiter
):
    recruiter_client.get(directory_path)

    recruiter_client.put(f"/fairs/{fair.id}/presence")

    response = recruiter_client.get(directory_path)
    assert get_recruiter_names(response) == [recruiter.user.display_name]


def test_renaming_a_recruiter_updates_a_cached_directory(recruiter_client, directory_path, slot):
    recruiter_client.get(directory_path)

    recruiter_client.patch("/me", {"displayName": "Dana Reyes"})

    assert get_recruiter_names(recruiter_client.get(directory_path)) == ["Dana Reyes"]


def test_deleting_the_last_slot_updates_a_cached_directory(recruiter_client, directory_path, slot):
    recruiter_client.get(directory_path)

    recruiter_client.delete(f"/slots/{slot.id}")

    assert get_recruiter_names(recruiter_client.get(directory_path)) == []


def test_removing_a_recruiter_updates_a_cached_directory(counselor_client, directory_path, slot):
    counselor_client.get(directory_path)

    counselor_client.delete(f"/recruiters/{slot.recruiter_id}")

    assert get_recruiter_names(counselor_client.get(directory_path)) == []
