from fastapi import APIRouter

from echotop.context import AppContext


def create_imagery_router(context: AppContext) -> APIRouter:
    return APIRouter(tags=["imagery"])
