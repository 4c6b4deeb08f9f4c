from uuid import uuid4

import pytest

from fairday.limits import MAX_NOTE_LENGTH
from fairday.models.planning import Note
from tests.factories import NoteFactory
from tests.planning.records import EARLIER, LATER, NOTE_ID, build_note, get_rejections, get_values


@pytest.mark.parametrize(
    "text",
    [
        pytest.param("  indented\r\n\n\ttrailing  \n", id="whitespace"),
        pytest.param("   ", id="only-whitespace"),
        pytest.param("", id="empty"),
        pytest.param("Re\u0301sume\u0301 résumé 履歴書 مرحبا 👩🏽‍💻", id="unicode"),
        pytest.param("<b>follow_up</b> & '; -- %s {0} =1+1", id="markup"),
        pytest.param("😀" * MAX_NOTE_LENGTH, id="longest"),
    ],
)
def test_text_is_stored_exactly_as_typed(student_client, fair_employer, text):
    response = student_client.put("/notes", [build_note(fair_employer, text=text)])

    assert get_values(response, "text") == [text]


def test_later_write_replaces_text_and_follow_up(student_client, fair_employer):
    student_client.put("/notes", [build_note(fair_employer)])

    edited_note = build_note(fair_employer, text="Sent.", followUpDone=True, updatedAt=LATER)
    [note] = student_client.put("/notes", [edited_note]).json()["records"]

    assert (note["id"], note["text"], note["followUpDone"]) == (NOTE_ID, "Sent.", True)


def test_one_employer_has_several_notes(student_client, fair_employer):
    first_note = build_note(fair_employer, text="First")
    second_note = build_note(fair_employer, id=str(uuid4()), text="Second", updatedAt=LATER)

    response = student_client.put("/notes", [first_note, second_note])

    assert get_values(response, "text") == ["First", "Second"]


@pytest.mark.parametrize("deleted", [False, True])
def test_note_of_another_user_is_not_overwritten(student_client, fair_employer, deleted):
    NoteFactory(id=NOTE_ID, text="Private", updated_at=EARLIER)
    expected_row = Note.objects.values().get()

    student_client.put("/notes", [build_note(fair_employer, deleted=deleted, updatedAt=LATER)])

    assert Note.objects.values().get() == expected_row


@pytest.mark.parametrize(("stored_time", "sent_time"), [(EARLIER, LATER), (LATER, EARLIER)])
def test_id_of_another_users_note_is_rejected_without_returning_that_note(
    student_client, fair_employer, stored_time, sent_time
):
    NoteFactory(id=NOTE_ID, text="Private", updated_at=stored_time)
    own_note = build_note(fair_employer, id=str(uuid4()), text="Mine")

    response = student_client.put(
        "/notes", [own_note, build_note(fair_employer, updatedAt=sent_time)]
    )

    assert get_rejections(response) == [(1, "id_taken")]
    assert get_values(response, "text") == ["Mine"]
