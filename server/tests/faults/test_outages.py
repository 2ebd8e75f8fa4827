"""What clients and operators see while a process is down."""

import pytest

from tests.faults.scenario import BROWSING_PROBES, CLIENT_ADDRESS, SEARCH_WORD

MYSQL_FAULTS = ["mysql_crash", "mysql_freeze"]
REDIS_FAULTS = ["redis_crash", "redis_freeze"]
API_FAULTS = ["api_1_crash", "api_2_crash"]
BACKGROUND_FAULTS = ["worker_1_crash", "worker_2_crash", "beat_crash", "smtp_crash"]


def get_fault_names(workload, status_code):
    return {outcome.fault_name for outcome in workload.outcomes if outcome.status_code == status_code}


def test_no_fault_causes_a_500(workload):
    assert get_fault_names(workload, 500) == set()


def test_only_a_mysql_outage_refuses_a_write(workload):
    assert get_fault_names(workload, 503) == set(MYSQL_FAULTS)


def test_only_an_api_crash_loses_a_response(workload):
    assert get_fault_names(workload, None) <= set(API_FAULTS)


@pytest.mark.parametrize("fault_name", MYSQL_FAULTS)
def test_every_request_gets_503_without_mysql(probes_by_fault, fault_name):
    responses = probes_by_fault[fault_name].values()

    assert {(response.status_code, response.json()["code"]) for response in responses} == {(503, "service_unavailable")}


@pytest.mark.parametrize("fault_name", REDIS_FAULTS)
def test_browsing_works_without_redis(probes_by_fault, fault_name):
    assert {probes_by_fault[fault_name][name].status_code for name in BROWSING_PROBES} == {200}


@pytest.mark.parametrize("fault_name", REDIS_FAULTS)
def test_code_request_gets_503_without_redis(probes_by_fault, fault_name):
    assert probes_by_fault[fault_name]["sign_in"].status_code == 503


@pytest.mark.parametrize("fault_name", REDIS_FAULTS)
def test_health_reports_a_redis_outage(probes_by_fault, fault_name):
    assert probes_by_fault[fault_name]["health"].json() == {"database": "ok", "redis": "unavailable"}


@pytest.mark.parametrize("fault_name", API_FAULTS + BACKGROUND_FAULTS)
def test_every_request_succeeds_while_mysql_redis_and_one_api_process_run(probes_by_fault, fault_name):
    assert [name for name, response in probes_by_fault[fault_name].items() if not response.is_success] == []


@pytest.mark.parametrize("process_name", ["api_1", "api_2", "worker_1", "worker_2", "beat"])
def test_log_holds_no_personal_data(deployment, process_name):
    lines = deployment.processes[process_name].log_path.read_text().splitlines()

    assert [line for line in lines if "@example.com" in line or CLIENT_ADDRESS in line or SEARCH_WORD in line] == []
