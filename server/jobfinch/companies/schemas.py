from jobfinch.schemas import Schema


class CompanyReference(Schema):
    id: int
    name: str
    logo_url: str | None
