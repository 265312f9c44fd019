import pytest

from backups.tests.factories import create_snapshot

pytestmark = pytest.mark.usefixtures("admin_site")

LIST_URL = "/admin/backups/backupsnapshot/"


@pytest.mark.parametrize("path_template", ["", "{id}/change/"])
def test_page_shows_neither_payload_nor_file_name(admin_client, user, path_template):
    snapshot = create_snapshot(user, "Ask for Zebulon")

    page = admin_client.get(LIST_URL + path_template.format(id=snapshot.id)).text

    assert str(user) in page
    assert "Zebulon" not in page
    assert snapshot.file_name not in page


@pytest.mark.parametrize("path_template", ["add/", "{id}/change/", "{id}/delete/"])
def test_operator_cannot_write_snapshots(admin_client, user, path_template):
    path = path_template.format(id=create_snapshot(user).id)

    assert admin_client.post(LIST_URL + path).status_code == 403
