from backups.snapshots import store_snapshot


def build_payload(note_text="Ring the bell twice", **fields):
    return {
        "schemaVersion": 1,
        "places": [{"id": "place-1", "customName": "Riverside Clinic"}],
        "entrances": [{"placeId": "place-1", "lat": 39.9612, "lon": -82.9988}],
        "notes": [{"placeId": "place-1", "text": note_text}],
        **fields,
    }


def build_upload_body(payload=None, installation_id="phone-1"):
    return {"installationId": installation_id, "payload": payload or build_payload()}


def create_snapshot(user, note_text="Ring the bell twice"):
    return store_snapshot(user, "phone-1", build_payload(note_text))
