"""Injects each fault in turn while the workload runs, then waits for the workers to catch up."""

from concurrent.futures import ThreadPoolExecutor

from sqlalchemy import select

from jobfinch.alerts.new_jobs import list_unalerted_job_ids
from jobfinch.database import begin_transaction
from jobfinch.notifications.models import PendingNotificationEmail
from jobfinch.support.service import UNMAILED_MESSAGE_IDS
from tests.faults.workload import SEEKER_COUNT
from tests.waiting import wait_until

# A probe that exceeds its timeout fails the scenario. In a freeze, the server's own timeouts must expire first.
CRASH_PROBE_TIMEOUT_SECONDS = 15
FREEZE_PROBE_TIMEOUT_SECONDS = 30
RECOVERY_TIMEOUT_SECONDS = 180
BROWSING_PROBES = ["job_list", "job_detail", "companies", "trainings"]
SEARCH_WORD = "quillfeather"
# From a documentation range. It is only ever the value of a header.
CLIENT_ADDRESS = "203.0.113.7"


def list_faults(processes):
    """The API processes and workers come first, so that they must then outlast every other outage."""
    return {
        "api_1_crash": processes["api_1"].simulate_crash,
        "api_2_crash": processes["api_2"].simulate_crash,
        "worker_1_crash": processes["worker_1"].simulate_crash,
        "worker_2_crash": processes["worker_2"].simulate_crash,
        "beat_crash": processes["beat"].simulate_crash,
        "mysql_freeze": processes["mysql"].simulate_freeze,
        "mysql_crash": processes["mysql"].simulate_crash,
        "redis_freeze": processes["redis"].simulate_freeze,
        "redis_crash": processes["redis"].simulate_crash,
        "smtp_crash": processes["smtp"].simulate_crash,
    }


def is_freeze(fault_name):
    return fault_name.endswith("_freeze")


def send_probes(client, fault_name, job):
    """Send one request of each kind at once, and return the responses by name."""
    email = f"{fault_name}@example.com"
    timeout_seconds = FREEZE_PROBE_TIMEOUT_SECONDS if is_freeze(fault_name) else CRASH_PROBE_TIMEOUT_SECONDS
    probes = {
        "job_list": ("GET", f"/jobs?q={SEARCH_WORD}", None),
        "job_detail": ("GET", f"/jobs/{job['id']}", None),
        "companies": ("GET", "/companies", None),
        "trainings": ("GET", "/trainings", None),
        "health": ("GET", "/health", None),
        "sign_in": ("POST", "/auth/register", {"email": email}),
        "support": ("POST", "/support", {"email": email, "topic": "other", "body": "Sent during an outage."}),
    }

    def send_probe(name):
        method, path, body = probes[name]
        headers = {"X-Forwarded-For": CLIENT_ADDRESS}
        return name, client.request(method, path, json=body, headers=headers, timeout=timeout_seconds)

    with ThreadPoolExecutor(len(probes)) as pool:
        return dict(pool.map(send_probe, probes))


def has_pending_work():
    with begin_transaction() as session:
        pending_email_ids = session.scalars(select(PendingNotificationEmail.notification_id)).all()
        return bool(pending_email_ids or list_unalerted_job_ids(session) or session.scalar(UNMAILED_MESSAGE_IDS))


def run_scenario(deployment, workload):
    """Return the responses to the probes that were sent during each fault."""
    probes_by_fault = {}
    with workload.run_clients():
        workload.wait_for_cycles(SEEKER_COUNT)
        for fault_name, inject_fault in list_faults(deployment.processes).items():
            # Just after one response, the next request of its cycle is in progress.
            workload.wait_for_requests(1)
            workload.fault_name = fault_name
            with inject_fault():
                probes = send_probes(deployment.list_ready_clients()[0], fault_name, workload.cycles[0].job)
                workload.wait_for_requests(SEEKER_COUNT if is_freeze(fault_name) else 5 * SEEKER_COUNT)
            workload.wait_for_cycles(SEEKER_COUNT + 1)
            probes_by_fault[fault_name] = probes
            max_seconds = max(response.elapsed.total_seconds() for response in probes.values())
            print(f"{fault_name}: the slowest probe took {max_seconds:.2f} s")
    print(f"{len(workload.outcomes)} requests completed {len(workload.cycles)} cycles")
    wait_until(lambda: not has_pending_work(), RECOVERY_TIMEOUT_SECONDS, poll_interval_seconds=0.5)
    return probes_by_fault
