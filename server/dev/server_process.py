"""Runs the production entry point in a child process on loopback, with the fake processor."""

import os
import subprocess
import sys
import time
from collections.abc import Iterator
from contextlib import closing, contextmanager
from http.client import HTTPConnection
from pathlib import Path
from typing import NamedTuple

from pydantic import SecretStr

from dev.loopback import HOST, find_free_port
from kushal.core.settings import Settings
from tests.fakes.payment_provider import FakePaymentProvider

SERVER_DIRECTORY = Path(__file__).parent.parent
START_TIMEOUT_SECONDS = 60
POLL_INTERVAL_SECONDS = 0.1


class ServerProcess(NamedTuple):
    pid: int
    port: int


def create_payment_provider() -> FakePaymentProvider:
    return FakePaymentProvider(f"http://{HOST}")


def _is_ready(port: int) -> bool:
    with closing(HTTPConnection(HOST, port, timeout=START_TIMEOUT_SECONDS)) as connection:
        try:
            connection.request("GET", "/readyz")
        except ConnectionRefusedError:
            return False
        return connection.getresponse().status == 200


@contextmanager
def run_server_process(settings: Settings, *, log_path: Path, worker_count: int = 1) -> Iterator[ServerProcess]:
    port = find_free_port()
    variables = {
        name.upper(): value.get_secret_value() if isinstance(value, SecretStr) else str(value)
        for name, value in settings
    }
    variables["PAYMENT_PROVIDER"] = f"{__name__}:{create_payment_provider.__name__}"
    command = [sys.executable, "-m", "uvicorn", "--factory", "kushal.main:create_production_app"]
    options = [f"--host={HOST}", f"--port={port}", f"--workers={worker_count}"]
    with (
        log_path.open("w") as log_file,
        subprocess.Popen(
            command + options, cwd=SERVER_DIRECTORY, env=os.environ | variables, stdout=log_file, stderr=log_file
        ) as process,
    ):
        try:
            deadline = time.monotonic() + START_TIMEOUT_SECONDS
            while not _is_ready(port):
                if process.poll() is not None or time.monotonic() > deadline:
                    raise RuntimeError(f"The server on port={port} did not become ready:\n{log_path.read_text()}")
                time.sleep(POLL_INTERVAL_SECONDS)
            yield ServerProcess(process.pid, port)
        finally:
            process.terminate()
