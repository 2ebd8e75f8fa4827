import io
import random

import pytest
from PIL import ExifTags, Image

from jobfinch.errors import InvalidInputError
from jobfinch.images.encoding import encode_logo, encode_photo
from tests.images.factories import build_image_bytes

HEADER_BYTE_COUNT = 200


def reencode_logo(image, **save_options):
    return Image.open(io.BytesIO(encode_logo(io.BytesIO(build_image_bytes(image, "PNG", **save_options)))))


def test_a_logo_keeps_its_aspect_ratio():
    assert reencode_logo(Image.new("RGB", (1024, 512))).size == (256, 128)


def test_a_logo_keeps_its_transparency():
    assert reencode_logo(Image.new("RGBA", (300, 300))).getchannel("A").getextrema() == (0, 0)


def test_a_logo_loses_its_metadata():
    assert reencode_logo(Image.new("RGB", (300, 300)), icc_profile=b"profile").info == {}


@pytest.mark.filterwarnings("ignore::UserWarning")
@pytest.mark.parametrize("image_format", ["JPEG", "PNG"])
def test_a_file_with_a_damaged_header_is_encoded_or_refused(image_format):
    exif = Image.Exif()
    exif.update({ExifTags.Base.Orientation: 6, ExifTags.Base.Make: "Phone", ExifTags.Base.XResolution: 72.0})
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitude: (53.0, 28.0, 50.0)}
    original = build_image_bytes(Image.linear_gradient("L").resize((40, 40)), image_format, exif=exif)
    generator = random.Random(1)
    outcomes = set()

    for _ in range(2000):
        damaged = bytearray(original)
        damaged[generator.randrange(HEADER_BYTE_COUNT)] = generator.randrange(256)
        try:
            outcomes.add(Image.open(io.BytesIO(encode_photo(io.BytesIO(damaged)))).format)
        except InvalidInputError:
            outcomes.add("refused")

    assert outcomes == {"JPEG", "refused"}
