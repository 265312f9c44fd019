import pytest

from addresses.parsing.query import parse_query
from addresses.states import STATE_NAMES


@pytest.mark.parametrize(
    ("query", "expected_city", "expected_ignored_text"),
    [
        ("100 Main St TX", "", "TX"),
        ("100 Main St Fargo N. Dakota", "FARGO", "N Dakota"),
        ("100 main st texas", "", "texas"),
        ("100 Main St, MD, USA", "", "MD"),
        ("100 Main St 77002", "", "77002"),
        ("100 Main St, Dallas, Tex. 75202-1234", "DALLAS", "Tex 75202"),
        ("100 Main St Omaha NE", "OMAHA", "NE"),
        ("100 Main St Waterford CT 06385", "WATERFORD", "CT 06385"),
        ("100 Main St Orlando FL 328990001", "ORLANDO", "FL 32899"),
        ("100 Main St Charleston West Virginia", "CHARLESTON", "West Virginia"),
        ("100 Main St Columbus OH TX", "COLUMBUS", "TX"),
        ("100 Main St Columbus Delaware", "COLUMBUS", "Delaware"),
    ],
)
def test_other_state_or_its_zip_is_reported(query, expected_city, expected_ignored_text):
    parsed_query = parse_query(query, "OH")[0]

    assert (parsed_query.street, parsed_query.city) == ("MAIN ST", expected_city)
    assert (parsed_query.ignored_text, parsed_query.postcode_prefix) == (expected_ignored_text, "")


def test_every_state_is_removed_after_a_city():
    spellings = [*STATE_NAMES, *STATE_NAMES.values()]

    cities = {parse_query(f"100 Main St Toledo {state}", "OH")[0].city for state in spellings}

    assert cities == {"TOLEDO"}


@pytest.mark.parametrize(
    ("query", "state_code", "expected_street", "expected_city"),
    [
        ("12 Oak Ct", "OH", "OAK CT", ""),
        ("12 Oak Court", "OH", "OAK COURT", ""),
        ("400 Pine Street Northeast", "WA", "PINE STREET NORTHEAST", ""),
        ("12 Oak Ct CT", "CT", "OAK CT", ""),
        ("12 Old Dublin Ct", "OH", "OLD DUBLIN CT", ""),
        ("400 Pine St NE", "WA", "PINE ST NE", ""),
        ("400 Pine St NE, WA", "WA", "PINE ST NE", ""),
        ("100 Indiana Ave", "OH", "INDIANA AVE", ""),
        ("122 N Virginia", "NV", "N VIRGINIA", ""),
        ("100 Washington", "OH", "WASHINGTON", ""),
        ("212 W Washington #1506", "IL", "W WASHINGTON", ""),
        ("100 West Virginia", "MI", "WEST VIRGINIA", ""),
        ("1 S Sandusky St Delaware", "OH", "S SANDUSKY ST", "DELAWARE"),
        ("5330 Seaman Rd, Oregon, Ohio", "OH", "SEAMAN RD", "OREGON"),
        ("414 E 12th St Kansas City", "MO", "E 12TH ST", "KANSAS CITY"),
        ("414 E 12th St Kansas City Miss", "MO", "E 12TH ST", "KANSAS CITY"),
        ("414 E 12th St Kansas", "MO", "E 12TH ST", "KANSAS"),
        ("1600 Pennsylvania Ave NW washington dc", "DC", "PENNSYLVANIA AVE NW", "WASHINGTON"),
        ("100 Main St Port Washington", "WI", "MAIN ST", "PORT WASHINGTON"),
        ("476 5th Ave New York New York", "NY", "5TH AVE", "NEW YORK"),
        ("100 Elm Pl La Habra CA", "CA", "ELM PL", "LA HABRA"),
        ("100 Main St Co", "OH", "MAIN ST", "CO"),
        ("350 S 400 E Salt La", "UT", "S 400 E", "SALT LA"),
        ("7400 Elm Ter, Overland Pa", "KS", "ELM TER", "OVERLAND PA"),
        ("710 Camino Lejo, Santa Fe, New Me", "NM", "CAMINO LEJO", "SANTA FE"),
    ],
)
def test_state_like_word_survives(query, state_code, expected_street, expected_city):
    parsed_query = parse_query(query, state_code)[0]

    assert (parsed_query.street, parsed_query.city) == (expected_street, expected_city)
    assert parsed_query.ignored_text == ""


def test_florida_with_a_partial_zip_is_not_a_floor():
    parsed_query = parse_query("400 Ocean Dr Miami Beach FL 33", "FL")[0]

    assert (parsed_query.unit_number, parsed_query.postcode_prefix) == ("", "33")


@pytest.mark.parametrize(
    ("state_name", "state_code"), [("New Hampshire", "IL"), ("New York", "PA")]
)
def test_state_whose_last_word_is_a_city_is_removed_whole(state_name, state_code):
    assert parse_query(f"100 Main St {state_name}", state_code)[0].ignored_text == state_name
