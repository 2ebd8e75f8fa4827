from fastapi import APIRouter

router = APIRouter(tags=["cover-letters"])
