from typing import Annotated

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from jalon.auth.tokens import AuthenticatedUser, authenticate_token
from jalon.errors import ApiError
from jalon.resources import SessionDep, get_resources

BearerCredentials = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]


async def require_user(
    credentials: BearerCredentials, session: SessionDep, request: Request
) -> AuthenticatedUser:
    if credentials is None:
        raise ApiError("unauthorized", "the Authorization header holds no bearer token")
    resources = await get_resources(request)
    return await authenticate_token(session, resources.settings, credentials.credentials)


CurrentUser = Annotated[AuthenticatedUser, Depends(require_user)]


async def require_maintainer(user: CurrentUser) -> AuthenticatedUser:
    if user.role != "maintainer":
        raise ApiError("forbidden", "this route needs the maintainer role")
    return user


Maintainer = Annotated[AuthenticatedUser, Depends(require_maintainer)]
