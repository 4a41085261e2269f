from fastapi import APIRouter

from echotop.context import AppContext


def create_ai_router(context: AppContext) -> APIRouter:
    return APIRouter(tags=["ai"])
