"""Reads a file in the JSON Resume format."""

import codecs
from typing import Any

from pydantic import AliasChoices, ConfigDict, Field, ValidationError, model_validator

from jobfinch.cv_import.source import (
    SourceCv,
    SourceEducation,
    SourceExperience,
    SourceLanguage,
    build_file_error,
    check_size,
)
from jobfinch.errors import InvalidInputError
from jobfinch.schemas import Schema

MAX_JSON_MEGABYTES = 2
UNSUPPORTED_SECTIONS = [
    "awards",
    "certificates",
    "interests",
    "objective",
    "projects",
    "publications",
    "references",
    "volunteer",
]


class ResumeObject(Schema):
    model_config = ConfigDict(coerce_numbers_to_str=True, extra="allow")

    @model_validator(mode="before")
    @classmethod
    def omit_nulls(cls, value: Any) -> Any:
        return {key: item for key, item in value.items() if item is not None} if isinstance(value, dict) else value

    def has_extra_value(self, *names: str) -> bool:
        return any((self.model_extra or {}).get(name) for name in names)


class ResumeLocation(ResumeObject):
    city: str = ""


class ResumeBasics(ResumeObject):
    name: str = ""
    label: str = ""
    phone: str = ""
    summary: str = ""
    location: ResumeLocation | str = ""


class ResumeWork(ResumeObject):
    # Before version 1.0, the format called this field `company`.
    name: str = Field(default="", validation_alias=AliasChoices("name", "company"))
    position: str = ""
    start_date: str = ""
    end_date: str = ""
    summary: str = ""
    highlights: list[str] = Field(default=[])
    keywords: list[str] = Field(default=[])


class ResumeEducation(ResumeObject):
    institution: str = ""
    study_type: str = ""
    area: str = ""
    start_date: str = ""
    end_date: str = ""


class ResumeSkill(ResumeObject):
    name: str = ""
    keywords: list[str] = Field(default=[])


class ResumeLanguage(ResumeObject):
    language: str = ""
    fluency: str = ""


class Resume(ResumeObject):
    basics: ResumeBasics = ResumeBasics()
    work: list[ResumeWork] = Field(default=[], fail_fast=True)
    education: list[ResumeEducation] = Field(default=[], fail_fast=True)
    skills: list[ResumeSkill | str] = Field(default=[], fail_fast=True)
    languages: list[ResumeLanguage] = Field(default=[], fail_fast=True)


def read_json_resume(content: bytes) -> SourceCv:
    resume = parse_resume(content)
    basics = resume.basics
    skills = [ResumeSkill(name=skill) if isinstance(skill, str) else skill for skill in resume.skills]
    unsupported_sections = [name.capitalize() for name in UNSUPPORTED_SECTIONS if resume.has_extra_value(name)]
    if basics.has_extra_value("url", "profiles", "image"):
        unsupported_sections.append("Links and pictures")
    if any(entry.has_extra_value("score", "courses", "summary") for entry in resume.education):
        unsupported_sections.append("Education grades and courses")
    return SourceCv(
        full_name=basics.name,
        headline=basics.label,
        phone=basics.phone,
        city=basics.location if isinstance(basics.location, str) else basics.location.city,
        about=basics.summary,
        experiences=[
            SourceExperience(
                title=work.position,
                company=work.name,
                description="\n".join([work.summary, *(f"• {line}" for line in work.highlights if line)]),
                start=work.start_date,
                end=work.end_date,
            )
            for work in resume.work
        ],
        educations=[
            SourceEducation(entry.institution, entry.study_type, entry.area, entry.start_date, entry.end_date)
            for entry in resume.education
        ],
        skill_names=[
            *(name for skill in skills for name in (skill.name, *skill.keywords)),
            *(name for work in resume.work for name in work.keywords),
        ],
        languages=[SourceLanguage(entry.language, entry.fluency) for entry in resume.languages],
        unsupported_sections=unsupported_sections,
        unrecognized_parts=[],
    )


def parse_resume(content: bytes) -> Resume:
    check_size("This JSON file", len(content), MAX_JSON_MEGABYTES)
    try:
        resume = Resume.model_validate_json(content.removeprefix(codecs.BOM_UTF8))
    except ValidationError as error:
        raise convert_validation_error(error) from error
    if not resume.model_fields_set.intersection(Resume.model_fields):
        raise build_not_resume_error()
    return resume


def build_not_resume_error() -> InvalidInputError:
    return build_file_error(
        "import_not_json_resume",
        f"file is not a JSON Resume: it has none of the keys {', '.join(Resume.model_fields)}",
        "This JSON file isn’t a JSON Resume: it has no basics, work, education or skills.",
    )


def convert_validation_error(error: ValidationError) -> InvalidInputError:
    detail = error.errors(include_input=False)[0]
    if detail["type"] == "json_invalid":
        user_text = f"This JSON file is damaged: {detail['ctx']['error']}."
        return build_file_error("import_damaged", detail["msg"], user_text)
    if not detail["loc"]:
        return build_not_resume_error()
    path = ".".join(map(str, detail["loc"][:3]))
    user_text = f"“{path}” in this file doesn’t follow the JSON Resume format."
    return build_file_error("import_not_json_resume", f"{path}: {detail['msg']}", user_text)
