"""A key names a field and one of its values, as in "type=remote". Each field belongs to one kind of record."""

from collections.abc import Iterable, Sequence

# Alternatives: a record satisfies a group if it has any of its keys.
KeyGroup = Sequence[str]


def build_key(field: str, value: object) -> str:
    return f"{field}={value}"


def build_key_group(field: str, values: Iterable[object]) -> KeyGroup:
    return [build_key(field, value) for value in values]
