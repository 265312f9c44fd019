import json

from rest_framework.test import APIClient


def post_new_pin(client, address, idempotency_key=None, **fields):
    body = {"placeKey": address.provider_ref, "lat": address.lat, "lon": address.lon, **fields}
    headers = {"Idempotency-Key": idempotency_key} if idempotency_key else {}
    # Unlike the test client's renderer, json.dumps can encode NaN and lone surrogates.
    return client.post(
        "/contributions", json.dumps(body), content_type="application/json", headers=headers
    )


def post_confirmation(client, pin, **fields):
    pin_fields = {"targetPinId": str(pin.id), "lat": pin.lat, "lon": pin.lon, "label": pin.label}
    return post_new_pin(client, pin.address, **pin_fields | fields)


def post_correction(client, pin, **fields):
    return post_confirmation(client, pin, lat=pin.lat + 0.0001, **fields)


def fetch_pin(address):
    return APIClient().get("/pins", {"placeKey": address.provider_ref}).json()["pin"]
