"""The base class and shared field types of request and response bodies."""

from typing import Annotated

from pydantic import AfterValidator, BaseModel, ConfigDict, EmailStr, Field
from pydantic.alias_generators import to_camel

EmailAddress = Annotated[EmailStr, AfterValidator(str.lower), Field(max_length=254)]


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
