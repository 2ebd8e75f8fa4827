from typing import Annotated

from fastapi import Path

ApplicationId = Annotated[int, Path(alias="applicationId")]
