from unittest.mock import Mock

import redis

from jobfinch.redis_client import redis_client


def test_health_reports_both_dependencies(client):
    assert client.get("/health").json() == {"database": "ok", "redis": "ok"}


def test_health_stays_200_without_redis(client, monkeypatch):
    monkeypatch.setattr(redis_client, "ping", Mock(side_effect=redis.ConnectionError))

    response = client.get("/health")

    assert (response.status_code, response.json()["redis"]) == (200, "unavailable")
