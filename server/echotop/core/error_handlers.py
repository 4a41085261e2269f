from http import HTTPStatus
from typing import Any

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from pydantic import Field
from starlette.exceptions import HTTPException

from echotop.core.errors import ApiError, InvalidInputError
from echotop.core.schemas import ApiModel


class ErrorBody(ApiModel):
    code: str = Field(description="Stable identifier, such as `invalid_input`.")
    message: str
    parameter: str | None = Field(default=None, description="The rejected parameter, if any.")


ERROR_RESPONSES: dict[int | str, dict[str, Any]] = {
    "4XX": {"model": ErrorBody, "description": "The request was rejected."},
    "5XX": {"model": ErrorBody, "description": "A provider or the database is unavailable."},
}


def create_error_response(error: ApiError) -> JSONResponse:
    body = ErrorBody(code=error.code, message=str(error), parameter=error.parameter)
    headers = {"Cache-Control": "no-store"}
    if error.retry_after_seconds is not None:
        headers["Retry-After"] = str(error.retry_after_seconds)
    return JSONResponse(body.model_dump(), error.status_code, headers)


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_: Request, error: ApiError) -> JSONResponse:
        return create_error_response(error)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_: Request, error: RequestValidationError) -> JSONResponse:
        detail = error.errors()[0]
        parameter = next(part for part in reversed(detail["loc"]) if isinstance(part, str))
        message = f"{parameter}: {detail['msg']}"
        return create_error_response(InvalidInputError(message, parameter=parameter))

    @app.exception_handler(HTTPException)
    async def handle_http_error(_: Request, error: HTTPException) -> JSONResponse:
        body = ErrorBody(code=HTTPStatus(error.status_code).name.lower(), message=error.detail)
        return JSONResponse(body.model_dump(), error.status_code, error.headers)

    @app.exception_handler(Exception)
    async def handle_unexpected_error(_: Request, __: Exception) -> JSONResponse:
        return create_error_response(ApiError("Internal server error"))
