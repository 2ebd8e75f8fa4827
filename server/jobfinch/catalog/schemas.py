from typing import Annotated

from pydantic import Field

from jobfinch.schemas import Schema

CatalogId = Annotated[str, Field(min_length=1, max_length=36)]


class CatalogItem(Schema):
    id: str
    name: str
