from io import BytesIO

import pytest
from PIL import ExifTags, Image

from auvolant.images.service import MAX_IMAGE_UPLOAD_BYTES
from tests.catalogue.helpers import get_items
from tests.support.photos import build_photo


def build_exif(tag, value):
    exif = Image.Exif()
    exif[tag] = value
    return exif


async def upload_photo(client, item, content):
    return await client.put(f"/items/{item.id}/photo", files={"file": ("photo", content)})


async def upload_and_download_photo(client, item, content):
    photo_url = (await upload_photo(client, item, content)).json()["photoUrl"]
    return Image.open(BytesIO((await client.get(photo_url)).content))


async def test_photo_is_resized(merchant_client, item):
    assert (await upload_and_download_photo(merchant_client, item, build_photo())).size == (
        800,
        600,
    )


async def test_photo_loses_its_metadata(merchant_client, item):
    content = build_photo(exif=build_exif(ExifTags.Base.Artist, "Louis"), xmp=b"<author/>")

    photo = await upload_and_download_photo(merchant_client, item, content)

    assert {"exif", "xmp"}.isdisjoint(photo.info)


async def test_rotated_photo_is_stored_upright(merchant_client, item):
    content = build_photo(exif=build_exif(ExifTags.Base.Orientation, 6))

    assert (await upload_and_download_photo(merchant_client, item, content)).size == (600, 800)


@pytest.mark.parametrize(("mode", "image_format"), [("CMYK", "JPEG"), ("P", "PNG"), ("LA", "PNG")])
async def test_photo_in_another_colour_mode_is_accepted(merchant_client, item, mode, image_format):
    response = await upload_photo(merchant_client, item, build_photo((40, 40), mode, image_format))

    assert response.status_code == 200


async def test_photo_is_cached_as_immutable(merchant_client, item):
    photo_url = (await upload_photo(merchant_client, item, build_photo())).json()["photoUrl"]

    assert "immutable" in (await merchant_client.get(photo_url)).headers["Cache-Control"]


async def test_replaced_photo_is_deleted(merchant_client, shop, item):
    first_url = (await upload_photo(merchant_client, item, build_photo())).json()["photoUrl"]

    second_url = (await upload_photo(merchant_client, item, build_photo())).json()["photoUrl"]

    assert (await merchant_client.get(first_url)).status_code == 404
    assert (await get_items(merchant_client, shop))[0]["photoUrl"] == second_url


async def test_removed_photo_leaves_the_catalogue(merchant_client, shop, item):
    await upload_photo(merchant_client, item, build_photo())

    await merchant_client.delete(f"/items/{item.id}/photo")

    assert (await get_items(merchant_client, shop))[0]["photoUrl"] is None


async def test_photo_is_deleted_with_its_item(merchant_client, item):
    photo_url = (await upload_photo(merchant_client, item, build_photo())).json()["photoUrl"]

    await merchant_client.delete(f"/items/{item.id}")

    assert (await merchant_client.get(photo_url)).status_code == 404


async def test_truncated_photo_is_refused(merchant_client, item):
    response = await upload_photo(merchant_client, item, build_photo()[:2000])

    assert response.json()["fields"][0]["code"] == "invalid_image"


async def test_photo_over_the_pixel_limit_is_refused(merchant_client, item):
    response = await upload_photo(merchant_client, item, build_photo((8000, 8000), "1", "PNG"))

    assert response.json()["fields"][0]["code"] == "image_too_large"


async def test_photo_over_the_size_limit_is_refused(merchant_client, item):
    response = await upload_photo(merchant_client, item, bytes(MAX_IMAGE_UPLOAD_BYTES + 1))

    assert response.status_code == 413
