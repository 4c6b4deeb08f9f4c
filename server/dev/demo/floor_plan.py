"""Draws a demo hall. Booths are faint and unlabeled, because the app draws its own over them."""

from PIL import Image
from PIL.ImageDraw import ImageDraw

from dev.demo.hall_layout import (
    BLOCK_PITCH,
    LOBBY_HEIGHT,
    PLAN_WIDTH,
    ROOM_AREA_HEIGHT,
    Rectangle,
    compute_booth_rectangles,
    compute_plan_height,
)

FLOOR_COLOR = "#FFFFFF"
AISLE_COLOR = "#F3F4F8"
BOOTH_OUTLINE_COLOR = "#DDE0EA"
FURNITURE_COLOR = "#B9BECF"
WALL_COLOR = "#565B70"
EXIT_COLOR = "#0B7340"

WALL_INSET = 24
WALL_WIDTH = 10
PARTITION_WIDTH = 5
DOOR_WIDTH = 52
CENTER_X = PLAN_WIDTH // 2
# From the top of a block up to the middle of the aisle above it.
AISLE_OFFSET = 35
# Label, width and fill color of each room along the back wall, from left to right.
ROOMS = [
    ("RESTROOMS", 250, "#E8F2FD"),
    ("QUIET ROOM", 250, "#F1EDFB"),
    ("STUDENT LOUNGE", 552, "#E7F6ED"),
    ("HEADSHOTS", 250, "#FFF3E0"),
    ("FIRST AID", 250, "#FDECEC"),
]
DESKS = [
    ("BAG CHECK", Rectangle(105, 96, 220, 80)),
    ("CHECK-IN", Rectangle(365, 96, 220, 80)),
    ("HELP DESK", Rectangle(1015, 96, 220, 80)),
    ("WATER", Rectangle(1275, 96, 220, 80)),
]


def draw_floor_plan(block_count: int) -> Image.Image:
    image = Image.new("RGB", (PLAN_WIDTH, compute_plan_height(block_count)), FLOOR_COLOR)
    draw = ImageDraw(image)
    aisle_ys = [
        LOBBY_HEIGHT + index * BLOCK_PITCH - AISLE_OFFSET for index in range(block_count + 1)
    ]
    draw_aisles(draw, aisle_ys)
    for booth in compute_booth_rectangles(block_count).values():
        draw.rounded_rectangle(booth.corners, 12, outline=BOOTH_OUTLINE_COLOR, width=2)
    for label, desk in DESKS:
        draw.rounded_rectangle(desk.corners, 16, AISLE_COLOR, FURNITURE_COLOR, width=3)
        draw_label(draw, desk.center, label)
    draw_rooms(draw, top=image.height - ROOM_AREA_HEIGHT)

    walls = (WALL_INSET, WALL_INSET, image.width - WALL_INSET, image.height - WALL_INSET)
    draw.rectangle(walls, outline=WALL_COLOR, width=WALL_WIDTH)
    draw_entrance(draw)
    draw_exits(draw, y=aisle_ys[(block_count + 1) // 2])
    return image


def draw_label(
    draw: ImageDraw, center: tuple[int, int], text: str, color: str = WALL_COLOR
) -> None:
    draw.text(center, text, color, anchor="mm", font_size=30, stroke_width=0.6)


def draw_aisles(draw: ImageDraw, aisle_ys: list[int]) -> None:
    draw.line((CENTER_X, WALL_INSET, CENTER_X, aisle_ys[-1]), AISLE_COLOR, width=70)
    for y in aisle_ys:
        draw.line((WALL_INSET, y, PLAN_WIDTH - WALL_INSET, y), AISLE_COLOR, width=42)
    for x in (58, PLAN_WIDTH - 58):
        draw.line((x, aisle_ys[0], x, aisle_ys[-1]), AISLE_COLOR, width=62)


def draw_entrance(draw: ImageDraw) -> None:
    doors_left, doors_right = CENTER_X - 3 * DOOR_WIDTH, CENTER_X + 3 * DOOR_WIDTH
    draw.rectangle((doors_left, WALL_INSET, doors_right, 176), AISLE_COLOR)
    for left in range(doors_left, doors_right, 2 * DOOR_WIDTH):
        draw_door(draw, hinge=(left, WALL_INSET), start_angle=0)
        draw_door(draw, hinge=(left + 2 * DOOR_WIDTH, WALL_INSET), start_angle=90)
    draw_label(draw, (CENTER_X, 116), "MAIN ENTRANCE")
    draw.regular_polygon((CENTER_X, 156, 16), 3, rotation=180, fill=WALL_COLOR)


def draw_door(draw: ImageDraw, hinge: tuple[int, int], start_angle: int) -> None:
    x, y = hinge
    swing = (x - DOOR_WIDTH, y - DOOR_WIDTH, x + DOOR_WIDTH, y + DOOR_WIDTH)
    draw.pieslice(swing, start_angle, start_angle + 90, FLOOR_COLOR, FURNITURE_COLOR, width=2)


def draw_exits(draw: ImageDraw, y: int) -> None:
    for left in (WALL_INSET, PLAN_WIDTH - WALL_INSET - 64):
        opening = Rectangle(left, y - 40, 64, 80)
        draw.rectangle(opening.corners, AISLE_COLOR)
        draw_label(draw, opening.center, "EXIT", EXIT_COLOR)


def draw_rooms(draw: ImageDraw, top: int) -> None:
    left = WALL_INSET
    for label, width, color in ROOMS:
        room = Rectangle(left, top, width, ROOM_AREA_HEIGHT - WALL_INSET)
        draw.rectangle(room.corners, color, WALL_COLOR, width=PARTITION_WIDTH)
        draw_door(draw, hinge=(left + 30, top), start_angle=0)
        draw_label(draw, (room.center[0], top + 90), label)
        left += width
    for table_x in range(CENTER_X - 195, CENTER_X + 196, 130):
        draw.circle((table_x, top + 160), 24, FLOOR_COLOR, FURNITURE_COLOR, width=3)
        for chair_x in (table_x - 40, table_x + 40):
            draw.circle((chair_x, top + 160), 10, FURNITURE_COLOR)
