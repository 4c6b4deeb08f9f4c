from typing import Any

from django.core.management.base import BaseCommand, CommandError, CommandParser

from fairday.limits import INVITE_CODE_LIFETIME, MAX_NAME_LENGTH
from fairday.services.invite_codes import invite_school_counselor


class Command(BaseCommand):
    help = "Create or find a school, and print a single-use counselor invite code on the last line."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("name", help="the school's name, matched in any letter case")

    def handle(self, *args: Any, name: str, **options: Any) -> None:
        school_name = " ".join(name.split())
        if not 1 <= len(school_name) <= MAX_NAME_LENGTH:
            raise CommandError(
                f"name must have 1 to {MAX_NAME_LENGTH} characters, got {len(school_name)}"
            )
        invite_code = invite_school_counselor(school_name=school_name)
        self.stdout.write(
            f"Single-use counselor invite code for {invite_code.school.name}, "
            f"valid for {INVITE_CODE_LIFETIME.days} days:"
        )
        self.stdout.write(invite_code.code)
