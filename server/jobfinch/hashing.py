import hmac

from jobfinch.settings import get_settings


def compute_keyed_hash(*parts: str) -> str:
    """Return the HMAC-SHA-256 of `parts` under `SECRET_KEY`, which a database dump alone cannot reverse."""
    key = get_settings().secret_key.get_secret_value().encode()
    return hmac.new(key, "\0".join(parts).encode(), "sha256").hexdigest()
