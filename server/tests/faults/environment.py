"""Points the settings at the servers that the fault tests start. Import it before `jobfinch`."""

import os
import socket

import tests.environment  # noqa: F401

DATABASE_NAME = "jobfinch"
# A bound socket that does not listen keeps Linux from assigning its port to another program while a server is down.
PORT_RESERVATIONS = []


def reserve_port():
    reservation = socket.socket()
    reservation.setsockopt(socket.SOL_SOCKET, socket.SO_REUSEADDR, 1)
    reservation.bind(("127.0.0.1", 0))
    PORT_RESERVATIONS.append(reservation)
    return reservation.getsockname()[1]


MYSQL_PORT = reserve_port()
REDIS_PORT = reserve_port()
SMTP_PORT = reserve_port()

os.environ.update(
    DATABASE_URL=f"mysql+pymysql://root@127.0.0.1:{MYSQL_PORT}/{DATABASE_NAME}",
    DATABASE_TIMEOUT_SECONDS="5",
    REDIS_URL=f"redis://127.0.0.1:{REDIS_PORT}/0",
    SMTP_PORT=str(SMTP_PORT),
)
