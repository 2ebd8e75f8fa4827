from typing import Annotated

from fastapi import APIRouter, Query

from jobfinch.catalog import service
from jobfinch.catalog.models import CATALOG_MODELS, CatalogName
from jobfinch.catalog.schemas import CatalogItem
from jobfinch.database import DatabaseSession
from jobfinch.pagination import Page, PageQuery

router = APIRouter(tags=["catalog"])


@router.get("/catalog/{catalog}")
def list_catalog_items(
    catalog: CatalogName, page: PageQuery, session: DatabaseSession, q: Annotated[str, Query(max_length=500)] = ""
) -> Page[CatalogItem]:
    """List entries by name. With `q`, an exact name comes first, then an exact alias, then prefix matches."""
    return service.search_catalog(session, CATALOG_MODELS[catalog], q, page)
