import errno
import os
from io import BytesIO
from uuid import uuid4

import pytest
from PIL import ExifTags, Image

from blazebook.media.routes import MAX_PHOTO_BYTES
from tests.builders import create_account, create_client, create_image, create_photo, create_uploaded_photo
from tests.sync_client import get_cursor, pull_page, upload_photo


@pytest.fixture
def photo(account):
    return create_photo(account)


def download_image(client, photo, size="full"):
    return Image.open(BytesIO(client.get(f"/media/{photo.id}?size={size}").data))


def list_files(directory):
    return [path for path in directory.rglob("*") if path.is_file()]


def create_blank_png(width, height):
    output = BytesIO()
    Image.new("1", (width, height)).save(output, "PNG")
    return output.getvalue()


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
def test_upload_is_stored_as_jpeg(client, photo, image_format):
    upload_photo(client, photo.id, create_image(image_format=image_format))

    assert download_image(client, photo).format == "JPEG"


@pytest.mark.parametrize(("size", "expected"), [("full", (1600, 1200)), ("thumbnail", (400, 300))])
def test_photo_is_scaled_down(client, photo, size, expected):
    upload_photo(client, photo.id, create_image((4000, 3000)))

    assert download_image(client, photo, size).size == expected


def test_photo_is_rotated_upright(client, photo):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    upload_photo(client, photo.id, create_image((64, 48), exif=exif))

    assert download_image(client, photo).size == (48, 64)


def test_photo_with_a_mistyped_exif_tag_is_rotated_upright(client, photo):
    exif = Image.Exif()
    exif.update({ExifTags.Base.Orientation: 6, ExifTags.Base.Make: "Camera"})
    # Relabels the text of Make (0x010F) as XResolution (0x011A), which must be a number.
    mistyped_exif = exif.tobytes().replace(b"\x01\x0f", b"\x01\x1a")

    upload_photo(client, photo.id, create_image((64, 48), exif=mistyped_exif))

    assert download_image(client, photo).size == (48, 64)


@pytest.mark.parametrize("size", ["full", "thumbnail"])
def test_metadata_is_removed(client, photo, size):
    exif = Image.Exif()
    exif.get_ifd(ExifTags.IFD.GPSInfo)[ExifTags.GPS.GPSMapDatum] = "secret"

    upload_photo(client, photo.id, create_image(exif=exif, comment="secret", xmp=b"secret", icc_profile=b"secret"))

    assert b"secret" not in client.get(f"/media/{photo.id}?size={size}").data


def test_other_phones_pull_the_remote_key(client, photo):
    cursor = get_cursor(client)

    remote_key = upload_photo(client, photo.id, create_image()).json["remoteKey"]

    assert [change["payload"]["remoteKey"] for change in pull_page(client, cursor)["changes"]] == [remote_key]


def test_repeated_upload_keeps_one_file_per_size(client, photo, settings):
    upload_photo(client, photo.id, create_image())
    upload_photo(client, photo.id, create_image())

    assert len(list_files(settings.media_directory)) == 2


def test_file_name_of_the_client_is_ignored(client, photo):
    assert upload_photo(client, photo.id, create_image(), "../other.php").json == {"remoteKey": f"{photo.id}.jpg"}


def test_upload_before_its_record_is_not_found(client):
    assert upload_photo(client, uuid4(), create_image()).status_code == 404


def test_record_without_a_file_is_not_found(client, photo):
    assert client.get(f"/media/{photo.id}").status_code == 404


def test_another_account_cannot_upload_to_a_photo(photo, settings):
    response = upload_photo(create_client(create_account()), photo.id, create_image())

    assert (response.status_code, list_files(settings.media_directory)) == (404, [])


def test_another_account_cannot_download_a_photo(account):
    photo = create_uploaded_photo(account)

    assert create_client(create_account()).get(f"/media/{photo.id}").status_code == 404


@pytest.mark.parametrize(
    "content",
    [b"", b"<html>", create_image((640, 480))[:-200], create_image(image_format="GIF")],
    ids=["empty", "text", "truncated", "GIF"],
)
def test_unreadable_image_is_refused(client, photo, content):
    assert "JPEG" in upload_photo(client, photo.id, content).json["fields"]["file"]


@pytest.mark.parametrize("fields", [{}, {"file": "text"}], ids=["absent", "not a file"])
def test_form_without_a_file_is_refused(client, photo, fields):
    response = client.put(f"/media/{photo.id}", data=fields, content_type="multipart/form-data")

    assert "file" in response.json["fields"]


def test_file_of_exactly_15_megabytes_is_accepted(client, photo):
    assert upload_photo(client, photo.id, create_image().ljust(MAX_PHOTO_BYTES, b"\0")).status_code == 200


@pytest.mark.parametrize("excess_bytes", [1, 1_000_000])
def test_file_past_15_megabytes_is_refused_with_the_limit(client, photo, excess_bytes):
    response = upload_photo(client, photo.id, create_image().ljust(MAX_PHOTO_BYTES + excess_bytes, b"\0"))

    assert (response.status_code, response.json["fields"]) == (413, {"file": "must be at most 15 MB"})


@pytest.mark.parametrize("height", [5001, 20_000])
def test_image_past_50_megapixels_is_refused_with_the_limit(client, photo, height):
    response = upload_photo(client, photo.id, create_blank_png(10_000, height))

    assert response.json["fields"] == {"file": "must be at most 50 megapixels"}


class TestFullDisk:
    @pytest.fixture
    def full_disk(self, monkeypatch):
        def raise_no_space(_descriptor):
            raise OSError(errno.ENOSPC, os.strerror(errno.ENOSPC))

        monkeypatch.setattr(os, "fsync", raise_no_space)

    def test_upload_gets_a_retryable_error(self, client, photo, full_disk):
        response = upload_photo(client, photo.id, create_image())

        assert (response.status_code, response.json["code"]) == (507, "storage_full")

    def test_upload_leaves_no_partial_file_or_remote_key(self, client, photo, full_disk, settings):
        upload_photo(client, photo.id, create_image())

        assert (list_files(settings.media_directory), photo.remote_key) == ([], None)

    def test_repeated_upload_keeps_the_stored_file(self, client, photo, request):
        upload_photo(client, photo.id, create_image())
        request.getfixturevalue("full_disk")

        upload_photo(client, photo.id, create_image())

        assert download_image(client, photo).size == (64, 48)
