"""Draws the demo photos: a sky, hazy ridges and a line of spruce."""

import math
from dataclasses import dataclass
from random import Random

from PIL import Image, ImageColor, ImageDraw, ImageFilter, ImageOps

WIDTH = 1600
HEIGHT = 1200
RIDGE_COUNT = 6

Point = tuple[float, float]


@dataclass(frozen=True)
class Palette:
    zenith: str
    horizon: str
    sun: str
    far_ridge: str
    near_ridge: str
    star_count: int = 0


PALETTES = {
    "dawn": Palette("#7C8FC0", "#FBD3A5", "#FFF6DD", "#B7A3B8", "#1F2B3D"),
    "day": Palette("#4F93CF", "#DCEEF2", "#FFFFFF", "#9CC0CF", "#16382A"),
    "golden": Palette("#E9A765", "#FBE9B7", "#FFFDEB", "#C9B98C", "#22331F"),
    "sunset": Palette("#4A3F7A", "#F9975D", "#FFE7B0", "#B56A78", "#1E1730"),
    "mist": Palette("#A9B8B8", "#EEF1EA", "#FAFBF5", "#C2CEC8", "#203A32"),
    "night": Palette("#070F26", "#3A5683", "#E9EEF8", "#2C4268", "#050A16", star_count=260),
}


def draw_landscape(palette_name: str, seed: int) -> Image.Image:
    """Return the same image for the same `palette_name` and `seed`."""
    palette = PALETTES[palette_name]
    random = Random(seed)
    image = _draw_sky(palette, random)
    for ridge_index in range(RIDGE_COUNT):
        _draw_ridge(image, palette, ridge_index / (RIDGE_COUNT - 1), random)
    return image.filter(ImageFilter.GaussianBlur(0.7))


def _draw_sky(palette: Palette, random: Random) -> Image.Image:
    sky = _create_gradient(palette.zenith, palette.horizon, 0, HEIGHT // 2)
    draw = ImageDraw.Draw(sky)
    for _ in range(palette.star_count):
        draw.circle((random.uniform(0, WIDTH), random.uniform(0, HEIGHT * 0.45)), random.uniform(0.6, 2), palette.sun)

    sun_x, sun_y = round(random.uniform(0.2, 0.8) * WIDTH), round(random.uniform(0.2, 0.36) * HEIGHT)
    glow = Image.radial_gradient("L").point(lambda distance: 170 * max(0, 1 - distance / 180) ** 2.5)
    sky.paste(palette.sun, (sun_x - 600, sun_y - 600), glow.resize((1200, 1200)))
    draw.circle((sun_x, sun_y), random.uniform(40, 62), palette.sun)
    return sky


def _draw_ridge(image: Image.Image, palette: Palette, nearness: float, random: Random) -> None:
    """Draw one ridge; `nearness` runs from 0 on the horizon to 1 in the foreground."""
    baseline = HEIGHT * (0.43 + 0.47 * nearness**1.25)
    crest = _generate_crest(baseline, 150 - 55 * nearness, random)
    mask = Image.new("L", image.size)
    draw = ImageDraw.Draw(mask)
    draw.polygon([*crest, (WIDTH, HEIGHT), (0, HEIGHT)], 255)
    if nearness > 0.5:
        for root in random.sample(crest, round(330 - 290 * nearness)):
            _draw_spruce(draw, root, random.uniform(0.4, 1) * 260 * nearness**5, random)

    color = _mix_colors(palette.far_ridge, palette.near_ridge, nearness**0.9)
    haze = _mix_colors(color, palette.horizon, 0.5 * (1 - nearness))
    image.paste(_create_gradient(color, haze, round(baseline) - 60, round(baseline) + 200), mask=mask)


def _generate_crest(baseline: float, amplitude: float, random: Random) -> list[Point]:
    """Generate a fractal outline by midpoint displacement."""
    heights = [baseline + random.uniform(-amplitude, amplitude) * 0.7 for _ in range(5)]
    for _ in range(7):
        amplitude *= 0.47
        for index in range(len(heights) - 1, 0, -1):
            heights.insert(index, (heights[index - 1] + heights[index]) / 2 + random.uniform(-amplitude, amplitude))
    return [(index * WIDTH / (len(heights) - 1), height) for index, height in enumerate(heights)]


def _draw_spruce(draw: ImageDraw.ImageDraw, root: Point, height: float, random: Random) -> None:
    x, y = root
    tier_count = math.ceil(height / 22) + 2
    tier_height = height / tier_count
    for tier_index in range(tier_count):
        top = y - height + tier_index * tier_height
        bottom = top + tier_height * 2.2
        half_width = (tier_index + 1.3) * tier_height * random.uniform(0.17, 0.25)
        draw.polygon([(x, top), (x + half_width, bottom), (x - half_width, bottom)], 255)


def _create_gradient(top_color: str, bottom_color: str, top: int, bottom: int) -> Image.Image:
    column = Image.new("L", (1, HEIGHT), 255)
    column.paste(0, (0, 0, 1, top))
    column.paste(Image.linear_gradient("L").resize((1, bottom - top)), (0, top))
    return ImageOps.colorize(column, top_color, bottom_color).resize((WIDTH, HEIGHT), Image.Resampling.NEAREST)


def _mix_colors(first: str, second: str, second_weight: float) -> str:
    channel_pairs = zip(ImageColor.getrgb(first), ImageColor.getrgb(second), strict=True)
    return "#" + "".join(f"{round(start + (end - start) * second_weight):02x}" for start, end in channel_pairs)
