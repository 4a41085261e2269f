from fastapi import APIRouter

from echotop.clock import Clock


def create_products_router(clock: Clock) -> APIRouter:
    return APIRouter()
