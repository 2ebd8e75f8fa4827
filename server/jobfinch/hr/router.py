from fastapi import APIRouter

from jobfinch.hr import applications_router, company_router, jobs_router, trainings_router

router = APIRouter(prefix="/hr", tags=["employer"])
router.include_router(company_router.router)
router.include_router(jobs_router.router)
router.include_router(trainings_router.router)
router.include_router(applications_router.router)
