from fastapi import APIRouter

router = APIRouter(tags=["hidden-items"])
