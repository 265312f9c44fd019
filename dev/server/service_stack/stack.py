import secrets
import subprocess
import sys
from collections.abc import Iterator, Sequence
from contextlib import ExitStack, contextmanager
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import Literal, TypeVar

from service_stack.data_stores import build_database_url, create_postgres, create_redis
from service_stack.processes import (
    HOST,
    REPOSITORY_DIRECTORY,
    ServiceProcess,
    find_free_port,
    is_port_open,
)
from service_stack.provider import ProviderServer
from service_stack.smtp import SmtpServer

START_PROCESS_PATH = REPOSITORY_DIRECTORY / "deploy/start-process"

Service = TypeVar("Service", ServiceProcess, ProviderServer, SmtpServer)


class ServiceStack:
    """Starts the services that the server depends on, and server processes on request."""

    def __init__(self, exit_stack: ExitStack) -> None:
        self._exit_stack = exit_stack
        self.directory = Path(exit_stack.enter_context(TemporaryDirectory(prefix="doormark-")))
        self.snapshot_directory = self.directory / "snapshots"
        self.postgres = self.start_service(create_postgres(self.directory))
        self.redis = self.start_service(create_redis(self.directory))
        self.smtp = self.start_service(SmtpServer())
        self.provider = self.start_service(ProviderServer())
        self.environment = {
            "SECRET_KEY": secrets.token_urlsafe(50),
            "ALLOWED_HOSTS": HOST,
            "DATABASE_URL": build_database_url(self.postgres.port),
            "REDIS_URL": f"redis://{HOST}:{self.redis.port}/0",
            "EMAIL_URL": f"smtp://{HOST}:{self.smtp.port}",
            "CENSUS_GEOCODER_URL": f"http://{HOST}:{self.provider.port}/geocoder",
            "SNAPSHOT_DIRECTORY": str(self.snapshot_directory),
            "STATE_DIRECTORY": str(self.directory),
            "NUM_PROXIES": "1",
        }
        self.run_python("manage.py", "migrate")

    def start_service(self, service: Service) -> Service:
        service.start()
        self._exit_stack.callback(service.stop)
        return service

    def start_daphne(
        self, process_name: Literal["api", "admin"], **environment: str
    ) -> ServiceProcess:
        port = find_free_port()
        return self.start_server(
            [START_PROCESS_PATH, f"{process_name}:{port}"], port, **environment
        )

    def start_server(
        self, command: Sequence[str | Path], port: int, **environment: str
    ) -> ServiceProcess:
        """Runs `command` with this stack's configuration, and waits until it listens on `port`."""
        return self.start_service(
            ServiceProcess(
                command,
                log_path=self.directory / f"server-{port}.log",
                is_ready=lambda: is_port_open(port),
                port=port,
                environment=self.environment | environment,
            )
        )

    def start_celery(self, process_name: Literal["worker", "scheduler"]) -> ServiceProcess:
        return self.start_service(
            ServiceProcess(
                [START_PROCESS_PATH, process_name],
                log_path=self.directory / f"{process_name}.log",
                # Tasks wait in the broker until the process has started.
                is_ready=lambda: True,
                environment=self.environment,
            )
        )

    def run_python(self, *arguments: str, **environment: str) -> None:
        """Runs the interpreter in server/ with this stack's configuration."""
        subprocess.run(
            [sys.executable, *arguments],
            cwd=REPOSITORY_DIRECTORY / "server",
            env=self.environment | environment,
            stdout=subprocess.DEVNULL,
            check=True,
        )


@contextmanager
def run_service_stack() -> Iterator[ServiceStack]:
    """Stops every service and deletes its files on exit."""
    with ExitStack() as exit_stack:
        yield ServiceStack(exit_stack)
