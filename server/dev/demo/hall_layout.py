"""Where the booths of a demo hall stand. All lengths are floor plan pixels.

Each lettered block has two back-to-back rows of ten booths, split by the central aisle.
"""

from string import ascii_uppercase
from typing import NamedTuple

PLAN_WIDTH = 1600
LOBBY_HEIGHT = 290
ROOM_AREA_HEIGHT = 246
SIDE_MARGIN = 105
CENTRAL_AISLE_WIDTH = 96

BOOTH_WIDTH = 124
BOOTH_HEIGHT = 84
BOOTH_GAP = 6
BOOTHS_PER_ROW = 10
BOOTHS_PER_BLOCK = 2 * BOOTHS_PER_ROW
# The height of one block with the aisle below it.
BLOCK_PITCH = 244
MAX_BLOCK_COUNT = 6


class Rectangle(NamedTuple):
    x: int
    y: int
    w: int
    h: int

    @property
    def corners(self) -> tuple[int, int, int, int]:
        return self.x, self.y, self.x + self.w, self.y + self.h

    @property
    def center(self) -> tuple[int, int]:
        return self.x + self.w // 2, self.y + self.h // 2


def format_booth_code(booth_index: int) -> str:
    block_index, index_in_block = divmod(booth_index, BOOTHS_PER_BLOCK)
    return f"{ascii_uppercase[block_index]}{index_in_block + 1:02}"


def compute_plan_height(block_count: int) -> int:
    return LOBBY_HEIGHT + block_count * BLOCK_PITCH + ROOM_AREA_HEIGHT


def compute_booth_rectangles(block_count: int) -> dict[str, Rectangle]:
    """Return the rectangles keyed by booth code."""
    rectangles = {}
    for booth_index in range(block_count * BOOTHS_PER_BLOCK):
        block_index, index_in_block = divmod(booth_index, BOOTHS_PER_BLOCK)
        row, column = divmod(index_in_block, BOOTHS_PER_ROW)
        aisle_offset = CENTRAL_AISLE_WIDTH if column >= BOOTHS_PER_ROW // 2 else 0
        x = SIDE_MARGIN + column * (BOOTH_WIDTH + BOOTH_GAP) + aisle_offset
        y = LOBBY_HEIGHT + block_index * BLOCK_PITCH + row * (BOOTH_HEIGHT + BOOTH_GAP)
        rectangles[format_booth_code(booth_index)] = Rectangle(x, y, BOOTH_WIDTH, BOOTH_HEIGHT)
    return rectangles
