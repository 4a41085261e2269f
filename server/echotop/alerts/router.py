from fastapi import APIRouter

from echotop.context import AppContext


def create_alerts_router(context: AppContext) -> APIRouter:
    return APIRouter(tags=["alerts"])
