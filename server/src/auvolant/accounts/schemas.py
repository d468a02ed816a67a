from auvolant.auth.schemas import CurrentPassword, NewPassword
from auvolant.schemas import Phone, RequestModel
from auvolant.users.models import Language
from auvolant.users.schemas import PersonName


class UpdateProfileRequest(RequestModel):
    """A field that is absent or null keeps its value."""

    last_name: PersonName | None = None
    first_name: PersonName | None = None
    phone: Phone | None = None
    language: Language | None = None


class ChangePasswordRequest(RequestModel):
    current_password: CurrentPassword
    new_password: NewPassword
