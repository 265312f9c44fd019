"""Defaults for the variables that production requires. Import it before any setting group."""

import os
from pathlib import Path

DEFAULT_VARIABLES = {
    "SECRET_KEY": "development-only-secret-key-that-protects-no-real-data",
    # An emulator or a phone reaches the server through an address that is not known in advance.
    "ALLOWED_HOSTS": "*",
    "DATABASE_URL": "postgresql:///doormark",
    "EMAIL_URL": "smtp://127.0.0.1:1025",
    "SNAPSHOT_DIRECTORY": str(Path(__file__).resolve().parent.parent / ".snapshots"),
}

for name, value in DEFAULT_VARIABLES.items():
    os.environ.setdefault(name, value)
