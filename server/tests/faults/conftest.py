"""The scenario runs once, and every test reads its results."""

import tests.faults.environment  # noqa: F401

# isort: split
import shutil

import pytest

from tests.faults.deployment import start_deployment
from tests.faults.scenario import run_scenario
from tests.faults.workload import Workload


@pytest.fixture(scope="session")
def deployment(tmp_path_factory):
    directory = tmp_path_factory.mktemp("deployment")
    print(f"\nThe servers' logs are in {directory}")
    with start_deployment(directory) as running_deployment:
        yield running_deployment
    shutil.rmtree(directory / "mysql")


@pytest.fixture(scope="session")
def workload(deployment):
    return Workload(deployment)


@pytest.fixture(scope="session", autouse=True)
def probes_by_fault(deployment, workload):
    return run_scenario(deployment, workload)


@pytest.fixture
def client(deployment):
    return deployment.api_clients["api_1"]
