from jobfinch.accounts.models import User
from jobfinch.applications.applicants import mark_applications_updated
from jobfinch.applications.models import Application
from jobfinch.database import begin_transaction
from tests.cv.factories import read_cv, save_cv


def post_application(client, seeker, job, letter=None):
    body = {"jobId": job["id"], "coverLetterId": letter and letter["id"]}
    return client.post("/applications", json=body, headers=seeker.headers)


def send_application(client, seeker, job, letter=None):
    """Apply to `job`, first giving `seeker` a CV if theirs is incomplete, and return the response body."""
    cv = read_cv(client, seeker)
    if cv["completeness"] < cv["requiredCompleteness"]:
        save_cv(client, seeker)
    return post_application(client, seeker, job, letter).raise_for_status().json()


def insert_applications(job, count=1, **columns):
    """Store applications without snapshots, for tests that need only their existence, dates or statuses."""
    with begin_transaction() as session:
        session.add_all(Application(job_id=job["id"], company_id=job["companyId"], **columns) for _ in range(count))


def read_application(client, seeker, application):
    return client.get(f"/applications/{application['id']}", headers=seeker.headers).raise_for_status().json()


def post_withdrawal(client, seeker, application):
    return client.post(f"/applications/{application['id']}/withdraw", headers=seeker.headers)


def put_note(client, seeker, application, note):
    return client.put(f"/applications/{application['id']}/note", json={"note": note}, headers=seeker.headers)


def read_as_employer(client, employer, application):
    return client.get(f"/hr/applications/{application['id']}", headers=employer.headers).raise_for_status().json()


def list_as_employer(client, employer, **params):
    return client.get("/hr/applications", params=params, headers=employer.headers).raise_for_status().json()


def post_status(client, employer, application, status):
    path = f"/hr/applications/{application['id']}/status"
    return client.post(path, json={"status": status}, headers=employer.headers)


def post_message(client, employer, application, body="Are you free on Thursday?", idempotency_key=None, **fields):
    path = f"/hr/applications/{application['id']}/messages"
    headers = employer.headers | ({"Idempotency-Key": idempotency_key} if idempotency_key else {})
    return client.post(path, json={"body": body, **fields}, headers=headers)


def set_deletion_time(seeker, deletion_time):
    """Request a deletion, or cancel it with None, without revoking the token of `seeker`."""
    with begin_transaction() as session:
        user = session.get_one(User, seeker.id)
        user.deletion_requested_at = deletion_time
        mark_applications_updated(session, user)


def get_ids(page):
    return [item["id"] for item in page["items"]]


def get_history_statuses(application):
    return [entry["status"] for entry in application["history"]]
