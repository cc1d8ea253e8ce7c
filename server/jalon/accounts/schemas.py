from uuid import UUID

from jalon.enums import Role
from jalon.schemas import Schema


class Account(Schema):
    id: UUID
    email: str
    role: Role
