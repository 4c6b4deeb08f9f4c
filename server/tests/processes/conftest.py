from contextlib import closing

import pytest

from tests.processes.launcher import ProcessLauncher


@pytest.fixture
def launcher(transactional_db, tmp_path):
    with closing(ProcessLauncher(tmp_path)) as launcher:
        yield launcher


@pytest.fixture(scope="package")
def shared_launcher(django_db_setup, tmp_path_factory):
    with closing(ProcessLauncher(tmp_path_factory.mktemp("servers"))) as launcher:
        yield launcher


@pytest.fixture(scope="package")
def web_server_addresses(shared_launcher):
    """One server of each kind, shared by the tests. Neither can reach Redis."""
    return {name: shared_launcher.start_web_server(name) for name in ("gunicorn", "uvicorn")}


@pytest.fixture(params=["gunicorn", "uvicorn"])
def address(request, web_server_addresses, transactional_db):
    return web_server_addresses[request.param]
