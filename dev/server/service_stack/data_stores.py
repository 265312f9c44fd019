import os
import shutil
import signal
import subprocess
from pathlib import Path

import psycopg

from service_stack.processes import (
    HOST,
    ServiceProcess,
    find_executable,
    find_free_port,
    is_port_open,
)


def build_database_url(port: int, database_name: str = "postgres") -> str:
    return f"postgresql://doormark:doormark@{HOST}:{port}/{database_name}"


def create_postgres(directory: Path) -> ServiceProcess:
    # PostgreSQL refuses to run as root.
    user = "nobody" if os.geteuid() == 0 else None
    data_directory = directory / "postgres"
    data_directory.mkdir()
    password_path = directory / "postgres-password"
    password_path.write_text("doormark")
    if user:
        directory.chmod(0o711)
        shutil.chown(data_directory, user)
        shutil.chown(password_path, user)
    subprocess.run(
        [
            find_executable("initdb"),
            *("--pgdata", data_directory, "--encoding", "UTF8", "--no-locale", "--no-sync"),
            *("--username", "doormark", "--pwfile", password_path, "--auth", "scram-sha-256"),
        ],
        cwd="/",
        user=user,
        stdout=subprocess.DEVNULL,
        check=True,
    )

    port = find_free_port()
    database_url = build_database_url(port).encode()
    return ServiceProcess(
        [find_executable("postgres"), "-D", data_directory, "-h", HOST, "-p", str(port), "-k", ""],
        log_path=directory / "postgres.log",
        is_ready=lambda: psycopg.pq.PGconn.ping(database_url) == psycopg.pq.Ping.OK,
        port=port,
        user=user,
        # Immediate shutdown: the next start goes through crash recovery.
        stop_signal=signal.SIGQUIT,
    )


def create_redis(directory: Path) -> ServiceProcess:
    """Persistence is off, so a restart loses every key."""
    port = find_free_port()
    return ServiceProcess(
        [
            find_executable("redis-server"),
            *("--bind", HOST, "--port", str(port), "--dir", directory, "--save", ""),
        ],
        log_path=directory / "redis.log",
        is_ready=lambda: is_port_open(port),
        port=port,
    )
