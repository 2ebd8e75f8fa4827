from jobfinch.applications.models import ApplicationStatus
from jobfinch.clock import get_now
from tests.applications.factories import get_ids, insert_applications, post_message, send_application
from tests.auth.factories import create_seeker
from tests.jobs.factories import post_job


def list_applications(client, seeker, **params):
    return client.get("/applications", params=params, headers=seeker.headers).raise_for_status().json()


def test_latest_activity_comes_first(client, seeker, employer, application):
    newer_application = send_application(client, seeker, post_job(client, employer))

    post_message(client, employer, application)

    assert get_ids(list_applications(client, seeker)) == [application["id"], newer_application["id"]]


def test_row_counts_its_messages(client, seeker, employer, application):
    post_message(client, employer, application)
    post_message(client, employer, application)

    assert list_applications(client, seeker)["items"][0]["messageCount"] == 2


def test_paging_survives_equal_timestamps_and_a_new_row(client, seeker, employer):
    now = get_now()
    for _ in range(4):
        insert_applications(post_job(client, employer), user_id=seeker.id, last_activity_at=now)
    expected_ids = get_ids(list_applications(client, seeker))

    first_page = list_applications(client, seeker, pageSize=2)
    send_application(client, seeker, post_job(client, employer))
    second_page = list_applications(client, seeker, pageSize=2, page=first_page["nextPage"])

    assert get_ids(first_page) + get_ids(second_page) == expected_ids
    assert second_page["nextPage"] is None


def test_closed_job_stays_listed_and_is_marked(client, seeker, employer, application):
    post_job(client, employer, "analyst-1", status="closed")

    assert list_applications(client, seeker)["items"][0]["job"]["isOpen"] is False


def test_counts_group_the_statuses(client, seeker, employer):
    for status in ApplicationStatus:
        insert_applications(post_job(client, employer), user_id=seeker.id, status=status)
    insert_applications(post_job(client, employer), user_id=create_seeker().id)

    counts = client.get("/applications/counts", headers=seeker.headers).json()

    assert counts == {"sent": 7, "inProgress": 4, "shortlisted": 1}


def test_list_omits_applications_of_other_users(client, application):
    assert list_applications(client, create_seeker())["items"] == []


def test_application_of_another_user_is_not_found(client, application):
    assert client.get(f"/applications/{application['id']}", headers=create_seeker().headers).status_code == 404
