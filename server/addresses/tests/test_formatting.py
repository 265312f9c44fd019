import pytest

from addresses.formatting import format_name


@pytest.mark.parametrize(
    "expected_name",
    [
        *("E Main St", "Pennsylvania Ave NW", "McKinley Ave", "5th St", "O'Fallon", "US Hwy 42"),
        *("Avenue of the Americas", "The Dalles", "State Rd A1A", "Co Rd MM", "Winston-Salem"),
    ],
)
def test_format_name_restores_display_case(expected_name):
    assert format_name(expected_name.upper()) == expected_name
