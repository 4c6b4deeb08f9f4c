"""Floor plans and logos. Each upload gets a new random name, so a stored image never changes."""

from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID, uuid4

from django.core.files.base import ContentFile, File
from django.core.files.storage import default_storage
from django.db import connection, transaction

from fairday.errors import NotFoundError
from fairday.models.employers import Employer
from fairday.services.booths import rescale_booths
from fairday.services.employers import lock_school_fairs, update_employer
from fairday.services.image_encoding import EncodedImage, encode_image
from fairday.services.locks import lock_fair
from fairday.services.revisions import increment_fair_revisions
from fairday.services.stored_files import delete_file_on_commit

# The largest texture that every phone's GPU accepts.
MAX_FLOOR_PLAN_SIDE = 4096
MAX_LOGO_SIDE = 512
# The key of a PostgreSQL advisory lock.
ENCODING_LOCK_KEY = 1


def replace_floor_plan(*, fair_id: UUID, file: File[bytes]) -> None:
    # Dark lines on a transparent plan would be invisible in the dark theme.
    image = encode_image_exclusively(file, max_side=MAX_FLOOR_PLAN_SIDE, background="white")
    with transaction.atomic(), store_image(image) as file_name:
        fair = lock_fair(fair_id)
        rescale_booths(fair, new_plan_width=image.source_width, new_plan_height=image.source_height)
        delete_file_on_commit(str(fair.floor_plan))
        fair.floor_plan = file_name
        fair.plan_width = image.source_width
        fair.plan_height = image.source_height
        fair.save(update_fields=["floor_plan", "plan_width", "plan_height"])
        increment_fair_revisions([fair.id])


def replace_logo(*, employer: Employer, file: File[bytes]) -> Employer:
    image = encode_image_exclusively(file, max_side=MAX_LOGO_SIDE, background=None)
    with transaction.atomic(), store_image(image) as file_name:
        lock_school_fairs(employer.school_id)
        employer.refresh_from_db()
        delete_file_on_commit(str(employer.logo))
        update_employer(employer, {"logo": file_name})
    return employer


@transaction.atomic
def encode_image_exclusively(
    file: File[bytes], *, max_side: int, background: str | None
) -> EncodedImage:
    """Encode one image at a time across all processes, because each can take 600 MB."""
    with connection.cursor() as cursor:
        cursor.execute("SELECT pg_advisory_xact_lock(%s)", [ENCODING_LOCK_KEY])
    return encode_image(file, max_side=max_side, background=background)


@contextmanager
def store_image(image: EncodedImage) -> Iterator[str]:
    """Save `image` and yield its file name. The file is deleted again if the block raises.

    Enter it inside the transaction: a commit that raises may have taken effect, and needs the file.
    """
    file_name = default_storage.save(get_image_file_name(uuid4()), ContentFile(image.webp_bytes))
    try:
        yield file_name
    except Exception:
        default_storage.delete(file_name)
        raise


def read_image(image_id: UUID) -> bytes:
    try:
        with default_storage.open(get_image_file_name(image_id)) as file:
            return bytes(file.read())
    except FileNotFoundError:
        raise NotFoundError("not_found", f"image {image_id} does not exist") from None


def get_image_file_name(image_id: UUID) -> str:
    """Return the storage name, which is also the URL path. No UUID can name a résumé's file."""
    return f"images/{image_id}.webp"
