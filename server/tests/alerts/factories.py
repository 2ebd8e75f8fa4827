from tests.notifications.factories import list_notifications


def list_digests(client, seeker):
    """Return the jobs of each digest, oldest digest first."""
    return [
        client.get(f"/notifications/{notification['id']}/jobs", headers=seeker.headers).json()["items"]
        for notification in reversed(list_notifications(client, seeker))
        if notification["event"] == "digest"
    ]
