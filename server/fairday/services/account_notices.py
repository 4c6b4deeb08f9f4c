from datetime import timedelta
from uuid import UUID

from fairday.services.notifications import queue_email


def queue_password_reset_email(*, user_id: UUID, code: str, lifetime: timedelta) -> None:
    queue_email(
        user_id=user_id,
        subject="Reset your Fairday password",
        body=(
            f"Your code is {code}\n\n"
            "Enter it in Fairday to choose a new password. "
            f"It works once and expires in {lifetime // timedelta(minutes=1)} minutes.\n\n"
            "If you didn't ask for it, ignore this message. Your password stays the same."
        ),
    )
