import pytest

from addresses.parsing.query import parse_query


def parse_address(query, state_code="OH"):
    parsed_query = parse_query(query, state_code)[0]
    return parsed_query.house_number, parsed_query.street, parsed_query.city


@pytest.mark.parametrize(
    "query",
    [
        "100 E Main St, Columbus, OH 43215",
        "100 e main st columbus oh",
        "  100  E. Main St.,Columbus , Ohio ",
        "100 E Main St\r\nColumbus, OH 43215\nUnited States",
        "100\N{NO-BREAK SPACE}E Main St\N{ZERO WIDTH SPACE} Columbus OH43215",
        "100 E Main St Columbus OH U.S.A.",
        "100 E Main St, Columbus (614) 555-0100",
        "100 E Main St Columbus OH leave at door",
        "100 E Main St, Downtown, Columbus, Franklin County",
        "100 E Main St PO Box 12 Columbus",
        "100 E Main St 43215 Columbus",
        "3) 100 E Main St Columbus",
        "Store 512 100 E Main St Columbus",
        "43215 100 E Main St Columbus",
        "614 555 0100 100 E Main St Columbus",
        "100 E Main St Columbus 6145550100",
        "100E Main St Columbus",
        "100 E Main St in Columbus",
        "100 E Main St c/o Jane Doe Columbus",
        "100 e main st columbus leave at front desk",
        "100 E Main St Columbus zip code 43215",
        "100 E Main St Columbus Ph: 614-555-0100 x22",
        "100 E Main StColumbus, OH 43215",
        "100 E Main St Columbus-OH-43215",
        "Address: 100 E Main St City: Columbus State: OH Zip: 43215",
    ],
)
def test_typed_and_pasted_variants_give_the_same_address(query):
    assert parse_address(query) == ("100", "E MAIN ST", "COLUMBUS")


@pytest.mark.parametrize(
    "name",
    ["Joe's Pizza", "7-Eleven", "7 Eleven,", "Motel 6", "Pier 1 Imports,", "One Midtown Plaza"],
)
def test_leading_business_name_is_removed(name):
    assert parse_address(f"{name} 100 Main St") == ("100", "MAIN ST", "")


@pytest.mark.parametrize(
    ("name", "street"),
    [
        ("5 Guys", "BROADWAY"),
        ("76 Gas Station,", "CAMINO DIABLO"),
        ("84 Lumber,", "LANCASTER PIKE"),
        ("Ace Hardware", "24 1/2 RD"),
    ],
)
def test_business_name_is_removed_before_an_unusual_street(name, street):
    assert parse_address(f"{name} 100 {street}") == ("100", street, "")


@pytest.mark.parametrize(
    "query",
    [
        "3. 90 Elm St, Toledo",
        "Pier 1 Imports, 90 Elm St, Toledo",
        "90 Elm St Toledo keypad 4821",
        "90 Elm St, Toledo \N{MIDDLE DOT} 2.3 mi",
        "90 Elm St, Toledo, 2:30pm",
        "Store 512 90 Elm St, Toledo",
        "Order #48213 - 90 Elm St, Toledo",
        "90 Elm St Toledo gate code 4821",
        "90 Elm St, Toledo, code: #4821",
        "90 Elm St, Toledo (41.6528, -83.5379)",
    ],
)
def test_unrelated_number_is_in_no_part_of_the_address(query):
    assert parse_query(query, "OH") == parse_query("90 Elm St, Toledo", "OH")


@pytest.mark.parametrize(
    ("typed_number", "expected_number"),
    [
        ("112-10", "112-10"),
        ("10a", "10A"),
        ("720 1/2", "720 1/2"),
        ("720½", "720 1/2"),
        ("322.5", "322 1/2"),
        ("W100 N1000", "W100 N1000"),
        ("n95w18855", "N95W18855"),
        ("28W123", "28W123"),
        ("One", "1"),
        ("007", "7"),
    ],
)
def test_house_number_forms(typed_number, expected_number):
    assert parse_address(f"{typed_number} Main St") == (expected_number, "MAIN ST", "")


@pytest.mark.parametrize(
    ("query", "expected_street"),
    [
        ("397 05th Ave", "5TH AVE"),
        ("48S 400E", "S 400 E"),
        ("100Main St", "MAIN ST"),
        ("111NW 1st St", "NW 1ST ST"),
        ("1979 w25th st", "W 25TH ST"),
        ("2863 SR45", "SR 45"),
        ("100 Lewis & Clark Blvd", "LEWIS AND CLARK BLVD"),
        ("100 M L King, Jr. Dr", "M L KING JR DR"),
        ("412 First St., S.E.", "FIRST ST SE"),
        ("100 Cañada Rd", "CANADA RD"),
    ],
)
def test_street_is_rewritten_for_the_provider(query, expected_street):
    assert parse_query(query, "OH")[0].street == expected_street


@pytest.mark.parametrize(
    "street",
    [
        *("OH-161", "OH 161", "US-42", "US 42", "STATE ROUTE 13", "CO RD 45300", "M 59"),
        *("12 MILE RD", "W 12300 S", "BAY 25TH ST", "AVENUE A", "OFFICE PARK DR", "FRONT ST"),
        *("I 49 S SERVICE RD", "29 PALMS HWY", "2700 N AVE", "PIN OAK DR"),
        *("FL 50", "RM 2222", "RR 12", "FARM TO MARKET 1431", "FARM TO MARKET RD 407"),
        *("ANDERSON COUNTY RD 452", "PARISH RD 120", "COUNTY TRUNK HWY M", "CTY RD K"),
        *("W EXPRESSWAY 83", "AVENUE R 1/2", "LANE 11 1/2", "E STOP 11 RD", "HERON BAY S"),
    ],
)
def test_street_that_resembles_a_zip_or_unit_is_kept(street):
    assert parse_address(f"100 {street}") == ("100", street, "")


@pytest.mark.parametrize("street", ["NORTH RD", "OLD FARM RD", "STATE RD", "E STOP 11 RD"])
def test_zip_after_a_road_is_not_its_route_number(street):
    parsed_query = parse_query(f"100 {street} 43215", "OH")[0]

    assert (parsed_query.street, parsed_query.postcode_prefix) == (street, "43215")


@pytest.mark.parametrize(
    ("street", "unit"), [("NORTH RD", "#4"), ("EAST WEST HWY", "#718"), ("FOREST AVE", "4B")]
)
def test_unit_after_a_road_is_not_its_route_number(street, unit):
    parsed_query = parse_query(f"100 {street} {unit}", "OH")[0]

    assert (parsed_query.street, parsed_query.unit_number) == (street, unit)


@pytest.mark.parametrize(
    ("query", "expected_unit"),
    [
        ("100 Main St apt 4b Toledo", "Apt 4B"),
        ("100 Main St, Ste. 200, Toledo", "Ste 200"),
        ("100 Main St#4 Toledo", "#4"),
        ("100 Main St Apt # 4 Toledo", "Apt #4"),
        ("100 Main St 4B Toledo", "4B"),
        ("100 Main St Rear, Toledo", "Rear"),
        ("100 Main St, 2nd floor, Toledo", "2nd Floor"),
        ("100 Main St Fl 3 Toledo", "Fl 3"),
        ("100 Main St, Suite NE Toledo", "Suite NE"),
        ("100 Main St Bldg 2, Unit 20 C, Toledo", "Bldg 2 Unit 20 C"),
        ("Apt 4, 100 Main St, Toledo", "Apt 4"),
        ("Bldg 2 #4, 100 Main St, Toledo", "Bldg 2 #4"),
        ("100 Main St appt 4 Toledo", "Appt 4"),
        ("100 Main St Apt Top, Toledo", "Apt Top"),
        ("100 Main St, Toledo, OH 43605 Apt4", "Apt 4"),
        ("100 Main St-Ste-B, Toledo", "Ste B"),
        ("100 Main St Bay 4 Toledo", "Bay 4"),
        ("100 Main St 2 Floor Toledo", "2 Floor"),
        ("100 Main St Building One Toledo", "Building One"),
        ("100 Main St Apt 3 Rear Toledo", "Apt 3 Rear"),
        ("100 Main St, Suite 500 West, Toledo", "Suite 500 West"),
    ],
)
def test_unit_is_separated_from_the_address(query, expected_unit):
    assert parse_query(query, "OH")[0].unit_number == expected_unit
    assert parse_address(query) == ("100", "MAIN ST", "TOLEDO")


@pytest.mark.parametrize("unit", ["Apt 4B", "Floor 2"])
def test_first_letter_of_the_city_is_not_part_of_the_unit(unit):
    assert parse_query(f"100 Main St {unit} T", "OH")[0].unit_number == unit


@pytest.mark.parametrize(("unit", "city"), [("Lot 4", "ST LOUIS"), ("Apt 4", "O FALLON")])
def test_first_word_of_the_city_does_not_change_the_unit(unit, city):
    parsed_query = parse_query(f"100 Oak Ave {unit} {city}", "MO")[0]

    assert (parsed_query.unit_number, parsed_query.city) == (unit, city)


@pytest.mark.parametrize(
    ("typed_postcode", "expected_prefix"),
    [("43215-1234", "43215"), ("432151234", "43215"), ("43215-12", "43215"), ("432", "432")],
)
def test_zip_forms(typed_postcode, expected_prefix):
    parsed_query = parse_query(f"100 Main St Columbus OH {typed_postcode}", "OH")[0]

    assert (parsed_query.city, parsed_query.postcode_prefix) == ("COLUMBUS", expected_prefix)


@pytest.mark.parametrize(
    ("street", "city"),
    [
        ("MAIN ST", "WEST CHESTER"),
        ("MAIN ST NW", "CANTON"),
        ("MAIN ST", "ST CLAIRSVILLE"),
        ("W ST CLAIR", "CLEVELAND"),
        ("BROADWAY", "GROVE CITY"),
        ("DEER RUN", "SAINT PARIS"),
        ("MAIN ST", "GROVE CI"),
        ("STATE ROUTE 45", "NOWHEREVILLE"),
    ],
)
def test_city_is_found_without_a_comma(street, city):
    assert parse_address(f"100 {street} {city}") == ("100", street, city)


def test_ambiguous_boundary_gives_both_interpretations():
    queries = parse_query("100 Main St Paris", "OH")

    assert [query.city for query in queries] == ["PARIS", "ST PARIS"]


@pytest.mark.parametrize(
    "query", ["", "100", "Main St", "Columbus OH 43215", "PO Box 123 Columbus", "5th and Main"]
)
def test_text_without_a_house_number_and_street_has_no_interpretation(query):
    assert parse_query(query, "OH") == []
