from tests.factories import RecruiterFactory


def list_recruiter_ids(client, **query):
    return {record["id"] for record in client.get("/recruiters", query).json()}


def test_counselor_lists_the_recruiters_of_the_own_school(counselor_client, recruiter, employer):
    RecruiterFactory()

    assert counselor_client.get("/recruiters").json() == [
        {
            "id": str(recruiter.id),
            "displayName": recruiter.user.display_name,
            "email": recruiter.user.email,
            "title": recruiter.title,
            "employerId": str(employer.id),
            "employerName": employer.name,
        }
    ]


def test_counselor_filters_by_employer(counselor_client, recruiter, employer, school):
    RecruiterFactory(employer__school=school)

    assert list_recruiter_ids(counselor_client, employerId=employer.id) == {str(recruiter.id)}


def test_recruiter_lists_the_own_team(recruiter_client, recruiter, employer, school):
    colleague = RecruiterFactory(employer=employer)
    RecruiterFactory(employer__school=school)

    assert list_recruiter_ids(recruiter_client) == {str(recruiter.id), str(colleague.id)}


def test_filter_gives_a_recruiter_no_other_team(recruiter_client, school):
    other_recruiter = RecruiterFactory(employer__school=school)

    assert list_recruiter_ids(recruiter_client, employerId=other_recruiter.employer_id) == set()


def test_student_cannot_list_recruiters(student_client):
    assert student_client.get("/recruiters").status_code == 403


def test_malformed_employer_id_is_refused(counselor_client):
    assert counselor_client.get("/recruiters", {"employerId": "7"}).status_code == 400


def test_query_count_is_constant(counselor_client, school, django_assert_num_queries):
    RecruiterFactory.create_batch(5, employer__school=school)

    with django_assert_num_queries(2):
        assert len(list_recruiter_ids(counselor_client)) == 5
