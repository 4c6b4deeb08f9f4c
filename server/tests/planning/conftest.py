from datetime import datetime

import pytest

from tests.planning.records import NOW, build_favorite, build_note


@pytest.fixture(autouse=True)
def fixed_clock(time_machine):
    time_machine.move_to(datetime.fromisoformat(NOW), tick=False)


@pytest.fixture(params=["/favorites", "/notes"])
def path(request):
    """Runs a test once for each sync endpoint."""
    return request.param


@pytest.fixture
def build_body(path):
    return {"/favorites": build_favorite, "/notes": build_note}[path]


@pytest.fixture
def record(build_body, fair_employer):
    return build_body(fair_employer)
