"""The cities and ZIP codes of each state, from the `zipcodes` package."""

from bisect import bisect_left
from collections import Counter, defaultdict
from functools import cache
from itertools import takewhile
from threading import Lock

import zipcodes

from addresses.normalization import build_name_key, build_prefix_key, fold_text

MIN_ALIAS_PREFIX_LENGTH = 4


class StateLocalities:
    def __init__(self, state_code: str) -> None:
        self.state_code = state_code
        records = zipcodes.filter_by(state=state_code)
        self._postcodes = sorted(record["zip_code"] for record in records)
        self._postcode_counts_by_city = Counter(fold_text(record["city"]) for record in records)
        # A neighborhood, township or abbreviation maps to the postal cities that serve it.
        self._postal_cities_by_key: defaultdict[str, set[str]] = defaultdict(set)
        self._postcodes_by_key: defaultdict[str, set[str]] = defaultdict(set)
        for record in records:
            aliases = record["acceptable_cities"] + record["unacceptable_cities"]
            for key in map(build_name_key, [record["city"], *aliases]):
                self._postal_cities_by_key[key].add(fold_text(record["city"]))
                self._postcodes_by_key[key].add(record["zip_code"])
        self._name_keys = sorted(self._postal_cities_by_key)
        self._postal_city_by_key = {
            build_name_key(city): city for city in self._postcode_counts_by_city
        }

    def has_postcode_prefix(self, prefix: str) -> bool:
        return bool(_filter_by_prefix(self._postcodes, prefix))

    def has_city(self, name: str) -> bool:
        return build_name_key(name) in self._postal_cities_by_key

    def has_postal_city(self, name: str) -> bool:
        return build_name_key(name) in self._postal_city_by_key

    def has_postal_city_prefix(self, prefix: str) -> bool:
        return any(city.startswith(prefix) for city in self.complete_city(prefix))

    def is_city_of_postcode(self, name: str, postcode: str) -> bool:
        """True for the postal city of `postcode` and for its aliases, such as "Manhattan"."""
        return postcode in self._postcodes_by_key.get(build_name_key(name), ())

    def get_postal_spelling(self, name: str) -> str:
        """Returns "O FALLON" for "OFALLON", and `name` itself when it is no postal city."""
        return self._postal_city_by_key.get(build_name_key(name), name)

    def complete_city(self, partial_name: str) -> list[str]:
        """Returns the postal cities that `partial_name` begins or is an alias of, largest first."""
        keys = _filter_by_prefix(self._name_keys, build_prefix_key(partial_name))
        cities = {city for key in keys if (city := self._postal_city_by_key.get(key))}
        cities.update(self._postal_cities_by_key.get(build_name_key(partial_name), ()))
        if not cities and len(partial_name) >= MIN_ALIAS_PREFIX_LENGTH:
            cities = {city for key in keys for city in self._postal_cities_by_key[key]}
        return sorted(cities, key=lambda city: (-self._postcode_counts_by_city[city], city))


_load_state_localities = cache(StateLocalities)
_load_lock = Lock()


def get_state_localities(state_code: str) -> StateLocalities:
    # Without the lock, each of a state's first concurrent searches would load its data.
    with _load_lock:
        return _load_state_localities(state_code)


def _filter_by_prefix(sorted_values: list[str], prefix: str) -> list[str]:
    start_index = bisect_left(sorted_values, prefix)
    return list(takewhile(lambda value: value.startswith(prefix), sorted_values[start_index:]))
