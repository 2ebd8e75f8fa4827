"""What a file reader returns: the file's own text, before any limit or format is applied."""

from dataclasses import dataclass

from jobfinch.errors import InvalidInputError, TooLargeError

BYTES_PER_MEGABYTE = 1024 * 1024


@dataclass
class SourceExperience:
    title: str
    company: str
    description: str
    start: str
    # Empty for a current job. None if the file does not record end dates.
    end: str | None


@dataclass
class SourceEducation:
    institution: str
    degree: str
    field: str
    start: str
    end: str


@dataclass
class SourceLanguage:
    name: str
    level: str


@dataclass
class SourceCv:
    full_name: str
    headline: str
    phone: str
    city: str
    about: str
    experiences: list[SourceExperience]
    educations: list[SourceEducation]
    skill_names: list[str]
    languages: list[SourceLanguage]
    unsupported_sections: list[str]
    unrecognized_parts: list[str]


def build_file_error(code: str, message: str, user_text: str) -> InvalidInputError:
    return InvalidInputError(code, message, {"file": user_text})


def check_size(subject: str, byte_count: int, max_megabytes: int) -> None:
    """Raise a 413 if `byte_count` exceeds the limit. `subject` begins the sentence that the user reads."""
    if byte_count > max_megabytes * BYTES_PER_MEGABYTE:
        raise TooLargeError(
            "import_too_large",
            f"{subject} is too large: {byte_count} bytes exceed the limit of {max_megabytes} MB",
            {"file": f"{subject} is over the {max_megabytes} MB limit."},
        )
