from typing import Annotated

from fastapi import Path

CompanyId = Annotated[int, Path(alias="companyId")]
