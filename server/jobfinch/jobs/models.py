from datetime import date, datetime
from enum import StrEnum, auto

from sqlalchemy import Date, ForeignKey, Index, String, UniqueConstraint, and_, bindparam
from sqlalchemy.dialects.mysql import MEDIUMTEXT
from sqlalchemy.orm import Mapped, column_property, mapped_column, relationship

from jobfinch.catalog.models import WORD, Category, Industry, Region, Skill
from jobfinch.clock import get_board_date, get_now
from jobfinch.companies.models import Company
from jobfinch.models import Base, create_exact_string_type

MAX_TITLE_LENGTH = 200


class JobType(StrEnum):
    FULL_TIME = auto()
    PART_TIME = auto()
    INTERNSHIP = auto()
    REMOTE = auto()
    FREELANCE = auto()


class JobStatus(StrEnum):
    OPEN = auto()
    CLOSED = auto()


class Job(Base):
    __tablename__ = "jobs"
    __table_args__ = (
        UniqueConstraint("company_id", "external_id"),
        # Finds the jobs whose deadline is near or past.
        Index(None, "status", "deadline"),
    )

    id: Mapped[int] = mapped_column(primary_key=True)
    company_id: Mapped[int] = mapped_column(ForeignKey(Company.id), index=True)
    external_id: Mapped[str] = mapped_column(create_exact_string_type(100))
    title: Mapped[str] = mapped_column(String(MAX_TITLE_LENGTH))
    industry_id: Mapped[str] = mapped_column(ForeignKey(Industry.id), index=True)
    region_id: Mapped[str] = mapped_column(ForeignKey(Region.id), index=True)
    category_id: Mapped[str | None] = mapped_column(ForeignKey(Category.id), index=True)
    type: Mapped[JobType]
    salary_text: Mapped[str | None] = mapped_column(String(300))
    posted_at: Mapped[datetime] = mapped_column(default=get_now)
    deadline: Mapped[date] = mapped_column()
    status: Mapped[JobStatus] = mapped_column()

    # Both a query condition and a loaded attribute. `load_open_job_ids` evaluates it on the index.
    is_open: Mapped[bool] = column_property(
        and_(status == JobStatus.OPEN.value, deadline >= bindparam("board_date", callable_=get_board_date, type_=Date))
    )

    company: Mapped[Company] = relationship()
    industry: Mapped[Industry] = relationship()
    region: Mapped[Region] = relationship()
    category: Mapped[Category | None] = relationship()
    skills: Mapped[list[Skill]] = relationship(secondary="job_skills", order_by=Skill.name)
    text: Mapped["JobText"] = relationship(cascade="all, delete-orphan")

    @property
    def description(self) -> str:
        return self.text.description

    @property
    def requirements(self) -> str:
        return self.text.requirements

    @property
    def skill_ids(self) -> list[str]:
        return [skill.id for skill in self.skills]


class JobText(Base):
    """A job's long text, stored apart so that list queries read small rows."""

    __tablename__ = "job_texts"

    job_id: Mapped[int] = mapped_column(ForeignKey(Job.id, ondelete="CASCADE"), primary_key=True)
    description: Mapped[str] = mapped_column(MEDIUMTEXT)
    requirements: Mapped[str] = mapped_column(MEDIUMTEXT)


class JobSkill(Base):
    __tablename__ = "job_skills"

    skill_id: Mapped[str] = mapped_column(ForeignKey(Skill.id), primary_key=True)
    job_id: Mapped[int] = mapped_column(ForeignKey(Job.id, ondelete="CASCADE"), primary_key=True, index=True)


class IndexedJob(Base):
    """Records a job's keys, so that an edit can remove the job from the index entries that no longer apply."""

    __tablename__ = "indexed_jobs"

    job_id: Mapped[int] = mapped_column(ForeignKey(Job.id), primary_key=True)
    is_stale: Mapped[bool] = mapped_column(default=False, index=True)
    # Separated by spaces.
    index_keys: Mapped[str] = mapped_column(MEDIUMTEXT)


class TitleWord(Base):
    """The vocabulary of spelling correction: each word that has occurred in a title."""

    __tablename__ = "title_words"

    word: Mapped[str] = mapped_column(WORD, primary_key=True)
    reversed_word: Mapped[str] = mapped_column(WORD, index=True)
