from fastapi import APIRouter

from echotop.context import AppContext


def create_observations_router(context: AppContext) -> APIRouter:
    return APIRouter(tags=["observations"])
