from pydantic import Field

from jobfinch.schemas import EmailAddress, Schema
from jobfinch.support.models import SupportTopic


class SupportRequest(Schema):
    topic: SupportTopic
    body: str = Field(min_length=10, max_length=2000)
    email: EmailAddress


class SupportReceipt(Schema):
    id: int
