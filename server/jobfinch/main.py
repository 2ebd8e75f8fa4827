"""The entry point of `uvicorn jobfinch.main:app`."""

from importlib.metadata import version

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from starlette.middleware.sessions import SessionMiddleware

from jobfinch.alerts.router import router as alerts_router
from jobfinch.applications.router import router as applications_router
from jobfinch.auth.router import router as auth_router
from jobfinch.body_limit import BodyLimitMiddleware
from jobfinch.cache_control import CacheControlMiddleware
from jobfinch.catalog.router import router as catalog_router
from jobfinch.cover_letters.router import router as cover_letters_router
from jobfinch.cv.router import router as cv_router
from jobfinch.cv_import.router import router as cv_import_router
from jobfinch.database import set_read_timeout
from jobfinch.directory.router import router as directory_router
from jobfinch.error_handlers import register_error_handlers
from jobfinch.health import router as health_router
from jobfinch.hidden_items.router import router as hidden_items_router
from jobfinch.hr.router import router as hr_router
from jobfinch.logs import configure_api_logging
from jobfinch.matching.router import router as matching_router
from jobfinch.notifications.router import router as notifications_router
from jobfinch.photos.router import router as photos_router
from jobfinch.privacy.router import router as privacy_router
from jobfinch.saved_jobs.router import router as saved_jobs_router
from jobfinch.schemas import ErrorResponse
from jobfinch.search.router import router as search_router
from jobfinch.settings import get_settings
from jobfinch.sharing.router import router as sharing_router
from jobfinch.subscriptions.router import router as subscriptions_router
from jobfinch.support.router import router as support_router
from jobfinch.trainings.router import router as trainings_router

configure_api_logging()
set_read_timeout(get_settings().database_timeout_seconds)

app = FastAPI(
    title="Jobfinch API",
    version=version("jobfinch"),
    # The route's name becomes the function name in the generated client.
    generate_unique_id_function=lambda route: route.name,
    responses={
        "4XX": {"model": ErrorResponse, "description": "The request was refused."},
        503: {"model": ErrorResponse, "description": "A dependency is unavailable."},
    },
    # These pages load their scripts from a third party's CDN. /openapi.json is still served.
    docs_url=None,
    redoc_url=None,
)
app.add_middleware(BodyLimitMiddleware, upload_paths={"/cv/import", "/cv/photo", "/hr/company/logo"})
app.add_middleware(CacheControlMiddleware)
# Holds the state, nonce and PKCE verifier of a Google sign-in between its two browser requests.
app.add_middleware(
    SessionMiddleware,
    secret_key=get_settings().secret_key.get_secret_value(),
    session_cookie="google_sign_in",
    max_age=30 * 60,
    https_only=get_settings().public_url.startswith("https://"),
)
app.add_middleware(
    CORSMiddleware,
    allow_origins=get_settings().cors_origins,
    allow_methods=["*"],
    allow_headers=["*"],
    expose_headers=["Retry-After"],
)
register_error_handlers(app)

app.include_router(health_router)
app.include_router(alerts_router)
app.include_router(applications_router)
app.include_router(auth_router)
app.include_router(catalog_router)
app.include_router(cover_letters_router)
app.include_router(cv_router)
app.include_router(cv_import_router)
app.include_router(directory_router)
app.include_router(hidden_items_router)
app.include_router(hr_router)
app.include_router(matching_router)
app.include_router(notifications_router)
app.include_router(photos_router)
app.include_router(privacy_router)
app.include_router(saved_jobs_router)
app.include_router(search_router)
app.include_router(sharing_router)
app.include_router(subscriptions_router)
app.include_router(support_router)
app.include_router(trainings_router)
