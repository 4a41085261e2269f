from fastapi import APIRouter

from echotop.context import AppContext


def create_reports_router(context: AppContext) -> APIRouter:
    return APIRouter(tags=["reports"])
