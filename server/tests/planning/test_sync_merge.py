from datetime import timedelta
from uuid import uuid4

from django.utils import timezone

from fairday.limits import MAX_SYNC_RECORDS
from fairday.models.fairs import Fair, FairEmployer
from tests.clients import create_client
from tests.factories import FairEmployerFactory, UserFactory
from tests.planning.records import EARLIER, LATER, get_values
from tests.queries import count_queries


def test_new_record_is_returned_with_its_employer_name(student_client, path, record, employer):
    response = student_client.put(path, [record])

    assert response.json() == {
        "records": [{**record, "employerName": employer.name}],
        "rejectedRecords": [],
    }


def test_empty_array_pulls_the_records_of_another_device(student, student_client, path, record):
    push_response = student_client.put(path, [record])

    pull_response = create_client(student).put(path, [])

    assert pull_response.json() == push_response.json()


def test_record_missing_from_a_request_is_kept(student_client, path, record, build_body):
    other_record = build_body(FairEmployerFactory(), id=str(uuid4()), updatedAt=LATER)
    student_client.put(path, [record])

    response = student_client.put(path, [other_record])

    assert get_values(response, "employerId") == [record["employerId"], other_record["employerId"]]


def test_later_deletion_leaves_a_tombstone(student_client, path, record):
    student_client.put(path, [record])

    response = student_client.put(path, [{**record, "deleted": True, "updatedAt": LATER}])

    assert get_values(response, "deleted") == [True]


def test_earlier_write_does_not_restore_a_deleted_record(student_client, path, record):
    student_client.put(path, [{**record, "deleted": True, "updatedAt": LATER}])

    response = student_client.put(path, [{**record, "updatedAt": EARLIER}])

    assert get_values(response, "deleted") == [True]


def test_later_write_restores_a_deleted_record(student_client, path, record):
    student_client.put(path, [{**record, "deleted": True}])

    response = student_client.put(path, [{**record, "updatedAt": LATER}])

    assert get_values(response, "deleted") == [False]


def test_stored_record_wins_on_an_equal_time(student_client, path, record):
    student_client.put(path, [record])

    response = student_client.put(path, [{**record, "deleted": True}])

    assert get_values(response, "deleted") == [False]


def test_outdated_record_is_not_reported_as_rejected(student_client, path, record):
    student_client.put(path, [{**record, "updatedAt": LATER}])

    response = student_client.put(path, [record])

    assert response.json()["rejectedRecords"] == []


def test_latest_version_within_one_request_wins(student_client, path, record):
    response = student_client.put(path, [record, {**record, "updatedAt": LATER}, record])

    assert get_values(response, "updatedAt") == [LATER]


def test_records_of_another_student_are_not_returned(student_client, path, record):
    create_client(UserFactory()).put(path, [record])

    assert student_client.put(path, []).json()["records"] == []


def test_record_of_a_withdrawn_employer_is_accepted(student_client, path, record, employer):
    FairEmployer.objects.update(deleted_at=timezone.now())

    assert get_values(student_client.put(path, [record]), "employerName") == [employer.name]


def test_record_of_a_deleted_fair_is_accepted(student_client, path, record):
    Fair.objects.update(deleted_at=timezone.now())

    assert get_values(student_client.put(path, [record]), "fairId") == [record["fairId"]]


def test_record_of_a_past_fair_is_accepted(student_client, path, build_body):
    record = build_body(FairEmployerFactory(fair__starts_at=timezone.now() - timedelta(days=90)))

    assert get_values(student_client.put(path, [record]), "fairId") == [record["fairId"]]


def test_query_count_is_constant_up_to_the_record_limit(student_client, path, build_body, fair):
    fair_employers = FairEmployerFactory.create_batch(MAX_SYNC_RECORDS, fair=fair)
    records = [build_body(item, id=str(uuid4()), updatedAt=LATER) for item in fair_employers]
    first_version = {**records[0], "updatedAt": EARLIER}
    expected_count = count_queries(lambda: student_client.put(path, [first_version]))

    assert count_queries(lambda: student_client.put(path, records)) == expected_count
    assert len(student_client.put(path, []).json()["records"]) == MAX_SYNC_RECORDS
