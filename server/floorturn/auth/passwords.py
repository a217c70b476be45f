"""Password hashing and temporary passwords."""

import secrets
from functools import cached_property
from unicodedata import normalize

from anyio import CapacityLimiter, to_thread
from passlib.context import CryptContext

from floorturn.auth.source_queues import SourceQueues

# Lowercase letters and digits without i, l, o and 1: 32 characters, so 5 bits each.
TEMPORARY_PASSWORD_ALPHABET = "abcdefghjkmnpqrstuvwxyz023456789"

FULL_COST = CryptContext(["argon2"], argon2__memory_cost=65536, argon2__time_cost=3, argon2__parallelism=1)
LOW_COST = CryptContext(["argon2"], argon2__memory_cost=64, argon2__time_cost=1, argon2__parallelism=1)


def generate_temporary_password() -> str:
    """Returns 80 random bits as four groups of four characters."""
    return "-".join("".join(secrets.choice(TEMPORARY_PASSWORD_ALPHABET) for _ in range(4)) for _ in range(4))


def hash_temporary_password(temporary_password: str) -> str:
    """80 random bits cannot be guessed at any hashing cost, so the low cost is safe here and only here."""
    return LOW_COST.hash(temporary_password)


def normalize_password(password: str) -> str:
    """Keyboards differ in whether an accented letter is one code point or two."""
    return normalize("NFKC", password)


class PasswordHasher:
    """Hashes passwords that users choose. Call it outside transactions: one hash takes a fraction of a second."""

    def __init__(self, crypt_context: CryptContext = FULL_COST) -> None:
        self.crypt_context = crypt_context
        self.source_queues = SourceQueues()

    @cached_property
    def limiter(self) -> CapacityLimiter:
        # One hash at a time per process, so that a burst of sign-ins leaves CPU for the board.
        return CapacityLimiter(1)

    async def hash_password(self, password: str) -> str:
        return await to_thread.run_sync(self.crypt_context.hash, normalize_password(password), limiter=self.limiter)

    async def verify_password(self, password: str, password_hash: str) -> bool:
        password = normalize_password(password)
        return await to_thread.run_sync(self.crypt_context.verify, password, password_hash, limiter=self.limiter)

    async def simulate_verification(self) -> None:
        """Takes as long as a full-cost verification, so that response time does not reveal which accounts exist."""
        await to_thread.run_sync(self.crypt_context.dummy_verify, limiter=self.limiter)
