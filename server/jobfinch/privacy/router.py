from fastapi import APIRouter

from jobfinch.privacy import account_router, deletion_page_router

router = APIRouter()
router.include_router(account_router.router)
router.include_router(deletion_page_router.router)
