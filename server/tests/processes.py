"""Runs servers as child processes that a test can kill, freeze and restart."""

import os
import signal
import socket
import subprocess
import sys
from contextlib import contextmanager

import httpx2

from tests.waiting import TIMEOUT_SECONDS, wait_until

STARTUP_TIMEOUT_SECONDS = 180


class ServerProcess:
    """A process with its descendants. It has started once its output contains `ready_text`."""

    def __init__(self, command, ready_text, log_path, pass_fds=(), environment=None):
        self.command = command
        self.ready_text = ready_text
        self.log_path = log_path
        self.pass_fds = pass_fds
        self.environment = environment
        self.is_ready = False

    def __enter__(self):
        self.start_process()
        return self

    def __exit__(self, *_exception_info):
        self.kill_process()

    def start_process(self):
        with self.log_path.open("ab") as log:
            self.log_offset = log.tell()
            self.process = subprocess.Popen(
                self.command,
                env=self.environment,
                stdin=subprocess.DEVNULL,
                stdout=log,
                stderr=log,
                pass_fds=self.pass_fds,
                process_group=0,
            )

    def has_logged_ready_text(self):
        output = self.log_path.read_bytes()[self.log_offset :].decode(errors="replace")
        assert self.process.poll() is None, f"{self.command} exited with status {self.process.returncode}:\n{output}"
        return self.ready_text in output

    def wait_until_ready(self):
        wait_until(self.has_logged_ready_text, STARTUP_TIMEOUT_SECONDS, poll_interval_seconds=0.2)
        self.is_ready = True

    def kill_process(self):
        self.is_ready = False
        if self.process.poll() is None:
            os.killpg(self.process.pid, signal.SIGKILL)
            self.process.wait()

    @contextmanager
    def simulate_crash(self):
        self.kill_process()
        yield
        self.start_process()
        self.wait_until_ready()

    @contextmanager
    def simulate_freeze(self):
        """Connections stay open and get no reply, as in a network partition."""
        os.killpg(self.process.pid, signal.SIGSTOP)
        yield
        os.killpg(self.process.pid, signal.SIGCONT)


@contextmanager
def start_api_process(log_path, **settings):
    """Yield a uvicorn process and a client for it. `settings` override its environment variables."""
    # The listening socket queues connections until the process has started.
    with socket.create_server(("127.0.0.1", 0)) as listener:
        listener.setsockopt(socket.IPPROTO_TCP, socket.TCP_NODELAY, 1)
        command = [sys.executable, "-m", "uvicorn", "jobfinch.main:app", f"--fd={listener.fileno()}"]
        base_url = f"http://127.0.0.1:{listener.getsockname()[1]}"
        with (
            ServerProcess(command, "Uvicorn running", log_path, [listener.fileno()], os.environ | settings) as process,
            httpx2.Client(base_url=base_url, timeout=TIMEOUT_SECONDS, trust_env=False) as client,
        ):
            yield process, client
