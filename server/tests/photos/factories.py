from tests.images.factories import build_image_bytes


def put_photo(client, seeker, content):
    return client.put("/cv/photo", files={"file": ("photo.jpg", content, "image/jpeg")}, headers=seeker.headers)


def upload_photo(client, seeker, content=None):
    """Return the path of the stored photo."""
    return put_photo(client, seeker, content or build_image_bytes()).raise_for_status().json()["photoUrl"]
