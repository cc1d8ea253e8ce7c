from typing import Annotated

from pydantic import AfterValidator, EmailStr, StringConstraints

from jalon.accounts.schemas import Account
from jalon.schemas import Language, Schema

EmailAddress = Annotated[EmailStr, AfterValidator(str.lower)]


class CodeRequest(Schema):
    email: EmailAddress
    language: Language


class CodeResponse(Schema):
    resend_after_seconds: int
    expires_in_seconds: int


class VerifyRequest(Schema):
    email: EmailAddress
    code: Annotated[str, StringConstraints(strip_whitespace=True, pattern=r"^[0-9]{6}$")]


class VerifyResponse(Schema):
    token: str
    user: Account
