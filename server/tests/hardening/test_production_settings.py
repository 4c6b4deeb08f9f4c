import subprocess
import sys

import pytest
from django.conf import settings

from tests.processes.launcher import build_production_environment


@pytest.fixture
def environment():
    environment = build_production_environment()
    del environment["SECURE_SSL_REDIRECT"]
    return environment


def run_python(environment, *arguments):
    command = [sys.executable, *arguments]
    return subprocess.run(
        command, cwd=settings.BASE_DIR, env=environment, capture_output=True, text=True
    )


def test_deployment_check_finds_no_issue(environment):
    result = run_python(environment, "manage.py", "check", "--deploy")

    assert result.stdout == "System check identified no issues (0 silenced).\n"


def test_settings_name_every_missing_variable(environment):
    required_names = ["ALLOWED_HOSTS", "DATABASE_URL", "EMAIL_URL", "REDIS_URL", "SECRET_KEY"]
    for name in required_names:
        del environment[name]

    result = run_python(environment, "-m", "config.wsgi")

    assert result.stderr.endswith(f"unset or empty: {', '.join(required_names)}\n")


def test_settings_refuse_an_empty_variable(environment):
    result = run_python({**environment, "SECRET_KEY": ""}, "-m", "config.wsgi")

    assert result.stderr.endswith("unset or empty: SECRET_KEY\n")
