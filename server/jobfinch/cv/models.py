import uuid
from datetime import datetime

from sqlalchemy import JSON, ForeignKey, SmallInteger, String, Text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from jobfinch.accounts.models import User
from jobfinch.catalog.models import Industry, Skill
from jobfinch.images.models import Image
from jobfinch.models import Base

MAX_NAME_LENGTH = 80
MAX_HEADLINE_LENGTH = 100
MAX_PHONE_LENGTH = 40
MAX_CITY_LENGTH = 100
MAX_ENTRY_TEXT_LENGTH = 150


class CvRecord(Base):
    """A user's one CV. The row is created by the first write."""

    __tablename__ = "cvs"

    user_id: Mapped[str] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), primary_key=True)
    version: Mapped[int]
    full_name: Mapped[str] = mapped_column(String(MAX_NAME_LENGTH))
    headline: Mapped[str] = mapped_column(String(MAX_HEADLINE_LENGTH))
    phone: Mapped[str | None] = mapped_column(String(MAX_PHONE_LENGTH))
    city: Mapped[str | None] = mapped_column(String(MAX_CITY_LENGTH))
    photo_id: Mapped[str | None] = mapped_column(ForeignKey(Image.id, ondelete="SET NULL"), index=True)
    about: Mapped[str] = mapped_column(Text)
    languages: Mapped[list[dict[str, str]]] = mapped_column(JSON)
    section_order: Mapped[list[str]] = mapped_column(JSON)
    updated_at: Mapped[datetime]

    skills: Mapped[list["CvSkill"]] = relationship(cascade="all, delete-orphan", order_by="CvSkill.position")
    experiences: Mapped[list["CvExperience"]] = relationship(
        cascade="all, delete-orphan", order_by="CvExperience.position"
    )
    educations: Mapped[list["CvEducation"]] = relationship(
        cascade="all, delete-orphan", order_by="CvEducation.position"
    )


class CvListItem(Base):
    __abstract__ = True

    # First in the primary key, so that one CV's rows are adjacent and client-generated ids are scoped to it.
    user_id: Mapped[str] = mapped_column(ForeignKey("cvs.user_id", ondelete="CASCADE"), primary_key=True, sort_order=-1)
    position: Mapped[int] = mapped_column(SmallInteger)


class CvSkill(CvListItem):
    __tablename__ = "cv_skills"

    skill_id: Mapped[str] = mapped_column(ForeignKey(Skill.id), primary_key=True, index=True)

    skill: Mapped[Skill] = relationship(lazy="joined")


class CvExperience(CvListItem):
    __tablename__ = "cv_experiences"

    id: Mapped[uuid.UUID] = mapped_column(primary_key=True)
    title: Mapped[str] = mapped_column(String(MAX_ENTRY_TEXT_LENGTH))
    company: Mapped[str] = mapped_column(String(MAX_ENTRY_TEXT_LENGTH))
    industry_id: Mapped[str | None] = mapped_column(ForeignKey(Industry.id), index=True)
    start: Mapped[str | None] = mapped_column(String(len("YYYY-MM")))
    end: Mapped[str | None] = mapped_column(String(len("YYYY-MM")))
    current: Mapped[bool]
    description: Mapped[str] = mapped_column(Text)

    industry: Mapped[Industry | None] = relationship(lazy="joined")


class CvEducation(CvListItem):
    __tablename__ = "cv_educations"

    id: Mapped[uuid.UUID] = mapped_column(primary_key=True)
    institution: Mapped[str] = mapped_column(String(MAX_ENTRY_TEXT_LENGTH))
    degree: Mapped[str] = mapped_column(String(MAX_ENTRY_TEXT_LENGTH))
    field: Mapped[str] = mapped_column(String(MAX_ENTRY_TEXT_LENGTH))
    start: Mapped[int | None] = mapped_column(SmallInteger)
    end: Mapped[int | None] = mapped_column(SmallInteger)
