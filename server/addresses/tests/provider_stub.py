import httpx


def build_provider_response(matches):
    items = [
        {
            "matchedAddress": (
                f"{match.house_number} {match.street}, {match.city}, "
                f"{match.state_code}, {match.postcode}"
            ),
            "coordinates": {"x": match.lon, "y": match.lat},
            "tigerLine": {"tigerLineId": match.segment_id, "side": match.segment_side},
            "addressComponents": {
                "city": match.city,
                "state": match.state_code,
                "zip": match.postcode,
                "fromAddress": "9998",
                "toAddress": "2",
            },
        }
        for match in matches
    ]
    return httpx.Response(200, json={"result": {"addressMatches": items}})


class ProviderStub:
    """Answers in the Census Geocoder's wire format, and records the requests."""

    def __init__(self):
        self.requests = []
        self.matches = []
        self.matches_by_address = {}

    @property
    def requested_addresses(self):
        return [request.url.params["address"] for request in self.requests]

    def handle_request(self, request):
        self.requests.append(request)
        return self.build_response(request.url.params["address"])

    def build_response(self, address):
        return build_provider_response(self.matches_by_address.get(address, self.matches))
