from fastapi import APIRouter

from echotop.context import AppContext


def create_resources_router(context: AppContext) -> APIRouter:
    return APIRouter(tags=["resources"])
