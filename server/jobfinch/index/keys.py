"""The keys of fields, as in "type=remote". Each field belongs to one kind of record, so ids do not mix."""

from collections.abc import Iterable, Sequence

# Alternatives: a record satisfies a group if it has any of its keys.
KeyGroup = Sequence[str]


def build_key(field: str, value: object) -> str:
    return f"{field}={value}"


def build_key_group(field: str, values: Iterable[object]) -> KeyGroup:
    return [build_key(field, value) for value in values]
