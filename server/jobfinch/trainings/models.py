from datetime import date
from enum import StrEnum, auto

from sqlalchemy import Date, ForeignKey, String, Text, UniqueConstraint, bindparam
from sqlalchemy.orm import Mapped, column_property, mapped_column, relationship

from jobfinch.catalog.models import Region, Skill
from jobfinch.clock import get_board_date
from jobfinch.companies.models import Company
from jobfinch.models import Base, create_exact_string_type

BOARD_DATE = bindparam("training_board_date", callable_=get_board_date, type_=Date)


class TrainingFormat(StrEnum):
    ONLINE = auto()
    CLASSROOM = auto()


class Training(Base):
    __tablename__ = "trainings"
    __table_args__ = (UniqueConstraint("company_id", "external_id"),)

    id: Mapped[int] = mapped_column(primary_key=True)
    company_id: Mapped[int] = mapped_column(ForeignKey(Company.id))
    external_id: Mapped[str] = mapped_column(create_exact_string_type(100))
    title: Mapped[str] = mapped_column(String(200))
    provider: Mapped[str] = mapped_column(String(150))
    # Separated by spaces, and empty once a worker has removed the ended training from the index.
    index_keys: Mapped[str] = mapped_column(Text, default="", deferred=True)
    format: Mapped[TrainingFormat]
    region_id: Mapped[str | None] = mapped_column(ForeignKey(Region.id), index=True)
    start_date: Mapped[date] = mapped_column()
    end_date: Mapped[date] = mapped_column()
    price_text: Mapped[str] = mapped_column(String(100))
    description: Mapped[str] = mapped_column(Text, deferred_group="detail")
    register_url: Mapped[str] = mapped_column(Text, deferred_group="detail")

    has_started: Mapped[bool] = column_property(start_date < BOARD_DATE)
    has_ended: Mapped[bool] = column_property(end_date < BOARD_DATE)

    company: Mapped[Company] = relationship()
    region: Mapped[Region | None] = relationship()
    skills: Mapped[list[Skill]] = relationship(secondary="training_skills", order_by=Skill.name)

    @property
    def skill_ids(self) -> list[str]:
        return [skill.id for skill in self.skills]


class TrainingSkill(Base):
    __tablename__ = "training_skills"

    skill_id: Mapped[str] = mapped_column(ForeignKey(Skill.id), primary_key=True)
    training_id: Mapped[int] = mapped_column(ForeignKey(Training.id, ondelete="CASCADE"), primary_key=True, index=True)
