"""One-time codes sent by email, for password resets and invitations."""

import hashlib
import hmac
import secrets

from auvolant.config import Settings

CODE_DIGIT_COUNT = 8


def generate_code() -> str:
    return f"{secrets.randbelow(10**CODE_DIGIT_COUNT):0{CODE_DIGIT_COUNT}d}"


def hash_with_secret(value: str, settings: Settings) -> str:
    """Return a keyed hash, which a copy of the database is not enough to reverse."""
    key = settings.jwt_secret.get_secret_value().encode()
    return hmac.new(key, value.encode(), hashlib.sha256).hexdigest()


def hash_code(code: str, settings: Settings) -> str:
    """Return a keyed hash of `code`, ignoring the spaces and hyphens that people type in it."""
    digits = "".join(code.replace("-", " ").split())
    return hash_with_secret(f"one-time-code:{digits}", settings)


def verify_code(code: str, code_hash: str, settings: Settings) -> bool:
    return hmac.compare_digest(hash_code(code, settings), code_hash)
