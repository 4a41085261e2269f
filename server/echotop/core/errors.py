class ApiError(Exception):
    status_code = 500
    code = "internal_error"

    def __init__(
        self, message: str, *, parameter: str | None = None, retry_after_seconds: int | None = None
    ) -> None:
        super().__init__(message)
        self.parameter = parameter
        self.retry_after_seconds = retry_after_seconds


class InvalidInputError(ApiError):
    status_code = 422
    code = "invalid_input"


class NotFoundError(ApiError):
    status_code = 404
    code = "not_found"


class RateLimitError(ApiError):
    status_code = 429
    code = "rate_limited"


class ProviderError(ApiError):
    status_code = 503
    code = "provider_unavailable"


class ProviderBusyError(ProviderError):
    """No request was sent: the provider is paused, or its queue or call budget is full."""


class DatabaseUnavailableError(ApiError):
    status_code = 503
    code = "database_unavailable"

    def __init__(self) -> None:
        super().__init__("Cannot connect to the PostgreSQL server at DATABASE_URL")


# What loading provider data can raise. A response that is useful without the data catches these.
LOAD_ERRORS = (ProviderError, RateLimitError, DatabaseUnavailableError)
