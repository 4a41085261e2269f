from fastapi import APIRouter

from echotop.context import AppContext


def create_aviation_router(context: AppContext) -> APIRouter:
    return APIRouter(tags=["aviation"])
