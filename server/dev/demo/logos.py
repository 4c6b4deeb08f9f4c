"""Geometric logos. `MARKS` and `PALETTES` have coprime lengths, so every pair of them occurs."""

from PIL import Image
from PIL.ImageDraw import ImageDraw

CANVAS_SIZE = 400
# Pillow draws shapes without antialiasing, which downscaling provides.
DOWNSCALE_FACTOR = 2
# Background, primary color and accent color.
PALETTES = [
    ("#0F4C5C", "#FFFFFF", "#5FD0C5"),
    ("#FFF1E0", "#D9480F", "#F7A440"),
    ("#1D3557", "#FFFFFF", "#F4A261"),
    ("#E6F4EA", "#1B6B3A", "#6CC24A"),
    ("#5B2A86", "#FFFFFF", "#E0AAFF"),
    ("#C1272D", "#FFFFFF", "#FFC9B9"),
    ("#E7F0FF", "#1749B3", "#4DABF7"),
    ("#22252B", "#FFD43B", "#FFFFFF"),
    ("#0B7A5B", "#FFFFFF", "#C5F26B"),
]


def draw_orbit(draw: ImageDraw, primary: str, accent: str) -> None:
    draw.circle((200, 200), 112, outline=primary, width=30)
    draw.circle((200, 200), 36, fill=primary)
    draw.circle((272, 128), 42, fill=accent)


def draw_peaks(draw: ImageDraw, primary: str, accent: str) -> None:
    draw.polygon([(170, 290), (255, 150), (340, 290)], fill=accent)
    draw.polygon([(60, 290), (165, 100), (270, 290)], fill=primary)


def draw_bars(draw: ImageDraw, primary: str, accent: str) -> None:
    for left, top, color in [(92, 220, primary), (172, 160, primary), (252, 92, accent)]:
        draw.rounded_rectangle((left, top, left + 56, 308), 28, fill=color)


def draw_hexagon(draw: ImageDraw, primary: str, accent: str) -> None:
    draw.regular_polygon((200, 200, 132), 6, rotation=30, outline=primary, width=28)
    draw.regular_polygon((200, 200, 56), 6, rotation=30, fill=accent)


def draw_leaves(draw: ImageDraw, primary: str, accent: str) -> None:
    rising, falling = (True, False, True, False), (False, True, False, True)
    draw.rounded_rectangle((84, 84, 194, 194), 54, fill=primary, corners=falling)
    draw.rounded_rectangle((206, 84, 316, 194), 54, fill=accent, corners=rising)
    draw.rounded_rectangle((84, 206, 194, 316), 54, fill=accent, corners=rising)
    draw.rounded_rectangle((206, 206, 316, 316), 54, fill=primary, corners=falling)


def draw_chevrons(draw: ImageDraw, primary: str, accent: str) -> None:
    outline = [(0, 105), (62, 105), (142, 200), (62, 295), (0, 295), (80, 200)]
    for left, color in [(86, accent), (186, primary)]:
        draw.polygon([(left + x, y) for x, y in outline], fill=color)


def draw_sunrise(draw: ImageDraw, primary: str, accent: str) -> None:
    draw.pieslice((96, 100, 304, 308), 180, 360, fill=accent)
    draw.rounded_rectangle((76, 224, 324, 252), 14, fill=primary)
    draw.rounded_rectangle((126, 272, 274, 300), 14, fill=primary)


def draw_signal(draw: ImageDraw, primary: str, accent: str) -> None:
    for radius in (130, 200):
        draw.arc((104 - radius, 296 - radius, 104 + radius, 296 + radius), 270, 360, primary, 38)
    draw.circle((134, 266), 34, fill=accent)


MARKS = [
    draw_orbit,
    draw_peaks,
    draw_bars,
    draw_hexagon,
    draw_leaves,
    draw_chevrons,
    draw_sunrise,
    draw_signal,
]


def draw_logo(logo_index: int) -> Image.Image:
    background, primary, accent = PALETTES[logo_index % len(PALETTES)]
    image = Image.new("RGB", (CANVAS_SIZE, CANVAS_SIZE), background)
    MARKS[logo_index % len(MARKS)](ImageDraw(image), primary, accent)
    return image.reduce(DOWNSCALE_FACTOR)
