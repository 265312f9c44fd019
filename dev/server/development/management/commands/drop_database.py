from typing import Any

from django.core.management import BaseCommand

from development.databases import drop_disposable_database


class Command(BaseCommand):
    help = "Drops the database of a test or benchmark run."
    requires_system_checks = []

    def handle(self, *args: Any, **options: Any) -> None:
        drop_disposable_database()
