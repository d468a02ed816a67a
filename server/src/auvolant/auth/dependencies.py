from collections.abc import Awaitable, Callable
from ipaddress import IPv6Address, IPv6Network, ip_address
from typing import Annotated

from fastapi import Depends, Header, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from auvolant.auth.rate_limits import RateLimit, count_attempt
from auvolant.auth.sessions import Caller, authenticate_token
from auvolant.dependencies import Context, get_context
from auvolant.errors import ForbiddenError, UnauthorizedError
from auvolant.users.models import Language, Role

IPV6_SUBSCRIBER_PREFIX_LENGTH = 64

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


async def _get_client_address(request: Request) -> str:
    """Return the client's IP address, or its /64 network, which one IPv6 subscriber controls."""
    host = request.client.host if request.client else ""
    try:
        address = ip_address(host)
    except ValueError:
        # A Unix socket has no IP address, and a proxy can forward any text.
        return host
    if isinstance(address, IPv6Address):
        network = IPv6Network((address, IPV6_SUBSCRIBER_PREFIX_LENGTH), strict=False)
        return str(address.ipv4_mapped or network)
    return host


ClientAddress = Annotated[str, Depends(_get_client_address)]


async def limit_requests_per_address(
    request: Request, client_address: ClientAddress, context: Context
) -> None:
    """A dependency for the routes that need no token. Each route has a count of its own."""
    key = f"{request.url.path}:{client_address}"
    await count_attempt(context, RateLimit(key, context.settings.auth_requests_per_address))


AnyCaller = Annotated[Caller, Depends(require_role(*Role))]
CustomerCaller = Annotated[Caller, Depends(require_role(Role.CUSTOMER))]
MerchantCaller = Annotated[Caller, Depends(require_role(Role.MERCHANT))]
OperatorCaller = Annotated[Caller, Depends(require_role(Role.OPERATOR))]
MerchantOrOperatorCaller = Annotated[Caller, Depends(require_role(Role.MERCHANT, Role.OPERATOR))]
RequestLanguage = Annotated[Language, Depends(_get_request_language)]
