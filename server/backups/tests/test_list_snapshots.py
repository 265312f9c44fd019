from accounts.tests.factories import UserFactory
from backups.tests.factories import build_payload, build_upload_body, create_snapshot


def test_lists_summaries_newest_first(authenticated_client):
    older, newer = (
        authenticated_client.post("/snapshots", build_upload_body(build_payload(note_text))).json()
        for note_text in ("older", "newer")
    )

    assert authenticated_client.get("/snapshots").json() == [newer, older]


def test_omits_snapshots_of_other_accounts(authenticated_client):
    create_snapshot(UserFactory())

    assert authenticated_client.get("/snapshots").json() == []


def test_requires_a_token(api_client):
    assert api_client.get("/snapshots").status_code == 401
