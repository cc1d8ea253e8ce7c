from typing import Annotated

from fastapi import APIRouter, Depends, Request

from jalon.auth.codes import CODE_LIFETIME
from jalon.auth.dependencies import CurrentUser
from jalon.auth.rate_limits import RESEND_DELAY
from jalon.auth.schemas import CodeRequest, CodeResponse, VerifyRequest, VerifyResponse
from jalon.auth.service import send_sign_in_code, verify_sign_in_code
from jalon.auth.tokens import revoke_token
from jalon.resources import ResourcesDep, SessionDep

router = APIRouter(prefix="/auth", tags=["auth"])


async def get_ip_address(request: Request) -> str:
    """Behind a trusted proxy, Uvicorn takes it from X-Forwarded-For."""
    return request.client.host if request.client else ""


IpAddress = Annotated[str, Depends(get_ip_address)]


@router.post("/code")
async def request_code(
    body: CodeRequest, ip_address: IpAddress, session: SessionDep, resources: ResourcesDep
) -> CodeResponse:
    """Mails a code. The answer is the same whether or not the address has an account."""
    await send_sign_in_code(session, resources, body, ip_address)
    return CodeResponse(
        resend_after_seconds=RESEND_DELAY.seconds, expires_in_seconds=CODE_LIFETIME.seconds
    )


@router.post("/verify")
async def verify_code(
    body: VerifyRequest, ip_address: IpAddress, session: SessionDep, resources: ResourcesDep
) -> VerifyResponse:
    return await verify_sign_in_code(session, resources.settings, body, ip_address)


@router.post("/sign-out", status_code=204)
async def sign_out(user: CurrentUser, session: SessionDep) -> None:
    await revoke_token(session, user)
