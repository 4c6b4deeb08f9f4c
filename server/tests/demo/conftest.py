import json

import pytest
from django.db import transaction
from django.test import override_settings

from dev.demo.seed import seed_demo_data
from dev.demo.users import ACCOUNTS_PATH
from fairday.models.accounts import User
from fairday.models.fairs import Fair


@pytest.fixture(scope="module")
def seeded_media_root(django_db_setup, django_db_blocker, tmp_path_factory):
    """Seeds once for a module, in a transaction that is rolled back after its last test."""
    media_root = tmp_path_factory.mktemp("demo-media")
    with django_db_blocker.unblock(), transaction.atomic():
        with override_settings(MEDIA_ROOT=media_root):
            seed_demo_data()
        yield media_root
        transaction.set_rollback(True)


@pytest.fixture
def demo_data(seeded_media_root, db, settings):
    settings.MEDIA_ROOT = seeded_media_root


@pytest.fixture
def logins(demo_data):
    return json.loads(ACCOUNTS_PATH.read_bytes())


@pytest.fixture
def users_by_key(logins):
    return {item["key"]: User.objects.get(email=item["email"]) for item in logins["accounts"]}


@pytest.fixture
def current_fair(demo_data):
    return Fair.objects.get(name="Spring Engineering Fair")
