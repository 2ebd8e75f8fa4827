from typing import Annotated

from fastapi import Path

ExternalId = Annotated[
    str, Path(alias="externalId", min_length=1, max_length=100, description="The employer's own id.")
]
