import gzip
from uuid import uuid4

import pytest

from fairday.models.employers import Employer
from fairday.models.fairs import DirectorySnapshot
from fairday.services.directory_cache import get_rendered_directory
from tests.factories import FairFactory, SlotFactory
from tests.fairs.helpers import get_names
from tests.queries import count_queries
from tests.responses import get_outcome


@pytest.fixture
def etag(guest_client, directory_path, fair_employer):
    """The ETag of a directory that is now cached."""
    return guest_client.get(directory_path)["ETag"]


@pytest.mark.parametrize("accept_encoding", ["gzip", "br, GZIP;q=0.5, deflate"])
def test_gzip_body_equals_the_identity_body(guest_client, directory_path, etag, accept_encoding):
    response = guest_client.get(directory_path, headers={"Accept-Encoding": accept_encoding})

    assert response["Content-Encoding"] == "gzip"
    assert gzip.decompress(response.content) == guest_client.get(directory_path).content


@pytest.mark.parametrize("accept_encoding", ["", "identity", "br", "gzip;q=0", "gzip; q=0.0, br"])
def test_client_without_gzip_gets_identity(guest_client, directory_path, employer, accept_encoding):
    response = guest_client.get(directory_path, headers={"Accept-Encoding": accept_encoding})

    assert "Content-Encoding" not in response
    assert get_names(response) == [employer.name]


@pytest.mark.parametrize("header_template", ["{tag}", "W/{tag}", '"other", W/{tag}', "*"])
def test_matching_etag_answers_304(guest_client, directory_path, etag, header_template):
    header = header_template.format(tag=etag.removeprefix("W/"))

    response = guest_client.get(directory_path, headers={"If-None-Match": header})

    assert (response.status_code, response.content, response["ETag"]) == (304, b"", etag)


@pytest.mark.parametrize("header", ['"other"', "malformed", ""])
def test_other_etag_answers_200(guest_client, directory_path, header):
    assert guest_client.get(directory_path, headers={"If-None-Match": header}).status_code == 200


@pytest.mark.parametrize("header", ["", "*"])
def test_caches_must_revalidate_per_encoding(guest_client, directory_path, header):
    response = guest_client.get(directory_path, headers={"If-None-Match": header})

    assert response["Cache-Control"] == "no-cache"
    assert "Accept-Encoding" in response["Vary"]


def test_edit_invalidates_the_etag(counselor_client, directory_path, entry_path, etag):
    counselor_client.patch(entry_path, {"name": "Renamed"})

    response = counselor_client.get(directory_path, headers={"If-None-Match": etag})

    assert get_names(response) == ["Renamed"]


def test_booking_keeps_the_etag(student_client, directory_path, slot, etag):
    assert student_client.post("/bookings", {"slotId": slot.id}).status_code == 201

    assert student_client.get(directory_path)["ETag"] == etag


def test_revision_repeated_after_a_restore_is_not_served_stale(
    counselor_client, fair, directory_path, entry_path
):
    counselor_client.patch(entry_path, {"name": "Before the restore"})
    old_etag = counselor_client.get(directory_path)["ETag"]
    fair.save()
    DirectorySnapshot.objects.all().delete()

    counselor_client.patch(entry_path, {"name": "After the restore"})

    response = counselor_client.get(directory_path, headers={"If-None-Match": old_etag})
    assert get_names(response) == ["After the restore"]


def test_new_process_reuses_the_stored_snapshot(guest_client, directory_path, employer, etag):
    Employer.objects.update(name="Visible only to a rebuild")
    get_rendered_directory.cache_clear()

    assert get_names(guest_client.get(directory_path)) == [employer.name]


@pytest.mark.parametrize("header", ["", "*"])
def test_cached_directory_takes_one_query_even_with_a_token(
    student_client, directory_path, etag, header, django_assert_num_queries
):
    with django_assert_num_queries(1):
        student_client.get(directory_path, headers={"If-None-Match": header})


def test_rebuild_takes_a_constant_query_count(guest_client):
    def count_rebuild_queries(employer_count):
        fair = FairFactory()
        for slot in SlotFactory.create_batch(employer_count, fair_employer__fair=fair):
            slot.fair_employer.present_recruiters.add(slot.recruiter)
        return count_queries(lambda: guest_client.get(f"/fairs/{fair.id}/employers"))

    assert count_rebuild_queries(10) == count_rebuild_queries(1)


def test_unknown_fair_is_not_found(guest_client):
    assert get_outcome(guest_client.get(f"/fairs/{uuid4()}/employers")) == (404, "not_found")
