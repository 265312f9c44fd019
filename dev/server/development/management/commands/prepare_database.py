from typing import Any

from django.core.management import BaseCommand, call_command

from development.databases import create_database_if_absent
from development.seeding import SEED, seed_accounts, seed_addresses, seed_pins


class Command(BaseCommand):
    help = (
        "Creates the database if it is absent, migrates it, and adds test logins and sample pins."
    )
    requires_system_checks = []

    def handle(self, *args: Any, **options: Any) -> None:
        create_database_if_absent()
        call_command("migrate", verbosity=0)

        seed_accounts()
        self.stdout.write(f"Test logins: {', '.join(SEED['testLogins'])}")
        self.stdout.write("Admin login: {email} / {password}".format(**SEED["operator"]))
        self.stdout.write("Sample addresses with a community pin:")
        for address in seed_pins(seed_addresses()):
            self.stdout.write(f"  {address}")
