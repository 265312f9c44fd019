import secrets
import subprocess
import sys
from pathlib import Path

import pytest

SERVER_DIRECTORY = Path(__file__).parents[1]


def read_example_environment():
    lines = (SERVER_DIRECTORY / ".env.example").read_text().splitlines()
    return dict(line.split("=", 1) for line in lines if line and not line.startswith("#"))


@pytest.mark.parametrize("settings_module", ["config.settings", "config.admin_settings"])
def test_deployment_checks_are_clean(settings_module):
    options = ["--deploy", "--fail-level", "DEBUG", "--settings", settings_module]

    process = subprocess.run(
        [sys.executable, "manage.py", "check", *options],
        cwd=SERVER_DIRECTORY,
        env=read_example_environment() | {"SECRET_KEY": secrets.token_urlsafe(50)},
        capture_output=True,
        text=True,
    )

    assert (process.returncode, process.stderr) == (0, "")
