from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, EmailStr, Field, StringConstraints

from jalon.accounts.schemas import Account
from jalon.schemas import Language, Schema


def _normalize_address(address: str) -> str:
    # A mail header would decode an RFC 2047 encoded word, and name another recipient.
    if "=?" in address:
        raise ValueError("an e-mail address cannot contain '=?'")
    return address.lower()


EmailAddress = Annotated[EmailStr, AfterValidator(_normalize_address)]


class CodeRequest(Schema):
    email: EmailAddress
    language: Language


class CodeResponse(Schema):
    resend_after_seconds: int
    expires_in_seconds: int


class VerifyRequest(Schema):
    email: EmailAddress
    code: Annotated[str, StringConstraints(strip_whitespace=True, pattern=r"^[0-9]{6}$")]
    previous_user_id: UUID | None = Field(
        default=None, description="The user whose records the device still holds"
    )


class VerifyResponse(Schema):
    token: str
    user: Account
    is_previous_account_deleted: bool = Field(
        description="False if `previousUserId` is absent or merely unknown, as after a restore"
    )
