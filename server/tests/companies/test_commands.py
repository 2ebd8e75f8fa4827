import pytest

from jobfinch.catalog.models import Industry
from tests.catalog.factories import get_catalog_id
from tests.companies.factories import create_employer, run_command, suspend_employer


def get_profile(client, command_result):
    return client.get("/hr/company", headers={"X-API-Key": command_result.stdout.splitlines()[-1]})


def test_create_company_prints_a_working_key_last(client):
    result = run_command("create-company", "Café Nord", "--industry", get_catalog_id(Industry, "Hospitality"))

    assert get_profile(client, result).json()["name"] == "Café Nord"


def test_list_companies_prints_one_row_for_each_company(employer):
    suspended = create_employer("Oakfield Bank", "Finance")
    suspend_employer(suspended)

    assert run_command("list-companies").stdout.splitlines() == [
        f"{employer.id}\tNorthwave\tTechnology\tactive",
        f"{suspended.id}\tOakfield Bank\tFinance\tsuspended",
    ]


def test_rotate_api_key_replaces_the_key(client, employer):
    result = run_command("rotate-api-key", employer.id)

    assert get_profile(client, result).json()["id"] == employer.id
    assert client.get("/hr/company", headers=employer.headers).status_code == 401


def test_suspension_revokes_the_key(client, employer):
    suspend_employer(employer)

    assert client.get("/hr/company", headers=employer.headers).status_code == 401


def test_a_suspended_company_gets_no_new_key(employer):
    suspend_employer(employer)

    result = run_command("rotate-api-key", employer.id)

    assert result.exit_code == 1
    assert "is suspended" in result.stderr


def test_unsuspend_company_prints_a_working_key_last(client, employer):
    suspend_employer(employer)

    assert get_profile(client, run_command("unsuspend-company", employer.id)).json()["id"] == employer.id


def test_unsuspend_company_refuses_an_active_company(employer):
    result = run_command("unsuspend-company", employer.id)

    assert (result.exit_code, result.output) == (1, f"Error: Company {employer.id} is not suspended\n")


@pytest.mark.parametrize(
    ("arguments", "expected_message"),
    [
        (["create-company", "Northwave", "--industry", "mining"], "Industry 'mining' does not exist"),
        (["create-company", " ", "--industry", "mining"], "name: String should have at least 1 character"),
        (["create-company", "x" * 151, "--industry", "mining"], "name: String should have at most 150 characters"),
        (["rotate-api-key", "999999"], "Company 999999 does not exist"),
        (["suspend-company", "999999"], "Company 999999 does not exist"),
        (["unsuspend-company", "999999"], "Company 999999 does not exist"),
    ],
)
def test_bad_input_gets_one_line_and_a_failure_status(arguments, expected_message):
    result = run_command(*arguments)

    assert (result.exit_code, result.output) == (1, f"Error: {expected_message}\n")
