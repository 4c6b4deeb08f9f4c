import json

import pytest
from django.core.files.uploadedfile import SimpleUploadedFile


@pytest.fixture
def post_file(counselor_client, fair):
    def post(content, *, client=counselor_client, fair=fair, mapping=None, **fields):
        fields["file"] = SimpleUploadedFile("employers", content)
        if mapping is not None:
            fields["columnMapping"] = json.dumps(mapping)
        return client.post(f"/fairs/{fair.id}/employers/import", fields, format="multipart")

    return post


@pytest.fixture
def import_file(post_file):
    def get_report(content, **options):
        response = post_file(content, **options)
        assert response.status_code == 200, response.json()
        return response.json()

    return get_report


@pytest.fixture
def get_directory(guest_client, fair):
    def get_entries_by_name(fair=fair):
        entries = guest_client.get(f"/fairs/{fair.id}/employers").json()
        entries_by_name = {entry["name"]: entry for entry in entries}
        assert len(entries_by_name) == len(entries)
        return entries_by_name

    return get_entries_by_name
