from io import BytesIO

import PIL.Image
import pytest

from tests.support.photos import build_photo


@pytest.fixture
def upload_photo(merchant_client, shop):
    return lambda kind, content: merchant_client.put(
        f"/shops/{shop.id}/photos/{kind}", files={"file": ("photo.jpg", content)}
    )


@pytest.mark.parametrize("kind", ["cover", "pickup"])
async def test_uploaded_photo_is_served_resized(upload_photo, customer_client, kind):
    updated_shop = (await upload_photo(kind, build_photo((2560, 1280)))).json()

    response = await customer_client.get(updated_shop[f"{kind}PhotoUrl"])

    assert PIL.Image.open(BytesIO(response.content)).size == (1280, 640)


async def test_new_photo_deletes_previous_one(upload_photo, merchant_client):
    previous_url = (await upload_photo("cover", build_photo((40, 30)))).json()["coverPhotoUrl"]

    await upload_photo("cover", build_photo((40, 30)))

    assert (await merchant_client.get(previous_url)).status_code == 404


async def test_removing_cover_keeps_pickup_photo(upload_photo, merchant_client, shop):
    await upload_photo("cover", build_photo((40, 30)))
    pickup_url = (await upload_photo("pickup", build_photo((40, 30)))).json()["pickupPhotoUrl"]

    updated_shop = (await merchant_client.delete(f"/shops/{shop.id}/photos/cover")).json()

    assert (updated_shop["coverPhotoUrl"], updated_shop["pickupPhotoUrl"]) == (None, pickup_url)


async def test_invalid_file_keeps_previous_photo(upload_photo, merchant_client):
    previous_url = (await upload_photo("cover", build_photo((40, 30)))).json()["coverPhotoUrl"]

    response = await upload_photo("cover", b"not an image")

    assert response.json()["fields"][0]["code"] == "invalid_image"
    assert (await merchant_client.get(previous_url)).status_code == 200
