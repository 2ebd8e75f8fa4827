import pytest

PROFILE = {
    "about": "We run fibre networks.\n\n光ファイバー & <more> 🚀",
    "benefits": ["28 days of holiday"],
    "testimonials": [{"quote": "I shipped my first report in week two.", "authorRole": "Insight analyst"}],
}


def test_the_profile_is_stored(client, employer):
    client.put("/hr/company", json=PROFILE, headers=employer.headers)

    assert client.get("/hr/company", headers=employer.headers).json().items() >= PROFILE.items()


def test_an_omitted_field_keeps_its_value(client, employer):
    client.put("/hr/company", json=PROFILE, headers=employer.headers)

    response = client.put("/hr/company", json={"benefits": []}, headers=employer.headers)

    assert response.json().items() >= {**PROFILE, "benefits": []}.items()


def test_an_invalid_testimonial_is_named(client, employer):
    body = {"testimonials": [{"quote": "", "authorRole": "Nurse"}]}

    response = client.put("/hr/company", json=body, headers=employer.headers)

    assert list(response.json()["fieldErrors"]) == ["testimonials.0.quote"]


@pytest.mark.parametrize("headers", [{}, {"X-API-Key": "jf_unknown"}])
def test_the_profile_needs_a_valid_key(client, headers):
    assert client.get("/hr/company", headers=headers).status_code == 401
