import pytest

from tests.clients import create_client
from tests.factories import FairEmployerFactory, UserFactory
from tests.planning.records import LATER, build_favorite, get_values


@pytest.mark.parametrize("visit_order", [0, 7, None])
def test_later_write_replaces_the_visit_order(student_client, fair_employer, visit_order):
    student_client.put("/favorites", [build_favorite(fair_employer, visitOrder=3)])

    moved_favorite = build_favorite(fair_employer, visitOrder=visit_order, updatedAt=LATER)
    response = student_client.put("/favorites", [moved_favorite])

    assert get_values(response, "visitOrder") == [visit_order]


def test_one_employer_is_a_separate_favorite_at_each_fair(student_client, fair_employer, employer):
    other_fair_employer = FairEmployerFactory(employer=employer)
    tombstone = build_favorite(other_fair_employer, deleted=True, updatedAt=LATER)

    response = student_client.put("/favorites", [build_favorite(fair_employer), tombstone])

    assert get_values(response, "deleted") == [False, True]


def test_deletion_by_another_student_keeps_the_favorite(student_client, fair_employer):
    student_client.put("/favorites", [build_favorite(fair_employer)])

    tombstone = build_favorite(fair_employer, deleted=True, updatedAt=LATER)
    create_client(UserFactory()).put("/favorites", [tombstone])

    assert get_values(student_client.put("/favorites", []), "deleted") == [False]
