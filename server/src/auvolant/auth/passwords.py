import asyncio
from collections.abc import Callable
from concurrent.futures import ThreadPoolExecutor

from passlib.hash import bcrypt_sha256

# A small pool of its own, so that a burst of sign-ins leaves CPU time for other requests.
_hashing_executor = ThreadPoolExecutor(max_workers=2, thread_name_prefix="password-hashing")


async def hash_password(password: str, rounds: int) -> str:
    compute_hash: Callable[[str], str] = bcrypt_sha256.using(rounds=rounds).hash
    return await asyncio.wrap_future(_hashing_executor.submit(compute_hash, password))


async def verify_password(password: str, password_hash: str) -> bool:
    check_hash: Callable[[str, str], bool] = bcrypt_sha256.verify
    return await asyncio.wrap_future(_hashing_executor.submit(check_hash, password, password_hash))
