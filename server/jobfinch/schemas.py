"""The base class and shared field types of request and response bodies."""

from datetime import UTC, datetime
from typing import Annotated

from pydantic import AfterValidator, AwareDatetime, BaseModel, ConfigDict, EmailStr, Field
from pydantic.alias_generators import to_camel


def normalize_email_address(address: str) -> str:
    # Python's mail headers decode an RFC 2047 encoded word, which would send the email to another mailbox.
    if "=?" in address:
        raise ValueError("An email address can’t contain “=?”.")
    return address.lower()


def convert_to_utc(instant: datetime) -> datetime:
    try:
        return instant.astimezone(UTC)
    except OverflowError as error:
        raise ValueError("The instant is outside the years 1 to 9999 in UTC") from error


UtcInstant = Annotated[AwareDatetime, AfterValidator(convert_to_utc)]
EmailAddress = Annotated[EmailStr, AfterValidator(normalize_email_address), Field(max_length=254)]


class Schema(BaseModel):
    """snake_case in Python, camelCase in JSON. Strings are trimmed."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        str_strip_whitespace=True,
    )


class ErrorResponse(Schema):
    code: str
    message: str
    field_errors: dict[str, str] | None = None
