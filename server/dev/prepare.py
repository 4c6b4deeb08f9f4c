"""Prepare the development database: create it if absent, migrate it and seed it if empty."""

import argparse
import os
import sys

import django
from django.core.management import call_command
from django.db import connection

from dev.servers import ServerError, check_redis, ensure_database


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(prog="python -m dev.prepare", description=__doc__)
    parser.add_argument("--no-seed", action="store_true", help="do not add or move demo data")
    parser.add_argument("--reset", action="store_true", help="drop the database first")
    return parser.parse_args()


def prepare_demo_data() -> None:
    # Models can be imported only after `django.setup()`.
    from dev.demo.schedule import reschedule_expired_fairs
    from dev.demo.seed import seed_demo_data
    from fairday.models.accounts import School

    if not School.objects.exists():
        seed_demo_data()
        print("Added the demo data. Its logins are in dev/accounts.json.")
    elif moved_names := reschedule_expired_fairs():
        print(f"Moved to current dates: {', '.join(moved_names)}.")


def main() -> None:
    arguments = parse_arguments()
    os.environ["DJANGO_SETTINGS_MODULE"] = "dev.settings"
    django.setup()
    try:
        check_redis()
        ensure_database(drop_existing=arguments.reset)
    except ServerError as error:
        sys.exit(str(error))

    call_command("migrate", verbosity=0, skip_checks=True)
    if not arguments.no_seed:
        prepare_demo_data()
    print(f"Database {connection.settings_dict['NAME']} is ready.")


if __name__ == "__main__":
    main()
