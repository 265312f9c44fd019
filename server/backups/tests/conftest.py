import pytest


@pytest.fixture
def list_stored_files(snapshot_directory):
    return lambda: {path.name for path in snapshot_directory.glob("*")}
