"""Bounds what openpyxl would load, in one streaming pass that keeps nothing.

The unpacked size alone is no bound: 100 MB of empty XML elements take gigabytes as objects.
"""

from contextlib import suppress
from string import digits
from typing import IO, NoReturn
from xml.parsers import expat
from zipfile import ZipFile

from openpyxl.utils import column_index_from_string

from fairday.importing.sheets import (
    MAX_COLUMNS,
    MAX_FILLED_ROWS,
    TooManyColumnsError,
    TooManyRowsError,
    WorkbookTooLargeError,
)
from fairday.limits import MAX_SPREADSHEET_UNPACKED_BYTES, MEBIBYTE

CHUNK_BYTES = 64 * 1024
MAX_PARTS = 2000
MAX_ELEMENT_BYTES = MEBIBYTE
# A node is an element or an attribute. A sheet of 5,000 rows and 100 columns has 2.5 million.
MAX_NODES = 3_000_000
MAX_RETAINED_NODES = 400_000
# openpyxl discards the children of these elements as it reads, and retains every other node.
STREAMED_TAGS = {"row", "si"}
VALUE_TAGS = {"v", "is"}


def validate_workbook_size(archive: ZipFile) -> None:
    parts = archive.infolist()
    if len(parts) > MAX_PARTS:
        raise WorkbookTooLargeError(MAX_PARTS, "parts")
    if sum(part.file_size for part in parts) > MAX_SPREADSHEET_UNPACKED_BYTES:
        raise WorkbookTooLargeError(MAX_SPREADSHEET_UNPACKED_BYTES, "bytes")

    node_count = 0
    for part in parts:
        scanner = PartScanner(node_count)
        # Images are not XML, and openpyxl reports malformed XML in the parts that it reads.
        with archive.open(part) as stream, suppress(expat.ExpatError):
            scanner.scan_stream(stream)
        node_count = scanner.node_count


def reject_entity(*declaration: object) -> NoReturn:
    raise expat.ExpatError("XML entity declarations are not expanded")


class PartScanner:
    """Raises a `TooLargeError` as soon as one XML part of a workbook exceeds a limit."""

    def __init__(self, initial_node_count: int) -> None:
        self.node_count = initial_node_count
        self.retained_node_count = 0
        self.retained_node_count_before_children = 0
        self.filled_row_count = 0
        self.is_row_empty = False
        self.cell_reference = "A1"

    def scan_stream(self, stream: IO[bytes]) -> None:
        parser = expat.ParserCreate()
        parser.StartElementHandler = self.start_element
        parser.EndElementHandler = self.end_element
        parser.EntityDeclHandler = reject_entity
        element_bytes = 0
        while chunk := stream.read(CHUNK_BYTES):
            previous_node_count = self.node_count
            parser.Parse(chunk)
            has_new_element = self.node_count > previous_node_count
            element_bytes = 0 if has_new_element else element_bytes + len(chunk)
            if element_bytes > MAX_ELEMENT_BYTES:
                raise WorkbookTooLargeError(MAX_ELEMENT_BYTES, "bytes in one XML element")
            if self.node_count > MAX_NODES:
                raise WorkbookTooLargeError(MAX_NODES, "XML nodes")
            if self.retained_node_count > MAX_RETAINED_NODES:
                raise WorkbookTooLargeError(MAX_RETAINED_NODES, "XML nodes held at once")

    def start_element(self, qualified_name: str, attributes: dict[str, str]) -> None:
        self.node_count += 1 + len(attributes)
        self.retained_node_count += 1 + len(attributes)
        tag = qualified_name.rpartition(":")[2]
        if tag in STREAMED_TAGS:
            self.retained_node_count_before_children = self.retained_node_count
            self.is_row_empty = True
        elif tag == "c":
            self.cell_reference = attributes.get("r", "A1")
        elif tag in VALUE_TAGS:
            self.count_value()

    def end_element(self, qualified_name: str) -> None:
        if qualified_name.rpartition(":")[2] in STREAMED_TAGS:
            self.retained_node_count = self.retained_node_count_before_children

    def count_value(self) -> None:
        if self.is_row_empty:
            self.is_row_empty = False
            self.filled_row_count += 1
        if self.filled_row_count > MAX_FILLED_ROWS:
            raise TooManyRowsError
        if column_index_from_string(self.cell_reference.rstrip(digits)) > MAX_COLUMNS:
            raise TooManyColumnsError
