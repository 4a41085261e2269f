from fastapi import APIRouter
from fastapi.responses import HTMLResponse

from echotop.core.dependencies import allow_caching
from echotop.privacy.page import render_policy_page

router = APIRouter(tags=["privacy"])


@router.get("/privacy", response_class=HTMLResponse, dependencies=[allow_caching(seconds=3600)])
async def get_privacy_policy() -> str:
    """Return the policy that the app shows, as the web page that the store listings link to."""
    return render_policy_page()
