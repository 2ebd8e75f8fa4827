from tests.auth.factories import create_seeker
from tests.notifications.factories import list_notifications, notify_seeker


def mark_read(client, seeker, **selection):
    return client.post("/notifications/read", json=selection, headers=seeker.headers).json()


def list_unread_ids(client, seeker):
    return [notification["id"] for notification in list_notifications(client, seeker, unread=True)]


def test_new_notification_between_pages_repeats_and_skips_nothing(client, seeker):
    ids = [notify_seeker(seeker) for _ in range(3)]
    first_page = client.get("/notifications", params={"pageSize": 2}, headers=seeker.headers).json()
    notify_seeker(seeker)

    second_page = list_notifications(client, seeker, page=first_page["nextPage"])

    assert [notification["id"] for notification in first_page["items"] + second_page] == ids[::-1]


def test_unread_count_covers_only_the_own_unread_notifications(client, seeker):
    mark_read(client, seeker, ids=[notify_seeker(seeker)])
    notify_seeker(seeker)
    notify_seeker(create_seeker())

    assert client.get("/notifications/unread-count", headers=seeker.headers).json() == {"count": 1}


def test_empty_selection_marks_all_as_read(client, seeker):
    notify_seeker(seeker)

    assert mark_read(client, seeker) == {"count": 0}


def test_up_to_id_leaves_a_newer_notification_unread(client, seeker):
    older_id, newer_id = notify_seeker(seeker), notify_seeker(seeker)

    mark_read(client, seeker, upToId=older_id)

    assert list_unread_ids(client, seeker) == [newer_id]


def test_application_id_marks_only_the_notifications_of_that_application(client, seeker):
    notify_seeker(seeker, ref_id=7)
    other_ids = [notify_seeker(seeker, ref_id=8), notify_seeker(seeker, "new_job", ref_id=7)]

    mark_read(client, seeker, applicationId=7)

    assert list_unread_ids(client, seeker) == other_ids[::-1]


def test_notification_of_another_user_is_not_marked(client, seeker):
    notification_id = notify_seeker(seeker)

    mark_read(client, create_seeker(), ids=[notification_id])

    assert list_unread_ids(client, seeker) == [notification_id]


def test_long_body_is_truncated(client, seeker):
    notify_seeker(seeker, body="🚀" * 500)

    assert list_notifications(client, seeker)[0]["body"] == "🚀" * 399 + "…"
