from typing import Annotated

from pydantic import AfterValidator, Field, StringConstraints
from pydantic_core import PydanticCustomError

from auvolant.schemas import ApiModel, Phone, RequestModel
from auvolant.users.models import Language
from auvolant.users.schemas import EmailAddress, PersonName, UserResponse

MAX_PASSWORD_LENGTH = 128


def _require_letter_and_digit(password: str) -> str:
    if not any(map(str.isalpha, password)) or not any(map(str.isdigit, password)):
        raise PydanticCustomError("weak_password", "Password must include a letter and a digit")
    return password


CurrentPassword = Annotated[
    str, StringConstraints(strip_whitespace=False, min_length=1, max_length=MAX_PASSWORD_LENGTH)
]
NewPassword = Annotated[
    str,
    StringConstraints(strip_whitespace=False, min_length=8, max_length=MAX_PASSWORD_LENGTH),
    AfterValidator(_require_letter_and_digit),
]
OneTimeCode = Annotated[str, StringConstraints(min_length=1, max_length=20)]


class SignUpRequest(RequestModel):
    last_name: PersonName
    first_name: PersonName
    phone: Phone
    email: EmailAddress
    password: NewPassword


class SignInRequest(RequestModel):
    email: EmailAddress
    password: CurrentPassword
    language: Language | None = Field(
        default=None, description="Becomes the language of the account's notifications and emails."
    )


class ForgotPasswordRequest(RequestModel):
    email: EmailAddress


class ResetPasswordRequest(RequestModel):
    email: EmailAddress
    code: OneTimeCode
    password: NewPassword


class AuthResponse(ApiModel):
    token: str
    user: UserResponse
