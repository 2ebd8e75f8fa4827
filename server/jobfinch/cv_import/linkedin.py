"""Reads a LinkedIn data export. Only the files in `COLUMNS_BY_FILE_NAME` are ever decompressed."""

import csv
import io
import zlib
from pathlib import PureWindowsPath
from zipfile import ZIP_DEFLATED, ZIP_STORED, BadZipFile, ZipFile, ZipInfo

from jobfinch.cv_import.source import (
    SourceCv,
    SourceEducation,
    SourceExperience,
    SourceLanguage,
    build_file_error,
    check_size,
)

MAX_UNCOMPRESSED_MEGABYTES = 50
MAX_TABLE_MEGABYTES = 1
ENCRYPTED_FLAG = 0x1

COLUMNS_BY_FILE_NAME = {
    "Profile.csv": {"first name", "last name", "headline", "summary", "geo location"},
    "Positions.csv": {"company name", "title", "description", "started on", "finished on"},
    "Education.csv": {"school name", "degree name", "field of study", "start date", "end date", "notes", "activities"},
    "Skills.csv": {"name"},
    "Languages.csv": {"name", "proficiency"},
    "PhoneNumbers.csv": {"number"},
}
UNSUPPORTED_SECTIONS = ["Certifications", "Courses", "Honors", "Patents", "Projects", "Publications", "Volunteering"]

Row = dict[str, str]


def read_linkedin_export(content: bytes) -> SourceCv:
    try:
        with ZipFile(io.BytesIO(content)) as archive:
            members = index_members(archive)
            tables = {
                name: parse_table(name, read_member(archive, members[name.lower()], name))
                for name in COLUMNS_BY_FILE_NAME
                if name.lower() in members
            }
    except (BadZipFile, zlib.error, EOFError, NotImplementedError, ValueError, OverflowError) as error:
        message = f"file is not a readable ZIP archive: {type(error).__name__}"
        raise build_file_error("import_damaged", message, "This ZIP is damaged. Download it again.") from error
    if not tables:
        raise build_file_error(
            "import_not_linkedin",
            f"The ZIP archive is not a LinkedIn export: it contains none of {', '.join(COLUMNS_BY_FILE_NAME)}",
            "This isn’t a LinkedIn export: it has no Profile.csv, Positions.csv, Education.csv or Skills.csv.",
        )
    source = convert_tables({name: tables.get(name) or [] for name in COLUMNS_BY_FILE_NAME})
    source.unsupported_sections += [name for name in UNSUPPORTED_SECTIONS if f"{name.lower()}.csv" in members]
    source.unrecognized_parts += [f"The columns of {name}" for name, rows in tables.items() if rows is None]
    return source


def index_members(archive: ZipFile) -> dict[str, ZipInfo]:
    """Return the members by lowercase base name. Of two with one name, the one nearer the root wins."""
    check_size(
        "Unpacked, this file", sum(member.file_size for member in archive.infolist()), MAX_UNCOMPRESSED_MEGABYTES
    )
    if "word/document.xml" in archive.namelist():
        user_text = "This is a Word document. Choose a LinkedIn export (ZIP) or a JSON Resume file."
        raise build_file_error("import_unsupported", "file is a Word document, not a LinkedIn export", user_text)
    # PureWindowsPath accepts both directory separators.
    paths = [(PureWindowsPath(member.filename), member) for member in archive.infolist()]
    return {path.name.lower(): member for path, member in sorted(paths, key=lambda pair: -len(pair[0].parts))}


def read_member(archive: ZipFile, member: ZipInfo, file_name: str) -> bytes:
    check_size(file_name, member.file_size, MAX_TABLE_MEGABYTES)
    if member.flag_bits & ENCRYPTED_FLAG:
        user_text = "This ZIP has a password. Choose the file as LinkedIn sent it."
        raise build_file_error("import_encrypted", f"{file_name} is encrypted", user_text)
    # zipfile bounds its output only for these methods, and only when `read` is given a size.
    if member.compress_type not in (ZIP_STORED, ZIP_DEFLATED):
        message = f"{file_name} uses the unsupported compression method {member.compress_type}"
        user_text = "This ZIP is compressed in a way we can’t open. Choose the file as LinkedIn sent it."
        raise build_file_error("import_unsupported", message, user_text)
    with archive.open(member) as file:
        return file.read(member.file_size)


def parse_table(file_name: str, content: bytes) -> list[Row] | None:
    """Return the non-blank rows by lowercase column name, or None if no row names a known column."""
    try:
        reader = csv.reader(io.StringIO(content.decode("utf-8-sig"), newline=None), skipinitialspace=True)
        rows = [[cell.strip() for cell in row] for row in reader if "".join(row).strip()]
    except (UnicodeDecodeError, csv.Error) as error:
        message = f"{file_name} is not UTF-8 CSV: {type(error).__name__}"
        user_text = f"We can’t read the text in {file_name}. Choose the ZIP as LinkedIn sent it."
        raise build_file_error("import_damaged", message, user_text) from error
    for index, row in enumerate(rows):
        header = [" ".join(cell.lower().replace("_", " ").split()) for cell in row]
        if column_indexes := {name: header.index(name) for name in COLUMNS_BY_FILE_NAME[file_name] if name in header}:
            return [select_cells(cells, column_indexes) for cells in rows[index + 1 :] if cells != row]
    return None if rows else []


def select_cells(cells: list[str], column_indexes: dict[str, int]) -> Row:
    """Spreadsheets omit a row's trailing empty cells, so a short row is padded."""
    return {name: cells[index] if index < len(cells) else "" for name, index in column_indexes.items()}


def convert_tables(tables: dict[str, list[Row]]) -> SourceCv:
    profile = next(iter(tables["Profile.csv"]), {})
    has_education_notes = any(row.get("notes") or row.get("activities") for row in tables["Education.csv"])
    return SourceCv(
        full_name=f"{profile.get('first name', '')} {profile.get('last name', '')}",
        headline=profile.get("headline", ""),
        phone=next((row["number"] for row in tables["PhoneNumbers.csv"] if row.get("number")), ""),
        # The location reads "city, region, country".
        city=profile.get("geo location", "").partition(",")[0],
        about=profile.get("summary", ""),
        experiences=[
            SourceExperience(
                title=row.get("title", ""),
                company=row.get("company name", ""),
                description=row.get("description", ""),
                start=row.get("started on", ""),
                end=row.get("finished on"),
            )
            for row in tables["Positions.csv"]
        ],
        educations=[
            SourceEducation(
                institution=row.get("school name", ""),
                degree=row.get("degree name", ""),
                field=row.get("field of study", ""),
                start=row.get("start date", ""),
                end=row.get("end date", ""),
            )
            for row in tables["Education.csv"]
        ],
        skill_names=[row.get("name", "") for row in tables["Skills.csv"]],
        languages=[SourceLanguage(row.get("name", ""), row.get("proficiency", "")) for row in tables["Languages.csv"]],
        unsupported_sections=["Education notes and activities"] if has_education_notes else [],
        unrecognized_parts=[],
    )
