"""Requests and lookups that the account, invitation and résumé tests share."""

import re

from django.core.files.uploadedfile import SimpleUploadedFile
from rest_framework.test import APIClient

from tests.factories import PASSWORD, PDF_BYTES

NEW_PASSWORD = "replacement-password-2"


def sign_up(**fields):
    defaults = {"email": "ada@example.com", "password": PASSWORD, "displayName": "Ada Okafor"}
    return APIClient().post("/auth/signup", {**defaults, **fields})


def sign_in(email, password=PASSWORD):
    return APIClient().post("/auth/signin", {"email": email, "password": password})


def request_reset(email):
    return APIClient().post("/auth/password-reset", {"email": email})


def obtain_reset_code(user):
    request_reset(user.email)
    mail = user.outbox_messages.filter(transport="email").latest("next_attempt_at")
    return re.search(r"\d{8}", mail.body).group()


def confirm_reset(email, code, password=NEW_PASSWORD):
    body = {"email": email, "code": code, "password": password}
    return APIClient().post("/auth/password-reset/confirm", body)


def get_profile(token):
    return APIClient().get("/me", headers={"Authorization": f"Bearer {token}"})


def upload_resume(client, content=PDF_BYTES, part_name="resume.pdf", **fields):
    file = SimpleUploadedFile(part_name, content, "application/pdf")
    return client.post("/me/resume", {"file": file, **fields}, format="multipart")


def download_resume(client, resume_id):
    return client.get(f"/resumes/{resume_id}/file")


def get_field_error_codes(response):
    return {name: errors[0]["code"] for name, errors in response.json()["fields"].items()}


def list_stored_files(media_root):
    return [path for path in media_root.rglob("*") if path.is_file()]
