import pytest

pytestmark = pytest.mark.django_db(transaction=True)


@pytest.mark.parametrize(
    ("method", "path_suffix", "body"),
    [
        ("patch", "", {"bookingEnabled": False}),
        ("delete", "", None),
        ("post", "/employers", {"name": "Acme"}),
        ("patch", "/employers/{employer_id}", {"bookingEnabled": False}),
        ("delete", "/employers/{employer_id}", None),
    ],
)
def test_change_is_published_to_the_fair(
    counselor_client, fair, employer, published_events, method, path_suffix, body
):
    path = f"/fairs/{fair.id}{path_suffix.format(employer_id=employer.id)}"

    getattr(counselor_client, method)(path, body)

    assert (f"fair.{fair.id}", "directory_changed") in published_events


def test_moved_booth_refreshes_the_bookings_of_its_students(
    counselor_client, entry_path, booking, published_events
):
    counselor_client.patch(entry_path, {"boothCode": "Z9"})

    assert (f"user.{booking.student_id}", "bookings_changed") in published_events


def test_refused_change_publishes_nothing(counselor_client, entry_path, published_events):
    counselor_client.patch(entry_path, {"name": "Renamed", "x": 1})

    assert not published_events
