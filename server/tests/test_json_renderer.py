from djangorestframework_camel_case.render import CamelCaseJSONRenderer

from fairday.api.json_renderer import CamelCaseRenderer


def test_output_equals_that_of_the_library_renderer():
    data = {
        "booth_code": "snake_case é",
        "rejected_records": [{"accepts_opt_cpt": None, "day_labels": ("day_1",)}],
        "fields": {0: {"employer_id": ["is required"]}},
    }

    assert CamelCaseRenderer().render(data) == CamelCaseJSONRenderer().render(data)
