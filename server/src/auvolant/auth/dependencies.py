from collections.abc import Awaitable, Callable
from typing import Annotated

from fastapi import Depends, Header, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from auvolant.auth.sessions import Caller, authenticate_token
from auvolant.dependencies import get_context
from auvolant.errors import ForbiddenError, UnauthorizedError
from auvolant.users.models import Language, Role

BearerCredentials = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]


def require_role(*roles: Role) -> Callable[..., Awaitable[Caller]]:
    """Build a dependency that authenticates the request and answers 403 for any other role."""

    async def get_caller(request: Request, credentials: BearerCredentials) -> Caller:
        if credentials is None:
            raise UnauthorizedError("The Authorization header has no bearer token")
        caller = await authenticate_token(await get_context(request), credentials.credentials)
        if caller.role not in roles:
            raise ForbiddenError(f"Caller has role={caller.role}, expected {' or '.join(roles)}")
        return caller

    return get_caller


async def _get_request_language(accept_language: Annotated[str, Header()] = "") -> Language:
    return Language.FRENCH if accept_language.lower().startswith("fr") else Language.ENGLISH


AnyCaller = Annotated[Caller, Depends(require_role(*Role))]
CustomerCaller = Annotated[Caller, Depends(require_role(Role.CUSTOMER))]
MerchantCaller = Annotated[Caller, Depends(require_role(Role.MERCHANT))]
OperatorCaller = Annotated[Caller, Depends(require_role(Role.OPERATOR))]
MerchantOrOperatorCaller = Annotated[Caller, Depends(require_role(Role.MERCHANT, Role.OPERATOR))]
RequestLanguage = Annotated[Language, Depends(_get_request_language)]
