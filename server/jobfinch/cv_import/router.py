from fastapi import APIRouter

router = APIRouter(tags=["cv-import"])
