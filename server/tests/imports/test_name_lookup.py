"""Every way of naming an employer keeps its `normalized_name` current."""

from fairday.models.employers import Employer
from fairday.services.employers import find_employer_id


def test_lookup_takes_one_query(employer, school, django_assert_num_queries):
    with django_assert_num_queries(1):
        assert find_employer_id(school.id, employer.name.upper()) == employer.id


def test_imported_employer_is_found(import_file, school):
    import_file("Name\nLumière Capital\n".encode())

    assert find_employer_id(school.id, "LUMIERE capital") == Employer.objects.get().id


def test_employer_renamed_by_an_import_is_found(import_file, school):
    import_file(b"Name,Division\nHarbor County,Public Works\n")
    employer = Employer.objects.get()

    import_file(b"Name,Division\nHarbor County,Treasury\n")

    assert find_employer_id(school.id, "Harbor County Public Works") == employer.id


def test_employer_renamed_by_a_counselor_is_found(counselor_client, fair, employer, school):
    counselor_client.patch(f"/fairs/{fair.id}/employers/{employer.id}", {"name": "Acme, Inc."})

    assert find_employer_id(school.id, "acme inc") == employer.id
