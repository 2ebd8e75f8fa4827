import time

TIMEOUT_SECONDS = 60
POLL_INTERVAL_SECONDS = 0.02


def wait_until(is_done, timeout_seconds=TIMEOUT_SECONDS, poll_interval_seconds=POLL_INTERVAL_SECONDS):
    deadline = time.monotonic() + timeout_seconds
    while not is_done():
        assert time.monotonic() < deadline, f"The condition was still false after {timeout_seconds} seconds"
        time.sleep(poll_interval_seconds)
