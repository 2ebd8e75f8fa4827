"""Points the settings at the tests' own database and Redis index. Import it before `jobfinch`."""

import os
import secrets
from urllib.parse import urlsplit

from sqlalchemy import make_url

development_database_url = make_url(os.environ.get("DATABASE_URL", "mysql+pymysql://root@127.0.0.1:3306/jobfinch"))
development_redis_url = urlsplit(os.environ.get("REDIS_URL", "redis://127.0.0.1:6379/0"))

# Each pytest-xdist worker has its own database. Workers share the Redis index: no test consumes the task queue, and
# a published message reaches only the sockets of its random user or token id.
database_suffix = f"test_{worker_id}" if (worker_id := os.environ.get("PYTEST_XDIST_WORKER")) else "test"
DATABASE_URL = development_database_url.set(database=f"{development_database_url.database}_{database_suffix}")
REDIS_INDEX = int(development_redis_url.path.strip("/") or 0) + 1

os.environ.update(
    DATABASE_URL=DATABASE_URL.render_as_string(hide_password=False),
    REDIS_URL=development_redis_url._replace(path=f"/{REDIS_INDEX}").geturl(),
    SECRET_KEY=secrets.token_hex(32),
    PUBLIC_URL="http://testserver",
    BOARD_TIME_ZONE="America/Toronto",
    SMTP_HOST="127.0.0.1",
    SMTP_SECURITY="none",
    MAIL_FROM="Jobfinch <no-reply@example.com>",
    SUPPORT_EMAIL="support@example.com",
)
