import io

import pytest
from PIL import ExifTags, Image

from tests.cv.factories import read_cv
from tests.images.factories import build_image_bytes
from tests.photos.factories import put_photo, upload_photo

ROTATE_CLOCKWISE_ORIENTATION = 6
HEIC_BYTES = b"\x00\x00\x00\x18ftypheic\x00\x00\x00\x00mif1heic" + bytes(200)

REFUSED_UPLOADS = {
    "heic": (HEIC_BYTES, 422, "unsupported_image"),
    "gif": (build_image_bytes(image_format="GIF"), 422, "unsupported_image"),
    "empty": (b"", 422, "unsupported_image"),
    "truncated_jpeg": (build_image_bytes()[:-2000], 422, "corrupt_image"),
    "truncated_png": (build_image_bytes(image_format="PNG")[:-500], 422, "corrupt_image"),
    "over_5_mb": (build_image_bytes().ljust(5 * 1024 * 1024 + 1), 413, "image_too_large"),
    "25_megapixel_png": (build_image_bytes(Image.new("1", (5000, 5000)), "PNG"), 422, "too_many_pixels"),
    "64_megapixel_jpeg": (build_image_bytes(Image.new("L", (8000, 8000))), 422, "too_many_pixels"),
}


def upload_and_download(client, seeker, content):
    return Image.open(io.BytesIO(client.get(upload_photo(client, seeker, content), headers=seeker.headers).content))


def test_a_photo_adds_ten_points_of_completeness(client, seeker):
    assert put_photo(client, seeker, build_image_bytes()).json()["completeness"] == 10


@pytest.mark.parametrize(("size", "expected_side"), [((4032, 3024), 512), ((750, 748), 512), ((120, 200), 120)])
def test_the_stored_photo_is_a_square_jpeg(client, seeker, size, expected_side):
    photo = upload_and_download(client, seeker, build_image_bytes(Image.new("RGB", size)))

    assert (photo.format, photo.size) == ("JPEG", (expected_side, expected_side))


def test_a_photo_rotated_by_exif_is_stored_upright(client, seeker):
    left_half_white = Image.new("RGB", (600, 600))
    left_half_white.paste("white", (0, 0, 300, 600))
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = ROTATE_CLOCKWISE_ORIENTATION

    photo = upload_and_download(client, seeker, build_image_bytes(left_half_white, exif=exif))

    top_right, bottom_left = photo.getpixel((500, 10)), photo.getpixel((10, 500))
    assert (top_right, bottom_left) == ((255, 255, 255), (0, 0, 0))


def test_metadata_is_removed(client, seeker):
    exif = Image.Exif()
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitude: (53.0, 28.0, 50.0)}

    photo = upload_and_download(client, seeker, build_image_bytes(exif=exif, comment="Home", xmp=b"<x/>"))

    assert photo.info.keys().isdisjoint({"exif", "comment", "xmp"})


@pytest.mark.parametrize("mode", ["RGBA", "LA"])
def test_a_transparent_png_gets_a_white_background(client, seeker, mode):
    photo = upload_and_download(client, seeker, build_image_bytes(Image.new(mode, (600, 600)), "PNG"))

    assert photo.getpixel((0, 0)) == (255, 255, 255)


def test_a_file_of_exactly_5_mb_is_accepted(client, seeker):
    assert put_photo(client, seeker, build_image_bytes().ljust(5 * 1024 * 1024)).status_code == 200


@pytest.mark.parametrize(("content", "status_code", "code"), REFUSED_UPLOADS.values(), ids=REFUSED_UPLOADS)
def test_a_refused_upload_keeps_the_previous_photo(client, seeker, content, status_code, code):
    previous_path = upload_photo(client, seeker)

    response = put_photo(client, seeker, content)

    assert (response.status_code, response.json()["code"]) == (status_code, code)
    assert read_cv(client, seeker)["photoUrl"] == previous_path


def test_a_replaced_photo_is_deleted(client, seeker):
    previous_path = upload_photo(client, seeker)

    upload_photo(client, seeker)

    assert client.get(previous_path, headers=seeker.headers).status_code == 404


def test_removing_the_photo_deletes_it(client, seeker):
    path = upload_photo(client, seeker)

    cv = client.delete("/cv/photo", headers=seeker.headers).json()

    assert cv["photoUrl"] is None
    assert client.get(path, headers=seeker.headers).status_code == 404
