"""Creates and drops the database of DATABASE_URL, through the server's maintenance database."""

from collections.abc import Iterator
from contextlib import contextmanager

import psycopg
from django.core.management import CommandError
from django.db import connection
from psycopg import sql

DISPOSABLE_NAME_WORDS = {"test", "e2e", "benchmark"}


def create_database_if_absent() -> None:
    name = connection.settings_dict["NAME"]
    with _connect_to_maintenance_database() as maintenance:
        if not maintenance.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).rowcount:
            maintenance.execute(
                sql.SQL("CREATE DATABASE {} TEMPLATE template0 ENCODING 'UTF8'").format(
                    sql.Identifier(name)
                )
            )


def drop_disposable_database() -> None:
    name = connection.settings_dict["NAME"]
    if DISPOSABLE_NAME_WORDS.isdisjoint(name.split("_")):
        raise CommandError(
            f"Refusing to drop database {name!r}: "
            f"its name must contain one of {sorted(DISPOSABLE_NAME_WORDS)}."
        )
    with _connect_to_maintenance_database() as maintenance:
        maintenance.execute(
            sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(sql.Identifier(name))
        )


@contextmanager
def _connect_to_maintenance_database() -> Iterator[psycopg.Connection]:
    parameters = {**connection.get_connection_params(), "dbname": "postgres"}
    try:
        with psycopg.connect(**parameters, autocommit=True) as maintenance:
            yield maintenance
    except psycopg.Error as error:
        reason = str(error).splitlines()[0]
        raise CommandError(
            f"Cannot use PostgreSQL ({reason}). Start it, or set "
            "DATABASE_URL=postgresql://user:password@localhost/doormark"
        ) from None
