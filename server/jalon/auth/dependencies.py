from typing import Annotated

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from jalon.auth.tokens import AuthenticatedUser, authenticate_token
from jalon.errors import ApiError
from jalon.resources import get_resources

BearerCredentials = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]


async def require_user(credentials: BearerCredentials, request: Request) -> AuthenticatedUser:
    if credentials is None:
        raise ApiError("unauthorized", "the Authorization header holds no bearer token")
    return await authenticate_token(await get_resources(request), credentials.credentials)


CurrentUser = Annotated[AuthenticatedUser, Depends(require_user)]


async def require_maintainer(user: CurrentUser) -> AuthenticatedUser:
    if user.role != "maintainer":
        raise ApiError("forbidden", "this route needs the maintainer role")
    return user


Maintainer = Annotated[AuthenticatedUser, Depends(require_maintainer)]
