from uuid import UUID

from sqlalchemy import update
from sqlalchemy.ext.asyncio import AsyncSession

from floorturn.models import User


async def save_push_token(session: AsyncSession, user: User, token: str | None) -> list[UUID]:
    """Returns the ids of the users who lose `token`: a shared phone alerts only the user who signed in last."""
    user.push_token = token
    if token is None:
        return []
    statement = update(User).where(User.push_token == token, User.id != user.id).values(push_token=None)
    return list(await session.scalars(statement.returning(User.id)))
