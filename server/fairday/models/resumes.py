from django.db import models
from django.utils import timezone

from fairday.models.accounts import User
from fairday.models.base import UUIDModel


class Resume(UUIDModel):
    user = models.OneToOneField(User, models.CASCADE, related_name="resume")
    file = models.FileField(upload_to="resumes")
    file_name = models.CharField(max_length=255)
    size_bytes = models.PositiveIntegerField()
    uploaded_at = models.DateTimeField(default=timezone.now)
