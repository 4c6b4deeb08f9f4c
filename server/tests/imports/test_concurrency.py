from functools import partial

import pytest

from fairday.models.employers import Employer
from tests.clients import create_client
from tests.concurrency import run_concurrently
from tests.factories import FairFactory
from tests.imports.files import build_csv


@pytest.mark.django_db(transaction=True)
def test_concurrent_imports_into_two_fairs_create_each_employer_once(import_file, counselor):
    fairs = FairFactory.create_batch(2, school=counselor.school)
    imports = []
    for import_index, fair in enumerate(fairs * 3):
        rows = [[f"Employer {index}", f"Version {import_index}"] for index in range(20)]
        content = build_csv(["Name", "Description"], *rows)
        imports.append(partial(import_file, content, fair=fair, client=create_client(counselor)))

    run_concurrently(imports)

    assert Employer.objects.count() == 20
    assert [fair.fair_employers.count() for fair in fairs] == [20, 20]
