"""Reads a catalog's CSV file as spreadsheets and editors save it."""

import csv
import io
import unicodedata
from dataclasses import dataclass

from jobfinch.catalog.models import MAX_NAME_LENGTH
from jobfinch.catalog.words import split_words
from jobfinch.errors import InvalidInputError

DELIMITERS = ",;\t"
ALIAS_SEPARATOR = "|"


class CatalogFileError(InvalidInputError):
    def __init__(self, message: str) -> None:
        super().__init__("invalid_catalog_file", f"{message}. Nothing was imported")


@dataclass
class CatalogRow:
    name: str
    # None if the file has no aliases column, which keeps the stored aliases.
    aliases: list[str] | None = None


@dataclass
class Header:
    line_number: int
    delimiter: str
    columns: list[str]


def clean_cell(cell: str) -> str:
    return " ".join(unicodedata.normalize("NFC", cell).split())


def parse_column_names(cells: list[str]) -> list[str]:
    return [clean_cell(cell).strip('"').casefold() for cell in cells]


def find_header(lines: list[str]) -> Header:
    """Return the first line that has a "name" column. Lines above it are titles or comments."""
    for line_number, line in enumerate(lines, start=1):
        for delimiter in DELIMITERS:
            columns = parse_column_names(line.split(delimiter))
            if columns.count("name") > 1 or columns.count("aliases") > 1:
                raise CatalogFileError(f"Line {line_number}: the header repeats the name or aliases column")
            if "name" in columns:
                return Header(line_number, delimiter, columns)
    raise CatalogFileError('No header row has a "name" column delimited by commas, semicolons or tabs')


def parse_row(cells: list[str], header: Header) -> CatalogRow:
    if any(cell.strip() for cell in cells[len(header.columns) :]):
        raise ValueError(
            f"{len(cells)} cells, but the header has {len(header.columns)}; "
            f"quote a value that contains {header.delimiter!r}, and separate aliases with {ALIAS_SEPARATOR!r}"
        )
    values = dict(zip(header.columns, cells, strict=False))
    name = clean_cell(values.get("name", ""))
    aliases = [clean_cell(alias) for alias in values.get("aliases", "").split(ALIAS_SEPARATOR) if alias.strip()]
    if not name:
        raise ValueError("the name is empty")
    for value in (name, *aliases):
        if len(value) > MAX_NAME_LENGTH:
            raise ValueError(f"{value[:40]!r}… has {len(value)} characters; the limit is {MAX_NAME_LENGTH}")
        if any(unicodedata.category(character) == "Cc" for character in value):
            raise ValueError(f"{value!r} contains a control character")
        if not split_words(value):
            raise ValueError(f"{value!r} has no letter or digit")
    return CatalogRow(name, aliases if "aliases" in header.columns else None)


def read_catalog_rows(content: bytes) -> list[CatalogRow]:
    try:
        lines = io.StringIO(content.decode("utf-8-sig"), newline=None).readlines()
    except UnicodeDecodeError as error:
        raise CatalogFileError(f'Byte {error.start} is not UTF-8; save the file as "CSV UTF-8"') from error
    header = find_header(lines)
    reader = csv.reader(lines[header.line_number :], delimiter=header.delimiter, skipinitialspace=True, strict=True)
    try:
        return [
            parse_row(cells, header)
            for cells in reader
            if "".join(cells).strip() and parse_column_names(cells) != header.columns
        ]
    except (ValueError, csv.Error) as error:
        raise CatalogFileError(f"Line {header.line_number + reader.line_num}: {error}") from error
