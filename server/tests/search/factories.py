from tests.jobs.factories import post_job


def post_titles(client, employer, *titles, **fields):
    """Post one job for each title, oldest first."""
    return [post_job(client, employer, title=title, **fields) for title in titles]


def search_jobs(client, seeker=None, path="/jobs", **params):
    return client.get(path, params=params, headers=seeker and seeker.headers).raise_for_status().json()


def search_titles(client, seeker=None, **params):
    return [job["title"] for job in search_jobs(client, seeker, **params)["items"]]


def read_all_ids(client, seeker=None, **params):
    """Return the item ids of every page, following `nextPage` to the end."""
    page = search_jobs(client, seeker, **params)
    ids = [item["id"] for item in page["items"]]
    return ids + read_all_ids(client, seeker, **{**params, "page": page["nextPage"]}) if page["nextPage"] else ids
