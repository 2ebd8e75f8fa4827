from sqlalchemy import JSON, ForeignKey, Index, String, Text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from jobfinch.catalog.models import Industry
from jobfinch.images.models import Image, build_image_path
from jobfinch.models import SHA256_HEX, Base


class Company(Base):
    __tablename__ = "companies"
    # Gives the directory's order, and finds the few suspended companies that training queries exclude.
    __table_args__ = (Index(None, "is_suspended", "name"),)

    id: Mapped[int] = mapped_column(primary_key=True)
    name: Mapped[str] = mapped_column(String(150))
    industry_id: Mapped[str] = mapped_column(ForeignKey(Industry.id), index=True)
    logo_id: Mapped[str | None] = mapped_column(ForeignKey(Image.id), index=True)
    about: Mapped[str] = mapped_column(Text, default="", deferred_group="profile")
    benefits: Mapped[list[str]] = mapped_column(JSON, default=list, deferred_group="profile")
    testimonials: Mapped[list[dict[str, str]]] = mapped_column(JSON, default=list, deferred_group="profile")
    api_key_hash: Mapped[str | None] = mapped_column(SHA256_HEX, unique=True)
    is_suspended: Mapped[bool] = mapped_column(default=False)

    industry: Mapped[Industry] = relationship()

    @property
    def logo_url(self) -> str | None:
        return build_image_path(self.logo_id)
