from io import BytesIO
from typing import IO

from PIL import ExifTags, Image, ImageOps

from blazebook.errors import InvalidFieldsError
from blazebook.media.storage import PhotoSize

MAX_PIXEL_COUNT = 50_000_000
ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
JPEG_QUALITY = 75
LONG_EDGES = {PhotoSize.FULL: 1600, PhotoSize.THUMBNAIL: 400}


def decode_image(stream: IO[bytes]) -> Image.Image:
    """Return the image upright, in RGB and without metadata."""
    size_error = InvalidFieldsError({"file": f"must be at most {MAX_PIXEL_COUNT // 1_000_000} megapixels"})
    try:
        with Image.open(stream, formats=ACCEPTED_FORMATS) as source:
            # Only the header has been read so far.
            if source.width * source.height > MAX_PIXEL_COUNT:
                raise size_error
            long_edge = LONG_EDGES[PhotoSize.FULL]
            source.draft("RGB", (long_edge, long_edge))
            image = source.convert("RGB")
            orientation = source.getexif().get(ExifTags.Base.Orientation)
    except Image.DecompressionBombError as error:
        raise size_error from error
    except (OSError, ValueError, SyntaxError) as error:
        raise InvalidFieldsError({"file": "must be a complete JPEG, PNG or WebP image"}) from error
    # `exif_transpose` writes any other EXIF tags back, and raises on a malformed one.
    image.info.clear()
    image.getexif()[ExifTags.Base.Orientation] = orientation
    ImageOps.exif_transpose(image, in_place=True)
    return image


def encode_jpeg(image: Image.Image, long_edge: int) -> bytes:
    resized_image = image.copy()
    resized_image.thumbnail((long_edge, long_edge))
    output = BytesIO()
    resized_image.save(output, "JPEG", quality=JPEG_QUALITY, optimize=True)
    return output.getvalue()


def reencode_photo(stream: IO[bytes]) -> dict[PhotoSize, bytes]:
    image = decode_image(stream)
    return {size: encode_jpeg(image, long_edge) for size, long_edge in LONG_EDGES.items()}
