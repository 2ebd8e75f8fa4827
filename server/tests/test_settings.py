import pytest
from pydantic import ValidationError

from jobfinch.settings import Settings


@pytest.mark.parametrize("secret_key", ["secret", "x" * 64, "changeme" * 8])
def test_placeholder_secret_key_is_refused(secret_key):
    with pytest.raises(ValidationError, match="SECRET_KEY must be"):
        Settings(secret_key=secret_key)


def test_list_setting_is_comma_separated(monkeypatch):
    monkeypatch.setenv("CORS_ORIGINS", "http://localhost:1, http://localhost:2")

    assert Settings().cors_origins == ["http://localhost:1", "http://localhost:2"]
