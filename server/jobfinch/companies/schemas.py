from typing import Annotated

from pydantic import Field

from jobfinch.catalog.schemas import CatalogItem
from jobfinch.schemas import Schema


class NewCompany(Schema):
    name: str = Field(min_length=1, max_length=150)
    industry_id: str


class Testimonial(Schema):
    quote: str = Field(min_length=1, max_length=1000)
    author_role: str = Field(min_length=1, max_length=100)


class CompanyProfileInput(Schema):
    """An omitted field keeps its stored value."""

    about: str = Field(default="", max_length=10_000)
    benefits: list[Annotated[str, Field(min_length=1, max_length=200)]] = Field(default=[], max_length=30)
    testimonials: list[Testimonial] = Field(default=[], max_length=20)


class CompanyReference(Schema):
    id: int
    name: str
    logo_url: str | None


class CompanyWithIndustry(CompanyReference):
    industry_id: str
    industry: CatalogItem


class CompanyProfile(CompanyWithIndustry):
    about: str
    benefits: list[str]
    testimonials: list[Testimonial]
