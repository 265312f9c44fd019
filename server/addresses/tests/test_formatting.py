import pytest

from addresses.formatting import format_city, format_name


@pytest.mark.parametrize(
    "expected_name",
    [
        *("E Main St", "Pennsylvania Ave NW", "McKinley Ave", "5th St", "O'Fallon", "US Hwy 42"),
        *("Avenue of the Americas", "The Dalles", "State Rd A1A", "Co Rd MM", "Winston-Salem"),
        *("NC 55", "OH-161", "LA Hwy 1", "La Salle St", "RM 620", "FM 1960 Rd W", "Co Hwy 5"),
    ],
)
def test_format_name_restores_display_case(expected_name):
    assert format_name(expected_name.upper()) == expected_name


@pytest.mark.parametrize(
    ("city", "expected_city"),
    [("SHAKER HTS", "Shaker Heights"), ("ST PAUL", "St Paul"), ("MC LEAN", "McLean")],
)
def test_format_city_repairs_postal_spellings(city, expected_city):
    assert format_city(city) == expected_city
