from typing import Annotated

from fastapi import Depends, Request


async def get_client_address(request: Request) -> str:
    """Return the client's IP address. uvicorn reads `X-Forwarded-For` only from `FORWARDED_ALLOW_IPS`."""
    return request.client.host if request.client else "unknown"


ClientAddress = Annotated[str, Depends(get_client_address)]
