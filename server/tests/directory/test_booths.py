import pytest

from fairday.models.fairs import FairEmployer
from tests.factories import FairEmployerFactory, FairFactory, FavoriteFactory
from tests.queries import count_queries
from tests.responses import get_outcome

RECTANGLE = {"x": 10, "y": 20, "w": 30, "h": 40}


@pytest.fixture
def fair(school):
    return FairFactory(school=school, plan_width=1000, plan_height=500)


@pytest.fixture
def fair_employer(fair):
    return FairEmployerFactory(fair=fair, booth_code="A1", **RECTANGLE)


@pytest.fixture
def put_booth(counselor_client, booths_path, employer):
    return lambda values: counselor_client.put(booths_path, [{"employerId": employer.id, **values}])


def test_placed_booth_appears_in_a_cached_directory(guest_client, directory_path, put_booth):
    [entry_before] = guest_client.get(directory_path).json()
    booth = {"boothCode": "007", "x": 0, "y": 1.5, "w": 52, "h": 52}

    put_booth(booth)

    assert guest_client.get(directory_path).json() == [entry_before | booth]


def test_absent_fields_keep_their_values(put_booth, employer):
    assert put_booth({"x": 99}).json() == [
        {"employerId": str(employer.id), "boothCode": "A1", "bookingEnabled": True}
        | (RECTANGLE | {"x": 99})
    ]


def test_null_rectangle_unplaces_the_booth(put_booth):
    put_booth(dict.fromkeys(RECTANGLE))

    assert FairEmployer.objects.values(*RECTANGLE).get() == dict.fromkeys(RECTANGLE)


def test_partly_null_rectangle_is_refused(put_booth):
    assert get_outcome(put_booth({"w": None})) == (400, "booth_incomplete")


@pytest.mark.parametrize("values", [{"x": 971}, {"y": 461}, {"w": 991}, {"h": 481}])
def test_rectangle_outside_the_plan_is_refused(put_booth, values):
    assert get_outcome(put_booth(values)) == (400, "booth_outside_plan")


def test_rectangle_may_end_at_the_edge_despite_rounding(put_booth):
    assert put_booth({"x": 970.001, "y": 460}).status_code == 200


def test_edit_of_an_entry_checks_the_plan_too(counselor_client, entry_path):
    response = counselor_client.patch(entry_path, {"x": 5000})

    assert get_outcome(response) == (400, "booth_outside_plan")


def test_stored_rectangle_outside_the_plan_does_not_block_other_changes(put_booth):
    FairEmployer.objects.update(x=5000)

    assert put_booth({"boothCode": "B2", "x": 5000}).status_code == 200


def test_several_employers_may_share_a_booth(counselor_client, booths_path, fair, fair_employer):
    second_employer_id = FairEmployerFactory(fair=fair).employer_id

    counselor_client.put(
        booths_path, [{"employerId": second_employer_id, "boothCode": "A1", **RECTANGLE}]
    )

    assert FairEmployer.objects.filter(booth_code="A1", **RECTANGLE).count() == 2


def test_one_invalid_booth_changes_none(counselor_client, booths_path, fair, employer):
    booths = [
        {"employerId": employer.id, "boothCode": "B2"},
        {"employerId": FairEmployerFactory(fair=fair).employer_id, "x": 1},
    ]

    response = counselor_client.put(booths_path, booths)

    assert (response.status_code, employer.fair_employers.get().booth_code) == (400, "A1")


def test_employer_of_another_fair_is_refused(put_booth):
    response = put_booth({"employerId": FairEmployerFactory().employer_id})

    assert get_outcome(response) == (404, "employer_not_listed")


def test_repeated_employer_is_refused(counselor_client, booths_path, employer):
    response = counselor_client.put(booths_path, [{"employerId": employer.id}] * 2)

    assert get_outcome(response) == (400, "duplicate_employer_id")


@pytest.mark.parametrize("body", [{}, [None], ["A1"], [{"boothCode": "A1"}]])
def test_malformed_body_is_refused(counselor_client, booths_path, body):
    assert get_outcome(counselor_client.put(booths_path, body)) == (400, "invalid_input")


def test_update_takes_a_constant_query_count(counselor_client, booths_path, fair):
    def count_update_queries(booth_count):
        booths = [
            {"employerId": favorite.fair_employer.employer_id, "boothCode": "Z9", **RECTANGLE}
            for favorite in FavoriteFactory.create_batch(booth_count, fair_employer__fair=fair)
        ]
        return count_queries(lambda: counselor_client.put(booths_path, booths))

    assert count_update_queries(30) == count_update_queries(1)
    assert FairEmployer.objects.filter(booth_code="Z9").count() == 31
