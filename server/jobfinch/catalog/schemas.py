from jobfinch.schemas import Schema


class CatalogItem(Schema):
    id: str
    name: str
