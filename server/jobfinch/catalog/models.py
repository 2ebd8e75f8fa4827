from sqlalchemy import String
from sqlalchemy.orm import Mapped, mapped_column

from jobfinch.models import STRING_ID, Base


class CatalogEntry(Base):
    __abstract__ = True

    id: Mapped[str] = mapped_column(STRING_ID, primary_key=True)
    name: Mapped[str] = mapped_column(String(150))


class Industry(CatalogEntry):
    __tablename__ = "industries"


class Region(CatalogEntry):
    __tablename__ = "regions"


class Category(CatalogEntry):
    __tablename__ = "categories"


class Skill(CatalogEntry):
    __tablename__ = "skills"
