from datetime import datetime
from typing import Annotated, Literal

from pydantic import Field

from echotop.core.schemas import ApiModel

MAX_TEXT_LENGTH = 4000

BoundedText = Annotated[
    str, Field(max_length=MAX_TEXT_LENGTH, pattern=r"\S", description="Not blank.")
]


class AiProvider(ApiModel):
    name: str = Field(description="The third party that receives the text of `POST /ai`.")


class AiRequest(ApiModel):
    text: BoundedText


class AiAnswer(ApiModel):
    answer: str
    is_truncated: bool = Field(description="The answer reached the output token limit.")
    remaining_count: int = Field(description="Requests that the device has left until `resetsAt`.")
    resets_at: datetime


class AiReportRequest(ApiModel):
    reason: Literal["offensive", "unsafe", "wrong"]
    question: BoundedText
    answer: BoundedText


class AiReportReceipt(ApiModel):
    status: Literal["received"]
