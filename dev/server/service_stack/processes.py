import os
import random
import shutil
import signal
import socket
import subprocess
import time
from collections.abc import Callable, Mapping, Sequence
from dataclasses import dataclass, field
from pathlib import Path
from typing import TypeVar

HOST = "127.0.0.1"
REPOSITORY_DIRECTORY = Path(__file__).resolve().parents[3]
TIMEOUT_SECONDS = 90

Result = TypeVar("Result")

# Below the ephemeral range, so that no outgoing connection takes the port of a stopped service.
_candidate_ports = iter(random.SystemRandom().sample(range(20_000, 32_000), 1000))


def find_executable(name: str) -> str:
    # Debian keeps nginx and PostgreSQL's server programs outside an ordinary user's PATH.
    postgres_directories = sorted(Path("/usr/lib/postgresql").glob("*/bin"), reverse=True)
    directories = [os.environ["PATH"], "/usr/sbin", *map(str, postgres_directories)]
    if path := shutil.which(name, path=os.pathsep.join(directories)):
        return path
    raise FileNotFoundError(f"{name} is not installed, or its directory is not in PATH")


def find_free_port() -> int:
    for port in _candidate_ports:
        try:
            socket.create_server((HOST, port)).close()
        except OSError:
            continue
        return port
    raise RuntimeError(f"No free port on {HOST}")


def is_port_open(port: int) -> bool:
    with socket.socket() as client_socket:
        return client_socket.connect_ex((HOST, port)) == 0


def wait_until(get_result: Callable[[], Result | None]) -> Result:
    """Returns the first truthy value of `get_result`."""
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not (result := get_result()):
        if time.monotonic() > deadline:
            raise TimeoutError(f"{get_result} returned no result within {TIMEOUT_SECONDS} s")
        time.sleep(0.05)
    return result


@dataclass
class ServiceProcess:
    """A restartable child process whose output is appended to `log_path`."""

    command: Sequence[str | Path]
    log_path: Path
    is_ready: Callable[[], bool]
    port: int = 0
    environment: Mapping[str, str] = field(default_factory=dict)
    user: str | None = None
    stop_signal: signal.Signals = signal.SIGTERM
    _process: subprocess.Popen[bytes] = field(init=False, repr=False)

    @property
    def pid(self) -> int:
        return self._process.pid

    def start(self) -> None:
        with self.log_path.open("ab") as log_file:
            self._process = subprocess.Popen(
                self.command,
                cwd="/",
                env={"PATH": os.environ["PATH"], **self.environment},
                user=self.user,
                stdin=subprocess.DEVNULL,
                stdout=log_file,
                stderr=subprocess.STDOUT,
            )
        try:
            wait_until(self._check_started)
        except BaseException:
            self.kill()
            raise

    def stop(self) -> None:
        self._process.send_signal(self.stop_signal)
        try:
            self._process.wait(TIMEOUT_SECONDS)
        finally:
            self.kill()

    def kill(self) -> None:
        self._process.kill()
        self._process.wait()

    def _check_started(self) -> bool:
        if (exit_code := self._process.poll()) is not None:
            raise RuntimeError(
                f"{self.command[0]} exited with code {exit_code}:\n{self.log_path.read_text()}"
            )
        return self.is_ready()
