import codecs

from sqlalchemy.orm import Session

from jobfinch.accounts.models import User
from jobfinch.cv.service import get_cv
from jobfinch.cv_import.json_resume import read_json_resume
from jobfinch.cv_import.linkedin import read_linkedin_export
from jobfinch.cv_import.proposal import build_proposal
from jobfinch.cv_import.schemas import CvImportProposal
from jobfinch.cv_import.source import SourceCv, build_file_error, check_size

MAX_FILE_MEGABYTES = 20
MAX_SOURCE_ENTRY_COUNT = 5000


def propose_import(session: Session, user: User, content: bytes) -> CvImportProposal:
    check_size("This file", len(content), MAX_FILE_MEGABYTES)
    source = read_source(content)
    entry_count = len(source.experiences) + len(source.educations) + len(source.skill_names) + len(source.languages)
    if entry_count > MAX_SOURCE_ENTRY_COUNT:
        raise build_file_error(
            "import_too_many_entries",
            f"file has {entry_count} entries; the limit is {MAX_SOURCE_ENTRY_COUNT}",
            f"This file lists more than {MAX_SOURCE_ENTRY_COUNT:,} jobs, schools, skills and languages.",
        )
    return build_proposal(session, source, get_cv(session, user))


def read_source(content: bytes) -> SourceCv:
    """The first bytes decide the format, because document providers report unreliable names and media types."""
    if content.startswith(b"PK"):
        return read_linkedin_export(content)
    if content.removeprefix(codecs.BOM_UTF8).lstrip().startswith((b"{", b"[")):
        return read_json_resume(content)
    if not content:
        cause = "is empty"
    elif content.startswith(b"%PDF"):
        cause = "is a PDF"
    else:
        cause = "is neither a ZIP nor JSON in UTF-8"
    raise build_file_error(
        "import_unsupported",
        f"file {cause}; expected a LinkedIn export (ZIP) or a JSON Resume",
        f"This file {cause}. Choose a LinkedIn export (ZIP) or a JSON Resume file.",
    )
