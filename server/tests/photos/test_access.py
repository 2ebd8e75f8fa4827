import io

import pytest

from jobfinch.clock import get_now
from jobfinch.database import begin_transaction
from jobfinch.images.service import store_logo
from tests.applications.factories import send_application, set_deletion_time
from tests.auth.factories import create_seeker
from tests.companies.factories import create_employer
from tests.cv.factories import read_cv, save_cv
from tests.images.factories import build_image_bytes
from tests.jobs.factories import post_job
from tests.photos.factories import upload_photo


@pytest.fixture
def sent_photo_path(client, seeker, employer):
    """The path of the photo with which `seeker` applied to `employer`."""
    save_cv(client, seeker)
    path = upload_photo(client, seeker)
    send_application(client, seeker, post_job(client, employer))
    return path


def test_a_logo_is_public_and_cacheable(client):
    with begin_transaction() as session:
        logo_id = store_logo(session, io.BytesIO(build_image_bytes()))

    response = client.get(f"/images/{logo_id}")

    assert response.headers["content-type"] == "image/png"
    assert response.headers["cache-control"].startswith("public")


def test_a_photo_is_not_stored_by_http_caches(client, seeker):
    response = client.get(upload_photo(client, seeker), headers=seeker.headers)

    assert response.headers["cache-control"] == "private, no-store"


def test_a_guest_cannot_read_a_photo(client, seeker):
    assert client.get(upload_photo(client, seeker)).status_code == 401


def test_another_seeker_cannot_read_a_photo(client, seeker):
    assert client.get(upload_photo(client, seeker), headers=create_seeker().headers).status_code == 404


def test_the_receiving_employer_reads_the_photo(client, employer, sent_photo_path):
    assert client.get(sent_photo_path, headers=employer.headers).status_code == 200


def test_another_employer_cannot_read_the_photo(client, sent_photo_path):
    assert client.get(sent_photo_path, headers=create_employer("Brightmart").headers).status_code == 404


def test_the_employer_cannot_read_a_photo_uploaded_after_applying(client, seeker, employer, sent_photo_path):
    assert client.get(upload_photo(client, seeker), headers=employer.headers).status_code == 404


def test_a_sent_photo_outlives_its_replacement(client, seeker, sent_photo_path):
    new_path = upload_photo(client, seeker)

    assert read_cv(client, seeker)["photoUrl"] == new_path
    assert client.get(sent_photo_path, headers=seeker.headers).status_code == 200


def test_a_deletion_request_hides_the_photo_from_the_employer(client, seeker, employer, sent_photo_path):
    set_deletion_time(seeker, get_now())

    assert client.get(sent_photo_path, headers=employer.headers).status_code == 404
