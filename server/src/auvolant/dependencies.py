"""FastAPI dependencies that every router uses."""

from collections.abc import AsyncIterator
from typing import Annotated

from fastapi import Depends, Request
from sqlalchemy.ext.asyncio import AsyncSession

from auvolant.context import ServerContext


async def get_context(request: Request) -> ServerContext:
    context: ServerContext = request.app.state.context
    return context


async def _open_session(request: Request) -> AsyncIterator[AsyncSession]:
    context = await get_context(request)
    async with context.database.create_session() as session:
        yield session


async def _open_read_session(request: Request) -> AsyncIterator[AsyncSession]:
    context = await get_context(request)
    async with context.database.create_read_session() as session:
        yield session


Context = Annotated[ServerContext, Depends(get_context)]
# scope="function" returns the connection to its pool before the response is sent.
WriteSession = Annotated[AsyncSession, Depends(_open_session, scope="function")]
ReadSession = Annotated[AsyncSession, Depends(_open_read_session, scope="function")]
