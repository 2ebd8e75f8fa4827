from fastapi import APIRouter

from jobfinch.auth import account_router, google_router, sign_in_router

router = APIRouter()
router.include_router(sign_in_router.router)
router.include_router(google_router.router)
router.include_router(account_router.router)
