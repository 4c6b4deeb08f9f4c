from io import StringIO

import pytest
from django.core.management import CommandError, call_command

from fairday.models.accounts import School
from tests.accounts.helpers import sign_up

pytestmark = pytest.mark.django_db


def run_create_school(name):
    """Return the last output line."""
    output = StringIO()
    call_command("create_school", name, stdout=output)
    return output.getvalue().splitlines()[-1]


def test_last_output_line_is_a_counselor_code_for_the_new_school():
    code = run_create_school("Alder State University")

    user = sign_up(role="counselor", inviteCode=code).json()["user"]

    assert user["schoolName"] == "Alder State University"


def test_existing_school_is_found_in_any_letter_case_and_gets_another_code():
    run_create_school("Alder State University")

    run_create_school("  alder state  UNIVERSITY ")

    assert School.objects.get().invite_codes.count() == 2


@pytest.mark.parametrize("name", ["  ", "x" * 201])
def test_name_of_invalid_length_is_refused(name):
    with pytest.raises(CommandError, match="name must have 1 to 200 characters"):
        run_create_school(name)
