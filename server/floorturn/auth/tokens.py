"""Access tokens (JWT) and refresh tokens (opaque)."""

import hashlib
import hmac
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from functools import cache, lru_cache
from uuid import UUID

import jwt
from pydantic import SecretStr

from floorturn.context import AppContext
from floorturn.errors import UnauthenticatedError

ACCESS_TOKEN_LIFETIME = timedelta(minutes=15)
JWT_ALGORITHM = "HS256"


@dataclass(frozen=True)
class AccessClaims:
    auth_session_id: UUID
    expires_at: datetime


@cache
def load_signing_key(secret: SecretStr) -> jwt.Key:
    return jwt.Key.load(secret.get_secret_value(), JWT_ALGORITHM)


def create_access_token(context: AppContext, auth_session_id: UUID) -> str:
    claims = {"sid": str(auth_session_id), "exp": context.clock() + ACCESS_TOKEN_LIFETIME}
    return jwt.encode(claims, load_signing_key(context.settings.jwt_secret), JWT_ALGORITHM)


# A device sends the same token with every poll. A token that fails verification is not cached.
@lru_cache(maxsize=10_000)
def verify_signature(secret: SecretStr, access_token: str) -> AccessClaims:
    key = load_signing_key(secret)
    try:
        # The result is cached, so `decode_access_token` checks `exp` on every call, against the injected clock.
        claims = jwt.decode(access_token, key, [JWT_ALGORITHM], {"require": ["sid", "exp"], "verify_exp": False})
    except jwt.InvalidTokenError as error:
        raise UnauthenticatedError from error
    return AccessClaims(UUID(claims["sid"]), datetime.fromtimestamp(claims["exp"], UTC))


def decode_access_token(context: AppContext, access_token: str) -> AccessClaims:
    claims = verify_signature(context.settings.jwt_secret, access_token)
    if claims.expires_at <= context.clock():
        raise UnauthenticatedError
    return claims


def hash_refresh_token(refresh_token: str) -> str:
    return hashlib.sha256(refresh_token.encode()).hexdigest()


def derive_next_refresh_token(context: AppContext, refresh_token: str) -> str:
    """Deterministic, so that the retry of a refresh whose response was lost receives the same token."""
    secret = context.settings.jwt_secret.get_secret_value()
    return hmac.new(secret.encode(), f"refresh:{refresh_token}".encode(), hashlib.sha256).hexdigest()
