from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from jalon.enums import VerdictStatus
from jalon.models import BigInt
from jalon.schemas import FieldKey, Instant, Schema, Text
from jalon.sync.records.base import BaseChange, RecordRow, RecordType


class Simulation(Schema):
    name: Annotated[Text, Field(min_length=1, max_length=80)]
    year_id: UUID
    grades: Annotated[dict[FieldKey, Annotated[float, Field(ge=0, le=20)]], Field(max_length=500)]
    result_status: VerdictStatus
    created_at: Instant


class SimulationChange(BaseChange):
    type: Literal["simulation"]
    data: Simulation | None


class SimulationRow(RecordRow):
    __tablename__ = "simulations"

    name: Mapped[str]
    year_id: Mapped[UUID]
    grades: Mapped[dict[str, float]] = mapped_column(JSONB)
    result_status: Mapped[str]
    created_at: Mapped[BigInt]


SIMULATION_TYPE = RecordType("simulation", SimulationRow)
