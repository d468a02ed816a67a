from typing import Literal

from pydantic import SecretStr

from auvolant.config import Settings


class DevSettings(Settings):
    database_url: str = "postgresql://localhost:5432/auvolant_dev"
    jwt_secret: SecretStr = SecretStr("development-only-secret-never-used-in-production")
    password_hash_rounds: int = 6
    # The preview, the end-to-end tests and the benchmark all come from the loopback address.
    auth_requests_per_address: int = 1_000_000
    # All interfaces, so that a phone on the same network reaches the server.
    dev_host: str = "0.0.0.0"
    port: int = 8000
    dev_seed: Literal["town", "operator"] = "town"
