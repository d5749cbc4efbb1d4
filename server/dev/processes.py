"""Runs the production entry point in child processes, for tests and benchmarks."""

import os
import socket
import subprocess
import sys
from collections.abc import Iterator, Mapping, Sequence
from contextlib import AbstractContextManager, contextmanager
from pathlib import Path

from blazebook.config import Settings
from dev.settings import SERVER_DIRECTORY

TIMEOUT_SECONDS = 120


def build_environment(settings: Settings, **overrides: str) -> dict[str, str]:
    variables = {
        "DATABASE_URL": settings.database_url,
        "REDIS_URL": settings.redis_url,
        "REDIS_KEY_PREFIX": settings.redis_key_prefix,
        "SECRET_KEY": settings.secret_key.get_secret_value(),
        "MEDIA_DIRECTORY": str(settings.media_directory),
        "PUBLIC_URL": settings.public_url,
        "MAIL_SERVER": "127.0.0.1",
        "MAIL_USE_TLS": "false",
        "MAIL_DEFAULT_SENDER": settings.mail_default_sender,
    }
    return {**os.environ, **variables, **overrides}


@contextmanager
def reserve_port() -> Iterator[tuple[socket.socket, int]]:
    """Yield a bound loopback socket and its port. The port refuses connections until the socket listens."""
    with socket.socket() as reserved_socket:
        reserved_socket.bind(("127.0.0.1", 0))
        yield reserved_socket, reserved_socket.getsockname()[1]


@contextmanager
def run_module(
    arguments: Sequence[str], environment: Mapping[str, str], log_path: Path, pass_fds: Sequence[int] = ()
) -> Iterator[None]:
    with log_path.open("w") as log:
        command = [sys.executable, "-m", *arguments]
        process = subprocess.Popen(
            command, cwd=SERVER_DIRECTORY, env=environment, stdout=log, stderr=log, pass_fds=pass_fds
        )
        try:
            yield
        finally:
            process.terminate()
            process.wait(TIMEOUT_SECONDS)


@contextmanager
def run_api(environment: Mapping[str, str], log_path: Path) -> Iterator[str]:
    """Yield the URL of a gunicorn process. Its socket already listens, so requests wait for the start-up."""
    with reserve_port() as (listener, port):
        listener.listen()
        arguments = ["gunicorn", "--bind", f"fd://{listener.fileno()}", "--graceful-timeout", "1", "blazebook.wsgi:app"]
        with run_module(arguments, environment, log_path, pass_fds=[listener.fileno()]):
            yield f"http://127.0.0.1:{port}"


def run_worker(environment: Mapping[str, str], log_path: Path) -> AbstractContextManager[None]:
    arguments = ["celery", "--app", "blazebook.wsgi:celery_app", "worker", "--concurrency", "1", "--loglevel", "INFO"]
    return run_module([*arguments, "--without-mingle"], environment, log_path)
