from typing import Literal

from sqlalchemy.orm import Mapped

from jalon.models import BigInt
from jalon.schemas import Code, Instant, Schema
from jalon.sync.records.base import BaseChange, RecordRow, RecordType


class Unlock(Schema):
    kind: Literal["cube_style", "cup"]
    item_code: Code
    unlocked_at: Instant


class UnlockChange(BaseChange):
    type: Literal["unlock"]
    data: Unlock | None


class UnlockRow(RecordRow):
    __tablename__ = "unlocks"

    kind: Mapped[str]
    item_code: Mapped[str]
    unlocked_at: Mapped[BigInt]


UNLOCK_TYPE = RecordType("unlock", UnlockRow)
