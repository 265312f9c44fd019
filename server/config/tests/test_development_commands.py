"""The database commands under dev/server, which `npm run dev` and the end-to-end tests run."""

import os
import subprocess
import sys
from pathlib import Path
from urllib.parse import urlsplit

import pytest
from django.core.management import call_command
from django.db import connection

from accounts.models import User
from addresses.models import Address
from community.models import CommunityPin, PinStatus
from community.pins import hide_pin
from development.management.commands import prepare_database
from development.seeding import ADDRESS_FIXTURES, SEED

MANAGE_SCRIPT_PATH = Path(__file__).resolve().parents[3] / "dev/server/manage_dev.py"

pytestmark = pytest.mark.django_db


def run_command(command_name, database_name):
    url = urlsplit(os.environ["DATABASE_URL"])
    environment = os.environ | {
        "DATABASE_URL": f"{url.scheme}://{url.netloc}/{database_name}?{url.query}",
        "DJANGO_SETTINGS_MODULE": "development.settings",
    }
    arguments = [sys.executable, MANAGE_SCRIPT_PATH, command_name]
    return subprocess.run(arguments, env=environment, capture_output=True, text=True)


def has_database(database_name):
    with connection.cursor() as cursor:
        cursor.execute("SELECT 1 FROM pg_database WHERE datname = %s", [database_name])
        return cursor.rowcount == 1


def seed_test_database():
    call_command(prepare_database.Command())


def test_disposable_database_is_created_and_dropped():
    database_name = f"{connection.settings_dict['NAME']}_commands"

    preparation = run_command("prepare_database", database_name)
    was_created = has_database(database_name)
    run_command("drop_database", database_name)

    assert preparation.returncode == 0, preparation.stderr
    assert (was_created, has_database(database_name)) == (True, False)


def test_drop_database_refuses_a_name_that_is_not_disposable():
    process = run_command("drop_database", f"doormark_latest_{os.getpid()}")

    assert process.returncode == 1
    assert "Refusing to drop database" in process.stderr


def test_prepare_database_stores_every_sample():
    seed_test_database()

    assert Address.objects.count() == len(ADDRESS_FIXTURES)
    assert Address.objects.filter(has_community_pin=True).count() == len(SEED["pins"])
    assert User.objects.filter(email__in=SEED["testLogins"]).count() == len(SEED["testLogins"])


def test_second_preparation_does_not_restore_a_hidden_pin():
    seed_test_database()
    hide_pin(CommunityPin.objects.first())

    seed_test_database()

    assert CommunityPin.objects.filter(status=PinStatus.ACTIVE).count() == len(SEED["pins"]) - 1
