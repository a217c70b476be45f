"""Password hashing and temporary passwords."""

import asyncio
import os
import secrets
import sys
from collections.abc import Callable
from concurrent.futures import ThreadPoolExecutor
from typing import TypeVar
from unicodedata import normalize

from passlib.context import CryptContext

from floorturn.auth.source_queues import SourceQueues

# Lowercase letters and digits without i, l, o and 1: 32 characters, so 5 bits each.
TEMPORARY_PASSWORD_ALPHABET = "abcdefghjkmnpqrstuvwxyz023456789"

FULL_COST = CryptContext(["argon2"], argon2__memory_cost=65536, argon2__time_cost=3, argon2__parallelism=1)
LOW_COST = CryptContext(["argon2"], argon2__memory_cost=64, argon2__time_cost=1, argon2__parallelism=1)
HASHING_NICE_INCREMENT = 10

ResultT = TypeVar("ResultT")


def generate_temporary_password() -> str:
    """Returns 80 random bits as four groups of four characters."""
    return "-".join("".join(secrets.choice(TEMPORARY_PASSWORD_ALPHABET) for _ in range(4)) for _ in range(4))


def hash_temporary_password(temporary_password: str) -> str:
    """80 random bits cannot be guessed at any hashing cost, so the low cost is safe here and only here."""
    return LOW_COST.hash(temporary_password)


def normalize_password(password: str) -> str:
    """Keyboards differ in whether an accented letter is one code point or two."""
    return normalize("NFKC", password)


def lower_thread_priority() -> None:
    # On other systems the nice value belongs to the whole process.
    if sys.platform == "linux":
        os.nice(HASHING_NICE_INCREMENT)


class PasswordHasher:
    """Hashes passwords that users choose. Call it outside transactions: one hash takes a fraction of a second."""

    def __init__(self, crypt_context: CryptContext = FULL_COST) -> None:
        self.crypt_context = crypt_context
        self.source_queues = SourceQueues()
        # One hash at a time per process and at a low priority, so that a burst of sign-ins leaves CPU for the board.
        self.executor = ThreadPoolExecutor(max_workers=1, initializer=lower_thread_priority)

    async def run_in_executor(self, function: Callable[..., ResultT], *arguments: str) -> ResultT:
        return await asyncio.get_running_loop().run_in_executor(self.executor, function, *arguments)

    async def hash_password(self, password: str) -> str:
        return await self.run_in_executor(self.crypt_context.hash, normalize_password(password))

    async def verify_password(self, password: str, password_hash: str) -> bool:
        return await self.run_in_executor(self.crypt_context.verify, normalize_password(password), password_hash)

    async def simulate_verification(self) -> None:
        """Takes as long as a full-cost verification, so that response time does not reveal which accounts exist."""
        await self.run_in_executor(self.crypt_context.dummy_verify)
