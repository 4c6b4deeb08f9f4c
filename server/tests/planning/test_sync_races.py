from functools import partial
from uuid import uuid4

import pytest

from fairday.models.planning import Note
from tests.clients import create_client
from tests.concurrency import run_concurrently
from tests.factories import FairEmployerFactory, UserFactory
from tests.planning.records import build_note, get_values

pytestmark = pytest.mark.django_db(transaction=True)


def test_concurrent_devices_keep_the_latest_write_of_each_record(student, path, build_body, fair):
    times = [f"2027-02-09T10:0{minute}:00.000Z" for minute in range(8)]
    fair_employers = FairEmployerFactory.create_batch(len(times), fair=fair)
    records = [build_body(fair_employer, id=str(uuid4())) for fair_employer in fair_employers]
    requests = []
    # Each device holds the latest version of a different record.
    for offset in range(len(times)):
        body = [{**item, "updatedAt": times[index - offset]} for index, item in enumerate(records)]
        requests.append(partial(create_client(student).put, path, body))

    run_concurrently(requests)

    response = create_client(student).put(path, [])
    assert get_values(response, "updatedAt") == [times[-1]] * len(records)


def test_concurrent_users_with_the_same_note_ids_overwrite_nothing(fair_employer):
    note_ids = [str(uuid4()) for _ in range(100)]
    requests = []
    for user in UserFactory.create_batch(6):
        note_ids.reverse()
        body = [build_note(fair_employer, id=note_id, text=user.email) for note_id in note_ids]
        requests.append(partial(create_client(user).put, "/notes", body))

    responses = run_concurrently(requests)

    accepted_ids = [note_id for response in responses for note_id in get_values(response, "id")]
    assert sorted(accepted_ids) == sorted(note_ids)
    assert all(text == email for text, email in Note.objects.values_list("text", "user__email"))
