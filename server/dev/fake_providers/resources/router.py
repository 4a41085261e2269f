from fastapi import APIRouter

from echotop.clock import Clock


def create_resources_router(clock: Clock) -> APIRouter:
    return APIRouter()
