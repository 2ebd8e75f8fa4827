"""Decodes an upload and encodes its pixels again, so that no metadata or non-image data are stored."""

import io
import struct
from typing import BinaryIO

from PIL import ExifTags, Image, ImageOps, UnidentifiedImageError

from jobfinch.errors import InvalidInputError, TooLargeError

MAX_UPLOAD_BYTES = 5 * 1024 * 1024
MAX_JPEG_PIXEL_COUNT = 50_000_000
# A PNG cannot be decoded at a reduced scale, so each of its pixels costs memory.
MAX_PNG_PIXEL_COUNT = 16_000_000
PHOTO_SIDE_PIXELS = 512
LOGO_SIDE_PIXELS = 256
JPEG_QUALITY = 85
TRANSPOSITION_BY_ORIENTATION = {
    2: Image.Transpose.FLIP_LEFT_RIGHT,
    3: Image.Transpose.ROTATE_180,
    4: Image.Transpose.FLIP_TOP_BOTTOM,
    5: Image.Transpose.TRANSPOSE,
    6: Image.Transpose.ROTATE_270,
    7: Image.Transpose.TRANSVERSE,
    8: Image.Transpose.ROTATE_90,
}


def encode_photo(file: BinaryIO) -> bytes:
    """Return an upright, square JPEG with a white background."""
    image = decode_image(file, PHOTO_SIDE_PIXELS)
    side = min(PHOTO_SIDE_PIXELS, *image.size)
    square = ImageOps.fit(image, (side, side), Image.Resampling.LANCZOS)
    photo = Image.new("RGB", square.size, "white")
    photo.paste(square, mask=square)
    output = io.BytesIO()
    photo.save(output, "JPEG", quality=JPEG_QUALITY)
    return output.getvalue()


def encode_logo(file: BinaryIO) -> bytes:
    """Return an upright PNG that keeps the upload's aspect ratio and transparency."""
    logo = decode_image(file, LOGO_SIDE_PIXELS)
    logo.thumbnail((LOGO_SIDE_PIXELS, LOGO_SIDE_PIXELS), Image.Resampling.LANCZOS)
    logo.info.clear()
    output = io.BytesIO()
    logo.save(output, "PNG")
    return output.getvalue()


def decode_image(file: BinaryIO, output_side_pixels: int) -> Image.Image:
    """Return the upright RGBA pixels of `file`. Its content decides the format, never its name or declared type."""
    content = file.read(MAX_UPLOAD_BYTES + 1)
    if len(content) > MAX_UPLOAD_BYTES:
        raise TooLargeError("image_too_large", f"file exceeds {MAX_UPLOAD_BYTES} bytes")
    try:
        image = Image.open(io.BytesIO(content), formats=("JPEG", "PNG"))
        check_pixel_count(image)
        image.draft(None, (output_side_pixels, output_side_pixels))
        pixels = image.convert("RGBA")
        # ImageOps.exif_transpose serializes all tags again, and fails on any malformed one.
        transposition = TRANSPOSITION_BY_ORIENTATION.get(image.getexif().get(ExifTags.Base.Orientation, 1))
        return pixels if transposition is None else pixels.transpose(transposition)
    except UnidentifiedImageError as error:
        field_errors = {"file": "Choose a JPEG or PNG image."}
        raise InvalidInputError("unsupported_image", "file is not a JPEG or PNG image", field_errors) from error
    except Image.DecompressionBombError as error:
        field_errors = {"file": "This image has too many pixels. Choose a smaller one."}
        raise InvalidInputError("too_many_pixels", str(error), field_errors) from error
    # Pillow has no common error type for malformed content.
    except (OSError, SyntaxError, ValueError, IndexError, struct.error) as error:
        field_errors = {"file": "This image is damaged. Choose another one."}
        raise InvalidInputError("corrupt_image", f"file cannot be decoded: {error}", field_errors) from error


def check_pixel_count(image: Image.Image) -> None:
    max_pixel_count = MAX_PNG_PIXEL_COUNT if image.format == "PNG" else MAX_JPEG_PIXEL_COUNT
    if image.width * image.height > max_pixel_count:
        raise Image.DecompressionBombError(f"file is {image.width}x{image.height}, over {max_pixel_count} pixels")
