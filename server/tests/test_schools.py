from tests.factories import SchoolFactory


def test_schools_are_listed_by_name(guest_client):
    SchoolFactory(name="Birch College")
    SchoolFactory(name="Alder State University")

    response = guest_client.get("/schools")

    school_names = [school["name"] for school in response.json()]
    assert school_names == ["Alder State University", "Birch College"]


def test_public_read_succeeds_with_an_unknown_token(guest_client):
    response = guest_client.get("/schools", headers={"Authorization": "Bearer unknown"})

    assert response.status_code == 200
