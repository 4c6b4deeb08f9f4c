import pytest
from botocore.exceptions import ClientError, EndpointConnectionError
from django.http import UnreadablePostError

from fairday.api.error_responses import handle_api_exception
from tests.accounts.helpers import upload_resume
from tests.responses import get_outcome


def test_file_system_failure_answers_503(student_client, settings, tmp_path):
    settings.MEDIA_ROOT = tmp_path / "regular-file"
    settings.MEDIA_ROOT.touch()

    assert get_outcome(upload_resume(student_client)) == (503, "service_unavailable")


@pytest.mark.parametrize(
    "error", [EndpointConnectionError(endpoint_url="storage"), ClientError({}, "PutObject")]
)
def test_s3_failure_answers_503(error):
    assert handle_api_exception(error, {}).status_code == 503


def test_interrupted_upload_is_not_a_storage_failure():
    assert handle_api_exception(UnreadablePostError(), {}).status_code == 400
