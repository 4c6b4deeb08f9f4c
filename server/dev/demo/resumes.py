"""One-page PDF résumés, typeset from the text files in the data directory."""

from collections.abc import Iterable
from datetime import timedelta
from io import BytesIO
from pathlib import Path

from django.core.files.base import ContentFile
from django.utils import timezone
from django.utils.text import slugify
from pypdf import PdfWriter
from pypdf.generic import ContentStream, DictionaryObject, NameObject

from fairday.models.accounts import School, User
from fairday.models.resumes import Resume

TEMPLATE_DIRECTORY = Path(__file__).parent / "data"
# US Letter, in points.
PAGE_WIDTH = 612
PAGE_HEIGHT = 792
PAGE_MARGIN = 60
FONT_NAMES = ["Helvetica", "Helvetica-Bold"]
INDIGO = "0.17 0.16 0.56"
BLACK = "0.1 0.1 0.1"
# Font, size, color and distance from the previous baseline, keyed by a line's heading level.
LINE_STYLES = {
    0: ("Helvetica", 10.5, BLACK, 16),
    1: ("Helvetica-Bold", 26, INDIGO, 20),
    2: ("Helvetica-Bold", 13, INDIGO, 34),
    3: ("Helvetica-Bold", 11, BLACK, 22),
}


def create_resumes(students: Iterable[User], school: School, template_name: str) -> None:
    template = (TEMPLATE_DIRECTORY / template_name).read_text(encoding="utf-8")
    resumes = []
    for student in students:
        text = template.format(name=student.display_name, email=student.email, school=school.name)
        file = ContentFile(render_pdf(text), name=f"{slugify(student.display_name)}.pdf")
        resume = Resume(user=student, file=file, file_name=str(file.name), size_bytes=file.size)
        resume.uploaded_at = timezone.now() - timedelta(days=7)
        resumes.append(resume)
    Resume.objects.bulk_create(resumes)


def render_pdf(text: str) -> bytes:
    """Typeset `text` without wrapping. A line's leading "#" characters give its heading level."""
    operators = [f"BT {PAGE_MARGIN} {PAGE_HEIGHT - PAGE_MARGIN} Td"]
    for line in filter(None, text.splitlines()):
        content = line.lstrip("#")
        font_name, size, color, leading = LINE_STYLES[len(line) - len(content)]
        hex_text = content.strip().encode("cp1252").hex()
        operators.append(f"/{font_name} {size} Tf {color} rg 0 -{leading} Td <{hex_text}> Tj")

    writer = PdfWriter()
    page = writer.add_blank_page(PAGE_WIDTH, PAGE_HEIGHT)
    fonts = DictionaryObject({NameObject(f"/{name}"): build_font(name) for name in FONT_NAMES})
    page[NameObject("/Resources")] = DictionaryObject({NameObject("/Font"): fonts})
    contents = ContentStream(None, writer)
    contents.set_data("\n".join([*operators, "ET"]).encode())
    page.replace_contents(contents)
    output = BytesIO()
    writer.write(output)
    return output.getvalue()


def build_font(font_name: str) -> DictionaryObject:
    entries = {
        "/Type": "/Font",
        "/Subtype": "/Type1",
        "/BaseFont": f"/{font_name}",
        "/Encoding": "/WinAnsiEncoding",
    }
    return DictionaryObject({NameObject(key): NameObject(value) for key, value in entries.items()})
