from typing import Annotated

from fastapi import Path

JobId = Annotated[int, Path(alias="jobId")]
