import pytest


@pytest.fixture
def directory_path(fair):
    return f"/fairs/{fair.id}/employers"


@pytest.fixture
def entry_path(directory_path, employer):
    return f"{directory_path}/{employer.id}"


@pytest.fixture
def booths_path(fair):
    return f"/fairs/{fair.id}/booths"
