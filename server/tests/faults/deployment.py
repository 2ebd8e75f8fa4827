"""Starts MySQL, Redis, an SMTP server, two API processes, two workers and beat."""

import mailbox
import subprocess
import sys
from contextlib import ExitStack, contextmanager
from dataclasses import dataclass
from email import message_from_binary_file, policy
from functools import partial
from getpass import getuser
from pathlib import Path

from jobfinch.database import engine
from tests.database_setup import create_migrated_database
from tests.faults.environment import MYSQL_PORT, REDIS_PORT, SMTP_PORT
from tests.processes import STARTUP_TIMEOUT_SECONDS, ServerProcess, start_api_process

CELERY_COMMAND = [sys.executable, "-m", "celery", "--app=jobfinch.worker"]


@dataclass
class Deployment:
    directory: Path
    processes: dict
    api_clients: dict

    def list_ready_clients(self):
        """Return the clients of the API processes that a load balancer would use."""
        return [client for name, client in self.api_clients.items() if self.processes[name].is_ready]

    def read_emails(self):
        return list(mailbox.Maildir(self.directory / "mail", partial(message_from_binary_file, policy=policy.default)))


def initialize_mysql(directory):
    """Return the command that starts a new, empty MySQL with its default durability."""
    command = [
        "mysqld",
        "--no-defaults",
        "--performance-schema=OFF",
        f"--user={getuser()}",
        f"--datadir={directory / 'mysql'}",
    ]
    subprocess.run(
        [*command, "--initialize-insecure", f"--log-error={directory / 'mysql.log'}"],
        check=True,
        timeout=STARTUP_TIMEOUT_SECONDS,
    )
    return [*command, "--bind-address=127.0.0.1", f"--port={MYSQL_PORT}", "--socket=mysql.sock", "--mysqlx=OFF"]


@contextmanager
def start_deployment(directory):
    deployment = Deployment(directory, processes={}, api_clients={})
    # Without persistence, each Redis restart loses every queued task.
    redis_command = ["redis-server", "--bind", "127.0.0.1", "--port", str(REDIS_PORT), "--dir", directory, "--save", ""]
    smtp_command = [sys.executable, "-m", "aiosmtpd", "--nosetuid", "--debug", f"--listen=127.0.0.1:{SMTP_PORT}"]
    worker_command = [*CELERY_COMMAND, "worker", "--loglevel=INFO", "--concurrency=2"]
    beat_command = [*CELERY_COMMAND, "beat", "--loglevel=INFO", f"--schedule={directory / 'schedule'}"]

    with ExitStack() as stack:

        def start_server(name, command, ready_text):
            process = ServerProcess(command, ready_text, directory / f"{name}.log")
            deployment.processes[name] = stack.enter_context(process)

        start_server("redis", redis_command, "Ready to accept connections")
        start_server("smtp", [*smtp_command, "--class=aiosmtpd.handlers.Mailbox", directory / "mail"], "is listening")
        for name in ("api_1", "api_2"):
            api = start_api_process(directory / f"{name}.log")
            deployment.processes[name], deployment.api_clients[name] = stack.enter_context(api)
        for name in ("worker_1", "worker_2"):
            start_server(name, [*worker_command, f"--hostname={name}@localhost"], " ready.")
        start_server("mysql", initialize_mysql(directory), "ready for connections")
        deployment.processes["mysql"].wait_until_ready()
        create_migrated_database(engine.url)
        start_server("beat", beat_command, "beat: Starting")
        for process in deployment.processes.values():
            process.wait_until_ready()
        yield deployment
