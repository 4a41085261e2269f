from datetime import datetime

from pydantic import Field

from echotop.core.schemas import ApiModel

MAX_TEXT_LENGTH = 4000


class AiRequest(ApiModel):
    text: str = Field(max_length=MAX_TEXT_LENGTH, pattern=r"\S", description="Not blank.")


class AiAnswer(ApiModel):
    answer: str
    is_truncated: bool = Field(description="The answer reached the output token limit.")
    remaining_count: int = Field(description="Requests that the device has left until `resetsAt`.")
    resets_at: datetime
