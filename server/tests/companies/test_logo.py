from concurrent.futures import ThreadPoolExecutor

from tests.images.factories import build_image_bytes


def put_logo(client, employer, content=None):
    files = {"file": ("logo.png", content or build_image_bytes(image_format="PNG"))}
    return client.put("/hr/company/logo", files=files, headers=employer.headers)


def test_a_logo_is_public(client, employer):
    put_logo(client, employer)

    logo_url = client.get(f"/companies/{employer.id}").json()["logoUrl"]

    assert client.get(logo_url).headers["content-type"] == "image/png"


def test_a_replaced_logo_is_deleted(client, employer):
    previous_url = put_logo(client, employer).json()["logoUrl"]

    put_logo(client, employer).raise_for_status()

    assert client.get(previous_url).status_code == 404


def test_a_refused_file_keeps_the_logo(client, employer):
    logo_url = put_logo(client, employer).json()["logoUrl"]

    assert put_logo(client, employer, b"<svg/>").status_code == 422
    assert client.get("/hr/company", headers=employer.headers).json()["logoUrl"] == logo_url


def test_concurrent_uploads_leave_one_logo(client, employer):
    with ThreadPoolExecutor(4) as executor:
        urls = list(executor.map(lambda _: put_logo(client, employer).json()["logoUrl"], range(4)))

    assert sorted(client.get(url).status_code for url in urls) == [200, 404, 404, 404]
