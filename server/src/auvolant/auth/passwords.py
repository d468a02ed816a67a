import asyncio
from collections.abc import Callable
from concurrent.futures import ThreadPoolExecutor

from passlib.hash import bcrypt_sha256

from auvolant.auth.rate_limits import RateLimit, count_attempt, require_remaining_attempt
from auvolant.context import ServerContext

# A small pool of its own, so that a burst of sign-ins leaves CPU time for other requests.
_hashing_executor = ThreadPoolExecutor(max_workers=2, thread_name_prefix="password-hashing")


async def hash_password(password: str, rounds: int) -> str:
    compute_hash: Callable[[str], str] = bcrypt_sha256.using(rounds=rounds).hash
    return await asyncio.wrap_future(_hashing_executor.submit(compute_hash, password))


async def _verify_password(password: str, password_hash: str) -> bool:
    check_hash: Callable[[str, str], bool] = bcrypt_sha256.verify
    return await asyncio.wrap_future(_hashing_executor.submit(check_hash, password, password_hash))


async def verify_password_within_limit(
    context: ServerContext, password: str, password_hash: str | None, rate_limit_key: str
) -> bool:
    """Check `password`, counting only failures. `password_hash` is None for an unknown account."""
    limit = RateLimit(rate_limit_key, context.settings.auth_attempts_per_account)
    await require_remaining_attempt(context, limit)
    if password_hash is None:
        # Take as long as a real check, so that timing does not reveal whether the account exists.
        await hash_password(password, context.settings.password_hash_rounds)
    elif await _verify_password(password, password_hash):
        # Concurrent guesses all pass the first check before any of them is counted.
        await require_remaining_attempt(context, limit)
        return True
    await count_attempt(context, limit)
    return False
