"""Résumés as a ZIP archive that is produced one entry at a time."""

import logging
import unicodedata
from collections import Counter
from collections.abc import Iterable, Iterator, Sequence
from io import BytesIO, UnsupportedOperation
from zipfile import ZIP_DEFLATED, ZipFile

from fairday.models.resumes import Resume

logger = logging.getLogger(__name__)

# At four UTF-8 bytes a character, an entry name stays within a file system's 255 bytes.
MAX_STUDENT_NAME_LENGTH = 55
MISSING_LIST_NAME = "Missing resumes.txt"
MISSING_LIST_HEADING = "These résumés couldn't be added. Export again or open them in Fairday."


class ChunkBuffer(BytesIO):
    """A buffer that refuses to seek, which makes `ZipFile` never rewrite what it has written."""

    def seek(self, offset: int, whence: int = 0) -> int:
        raise UnsupportedOperation("seek")

    def tell(self) -> int:
        raise UnsupportedOperation("tell")

    def pop_chunk(self) -> bytes:
        chunk = self.getvalue()
        super().seek(0)
        self.truncate(0)
        return chunk


def stream_resumes_zip(resumes: Sequence[Resume]) -> Iterator[bytes]:
    """Yield the archive in chunks, holding one résumé in memory. `resume.user` must be loaded."""
    entry_names = build_entry_names(resume.user.display_name for resume in resumes)
    missing_names = []
    buffer = ChunkBuffer()
    # PDFs are compressed already. Level 0 skips that work but, unlike ZIP_STORED, marks the end
    # of each entry, which streaming readers need.
    with ZipFile(buffer, "w", ZIP_DEFLATED, compresslevel=0) as archive:
        for resume, entry_name in zip(resumes, entry_names, strict=True):
            try:
                archive.writestr(entry_name, read_resume_file(resume))
            except FileNotFoundError:
                # A student can replace or delete the résumé while the download runs.
                logger.warning("file of résumé %s is not in storage", resume.id)
                missing_names.append(entry_name)
            yield buffer.pop_chunk()
        if missing_names:
            archive.writestr(MISSING_LIST_NAME, "\n".join([MISSING_LIST_HEADING, *missing_names]))
    yield buffer.pop_chunk()


def read_resume_file(resume: Resume) -> bytes:
    with resume.file.storage.open(str(resume.file.name)) as file:
        return bytes(file.read())


def build_entry_names(student_names: Iterable[str]) -> Iterator[str]:
    """Yield names that are distinct on a case-insensitive file system too.

    The uploaded names are not used, because most students upload "resume.pdf".
    """
    name_counts: Counter[str] = Counter()
    for student_name in student_names:
        plain_name = remove_punctuation(student_name)[:MAX_STUDENT_NAME_LENGTH] or "Student"
        name_counts[plain_name.casefold()] += 1
        name_count = name_counts[plain_name.casefold()]
        counter_suffix = f" ({name_count})" if name_count > 1 else ""
        yield f"{plain_name} - resume{counter_suffix}.pdf"


def remove_punctuation(name: str) -> str:
    """Keep only letters, marks, digits, hyphens and apostrophes, which every file system allows."""
    characters = (
        character if unicodedata.category(character)[0] in "LMN" or character in "-'’" else " "
        for character in unicodedata.normalize("NFC", name)
    )
    return " ".join("".join(characters).split()).lstrip("- ")
