"""Private databases and processes for tests and benchmarks."""

import os
import socket
import subprocess
import sys
import time
from collections.abc import Callable, Iterator, Mapping, Sequence
from contextlib import contextmanager
from dataclasses import dataclass
from pathlib import Path
from typing import IO
from unittest.mock import patch
from uuid import uuid4

from sqlalchemy import make_url

from dev import database
from jalon import cli
from jalon.auth.schemas import VerifyResponse
from jalon.auth.service import start_auth_session
from jalon.rulesets.service import load_first_rule_set
from jalon.settings import Settings

SERVER_DIRECTORY = Path(__file__).parent.parent
WAIT_TIMEOUT_SECONDS = 60


def wait_until(predicate: Callable[[], object]) -> None:
    deadline = time.monotonic() + WAIT_TIMEOUT_SECONDS
    while not predicate():
        if time.monotonic() > deadline:
            raise TimeoutError(f"the condition did not hold within {WAIT_TIMEOUT_SECONDS} s")
        time.sleep(0.02)


def find_free_port() -> int:
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return int(listener.getsockname()[1])


def is_port_open(port: int) -> bool:
    with socket.socket() as probe:
        return probe.connect_ex(("127.0.0.1", port)) == 0


@contextmanager
def open_temporary_database(prefix: str) -> Iterator[Settings]:
    """Points the environment at a new, migrated database and a new Redis namespace."""
    name = f"{prefix}_{uuid4().hex[:12]}"
    url = make_url(Settings().database_url).set(database=name)
    overrides = {"DATABASE_URL": url.render_as_string(hide_password=False), "REDIS_NAMESPACE": name}
    with patch.dict(os.environ, overrides):
        settings = Settings()
        database.create_database(settings)
        try:
            cli.migrate()
            cli.run_with_session(load_first_rule_set)
            yield settings
        finally:
            database.drop()


def create_sign_in(email: str) -> VerifyResponse:
    """Signs in without a mailed code, creating the user if absent."""
    return cli.run_with_session(
        lambda session: start_auth_session(session, Settings(), email, "en")
    )


@contextmanager
def run_process(
    arguments: Sequence[str],
    environment: Mapping[str, str] | None = None,
    log_file: IO[bytes] | None = None,
) -> Iterator[subprocess.Popen[bytes]]:
    with subprocess.Popen(
        arguments,
        cwd=SERVER_DIRECTORY,
        env={**os.environ, **(environment or {})},
        stdout=log_file or subprocess.DEVNULL,
        stderr=log_file,
    ) as process:
        try:
            yield process
        finally:
            process.terminate()


@dataclass(frozen=True)
class ApiProcess:
    process: subprocess.Popen[bytes]
    port: int

    @property
    def url(self) -> str:
        return f"http://127.0.0.1:{self.port}"


@contextmanager
def run_api_process(
    factory: str = "jalon.main:create_app",
    environment: Mapping[str, str] | None = None,
    log_file: IO[bytes] | None = None,
) -> Iterator[ApiProcess]:
    """Without `log_file`, only warnings and errors are printed."""
    port = find_free_port()
    arguments = [sys.executable, "-m", "uvicorn", factory, "--factory", f"--port={port}"]
    arguments += [f"--log-level={'info' if log_file else 'warning'}", "--timeout-keep-alive=60"]
    with run_process(arguments, environment, log_file) as process:
        wait_until(lambda: is_port_open(port))
        yield ApiProcess(process, port)
