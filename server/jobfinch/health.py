from typing import Literal

import redis
from fastapi import APIRouter
from sqlalchemy import select

from jobfinch.database import DatabaseSession
from jobfinch.redis_client import redis_client
from jobfinch.schemas import Schema

router = APIRouter(tags=["health"])


class Health(Schema):
    database: Literal["ok"]
    redis: Literal["ok", "unavailable"]


@router.get("/health")
def get_health(session: DatabaseSession) -> Health:
    """Answer 200 while MySQL does. Browsing works without Redis, so its state is only reported."""
    session.execute(select(1))
    try:
        redis_client.ping()
    except redis.RedisError:
        return Health(database="ok", redis="unavailable")
    return Health(database="ok", redis="ok")
